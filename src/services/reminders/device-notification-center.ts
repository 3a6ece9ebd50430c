import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import {
  REMINDER_ACTIONS,
  type PermissionStatus,
  type Reminder,
  type ReminderLabels,
  type ReminderResponse,
} from '@/models/reminders/reminder';

import type { NotificationCenter } from './notification-center';

const CHANNEL_ID = 'doses';
const CATEGORY_ID = 'doses';
const ANDROID_12_API_LEVEL = 31;

// A notification with unreadable data belongs to no user, so the next start removes it.
const dataSchema = z
  .object({
    time: z.number(),
    userId: z.string().nullable().default(null),
    doses: z.array(z.object({ id: z.string(), medicationId: z.string() })),
  })
  .catch({ time: 0, userId: '', doses: [] });

function parseRequest({ identifier, content }: Notifications.NotificationRequest): Reminder {
  const { title, body, data } = content;
  return { ...dataSchema.parse(data), id: identifier, title: title ?? '', body: body ?? '' };
}

async function scheduleNotification(reminder: Reminder): Promise<void> {
  const { id, title, body, time, userId, doses } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // iOS stores `data` as a property list, which has no null.
      data: { time, doses, ...(userId && { userId }) },
      sound: true,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.HIGH,
      ...(doses.length > 0 && { categoryIdentifier: CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });
}

async function setLabels({ channelName, actions }: ReminderLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    REMINDER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: actions[action],
      // A killed app receives only the responses that open it.
      options: { opensAppToForeground: true },
    })),
  );
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // Android 13 reports "denied" before the first request too, so only `canAskAgain` is reliable.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    return canAskAgain ? 'requestable' : 'denied';
  }
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener({
      action: REMINDER_ACTIONS.find((action) => action === response.actionIdentifier) ?? 'opened',
      reminder: parseRequest(response.notification.request),
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationCenter(): NotificationCenter {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // A force stop, or revoking the exact-alarm permission, deletes Android's alarms.
    canLoseAlarms: Platform.OS === 'android',
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    setLabels,
    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),
    listDeliveredNotifications: async () =>
      (await Notifications.getPresentedNotificationsAsync())
        .map(({ request }) => request)
        // Dismissing the summary that Android adds to a group would dismiss the whole group.
        .filter(({ identifier }) => !identifier.startsWith('expo-notifications://foreign'))
        .map(parseRequest),
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    getPermissionStatus,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openNotificationSettings: () => Linking.openSettings(),
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
    subscribeToResponses,
  };
}
