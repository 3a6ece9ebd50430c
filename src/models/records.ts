import type {
  DoseLogResponse,
  MedicationResponse,
  ProfileEntryResponse,
  ReactionReportResponse,
} from '@/api/generated';

export type ProfileEntry = Omit<ProfileEntryResponse, 'patientId'>;
export type Medication = Omit<MedicationResponse, 'patientId'>;
export type DoseLog = DoseLogResponse;
export type ReactionReport =
  | ReactionReportResponse
  | (Omit<ReactionReportResponse, 'status' | 'reference'> & { status: 'queued'; reference: null });

/** The records that a patient edits offline, by collection. */
export interface RecordTypes {
  profileEntries: ProfileEntry;
  medications: Medication;
  doseLogs: DoseLog;
  reactionReports: ReactionReport;
}

export type CollectionName = keyof RecordTypes;
export type PatientRecord = RecordTypes[CollectionName];

export function getMedicationName({ product, freeName }: Medication): string {
  return product?.tradeName ?? freeName ?? '';
}

export function isDeleted(record: PatientRecord): boolean {
  return 'deletedAt' in record && record.deletedAt !== null;
}

/** Returns a time later than `previousVersion`, even when the device's clock is slow. */
export function createVersionTime(previousVersion: string | undefined, now: number): string {
  const earliestTime = previousVersion ? Date.parse(previousVersion) + 1 : 0;
  return new Date(Math.max(now, earliestTime)).toISOString();
}
