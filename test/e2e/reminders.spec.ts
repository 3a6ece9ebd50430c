import type { Page } from '@playwright/test';

import type { DoseLogResponse } from '@/api/generated';

import { addMedication, openApp, signUpAccount, type Account } from './support/accounts';
import { expect, test } from './support/fixtures';

/** Opens the app at 07:50, for a patient with a daily dose at 08:00. */
async function openAppBeforeDose(page: Page): Promise<Account> {
  const account = await signUpAccount();
  await addMedication(account, 'Panadol', { times: ['08:00'] });
  const today = new Date().toISOString().slice(0, 10);
  await page.clock.install({ time: `${today}T07:50:00+03:00` });
  await openApp(page, account);
  await waitForPendingCount(page, 8);
  return account;
}

async function waitForPendingCount(page: Page, count: number): Promise<void> {
  const getPendingCount = (): Promise<number> =>
    page.evaluate(() => JSON.parse(localStorage['dev.notifications'] ?? '{}').pending?.length);
  await expect.poll(getPendingCount).toBe(count);
}

async function listLogs({ api }: Account): Promise<DoseLogResponse[]> {
  return (await api.listDoseLogs()).data.items;
}

test('acceptance check 5: a notification arrives at 08:00, and Taken logs the dose', async ({
  page,
  t,
}) => {
  const account = await openAppBeforeDose(page);
  const notification = page.getByRole('region', { name: 'Notification' });
  await expect(notification).toBeHidden();

  await page.clock.fastForward('10:00');
  await expect(notification).toContainText(t('reminders.notification.title', { count: 1 }));
  await expect(notification).not.toContainText('Panadol');
  await notification.getByRole('button', { name: t('reminders.action.taken') }).click();

  await expect(notification).toBeHidden();
  await expect.poll(() => listLogs(account)).toMatchObject([{ status: 'taken' }]);
});

test('a snoozed notification returns 15 minutes later', async ({ page, t }) => {
  await openAppBeforeDose(page);
  const notification = page.getByRole('region', { name: 'Notification' });
  await page.clock.fastForward('10:00');

  await notification.getByRole('button', { name: t('reminders.action.snoozed') }).click();
  await waitForPendingCount(page, 9);
  await expect(notification).toBeHidden();
  await page.clock.fastForward('15:00');

  await expect(notification).toContainText('8:00 AM');
});
