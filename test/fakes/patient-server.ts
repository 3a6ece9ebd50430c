import type { Assessment, Finding, PatientAssessments } from '@/api/generated';
import type { DoseLog, Medication, ProfileEntry, ReactionReport } from '@/models/records';
import { buildAssessment, buildScreeningResult } from '@test/builders/screening';

import { createPage, type FakeApi } from './api';

type VersionedRecord = ProfileEntry | Medication | DoseLog;

function listLiveRecords<Item extends VersionedRecord>(records: Map<string, Item>): Item[] {
  return [...records.values()].filter(({ deletedAt }) => !deletedAt);
}

/** The routes that a patient's device syncs with, held in memory. */
export class FakePatientServer {
  readonly profileEntries = new Map<string, ProfileEntry>();
  readonly medications = new Map<string, Medication>();
  readonly doseLogs = new Map<string, DoseLog>();
  readonly reactionReports = new Map<string, ReactionReport>();
  /** Overrides of the green assessment, by medication ID. */
  readonly assessments = new Map<string, Partial<Assessment>>();
  findings: Finding[] = [];

  constructor(api: FakeApi) {
    this.serveCollection(api, '/profile-entries', this.profileEntries);
    this.serveCollection(api, '/medications', this.medications);
    this.serveCollection(api, '/dose-logs', this.doseLogs);
    api.setRoute('GET /reaction-reports', () => createPage([...this.reactionReports.values()]));
    api.setRoute('PUT /reaction-reports/:id', ({ id, body }) => {
      const reference = `TQ-${this.reactionReports.size + 1}`;
      const report = { ...body, status: 'submitted', reference } as ReactionReport;
      if (!this.reactionReports.has(id)) this.reactionReports.set(id, report);
      return this.reactionReports.get(id);
    });
    api.setRoute('GET /assessments', () => this.assessMedications());
    api.setRoute('GET /vocabulary', () => createPage([]));
  }

  assessMedications(): PatientAssessments {
    const medications = listLiveRecords(this.medications);
    const inputs = [...listLiveRecords(this.profileEntries), ...medications];
    return {
      ...buildScreeningResult({
        hasPatient: true,
        findings: this.findings,
        assessments: medications.map(({ id }) =>
          buildAssessment({ subjectId: id, ...this.assessments.get(id) }),
        ),
      }),
      inputVersions: Object.fromEntries(inputs.map(({ id, updatedAt }) => [id, updatedAt])),
    };
  }

  private serveCollection<Item extends VersionedRecord>(
    api: FakeApi,
    path: string,
    records: Map<string, Item>,
  ): void {
    api.setRoute(`GET ${path}`, () => createPage(listLiveRecords(records)));
    api.setRoute(`PUT ${path}/:id`, ({ id, body }) => {
      const record = body as unknown as Item;
      const stored = records.get(id);
      const isWinner = !stored || !!record.deletedAt || record.updatedAt > stored.updatedAt;
      if (isWinner && !stored?.deletedAt) records.set(id, record);
      return records.get(id);
    });
  }
}
