import { subDays } from 'date-fns/subDays';

import { getFailureCode, isPermanentFailure } from '@/api/errors';
import type { Api } from '@/api/generated';
import { fetchAllPages } from '@/api/pagination';
import { isAssessmentCurrent } from '@/models/assessment';

import type { QueueEntry, RecordStore } from './record-store';
import { assessmentsKey, catalogSyncedAtKey, createProductKey, vocabularyKey } from './value-keys';
import type { ValueStore } from './value-store';

export const LOCAL_HISTORY_DAYS = 90;

export interface SyncContext {
  api: Api;
  records: RecordStore;
  values: ValueStore;
}

function sendEntry(api: Api, entry: QueueEntry): Promise<{ data: unknown }> {
  const path = { id: entry.record.id };
  switch (entry.collection) {
    case 'profileEntries':
      return api.saveProfileEntry({ path, body: entry.record });
    case 'medications':
      return api.saveMedication({ path, body: entry.record });
    case 'doseLogs':
      return api.saveDoseLog({ path, body: entry.record });
    case 'reactionReports':
      return api.submitReactionReport({ path, body: entry.record });
  }
}

function findNextEntry(records: RecordStore): QueueEntry | undefined {
  return records.getQueue().find(({ failureCode }) => !failureCode);
}

/** Replays the queue in order. A temporary failure is thrown and leaves the queue as it is. */
export async function pushEdits({ api, records }: SyncContext): Promise<void> {
  for (let entry = findNextEntry(records); entry; entry = findNextEntry(records)) {
    try {
      await records.acknowledgeEntry(entry, (await sendEntry(api, entry)).data);
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      await records.rejectEntry(entry, getFailureCode(error));
    }
  }
}

export async function pullRecords({ api, records }: SyncContext): Promise<void> {
  const since = subDays(new Date(), LOCAL_HISTORY_DAYS).toISOString();
  const [profileEntries, medications, doseLogs, reactionReports] = await Promise.all([
    fetchAllPages((query) => api.listProfileEntries({ query })),
    fetchAllPages((query) => api.listMedications({ query })),
    fetchAllPages((range) => api.listDoseLogs({ query: { ...range, since } })),
    fetchAllPages((query) => api.listReactionReports({ query })),
  ]);
  // Logs precede medications, so that a dose never appears as missed before its log arrives.
  await records.replaceServerRecords('doseLogs', doseLogs);
  await records.replaceServerRecords('profileEntries', profileEntries);
  await records.replaceServerRecords('medications', medications);
  await records.replaceServerRecords('reactionReports', reactionReports);
}

export async function pullAssessments({ api, values }: SyncContext): Promise<void> {
  await values.setValue(assessmentsKey, (await api.getAssessments()).data);
}

/** Returns the queued and refused edits that can change a color. */
export function listUnsavedInputs(records: RecordStore): QueueEntry[] {
  return records
    .getQueue()
    .filter(({ collection }) => collection === 'profileEntries' || collection === 'medications');
}

export function hasCurrentAssessments({ records, values }: Omit<SyncContext, 'api'>): boolean {
  if (listUnsavedInputs(records).length > 0) return false;
  const inputs = [...records.listRecords('profileEntries'), ...records.listRecords('medications')];
  return isAssessmentCurrent(values.getValue(assessmentsKey), inputs);
}

/** Stores the vocabulary and the patient's products, so that they open offline. */
export async function pullCatalog(
  { api, records, values }: SyncContext,
  { isExpired }: { isExpired: boolean },
): Promise<void> {
  if (isExpired || !values.getValue(vocabularyKey)) {
    const vocabulary = await fetchAllPages((query) => api.listVocabulary({ query }));
    await values.setValue(vocabularyKey, vocabulary);
  }
  const productIds = records.listRecords('medications').flatMap(({ productId }) => productId ?? []);
  const missingIds = productIds.filter((id) => isExpired || !values.getValue(createProductKey(id)));
  await Promise.all(
    [...new Set(missingIds)].map(async (id) =>
      values.setValue(createProductKey(id), (await api.getProduct({ path: { id } })).data),
    ),
  );
  if (isExpired) await values.setValue(catalogSyncedAtKey, Date.now());
}
