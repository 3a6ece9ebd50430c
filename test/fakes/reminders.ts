import type { PermissionStatus, Reminder, ReminderResponse } from '@/models/reminders/reminder';
import type { NotificationCenter } from '@/services/reminders/notification-center';
import { createReminders, type Reminders } from '@/services/reminders/reminders';

/** Holds notifications in memory, and records each write. */
export class FakeNotificationCenter implements NotificationCenter {
  canLoseAlarms = false;
  hasExactAlarmSetting = false;
  permissionStatus: PermissionStatus = 'granted';
  /** The status that the permission dialog results in. */
  dialogResult: PermissionStatus = 'granted';
  readonly pending = new Map<string, Reminder>();
  readonly delivered = new Map<string, Reminder>();
  private listener: ((response: ReminderResponse) => void) | undefined;
  private launchResponse: ReminderResponse | undefined;

  readonly setLabels = jest.fn(async () => undefined);
  readonly openNotificationSettings = jest.fn(async () => undefined);
  readonly openExactAlarmSettings = jest.fn(async () => undefined);
  readonly cancelNotification = jest.fn(async (id: string) => void this.pending.delete(id));
  readonly dismissNotification = jest.fn(async (id: string) => void this.delivered.delete(id));
  readonly scheduleNotification = jest.fn(
    async (reminder: Reminder) => void this.pending.set(reminder.id, reminder),
  );
  readonly requestPermission = jest.fn(async () => {
    this.permissionStatus = this.dialogResult;
  });

  readonly listPendingNotifications = async (): Promise<Reminder[]> => this.listPending();
  readonly listDeliveredNotifications = async (): Promise<Reminder[]> => [
    ...this.delivered.values(),
  ];
  readonly getPermissionStatus = async (): Promise<PermissionStatus> => this.permissionStatus;

  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
    this.listener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = undefined;
    return () => (this.listener = undefined);
  }

  /** Returns the pending notifications, earliest first. */
  listPending(): Reminder[] {
    return [...this.pending.values()].sort((first, second) => first.time - second.time);
  }

  /** Delivers and returns the earliest pending notification. */
  deliverNextNotification(): Reminder {
    const [reminder] = this.listPending();
    if (!reminder) throw new Error('Expected a pending notification.');
    this.pending.delete(reminder.id);
    this.delivered.set(reminder.id, reminder);
    return reminder;
  }

  /** Without a running app, keeps `response` for the next launch. */
  sendResponse(response: ReminderResponse): void {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }
}

/** Returns the `Reminders` of `center`, recording the calls that schedule and cancel. */
export function createFakeReminders(center = new FakeNotificationCenter()): Reminders {
  const reminders = createReminders(center);
  return {
    ...reminders,
    scheduleReminder: jest.fn(reminders.scheduleReminder),
    cancelReminders: jest.fn(reminders.cancelReminders),
    rescheduleReminders: jest.fn(reminders.rescheduleReminders),
    getPermissionStatus: jest.fn(reminders.getPermissionStatus),
  };
}
