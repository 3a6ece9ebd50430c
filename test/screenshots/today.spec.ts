import type { Locator, Page } from '@playwright/test';

import type { MedicationResponse } from '@/api/generated';

import {
  addMedication,
  addProfileEntry,
  openApp,
  signUpAccount,
  type Account,
} from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { addDoseLog, getBrowserTime } from '../e2e/support/doses';
import { expect, test } from './fixtures';

const LONG_NAME = 'Glucosamine and chondroitin complex with vitamin D3';

async function addWeek(account: Account, medication: MedicationResponse): Promise<void> {
  const logs = [1, 2, 3, 4, 5, 6].flatMap((daysAgo) =>
    medication.times.map((time) => {
      const action = daysAgo === 3 && time === '21:00' ? 'skipped' : 'taken';
      const delayMinutes = daysAgo === 1 && time === '08:00' ? 150 : 4;
      return addDoseLog(account, medication, getBrowserTime(time, daysAgo), action, delayMinutes);
    }),
  );
  await Promise.all(logs);
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openAt(page: Page, account: Account, time: string, path: string): Promise<void> {
  await page.clock.install({ time: getBrowserTime(time) });
  await openApp(page, account, path);
}

test('a day of doses', async ({ page, t, language, captureScreen }) => {
  const account = await signUpAccount(language === 'ar' ? { displayName: 'ليلى حسن' } : {});
  const medications = await Promise.all([
    addMedication(account, 'Aldactone', { doseAmount: 25, doseUnit: 'mg' }),
    addMedication(account, 'Zestril', { times: ['14:00'], doseAmount: 10, doseUnit: 'mg' }),
    addMedication(account, 'Norvasc', { times: ['21:00'] }),
    addMedication(account, 'Zyrtec', { frequency: 'asNeeded', times: [] }),
  ]);
  for (const medication of medications) await addWeek(account, medication);
  await addDoseLog(account, medications[0], getBrowserTime('08:00'));
  await openAt(page, account, '14:04', '/today');
  await expect(page.getByText(t('safety.state.orange')).first()).toBeVisible();
  await captureScreen('today');

  await page.getByRole('button', { name: `${t('today.asNeeded.log')}: Zyrtec` }).click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await page
    .getByText(t('today.asNeeded.lastDose'))
    .evaluate((element) => element.scrollIntoView());
  await captureScreen('today-as-needed');

  await page.getByRole('radio').nth(3).click();
  await page.getByRole('progressbar').evaluate((element) => element.scrollIntoView(false));
  await captureScreen('today-earlier-day');
});

test('missed, snoozed and red doses', async ({ page, t, captureScreen }) => {
  const account = await signUpAccount();
  await addProfileEntry(account, { kind: 'allergy', label: 'Penicillins', code: 'penicillins' });
  const augmentin = await addMedication(account, 'Augmentin', { times: ['08:00', '14:00'] });
  await addMedication(account, '', { freeName: LONG_NAME, times: ['14:00', '15:00'] });
  const norvasc = await addMedication(account, 'Norvasc', { times: ['14:00'] });
  await addDoseLog(account, norvasc, getBrowserTime('14:00'), 'snoozed');
  await addWeek(account, augmentin);
  await openAt(page, account, '14:06', '/today');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('today-red');

  await scrollToTop(page.getByRole('heading', { name: /8:00/ }));
  await captureScreen('today-missed');
  await scrollToTop(page.getByText(LONG_NAME).first());
  await captureScreen('today-snoozed');

  await page.getByRole('button', { name: new RegExp(t('today.state.missed')) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.clock.runFor(1000);
  await captureScreen('today-dose-sheet');
});

test('a day without doses', async ({ page, t, captureScreen }) => {
  const account = await signUpAccount();
  const startDate = getBrowserTime('12:00', -1).toISOString().slice(0, 10);
  await addMedication(account, 'Norvasc', { startDate });
  await openAt(page, account, '15:00', '/today');
  await expect(page.getByText(t('today.summary.emptyToday'))).toBeVisible();
  await captureScreen('today-no-doses');
});

test('history', async ({ page, captureScreen }) => {
  const account = await signUpAccount();
  const medication = await addMedication(account, 'Glucophage', { times: ['08:00', '21:00'] });
  await addWeek(account, medication);
  await openAt(page, account, '14:04', `/medication/${medication.id}/history`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('history');
});

test('history without doses', async ({ page, t, captureScreen }) => {
  const account = await signUpAccount();
  const fields = { frequency: 'asNeeded' as const, times: [] };
  const recent = await addMedication(account, 'Zyrtec', fields);
  const older = await addMedication(account, 'Panadol', { ...fields, startDate: '2020-01-01' });
  await openApp(page, account, `/medication/${recent.id}/history`);
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await captureScreen('history-empty');

  await page.route(`${API_URL}/dose-logs?*before=*`, (route) => route.abort());
  await page.goto(`/medication/${older.id}/history`);
  await expect(page.getByText(t('history.olderFailed'))).toBeVisible();
  await captureScreen('history-offline');
});

test('before any medication', async ({ page, t, captureScreen }) => {
  const medicationsUrl = `${API_URL}/medications*`;
  await page.route(medicationsUrl, () => undefined);
  await openApp(page, await signUpAccount(), '/today');
  await expect(page.getByLabel(t('common.loading')).first()).toBeVisible();
  await captureScreen('today-loading');

  await page.route(medicationsUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('today-offline');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('today.emptyTitle'))).toBeVisible();
  await captureScreen('today-empty');
});
