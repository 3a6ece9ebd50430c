export const REMINDER_ACTIONS = ['taken', 'snoozed', 'skipped'] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number];

export interface ReminderContent {
  title: string;
  body: string;
}

/** What the text of a notification is made from. */
export interface NamedDose {
  name: string;
  time: number;
  doseAmount: number;
  doseUnit: string;
}

/** One local notification. */
export interface Reminder extends ReminderContent {
  id: string;
  time: number;
  /** Null for a notice that remains after its session has ended. */
  userId: string | null;
  /** Empty for a notice, which has no action buttons. */
  doses: { id: string; medicationId: string }[];
}

export interface ReminderPlan {
  createdAt: number;
  /** The notifications after `createdAt`, earliest first. */
  reminders: Reminder[];
  /** The doses due at `createdAt`, whose earlier notifications are still valid. */
  dueDoseIds: string[];
}

export interface ReminderResponse {
  /** "opened" is a tap on the notification itself. */
  action: ReminderAction | 'opened';
  reminder: Reminder;
}

/** "requestable" is not granted, but the system can still show its permission dialog. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

/** The translated texts that the system stores apart from any notification. */
export interface ReminderLabels {
  channelName: string;
  actions: Record<ReminderAction, string>;
}
