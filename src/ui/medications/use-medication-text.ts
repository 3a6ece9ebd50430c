import { useTranslation } from 'react-i18next';

import { isolateText, useFormatters } from '@/i18n';
import type { DateStyle } from '@/i18n/formatters';
import { isDoseUnit } from '@/models/dose-units';
import type { Medication } from '@/models/records';

type Dose = Pick<Medication, 'doseAmount' | 'doseUnit'>;
type Schedule = Pick<Medication, 'frequency' | 'intervalHours' | 'times' | 'weekdays'>;

interface MedicationText {
  /** "tablet"; a unit outside the list is returned as it is. */
  formatUnit: (unit: string) => string;
  /** "2 tablets" */
  formatDose: (dose: Dose) => string;
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, style?: DateStyle) => string;
  /** "3 times a day", with no time of day. */
  formatFrequency: (schedule: Schedule) => string;
  /** "Daily at 8:00 AM" for a single daily time, and otherwise the frequency. */
  formatSchedule: (schedule: Schedule) => string;
  /** "2 tablets · Daily at 8:00 AM" */
  formatSummary: (medication: Dose & Schedule) => string;
}

export function useMedicationText(): MedicationText {
  const { t } = useTranslation();
  const { formatDate, formatList, formatNumber, formatTime } = useFormatters();

  function formatUnit(unit: string): string {
    return isDoseUnit(unit) ? t(`medications.unit.${unit}`) : unit;
  }

  function formatDose({ doseAmount, doseUnit }: Dose): string {
    if (isDoseUnit(doseUnit)) return t(`medications.dose.${doseUnit}`, { count: doseAmount });
    return isolateText(`${formatNumber(doseAmount)} ${doseUnit}`);
  }

  function formatWeekday(weekday: number, style: DateStyle = 'weekday'): string {
    // January 1, 2023 was a Sunday.
    return formatDate(new Date(2023, 0, 1 + weekday), style);
  }

  function formatFrequency({ frequency, intervalHours, times, weekdays }: Schedule): string {
    switch (frequency) {
      case 'daily':
        return t('medications.schedule.timesPerDay', { count: times.length });
      case 'everyXHours':
        return t('medications.schedule.everyHours', { count: intervalHours ?? 0 });
      case 'weekly':
        return t('medications.schedule.weekly', {
          days: formatList([...weekdays].sort().map((weekday) => formatWeekday(weekday))),
        });
      case 'asNeeded':
        return t('medications.schedule.asNeeded');
    }
  }

  function formatSchedule(schedule: Schedule): string {
    const [time, ...otherTimes] = schedule.times;
    return schedule.frequency === 'daily' && time && otherTimes.length === 0
      ? t('medications.schedule.dailyAt', { time: formatTime(time) })
      : formatFrequency(schedule);
  }

  return {
    formatUnit,
    formatDose,
    formatWeekday,
    formatFrequency,
    formatSchedule,
    formatSummary: (medication) => `${formatDose(medication)} · ${formatSchedule(medication)}`,
  };
}
