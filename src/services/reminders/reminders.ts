import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import type {
  PermissionStatus,
  Reminder,
  ReminderLabels,
  ReminderPlan,
  ReminderResponse,
} from '@/models/reminders/reminder';

import type { NotificationCenter } from './notification-center';

/** Dose reminders. Writes run one at a time, in the order of the calls. */
export interface Reminders {
  /** Ignores a `reminder` whose time has passed. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Cancels and dismisses the reminders that have no dose of another medication. */
  cancelReminders(medicationId: string): Promise<void>;
  /** Cancels and dismisses every reminder with another `userId`, and returns the cancelled ones. */
  cancelOtherUsersReminders(userId: string | null): Promise<Reminder[]>;
  /** Makes the system's notifications equal `plan`, writing only the differences. */
  rescheduleReminders(plan: ReminderPlan): Promise<void>;
  setLabels(labels: ReminderLabels): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openNotificationSettings(): Promise<void>;
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
  /** Calls `listener` with one response at a time, starting with one that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => Promise<void>): () => void;
}

function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}

/** Unlike `Promise.all`, rejects only after every write has ended, so none overlaps the next task. */
async function awaitWrites(writes: Promise<void>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/**
 * True for a reminder whose time has come and that still has a due dose. It can be pending too:
 * without the exact-alarm permission, Android delivers late.
 */
function isDue({ time, doses }: Reminder, { createdAt, dueDoseIds }: ReminderPlan): boolean {
  return time <= createdAt && doses.some(({ id }) => dueDoseIds.includes(id));
}

export function createReminders(center: NotificationCenter): Reminders {
  const enqueueWrite = createTaskQueue();
  const enqueueResponse = createTaskQueue();
  let mayLackAlarms = center.canLoseAlarms;

  async function scheduleIfFuture(reminder: Reminder): Promise<void> {
    if (reminder.time > Date.now()) await center.scheduleNotification(reminder);
  }

  async function removeReminders(isMatch: (reminder: Reminder) => boolean): Promise<Reminder[]> {
    const pending = (await center.listPendingNotifications()).filter(isMatch);
    await awaitWrites(pending.map(({ id }) => center.cancelNotification(id)));
    const delivered = (await center.listDeliveredNotifications()).filter(isMatch);
    await awaitWrites(delivered.map(({ id }) => center.dismissNotification(id)));
    return pending;
  }

  async function applyPlan(plan: ReminderPlan): Promise<void> {
    const plannedIds = new Set(plan.reminders.map(({ id }) => id));
    // Removing first keeps the pending count within the iOS limit.
    await removeReminders((reminder) => !plannedIds.has(reminder.id) && !isDue(reminder, plan));

    const pending = mayLackAlarms ? [] : await center.listPendingNotifications();
    const changedReminders = plan.reminders.filter(
      (reminder) => !pending.some((pendingReminder) => isEqual(pendingReminder, reminder)),
    );
    await awaitWrites(changedReminders.map(scheduleIfFuture));
    mayLackAlarms = false;
  }

  return {
    scheduleReminder: (reminder) => enqueueWrite(() => scheduleIfFuture(reminder)),
    async cancelReminders(medicationId) {
      const isMatch = ({ doses }: Reminder): boolean =>
        doses.length > 0 && doses.every((dose) => dose.medicationId === medicationId);
      await enqueueWrite(() => removeReminders(isMatch));
    },
    cancelOtherUsersReminders: (userId) =>
      enqueueWrite(() => removeReminders((reminder) => reminder.userId !== userId)),
    rescheduleReminders: (plan) => enqueueWrite(() => applyPlan(plan)),
    setLabels: (labels) => enqueueWrite(() => center.setLabels(labels)),
    getPermissionStatus: () => center.getPermissionStatus(),
    async requestPermission() {
      // Android 13 shows its dialog only after `setLabels` has created the channel.
      await enqueueWrite(() => Promise.resolve());
      await center.requestPermission();
      return center.getPermissionStatus();
    },
    openNotificationSettings: () => center.openNotificationSettings(),
    hasExactAlarmSetting: center.hasExactAlarmSetting,
    async openExactAlarmSettings() {
      await center.openExactAlarmSettings();
      // An alarm keeps the exactness that it had when it was set.
      await enqueueWrite(async () =>
        awaitWrites((await center.listPendingNotifications()).map(scheduleIfFuture)),
      );
    },
    subscribeToResponses: (listener) =>
      center.subscribeToResponses((response) => {
        void enqueueResponse(() => listener(response));
        // Android leaves a notification visible after a press on one of its buttons.
        void enqueueWrite(() => center.dismissNotification(response.reminder.id));
      }),
  };
}
