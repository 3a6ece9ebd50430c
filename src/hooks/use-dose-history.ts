import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { getNextOffset } from '@/api/pagination';
import { getOlderHistoryStart, listPastDoses } from '@/models/dose-history';
import type { Medication } from '@/models/records';
import {
  createDayRange,
  DAY_MS,
  getLogRange,
  getScheduleStart,
  getWallDay,
  type Dose,
  type TimeRange,
} from '@/models/schedule';
import { LOCAL_HISTORY_DAYS } from '@/storage/sync-steps';

import { queryKeys } from './query-keys';
import { useDoseLogs } from './use-dose-logs';
import { useSession } from './use-session';

const PAGE_SIZE = 200;

interface OlderDoses {
  doses: Dose[];
  isLoading: boolean;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
}

/** Returns the whole days whose logs are on the device, with a margin for travel. */
function getLocalRange(now: number): TimeRange {
  const dayCount = LOCAL_HISTORY_DAYS - 2;
  return createDayRange(getWallDay(now) - (dayCount - 1) * DAY_MS, dayCount);
}

/** Returns the medication's doses that the device holds, latest first. */
export function useRecentDoses(medication: Medication, now: number): Dose[] {
  const logs = useDoseLogs(getLocalRange(now));
  return useMemo(
    () => listPastDoses(medication, logs, getLocalRange(now), now),
    [medication, logs, now],
  );
}

/** Reads the doses before those of `useRecentDoses` from the server, latest first. */
export function useOlderDoses(medication: Medication, now: number): OlderDoses {
  const { api } = useSession();
  const localStart = getLocalRange(now).start;
  const before = new Date(getLogRange({ start: localStart, end: localStart }).end).toISOString();
  const query = useInfiniteQuery({
    queryKey: queryKeys.doseHistory(medication.id, before),
    queryFn: async ({ pageParam: offset, signal }) => {
      const filter = { medicationId: medication.id, before, limit: PAGE_SIZE, offset };
      return (await api.listDoseLogs({ query: filter, signal })).data;
    },
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    enabled: getScheduleStart(medication) < localStart,
  });
  const { data, hasNextPage } = query;

  const doses = useMemo(() => {
    if (!data) return [];
    const logs = uniqBy(
      data.pages.flatMap(({ items }) => items),
      'id',
    );
    const start = getOlderHistoryStart(medication, logs, hasNextPage);
    return listPastDoses(medication, logs, { start, end: localStart }, localStart);
  }, [data, hasNextPage, localStart, medication]);

  return {
    doses,
    isLoading: query.isFetching,
    error: query.error,
    hasMore: hasNextPage,
    loadMore: () =>
      void (hasNextPage ? query.fetchNextPage({ cancelRefetch: false }) : query.refetch()),
  };
}
