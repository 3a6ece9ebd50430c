import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import {
  DAY_MS,
  getDoseState,
  getReminderTime,
  getWallDay,
  isAsNeededDose,
  type Dose,
} from '@/models/schedule';
import { getTakenTime } from '@/models/today';
import { useMedicationText } from '@/ui/medications/use-medication-text';

interface DoseText {
  /** "Yesterday, 8:00 AM" */
  formatDayTime: (time: number) => string;
  /** "at 8:05 AM", with the day if the dose was taken on another one. */
  formatTakenTime: (dose: Dose) => string;
  /** "5 mg · at 8:05 AM" */
  formatDetail: (dose: Dose) => string;
}

export function useDoseText(now: number): DoseText {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { formatDose } = useMedicationText();

  function formatDay(time: number): string {
    const dayCount = (getWallDay(now) - getWallDay(time)) / DAY_MS;
    if (dayCount === 0) return t('today.title');
    if (dayCount === -1) return t('today.tomorrow');
    return dayCount === 1 ? t('today.yesterday') : formatDate(new Date(time), 'monthDay');
  }

  function formatDayTime(time: number): string {
    return t('today.dayTime', { day: formatDay(time), time: formatTime(new Date(time)) });
  }

  function formatTakenTime(dose: Dose): string {
    const time = getTakenTime(dose);
    if (getWallDay(time) !== getWallDay(dose.time)) return formatDayTime(time);
    return t('today.dose.takenAt', { time: formatTime(new Date(time)) });
  }

  function formatNote(dose: Dose): string | undefined {
    if (isAsNeededDose(dose)) return t('today.dose.asNeeded');
    if (dose.log?.status === 'taken') return formatTakenTime(dose);
    if (getDoseState(dose, now) !== 'snoozed') return undefined;
    return t('today.dose.snoozedUntil', { time: formatTime(new Date(getReminderTime(dose))) });
  }

  return {
    formatDayTime,
    formatTakenTime,
    formatDetail: (dose) => [formatDose(dose), formatNote(dose)].filter(Boolean).join(' · '),
  };
}
