import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import type { Reminder } from '@/models/reminders/reminder';
import {
  createDoseLog,
  DAY_MS,
  listDoses,
  type DoseAction,
  type DoseLogFields,
} from '@/models/schedule';
import { buildDoseLog, buildMedication } from '@test/builders/records';
import { getLocalTime } from '@test/builders/reminders';
import { failWith } from '@test/fakes/api';
import { flushTimers } from '@test/render-app';

import { PatientPhone } from './patient-phone';

const medication = buildMedication();
let phone: PatientPhone;
let reminder: Reminder;

function createFirstDoseLog(action: DoseAction): DoseLogFields {
  const [dose] = listDoses([medication], [], { start: reminder.time, end: reminder.time + DAY_MS });
  if (!dose) throw new Error('Expected a dose at the time of the reminder.');
  return createDoseLog(dose, action, Date.now());
}

function recordInApp(action: DoseAction): Promise<void> {
  const { records } = phone.session;
  return phone.runAction(() => records.saveRecord('doseLogs', createFirstDoseLog(action)));
}

beforeEach(async () => {
  phone = new PatientPhone([medication]);
  await phone.launchApp();
  reminder = phone.deliverNextNotification();
});

test.each([
  { action: 'taken', status: 'taken', message: 'Dose marked as taken' },
  { action: 'skipped', status: 'skipped', message: 'Dose skipped' },
  { action: 'snoozed', status: 'pending', message: 'We’ll remind you again in 15 minutes' },
] as const)('with the app killed, $action gives exactly one log', async (testCase) => {
  phone.killApp();
  phone.center.sendResponse({ action: testCase.action, reminder });

  await phone.launchApp();

  expect(phone.api.listRequests('PUT', '/dose-logs')).toHaveLength(1);
  expect(phone.listServerLogs()).toMatchObject([{ status: testCase.status }]);
  expect(screen.getByText(testCase.message)).toBeOnTheScreen();
});

test('a response delivered twice at once gives one log', async () => {
  phone.center.sendResponse({ action: 'snoozed', reminder });

  await phone.sendResponse('snoozed', reminder);

  expect(phone.api.listRequests('PUT', '/dose-logs')).toHaveLength(1);
});

test('a response repeated after a restart does not reverse an undo', async () => {
  await phone.sendResponse('taken', reminder);
  await recordInApp('cleared');
  phone.killApp();
  phone.center.sendResponse({ action: 'taken', reminder });

  await phone.launchApp();

  expect(phone.listServerLogs()).toMatchObject([{ status: 'pending' }]);
});

test('a response does not overwrite a dose recorded in the app', async () => {
  await recordInApp('taken');

  await phone.sendResponse('skipped', reminder);

  expect(phone.listServerLogs()).toMatchObject([{ status: 'taken' }]);
  expect(screen.getByText(/Nothing changed/)).toBeOnTheScreen();
});

test('Snooze does not reopen a dose that another device recorded', async () => {
  const log = buildDoseLog(createFirstDoseLog('taken'));
  phone.server.doseLogs.set(log.id, log);

  await phone.sendResponse('snoozed', reminder);

  expect(phone.listServerLogs()).toEqual([log]);
});

test.each([
  { network: 'offline', intercept: failWith() },
  { network: 'unresponsive', intercept: () => new Promise(() => undefined) },
])('Snooze schedules a reminder 15 minutes later while $network', async ({ intercept }) => {
  phone.api.intercept = intercept;

  await phone.sendResponse('snoozed', reminder);
  await flushTimers(2000);

  expect(phone.listPendingTimes()[0]).toBe(getLocalTime(11, '08:15'));
});

test('the reminder that ends a snooze records the same dose', async () => {
  await phone.sendResponse('snoozed', reminder);

  await phone.sendResponse('taken', phone.deliverNextNotification());

  expect(phone.listServerLogs()).toMatchObject([{ id: reminder.doses[0]?.id, status: 'taken' }]);
});

test('snoozing, then taking the dose in the app, cancels the snooze', async () => {
  await phone.sendResponse('snoozed', reminder);

  await recordInApp('taken');

  expect(phone.listPendingTimes()[0]).toBe(getLocalTime(12, '08:00'));
});

test('taking the dose in the app dismisses its notification', async () => {
  await recordInApp('taken');

  expect(phone.center.delivered.size).toBe(0);
});

test('Taken records every dose of a shared notification', async () => {
  await phone.runAction(() => phone.session.records.saveRecord('medications', buildMedication()));

  await phone.sendResponse('taken', phone.deliverNextNotification());

  expect(phone.listServerLogs()).toMatchObject([{ status: 'taken' }, { status: 'taken' }]);
});

test("a response to another user's notification is ignored", async () => {
  await phone.sendResponse('taken', { ...reminder, userId: 'other-user-id' });

  expect(phone.listServerLogs()).toEqual([]);
});

test('a response for a deleted medication is ignored', async () => {
  await phone.runAction(() => phone.session.records.deleteRecord('medications', medication.id));

  await phone.sendResponse('taken', reminder);

  expect(phone.listServerLogs()).toEqual([]);
});

test('a log that cannot be written is reported', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await phone.sendResponse('taken', reminder);

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
});

test.each([[['/more']], [['/more', '/reminder-settings']], [['/more', '/account']]])(
  'a tap on the notification opens Today from %j',
  async (paths) => {
    for (const path of paths) await phone.runAction(() => router.navigate(path));

    await phone.sendResponse('opened', reminder);

    expect(screen).toHavePathname('/today');
    expect(router.canDismiss()).toBe(false);
  },
);

test('a tap that launches the app opens Today and records nothing', async () => {
  phone.killApp();
  phone.center.sendResponse({ action: 'opened', reminder });

  await phone.launchApp();

  expect(screen).toHavePathname('/today');
  expect(phone.listServerLogs()).toEqual([]);
});
