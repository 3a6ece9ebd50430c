import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { findNextDoseTime, type DayAgenda } from '@/models/today';
import { ProgressCard } from '@/ui/history/progress-card';
import { useDoseText } from '@/ui/history/use-dose-text';

interface DaySummaryProps {
  agenda: DayAgenda;
  isToday: boolean;
  now: number;
}

export function DaySummary({ agenda, isToday, now }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDayTime } = useDoseText(now);
  const medications = useRecords('medications');
  const { counts, nextTime } = agenda;

  if (counts.total === 0) {
    const time = isToday ? findNextDoseTime(medications, now) : undefined;
    return (
      <ProgressCard
        title={t(isToday ? 'today.summary.emptyToday' : 'today.summary.empty')}
        counts={counts}
        message={time ? t('today.summary.nextDay', { time: formatDayTime(time) }) : undefined}
      />
    );
  }

  function getTitle(): string {
    if (counts.due > 0) return t('today.summary.due', { count: counts.due });
    if (nextTime) {
      // A no-break space keeps the day period on the same line as the digits.
      const time = formatTime(new Date(nextTime)).replace(' ', '\u00a0');
      return t('today.summary.next', { time });
    }
    if (counts.missed > 0) return t('today.summary.missed', { count: counts.missed });
    if (counts.skipped > 0) return t('today.summary.allRecorded');
    return t(isToday ? 'today.summary.doneToday' : 'today.summary.allTaken');
  }

  return <ProgressCard title={getTitle()} counts={counts} />;
}
