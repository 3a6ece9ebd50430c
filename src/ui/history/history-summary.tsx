import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDoses } from '@/models/dose-days';
import { DAY_MS, getWallDay, type Dose } from '@/models/schedule';

import { ProgressCard } from './progress-card';

const SUMMARY_DAY_COUNT = 30;

export function HistorySummary({
  doses,
  now,
}: {
  doses: Dose[];
  now: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const firstDay = getWallDay(now) - (SUMMARY_DAY_COUNT - 1) * DAY_MS;
  const counts = countDoses(
    doses.filter(({ time }) => getWallDay(time) >= firstDay),
    now,
  );
  if (counts.total === 0) return null;
  return (
    <ProgressCard title={t('history.lastDays', { days: SUMMARY_DAY_COUNT })} counts={counts} />
  );
}
