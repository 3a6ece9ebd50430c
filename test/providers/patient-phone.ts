import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import type { UserResponse } from '@/api/generated';
import type { DoseLog, Medication } from '@/models/records';
import type { Reminder, ReminderResponse } from '@/models/reminders/reminder';
import type { Reminders } from '@/services/reminders/reminders';
import { SessionManager, type UserSession } from '@/storage/session-manager';
import { buildUser } from '@test/builders/records';
import { getLocalTime } from '@test/builders/reminders';
import { FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { createFakeReminders, FakeNotificationCenter } from '@test/fakes/reminders';
import type { RenderOptions } from '@test/render';
import { flushTimers, renderApp } from '@test/render-app';

/** A patient's phone at 07:00 on January 11, whose notifications and storage outlast the app. */
export class PatientPhone {
  readonly api = new FakeApi();
  readonly server = new FakePatientServer(this.api);
  readonly center = new FakeNotificationCenter();
  readonly reminders: Reminders = createFakeReminders(this.center);
  readonly user = buildUser();
  private readonly restoreSession = jest.spyOn(SessionManager.prototype, 'restoreSession');

  constructor(medications: Medication[]) {
    jest.useFakeTimers({ now: getLocalTime(11, '07:00') });
    for (const medication of medications) this.server.medications.set(medication.id, medication);
  }

  get manager(): SessionManager {
    return this.restoreSession.mock.contexts.at(-1) as SessionManager;
  }

  get session(): UserSession {
    const state = this.manager.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected a session: ${state.status}.`);
    return state.session;
  }

  async launchApp(
    options: RenderOptions = {},
    user: UserResponse | null = this.user,
  ): Promise<void> {
    const services = { ...options.services, reminders: this.reminders };
    await renderApp(this.api, user, { ...options, services });
    await flushTimers();
  }

  killApp(): void {
    screen.unmount();
  }

  /** Runs `action`, and then the sync and rescheduling that follow from it. */
  async runAction(action: () => unknown): Promise<void> {
    await act(async () => void (await action()));
    await flushTimers();
    await flushTimers();
  }

  async reopenApp(): Promise<void> {
    await this.runAction(() => focusManager.setFocused(false));
    await this.runAction(() => focusManager.setFocused(true));
  }

  /** Advances the clock to the next notification, and returns it. */
  deliverNextNotification(): Reminder {
    const reminder = this.center.deliverNextNotification();
    jest.setSystemTime(reminder.time);
    return reminder;
  }

  sendResponse(action: ReminderResponse['action'], reminder: Reminder): Promise<void> {
    return this.runAction(() => this.center.sendResponse({ action, reminder }));
  }

  listPendingTimes(): number[] {
    return this.center.listPending().map(({ time }) => time);
  }

  listServerLogs(): DoseLog[] {
    return [...this.server.doseLogs.values()];
  }
}
