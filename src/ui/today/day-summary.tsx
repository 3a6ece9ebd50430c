import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import type { DayAgenda } from '@/models/today';
import { ProgressCard } from '@/ui/history/progress-card';

interface DaySummaryProps {
  agenda: DayAgenda;
  isToday: boolean;
}

export function DaySummary({ agenda, isToday }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { counts, nextTime } = agenda;

  function getTitle(): string {
    if (counts.total === 0) return t('today.summary.empty');
    if (counts.due > 0) return t('today.summary.due', { count: counts.due });
    if (nextTime) return t('today.summary.next', { time: formatTime(new Date(nextTime)) });
    if (counts.missed > 0) return t('today.summary.missed', { count: counts.missed });
    if (counts.skipped > 0) return t('today.summary.allRecorded');
    return t(isToday ? 'today.summary.doneToday' : 'today.summary.allTaken');
  }

  return <ProgressCard title={getTitle()} counts={counts} />;
}
