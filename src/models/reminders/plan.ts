import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import { getMedicationName, type DoseLog, type Medication } from '../records';
import {
  DAY_MS,
  listUpcomingDoses,
  MINUTE_MS,
  MISSED_AFTER_MS,
  parseWallDay,
  type UpcomingDose,
} from '../schedule';
import type { NamedDose, Reminder, ReminderContent, ReminderPlan } from './reminder';

const PLANNED_DAY_COUNT = 7;
/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;
/** Exceeds the longest interval between two doses, a week, by the widest time zone offset. */
const LOOKAHEAD_MS = 9 * DAY_MS;
const STOP_NOTICE_DELAY_MS = 5000;

export interface PlanInput {
  userId: string;
  medications: Medication[];
  logs: DoseLog[];
  now: number;
  formatDoses: (doses: NamedDose[]) => ReminderContent;
  /** Asks the patient to open the app, so that it can schedule more reminders. */
  renewalNotice: ReminderContent;
}

function getReminderMinute({ reminderTime }: UpcomingDose): number {
  return Math.floor(reminderTime / MINUTE_MS) * MINUTE_MS;
}

function createNotice(userId: string | null, time: number, content: ReminderContent): Reminder {
  return { ...content, id: `notice-${time}`, time, userId, doses: [] };
}

/** Returns the time of the first dose from `start` on, however late its medication starts. */
function findNextDoseTime({ medications, logs }: PlanInput, start: number): number | undefined {
  const times = medications.flatMap((medication) => {
    const end = Math.max(start, parseWallDay(medication.startDate)) + LOOKAHEAD_MS;
    return listUpcomingDoses([medication], logs, { start, end }).slice(0, 1).map(getReminderMinute);
  });
  return times.length > 0 ? Math.min(...times) : undefined;
}

/**
 * Returns one reminder for each minute of the next 7 days that has an unrecorded dose. If doses
 * remain after those, the last reminder is `renewalNotice`, at the time of the first such dose.
 */
export function planReminders(input: PlanInput): ReminderPlan {
  const { userId, medications, logs, now, formatDoses, renewalNotice } = input;
  const end = Math.ceil(now / MINUTE_MS) * MINUTE_MS + PLANNED_DAY_COUNT * DAY_MS;
  const [dueDoses, futureDoses] = partition(
    listUpcomingDoses(medications, logs, { start: now - MISSED_AFTER_MS, end }),
    (dose) => getReminderMinute(dose) <= now,
  );
  const groups = Object.entries(groupBy(futureDoses, getReminderMinute))
    .map(([minute, doses]) => ({ time: Number(minute), doses }))
    .sort((first, second) => first.time - second.time);

  const noticeTime = groups[MAX_PENDING_COUNT - 1]?.time ?? findNextDoseTime(input, end);
  const reminders: Reminder[] = groups.slice(0, MAX_PENDING_COUNT - 1).map(({ time, doses }) => ({
    ...formatDoses(doses.map((dose) => ({ ...dose, name: getMedicationName(dose.medication) }))),
    id: `doses-${time}`,
    time,
    userId,
    doses: doses.map(({ id, medication }) => ({ id, medicationId: medication.id })),
  }));
  if (noticeTime !== undefined) reminders.push(createNotice(userId, noticeTime, renewalNotice));
  return { createdAt: now, reminders, dueDoseIds: dueDoses.map(({ id }) => id) };
}

/** Returns a notice for `now`, and another for when the next of `cancelledReminders` was due. */
export function planStopNotices(
  cancelledReminders: Reminder[],
  content: ReminderContent,
  now: number,
): Reminder[] {
  if (cancelledReminders.length === 0) return [];
  const firstTime = now + STOP_NOTICE_DELAY_MS;
  const laterTimes = cancelledReminders.map(({ time }) => time).filter((time) => time > firstTime);
  const times = laterTimes.length > 0 ? [firstTime, Math.min(...laterTimes)] : [firstTime];
  return times.map((time) => createNotice(null, time, content));
}
