import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { applyScheduleEdit, MINUTE_MS } from '@/models/schedule';
import { buildMedication, buildUser } from '@test/builders/records';
import { buildReminder, getLocalTime } from '@test/builders/reminders';
import { failWith } from '@test/fakes/api';
import { flushTimers } from '@test/render-app';

import { PatientPhone } from './patient-phone';

const medication = buildMedication({ freeName: 'Amoxil', times: ['16:00'] });
const tokens = { accessToken: 'access-token', refreshToken: 'refresh-token' };
let phone: PatientPhone;

beforeEach(() => {
  phone = new PatientPhone([medication]);
});
afterEach(() => jest.restoreAllMocks());

test('the first sync schedules a week of reminders, without the medicine name', async () => {
  await phone.launchApp();

  expect(phone.center.listPending()).toHaveLength(8);
  expect(JSON.stringify(phone.center.listPending())).not.toContain('Amoxil');
});

test('moving 16:00 to 17:50, then opening the app twice, leaves one notification', async () => {
  await phone.launchApp();
  const context = { previous: medication, logs: [], now: Date.now() };
  const schedule = applyScheduleEdit({ ...medication, times: ['17:50'] }, context);

  await phone.runAction(() =>
    phone.session.records.saveRecord('medications', { ...medication, ...schedule }),
  );
  await phone.reopenApp();
  phone.killApp();
  await phone.launchApp();

  const timesToday = phone.listPendingTimes().filter((time) => time < getLocalTime(12, '00:00'));
  expect(timesToday).toEqual([getLocalTime(11, '17:50')]);
});

test('a return to the foreground extends the week, offline too', async () => {
  await phone.launchApp();
  phone.api.intercept = failWith();
  jest.setSystemTime(getLocalTime(14, '07:00'));

  await phone.reopenApp();

  expect(phone.listPendingTimes().at(-1)).toBe(getLocalTime(21, '16:00'));
});

test('leaving the app right after an edit reschedules without waiting for a timer', async () => {
  await phone.launchApp();
  const { records } = phone.session;
  await act(() => records.saveRecord('medications', { ...medication, active: false }));

  await act(async () => focusManager.setFocused(false));
  await flushTimers(0);

  expect(phone.center.listPending()).toEqual([]);
  await phone.reopenApp();
});

test('a change of language translates the notifications and their buttons', async () => {
  await phone.launchApp({ initialUrl: '/more' });

  await phone.runAction(() => fireEvent.press(screen.getByRole('radio', { name: 'العربية' })));

  expect(phone.center.listPending()[0]?.title).toBe('حان موعد جرعتك');
  expect(phone.center.setLabels).toHaveBeenLastCalledWith(
    expect.objectContaining({ channelName: 'تذكيرات الجرعات' }),
  );
});

test('a failure is reported, and retried a minute later', async () => {
  phone.center.scheduleNotification.mockRejectedValueOnce(new Error('Refused'));
  await phone.launchApp();
  expect(screen.getByText(/reminders couldn’t be updated/)).toBeOnTheScreen();

  await flushTimers(MINUTE_MS);

  expect(phone.center.listPending()).toHaveLength(8);
});

test('reminders remain while the first sync has not finished', async () => {
  const reminder = buildReminder({ userId: phone.user.id });
  await phone.reminders.scheduleReminder(reminder);
  phone.api.intercept = failWith();

  await phone.launchApp();

  expect(phone.center.listPending()).toEqual([reminder]);
});

test('reminders remain while the session is unreadable', async () => {
  await phone.reminders.scheduleReminder(buildReminder({ userId: phone.user.id }));
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Locked'));

  await phone.launchApp();

  expect(phone.center.cancelNotification).not.toHaveBeenCalled();
});

test('deleting a medication cancels its reminders', async () => {
  await phone.launchApp();

  await phone.runAction(() => phone.session.records.deleteRecord('medications', medication.id));

  expect(phone.reminders.cancelReminders).toHaveBeenCalledWith(medication.id);
  expect(phone.center.listPending()).toEqual([]);
});

test.each([undefined, 'accountDeleted'] as const)(
  'ending the session with cause %s cancels and dismisses everything',
  async (cause) => {
    await phone.launchApp();
    phone.deliverNextNotification();

    await phone.runAction(() => phone.manager.endSession(cause));

    expect(phone.center.listPending()).toEqual([]);
    expect(phone.center.delivered.size).toBe(0);
  },
);

test("one user signs out and another signs in: none of the first user's reminders", async () => {
  await phone.launchApp();
  const otherUser = buildUser();
  const otherMedication = buildMedication({ times: ['09:00'], endDate: '2027-01-11' });
  await phone.runAction(() => phone.manager.endSession());
  phone.server.medications.clear();
  phone.server.medications.set(otherMedication.id, otherMedication);

  await phone.runAction(() => phone.manager.startSession({ user: otherUser, ...tokens }));

  expect(phone.center.listPending()).toMatchObject([
    { userId: otherUser.id, doses: [{ medicationId: otherMedication.id }] },
  ]);
});

test('a suspended patient is told that reminders have stopped', async () => {
  await phone.launchApp();
  phone.user.status = 'suspended';

  await phone.reopenApp();

  expect(phone.center.listPending().at(-1)?.body).toMatch(/account is not active/);
});

describe('after the session expires', () => {
  const notice = { title: 'Your dose reminders have stopped', doses: [] };

  beforeEach(async () => {
    await phone.launchApp();
    phone.api.intercept = failWith(401, 'invalidToken');
    await phone.runAction(() => phone.session.sync.requestSync());
    phone.api.intercept = (request, handler) => handler(request);
  });

  test('notices replace the reminders, and outlast a restart', async () => {
    phone.killApp();

    await phone.launchApp({}, null);

    expect(phone.center.listPending()).toMatchObject([
      notice,
      { ...notice, time: getLocalTime(11, '16:00') },
    ]);
  });

  test('signing in again restores the reminders', async () => {
    await phone.runAction(() => phone.manager.startSession({ user: phone.user, ...tokens }));

    expect(phone.center.listPending()).toHaveLength(8);
    expect(phone.center.listPending()[0]?.title).toBe('Time for your dose');
  });
});
