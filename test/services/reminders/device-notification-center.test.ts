import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationCenter } from '@/services/reminders/device-notification-center';
import { createReminders, type Reminders } from '@/services/reminders/reminders';
import { buildPlan, buildReminder, getLocalTime } from '@test/builders/reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../app.json').expo,
}));

const expo = jest.mocked(Notifications);
const reminder = buildReminder();
const { id, title, body, ...data } = reminder;
const request = { identifier: id, content: { title, body, data } };
const labels = {
  channelName: 'Dose reminders',
  actions: { taken: 'Taken', skipped: 'Skip', snoozed: 'Snooze' },
};

function createDeviceReminders(os: 'ios' | 'android', version = 34): Reminders {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createReminders(createDeviceNotificationCenter());
}

function setPendingRequests(requests: object[]): void {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue(requests as never);
}

function createResponse(actionIdentifier: string): Notifications.NotificationResponse {
  return { actionIdentifier, notification: { request } } as never;
}

beforeEach(() => {
  jest.useFakeTimers({ now: getLocalTime(11, '07:00') });
  setPendingRequests([]);
  expo.getPresentedNotificationsAsync.mockResolvedValue([]);
  expo.getLastNotificationResponse.mockReturnValue(null);
  expo.getNotificationChannelAsync.mockResolvedValue(null);
  expo.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  test('a reminder has a date trigger, a sound and the action category', async () => {
    await createDeviceReminders(os).scheduleReminder(reminder);

    expect(expo.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: id,
      content: { title, body, data, sound: true, categoryIdentifier: 'doses' },
      trigger: { type: 'date', date: reminder.time, channelId: 'doses' },
    });
  });

  test('a notice has no action category and no null in its data', async () => {
    await createDeviceReminders(os).scheduleReminder(buildReminder({ userId: null, doses: [] }));

    const content = expo.scheduleNotificationAsync.mock.lastCall?.[0].content;
    expect(content).not.toHaveProperty('categoryIdentifier');
    expect(content?.data).toEqual({ time: reminder.time, doses: [] });
  });

  test('a notification is shown while the app is open', async () => {
    createDeviceReminders(os);

    const handler = expo.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test('every action opens the app, so that a killed app receives it', async () => {
    await createDeviceReminders(os).setLabels(labels);

    const options = { opensAppToForeground: true };
    expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('doses', [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'snoozed', buttonTitle: 'Snooze', options },
      { identifier: 'skipped', buttonTitle: 'Skip', options },
    ]);
  });

  test('the response that launched the app is reported, cleared and dismissed', async () => {
    expo.getLastNotificationResponse.mockReturnValue(createResponse('taken'));
    const listener = jest.fn();

    createDeviceReminders(os).subscribeToResponses(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ action: 'taken', reminder }]]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
    expect(expo.dismissNotificationAsync).toHaveBeenCalledWith(id);
  });

  test('a tap on the notification is reported as "opened"', async () => {
    const listener = jest.fn();
    createDeviceReminders(os).subscribeToResponses(listener);

    const emitResponse = expo.addNotificationResponseReceivedListener.mock.lastCall?.[0];
    emitResponse?.(createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledWith({ action: 'opened', reminder });
  });

  test("sign-out cancels and dismisses the user's notifications, and unreadable ones", async () => {
    setPendingRequests([request, { identifier: 'unreadable', content: { data: null } }]);
    expo.getPresentedNotificationsAsync.mockResolvedValue([{ request }] as never);

    await createDeviceReminders(os).cancelOtherUsersReminders(null);

    expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([[id], ['unreadable']]);
    expect(expo.dismissNotificationAsync.mock.calls).toEqual([[id]]);
  });

  test.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'requestable' },
    { status: 'denied', canAskAgain: true, expected: 'requestable' },
    { status: 'denied', canAskAgain: false, expected: 'denied' },
  ])('$status with canAskAgain $canAskAgain is $expected', async ({ expected, ...permission }) => {
    expo.getPermissionsAsync.mockResolvedValue(permission as never);

    expect(await createDeviceReminders(os).getPermissionStatus()).toBe(expected);
  });
});

test('iOS leaves an unchanged pending notification as it is', async () => {
  setPendingRequests([request]);

  await createDeviceReminders('ios').rescheduleReminders(buildPlan({ reminders: [reminder] }));

  expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('Android sets its alarms again once per launch, as a force stop deletes them', async () => {
  setPendingRequests([request]);
  const reminders = createDeviceReminders('android');

  await reminders.rescheduleReminders(buildPlan({ reminders: [reminder] }));
  await reminders.rescheduleReminders(buildPlan({ reminders: [reminder] }));

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('Android creates a high-importance channel before it asks for the permission', async () => {
  const reminders = createDeviceReminders('android');

  await Promise.all([reminders.setLabels(labels), reminders.requestPermission()]);

  expect(expo.setNotificationChannelAsync.mock.lastCall).toMatchObject([
    'doses',
    { name: 'Dose reminders', importance: Notifications.AndroidImportance.HIGH },
  ]);
  expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    expo.requestPermissionsAsync.mock.invocationCallOrder[0] ?? 0,
  );
});

test('a blocked Android channel counts as denied', async () => {
  const channel = { importance: Notifications.AndroidImportance.NONE };
  expo.getNotificationChannelAsync.mockResolvedValue(channel as never);

  expect(await createDeviceReminders('android').getPermissionStatus()).toBe('denied');
});

test("Android's group summary is not dismissed", async () => {
  const identifier = 'expo-notifications://foreign_notifications?tag=ranker_group&id=1';
  const summary = { request: { identifier, content: {} } };
  expo.getPresentedNotificationsAsync.mockResolvedValue([summary] as never);

  await createDeviceReminders('android').rescheduleReminders(buildPlan());

  expect(expo.dismissNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  { os: 'ios', version: 31, expected: false },
  { os: 'android', version: 30, expected: false },
  { os: 'android', version: 31, expected: true },
] as const)('hasExactAlarmSetting is $expected on $os $version', ({ os, version, expected }) => {
  expect(createDeviceReminders(os, version).hasExactAlarmSetting).toBe(expected);
});

test("Android sets its alarms again after the app's exact-alarm setting closes", async () => {
  setPendingRequests([request]);

  await createDeviceReminders('android').openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:com.tiryaq.app',
  });
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
