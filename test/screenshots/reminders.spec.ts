import type { Page } from '@playwright/test';

import { addMedication, openApp, signUpAccount } from '../e2e/support/accounts';
import { expect, test } from './fixtures';

const LONG_NAME = 'Glucosamine with chondroitin and turmeric extract';

async function openWithPhoneSettings(
  page: Page,
  path: string,
  settings: Record<string, string>,
): Promise<void> {
  const account = await signUpAccount();
  await addMedication(account, '', { freeName: LONG_NAME, doseAmount: 2 });
  await page.addInitScript((items) => Object.assign(localStorage, items), settings);
  await openApp(page, account, path);
}

test('reminder settings', async ({ page, t, captureScreen }) => {
  await openWithPhoneSettings(page, '/reminder-settings', { 'dev.hasExactAlarmSetting': 'true' });
  await expect(page.getByText(t('reminders.status.on'))).toBeVisible();
  await captureScreen('reminder-settings');

  await page.getByRole('switch', { name: t('reminders.names.title') }).click();
  await expect(page.getByText(`${LONG_NAME}\u2069 (`)).toBeVisible();
  await page.getByText(t('reminders.renewalNote')).scrollIntoViewIfNeeded();
  await captureScreen('reminder-settings-names');
});

test('reminder settings without the permission', async ({ page, t, captureScreen }) => {
  await openWithPhoneSettings(page, '/reminder-settings', {
    'dev.notificationPermission': 'denied',
  });
  await expect(page.getByText(t('reminders.status.offMessage'))).toBeVisible();
  await captureScreen('reminder-settings-denied');
});

test('permission banner', async ({ page, t, captureScreen }) => {
  await openWithPhoneSettings(page, '/today', { 'dev.notificationPermission': 'denied' });
  await expect(page.getByText(t('reminders.status.off'))).toBeVisible();
  await captureScreen('reminder-banner-denied');
});

test('time zone banner', async ({ page, t, captureScreen }) => {
  await openWithPhoneSettings(page, '/today', { 'dev.hasTimeZoneChanged': 'true' });
  await expect(page.getByText(t('reminders.timeZone.title'))).toBeVisible();
  await captureScreen('reminder-banner-time-zone');
});

test('exact-alarm banner, and a notification', async ({ page, t, captureScreen }) => {
  await page.clock.install({ time: `${new Date().toISOString().slice(0, 10)}T07:50:00+03:00` });
  await openWithPhoneSettings(page, '/today', { 'dev.hasExactAlarmSetting': 'true' });
  await expect(page.getByText(t('reminders.exactAlarm.bannerTitle'))).toBeVisible();
  await captureScreen('reminder-banner-exact-alarm');
  await page.waitForFunction(() => localStorage['dev.notifications']?.includes('doses-'));

  await page.clock.fastForward('10:00');

  await expect(page.getByRole('region', { name: 'Notification' })).toBeVisible();
  await captureScreen('reminder-notification');
});
