import { useMemo, useState } from 'react';

import { getWallDay } from '@/models/schedule';
import {
  createDayAgenda,
  createWeek,
  getWeekRange,
  listAsNeededMedications,
  type AsNeededMedication,
  type DayAgenda,
  type WeekDay,
} from '@/models/today';

import { useCurrentTime } from './use-current-time';
import { useDoseLogs } from './use-dose-logs';
import { useRecords } from './use-stored-data';

interface Today {
  now: number;
  hasMedications: boolean;
  week: WeekDay[];
  selectedDay: number;
  selectDay: (wallDay: number) => void;
  agenda: DayAgenda;
  asNeededMedications: AsNeededMedication[];
}

export function useToday(): Today {
  const now = useCurrentTime();
  const medications = useRecords('medications');
  const logs = useDoseLogs(getWeekRange(now));
  const today = getWallDay(now);
  // A selection lasts until midnight, so that the app never opens on an old day.
  const [selection, setSelection] = useState({ today, wallDay: today });
  const selectedDay = selection.today === today ? selection.wallDay : today;
  const week = useMemo(() => createWeek(medications, logs, now), [medications, logs, now]);

  return {
    now,
    hasMedications: medications.length > 0,
    week,
    selectedDay,
    selectDay: (wallDay) => setSelection({ today, wallDay }),
    agenda: createDayAgenda(week, selectedDay, now),
    asNeededMedications: listAsNeededMedications(medications, week, now),
  };
}
