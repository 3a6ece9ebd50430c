import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import orderBy from 'lodash/orderBy';
import { useMemo, useState } from 'react';

import type { ReactionReport } from '@/models/records';
import { createQueuedReport, type ReportDraft } from '@/models/reports/report-form';
import type { QueueEntry } from '@/storage/record-store';

import { useSession } from './use-session';
import { useQueue, useRecords } from './use-stored-data';

export type ReportState = ReactionReport['status'] | 'refused';

export interface ReportItem {
  report: ReactionReport;
  state: ReportState;
  /** Set when the server refused the report. */
  refusedEntry: QueueEntry | undefined;
}

function createReportItem(report: ReactionReport, queue: QueueEntry[]): ReportItem {
  const entry = queue.findLast(({ record }) => record.id === report.id);
  const refusedEntry = entry?.failureCode ? entry : undefined;
  return { report, refusedEntry, state: refusedEntry ? 'refused' : report.status };
}

/** The patient's reports: those that the server lacks first, and each group latest first. */
export function useReports(): ReportItem[] {
  const reports = useRecords('reactionReports');
  const queue = useQueue();

  return useMemo(
    () =>
      orderBy(
        reports.map((report) => createReportItem(report, queue)),
        [({ state }) => state === 'submitted', ({ report }) => Date.parse(report.createdAt)],
        ['asc', 'desc'],
      ),
    [reports, queue],
  );
}

export function useReport(id: string | undefined): ReportItem | undefined {
  return useReports().find(({ report }) => report.id === id);
}

/** Queues a report in place of `refusedEntry`, if any, and resolves with its ID once on disk. */
export function useQueueReport(
  refusedEntry: QueueEntry | undefined,
): UseMutationResult<string, Error, ReportDraft> {
  const { records } = useSession();
  // Every attempt has the same ID, so the server stores the report once.
  const [id] = useState(() => refusedEntry?.record.id ?? randomUUID());

  return useMutation({
    mutationFn: async (draft) => {
      await records.queueReport(createQueuedReport(id, draft, new Date()));
      if (refusedEntry) await records.discardEntry(refusedEntry);
      return id;
    },
  });
}
