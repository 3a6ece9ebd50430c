import { millisecondsInDay } from 'date-fns/constants';

import { getFailureCode, type FailureCode } from '@/api/errors';
import { getBackoffDelay } from '@/models/backoff';
import { Observable } from '@/models/observable';

import type { QueueEntry } from './record-store';
import {
  hasCurrentAssessments,
  listUnsavedInputs,
  pullAssessments,
  pullCatalog,
  pullRecords,
  pushEdits,
  type SyncContext,
} from './sync-steps';
import { catalogSyncedAtKey, lastSyncedAtKey } from './value-keys';

/** Each scope includes the ones before it. */
const SYNC_SCOPES = ['edits', 'records', 'catalog'] as const;
type SyncScope = (typeof SYNC_SCOPES)[number];

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run failed, or null if it succeeded. */
  failureCode: FailureCode | null;
}

/** Runs one sync at a time, so responses apply in order, and retries with backoff. */
export class SyncEngine extends Observable {
  private status: SyncStatus = { isSyncing: false, failureCode: null };
  private requestedScope: SyncScope | null = null;
  private currentRun: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {
    super();
    let lastSeenEntry: QueueEntry | undefined;
    context.records.subscribe(() => {
      const lastEntry = context.records.getQueue().findLast(({ failureCode }) => !failureCode);
      if (lastEntry && lastEntry !== lastSeenEntry) void this.requestSync('edits');
      lastSeenEntry = lastEntry;
    });
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Resolves when the run ends. It never rejects: the status holds a failure. */
  requestSync(scope: SyncScope = 'records'): Promise<void> {
    this.widenRequestedScope(scope);
    this.currentRun ??= this.runRequests();
    return this.currentRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private widenRequestedScope(scope: SyncScope): void {
    const currentIndex = this.requestedScope ? SYNC_SCOPES.indexOf(this.requestedScope) : -1;
    if (SYNC_SCOPES.indexOf(scope) > currentIndex) this.requestedScope = scope;
  }

  private async runRequests(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.status = { ...this.status, isSyncing: true };
    // Yielding lets `requestSync` store this promise before a listener can request another run.
    await Promise.resolve();
    this.notifyListeners();

    let failureCode: FailureCode | null = null;
    while (this.requestedScope && !failureCode && !this.isStopped) {
      const scope = this.requestedScope;
      this.requestedScope = null;
      try {
        await this.runSync(scope);
      } catch (error) {
        failureCode = getFailureCode(error);
        this.widenRequestedScope(scope);
      }
    }

    this.failureCount = failureCode ? this.failureCount + 1 : 0;
    if (failureCode && !this.isStopped) {
      const delay = getBackoffDelay(this.failureCount);
      this.retryTimer = setTimeout(() => void this.requestSync('edits'), delay);
    }
    this.currentRun = null;
    this.status = { isSyncing: false, failureCode };
    this.notifyListeners();
  }

  private async runSync(scope: SyncScope): Promise<void> {
    const { context } = this;
    await pushEdits(context);

    if (scope !== 'edits') {
      await pullRecords(context);
      await context.values.setValue(lastSyncedAtKey, Date.now());
      await pullAssessments(context);
    } else if (!hasCurrentAssessments(context)) {
      await pullAssessments(context);
      // The result can rest on another device's edit, which this device has yet to pull.
      const isBehind =
        listUnsavedInputs(context.records).length === 0 && !hasCurrentAssessments(context);
      if (isBehind) this.widenRequestedScope('records');
    }

    const catalogAge = Date.now() - (context.values.getValue(catalogSyncedAtKey) ?? 0);
    await pullCatalog(context, {
      isExpired: scope === 'catalog' || catalogAge > millisecondsInDay,
    });
  }
}
