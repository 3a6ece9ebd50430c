import type { DoseLog } from '@/models/records';
import { DAY_MS, type TimeRange } from '@/models/schedule';

function getDayIndex(time: number): number {
  return Math.floor(time / DAY_MS);
}

/** Logs by UTC day, so that reading a week does not depend on the length of the history. */
export class DoseLogIndex {
  private readonly logsByDay = new Map<number, Set<DoseLog>>();

  addLog(log: DoseLog): void {
    const dayIndex = getDayIndex(Date.parse(log.scheduledAt));
    this.logsByDay.set(dayIndex, (this.logsByDay.get(dayIndex) ?? new Set<DoseLog>()).add(log));
  }

  removeLog(log: DoseLog): void {
    this.logsByDay.get(getDayIndex(Date.parse(log.scheduledAt)))?.delete(log);
  }

  /** Returns the logs of every UTC day that `range` overlaps. */
  listLogs({ start, end }: TimeRange): DoseLog[] {
    const logs: DoseLog[] = [];
    for (let dayIndex = getDayIndex(start); dayIndex <= getDayIndex(end); dayIndex++) {
      logs.push(...(this.logsByDay.get(dayIndex) ?? []));
    }
    return logs;
  }
}
