import type {
  PermissionStatus,
  Reminder,
  ReminderLabels,
  ReminderResponse,
} from '@/models/reminders/reminder';

/** The system's local notifications, which `createReminders` builds on. */
export interface NotificationCenter {
  /** True where a pending notification can stay listed after the system has deleted its alarm. */
  canLoseAlarms: boolean;
  hasExactAlarmSetting: boolean;
  setLabels(labels: ReminderLabels): Promise<void>;
  listPendingNotifications(): Promise<Reminder[]>;
  listDeliveredNotifications(): Promise<Reminder[]>;
  /** Replaces a pending notification with the same ID. */
  scheduleNotification(reminder: Reminder): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
  /** Also reports a response that launched the app. Returns the function that unsubscribes. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
