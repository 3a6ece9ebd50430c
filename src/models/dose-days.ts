import groupBy from 'lodash/groupBy';

import { getDoseState, getWallDay, isAsNeededDose, type Dose, type DoseState } from './schedule';

export interface DoseDay {
  wallDay: number;
  doses: Dose[];
}

/** Counts scheduled doses. `taken` includes those taken late. */
export type DoseCounts = Record<Exclude<DoseState, 'takenLate'> | 'total', number>;

export function countDoses(doses: Dose[], now: number): DoseCounts {
  const counts = { total: 0, upcoming: 0, due: 0, snoozed: 0, missed: 0, taken: 0, skipped: 0 };
  for (const dose of doses) {
    if (isAsNeededDose(dose)) continue;
    const state = getDoseState(dose, now);
    counts[state === 'takenLate' ? 'taken' : state] += 1;
    counts.total += 1;
  }
  return counts;
}

/** Keeps the order of `doses`, and omits days without any. */
export function groupDosesByDay(doses: Dose[]): DoseDay[] {
  return Object.entries(groupBy(doses, ({ time }) => getWallDay(time))).map(([day, dayDoses]) => ({
    wallDay: Number(day),
    doses: dayDoses,
  }));
}
