import partition from 'lodash/partition';

import { Observable } from '@/models/observable';
import type {
  PermissionStatus,
  Reminder,
  ReminderLabels,
  ReminderResponse,
} from '@/models/reminders/reminder';
import type { NotificationCenter } from '@/services/reminders/notification-center';

const STATE_KEY = 'dev.notifications';
const DELIVERY_INTERVAL_MS = 1000;

interface State {
  pending: Reminder[];
  delivered: Reminder[];
  labels?: ReminderLabels;
}

function omitReminder(reminders: Reminder[], id: string): Reminder[] {
  return reminders.filter((reminder) => reminder.id !== id);
}

/**
 * Keeps notifications in localStorage, so that they outlast a reload as a phone's outlast the app.
 *
 * Two more localStorage keys stand in for the phone's settings: `dev.notificationPermission`
 * ("requestable" or "denied"; otherwise granted) and `dev.hasExactAlarmSetting` ("true").
 */
export class BrowserNotificationCenter extends Observable implements NotificationCenter {
  readonly canLoseAlarms = false;
  readonly hasExactAlarmSetting = localStorage.getItem('dev.hasExactAlarmSetting') === 'true';
  private state: State = JSON.parse(
    localStorage.getItem(STATE_KEY) ?? '{"pending":[],"delivered":[]}',
  );
  private responseListener: ((response: ReminderResponse) => void) | undefined;

  constructor() {
    super();
    void this.deliverDueNotifications();
    setInterval(() => void this.deliverDueNotifications(), DELIVERY_INTERVAL_MS);
  }

  getState(): State {
    return this.state;
  }

  async setLabels(labels: ReminderLabels): Promise<void> {
    this.updateState({ labels });
  }

  async listPendingNotifications(): Promise<Reminder[]> {
    return this.state.pending;
  }

  async listDeliveredNotifications(): Promise<Reminder[]> {
    return this.state.delivered;
  }

  async scheduleNotification(reminder: Reminder): Promise<void> {
    this.updateState({ pending: [...omitReminder(this.state.pending, reminder.id), reminder] });
  }

  async cancelNotification(id: string): Promise<void> {
    this.updateState({ pending: omitReminder(this.state.pending, id) });
  }

  async dismissNotification(id: string): Promise<void> {
    this.updateState({ delivered: omitReminder(this.state.delivered, id) });
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    const status = localStorage.getItem('dev.notificationPermission');
    return status === 'requestable' || status === 'denied' ? status : 'granted';
  }

  async requestPermission(): Promise<void> {
    this.promptForPermission();
  }

  async openNotificationSettings(): Promise<void> {
    this.promptForPermission();
    // The app reads the permission when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }

  async openExactAlarmSettings(): Promise<void> {
    window.alert('A phone opens its "Alarms & reminders" setting here.');
  }

  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
    this.responseListener = listener;
    return () => (this.responseListener = undefined);
  }

  sendResponse(response: ReminderResponse): void {
    this.responseListener?.(response);
  }

  private promptForPermission(): void {
    const isAllowed = window.confirm('Allow notifications from Tiryaq?');
    localStorage.setItem('dev.notificationPermission', isAllowed ? 'granted' : 'denied');
  }

  private async deliverDueNotifications(): Promise<void> {
    const isGranted = (await this.getPermissionStatus()) === 'granted';
    const [due, pending] = partition(this.state.pending, ({ time }) => time <= Date.now());
    if (due.length === 0) return;
    this.updateState({ pending, delivered: [...this.state.delivered, ...(isGranted ? due : [])] });
  }

  private updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    localStorage.setItem(STATE_KEY, JSON.stringify(this.state));
    this.notifyListeners();
  }
}
