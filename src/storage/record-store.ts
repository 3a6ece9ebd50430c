import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { z } from 'zod';

import type { FailureCode } from '@/api/errors';
import {
  zDoseLogResponse,
  zMedicationResponse,
  zProfileEntryResponse,
  zReactionReportResponse,
} from '@/api/generated/zod.gen';
import { Observable } from '@/models/observable';
import {
  createVersionTime,
  isDeleted,
  type CollectionName,
  type DoseLog,
  type PatientRecord,
  type RecordTypes,
} from '@/models/records';
import type { TimeRange } from '@/models/schedule';

import { DoseLogIndex } from './dose-log-index';
import type { UserStorage } from './user-storage';

type EditableCollectionName = Exclude<CollectionName, 'reactionReports'>;
export type RecordFields<Name extends CollectionName> = Omit<
  RecordTypes[Name],
  'updatedAt' | 'deletedAt'
>;

export type QueueEntry<Name extends CollectionName = CollectionName> = {
  [Key in Name]: {
    sequence: number;
    collection: Key;
    record: RecordTypes[Key];
    /** Set when the server refused the edit, which then waits in the "Not saved" list. */
    failureCode?: FailureCode;
  };
}[Name];

const QUEUE_PREFIX = 'queue';

const recordSchemas: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  profileEntries: zProfileEntryResponse.omit({ patientId: true }),
  medications: zMedicationResponse.omit({ patientId: true }),
  doseLogs: zDoseLogResponse,
  reactionReports: zReactionReportResponse,
};

/**
 * A patient's records: the server's versions, overlaid with the queue of edits.
 *
 * An edit is a single write, its queue entry, so a crash cannot separate the two, and a pull
 * cannot overwrite it.
 */
export class RecordStore extends Observable {
  private readonly serverRecords: { [Name in CollectionName]: Map<string, RecordTypes[Name]> } = {
    profileEntries: new Map(),
    medications: new Map(),
    doseLogs: new Map(),
    reactionReports: new Map(),
  };
  private readonly doseLogIndex = new DoseLogIndex();
  private readonly doseLogLists = new Map<string, DoseLog[]>();
  private queue: QueueEntry[] = [];
  private nextSequence: number;
  private recordLists: { [Name in CollectionName]?: RecordTypes[Name][] } = {};
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: UserStorage,
    storedItems: Map<string, unknown>,
    private readonly getCurrentTime: () => number = Date.now,
  ) {
    super();
    for (const [key, value] of storedItems) {
      const [prefix = ''] = key.split('/');
      // The server validates an edit. Validating it here could only lose it.
      if (prefix === QUEUE_PREFIX) this.queue.push(value as QueueEntry);
      else if (prefix in recordSchemas) this.loadServerRecord(prefix as CollectionName, value);
    }
    this.queue.sort((first, second) => first.sequence - second.sequence);
    this.nextSequence = (this.queue.at(-1)?.sequence ?? 0) + 1;
  }

  getRecord<Name extends CollectionName>(name: Name, id: string): RecordTypes[Name] | undefined {
    const entry = this.listQueueEntries(name).findLast(({ record }) => record.id === id);
    const record = entry?.record ?? this.serverRecords[name].get(id);
    return record && !isDeleted(record) ? record : undefined;
  }

  /** Returns the same array until the collection changes. */
  listRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    const cachedList = this.recordLists[name];
    if (cachedList) return cachedList;

    const recordList = this.overlayQueue(name, [...this.serverRecords[name].values()]);
    this.recordLists = { ...this.recordLists, [name]: recordList };
    return recordList;
  }

  /**
   * Returns at least the logs scheduled in `range`, without reading the whole history.
   * Returns the same array until a log changes.
   */
  listDoseLogs(range: TimeRange): DoseLog[] {
    const cacheKey = `${range.start}/${range.end}`;
    const logs =
      this.doseLogLists.get(cacheKey) ??
      this.overlayQueue('doseLogs', this.doseLogIndex.listLogs(range));
    this.doseLogLists.set(cacheKey, logs);
    return logs;
  }

  /** Returns every edit that the server has not stored, in order, including refused ones. */
  getQueue(): QueueEntry[] {
    return this.queue;
  }

  /** Resolves once the edit is on disk. */
  saveRecord<Name extends EditableCollectionName>(
    name: Name,
    fields: RecordFields<Name>,
  ): Promise<void> {
    return this.runWrite(() => {
      const updatedAt = this.createVersionTime(name, fields.id);
      return this.appendEntry(name, { ...fields, updatedAt, deletedAt: null } as RecordTypes[Name]);
    });
  }

  deleteRecord(name: EditableCollectionName, id: string): Promise<void> {
    return this.runWrite(async () => {
      const record = this.getRecord(name, id);
      const updatedAt = this.createVersionTime(name, id);
      if (record) await this.appendEntry(name, { ...record, updatedAt, deletedAt: updatedAt });
    });
  }

  queueReport(report: RecordTypes['reactionReports']): Promise<void> {
    return this.runWrite(() => this.appendEntry('reactionReports', report));
  }

  /** Replaces an edit with the version that the server stored. */
  acknowledgeEntry(entry: QueueEntry, response: unknown): Promise<void> {
    return this.runWrite(async () => {
      const record = recordSchemas[entry.collection].parse(response);
      if (isDeleted(record)) await this.writeServerRecords(entry.collection, [], [record.id]);
      else await this.writeServerRecords(entry.collection, [record], []);
      await this.removeEntries([entry, ...this.listSupersededEntries(entry)]);
    });
  }

  rejectEntry(entry: QueueEntry, failureCode: FailureCode): Promise<void> {
    return this.runWrite(async () => {
      await this.writeEntry({ ...entry, failureCode });
      await this.removeEntries(this.listSupersededEntries(entry));
    });
  }

  retryEntry({ failureCode, ...entry }: QueueEntry): Promise<void> {
    return this.runWrite(async () => {
      const isQueued = this.queue.some(({ sequence }) => sequence === entry.sequence);
      if (isQueued) await this.writeEntry(entry);
    });
  }

  discardEntry(entry: QueueEntry): Promise<void> {
    return this.runWrite(() => this.removeEntries([entry]));
  }

  /** Makes the server's versions equal `responses`, writing only the differences. */
  replaceServerRecords(
    name: CollectionName,
    responses: RecordTypes[CollectionName][],
  ): Promise<void> {
    return this.runWrite(() => {
      const storedRecords = this.serverRecords[name];
      const records = responses.map((response) => recordSchemas[name].parse(response));
      const ids = new Set(records.map(({ id }) => id));
      return this.writeServerRecords(
        name,
        records.filter((record) => !isEqual(record, storedRecords.get(record.id))),
        [...storedRecords.keys()].filter((id) => !ids.has(id)),
      );
    });
  }

  /** Runs writes one at a time, so that the queue's order on disk is the order of the edits. */
  private runWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write).finally(() => this.notifyListeners());
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  private loadServerRecord<Name extends CollectionName>(name: Name, value: unknown): void {
    const { data: record } = recordSchemas[name].safeParse(value);
    if (record) this.setServerRecord(name, record);
  }

  private setServerRecord<Name extends CollectionName>(
    name: Name,
    record: RecordTypes[Name],
  ): void {
    if (name === 'doseLogs') {
      this.unindexDoseLog(record.id);
      this.doseLogIndex.addLog(record as DoseLog);
    }
    this.serverRecords[name].set(record.id, record);
  }

  private removeServerRecord(name: CollectionName, id: string): void {
    if (name === 'doseLogs') this.unindexDoseLog(id);
    this.serverRecords[name].delete(id);
  }

  private unindexDoseLog(id: string): void {
    const log = this.serverRecords.doseLogs.get(id);
    if (log) this.doseLogIndex.removeLog(log);
  }

  private overlayQueue<Name extends CollectionName>(
    name: Name,
    serverRecords: RecordTypes[Name][],
  ): RecordTypes[Name][] {
    const records = new Map(serverRecords.map((record) => [record.id, record]));
    for (const { record } of this.listQueueEntries(name)) records.set(record.id, record);
    return [...records.values()].filter((record) => !isDeleted(record));
  }

  private invalidateLists(name: CollectionName): void {
    delete this.recordLists[name];
    if (name === 'doseLogs') this.doseLogLists.clear();
  }

  private createVersionTime(name: EditableCollectionName, id: string): string {
    return createVersionTime(this.getRecord(name, id)?.updatedAt, this.getCurrentTime());
  }

  private listQueueEntries<Name extends CollectionName>(
    name: Name,
  ): { record: RecordTypes[Name] }[] {
    return this.queue.filter(({ collection }) => collection === name) as QueueEntry<Name>[];
  }

  private listSupersededEntries({ sequence, record }: QueueEntry): QueueEntry[] {
    return this.queue.filter((entry) => entry.record.id === record.id && entry.sequence < sequence);
  }

  private appendEntry(collection: CollectionName, record: PatientRecord): Promise<void> {
    return this.writeEntry({ sequence: this.nextSequence++, collection, record } as QueueEntry);
  }

  private async writeEntry(entry: QueueEntry): Promise<void> {
    await this.storage.writeItems([[`${QUEUE_PREFIX}/${entry.sequence}`, entry]]);
    const otherEntries = this.queue.filter(({ sequence }) => sequence !== entry.sequence);
    this.queue = sortBy([...otherEntries, entry], 'sequence');
    this.invalidateLists(entry.collection);
  }

  private async removeEntries(entries: QueueEntry[]): Promise<void> {
    const sequences = entries.map(({ sequence }) => sequence);
    await this.storage.removeItems(sequences.map((sequence) => `${QUEUE_PREFIX}/${sequence}`));
    this.queue = this.queue.filter(({ sequence }) => !sequences.includes(sequence));
    for (const { collection } of entries) this.invalidateLists(collection);
  }

  private async writeServerRecords<Name extends CollectionName>(
    name: Name,
    changedRecords: RecordTypes[Name][],
    removedIds: string[],
  ): Promise<void> {
    if (changedRecords.length === 0 && removedIds.length === 0) return;
    await this.storage.writeItems(changedRecords.map((record) => [`${name}/${record.id}`, record]));
    await this.storage.removeItems(removedIds.map((id) => `${name}/${id}`));
    for (const record of changedRecords) this.setServerRecord(name, record);
    for (const id of removedIds) this.removeServerRecord(name, id);
    this.invalidateLists(name);
  }
}
