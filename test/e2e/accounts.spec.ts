import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  addMedication,
  anonymousApi,
  logInDevAccount,
  openApp,
  PASSWORD,
  signUpAccount,
} from './support/accounts';
import { API_URL } from './support/base-config';
import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function signIn(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
}

async function waitForResetCode(page: Page, recipient: string): Promise<string> {
  let resetCode = '';
  await expect(async () => {
    const response = await page.request.get(`${API_URL}/dev/mail`, { params: { recipient } });
    [{ resetCode }] = await response.json();
  }).toPass();
  return resetCode;
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a patient who signs up reaches Today', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');

  await pressButton(page, 'Create account');
  await fillField(page, 'Full name', 'Noura Saleh');
  await fillField(page, 'Email', ` ${email.toUpperCase()} `);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  // The app sends the time zone in a request after the sign-up.
  await expect
    .poll(async () => (await anonymousApi.logIn({ body: { email, password: PASSWORD } })).data.user)
    .toMatchObject({ role: 'patient', locale: 'en', timeZone: 'Asia/Riyadh' });
});

test('acceptance check 12: a pending professional sees only the pending screen', async ({
  page,
}) => {
  const { user } = await signUpAccount({ role: 'doctor' });
  const heading = page.getByRole('heading', { name: 'Verification pending' });
  await page.goto('/');

  await signIn(page, user.email);

  await expect(heading).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  for (const path of ['/search', '/today', '/account']) {
    await page.goto(path);
    await expect(heading).toBeVisible();
  }
});

test('an approved professional moves from the pending screen to Search', async ({ page }) => {
  const pharmacist = await signUpAccount({ role: 'pharmacist' });
  const editor = await logInDevAccount('editor@example.com');
  await openApp(page, pharmacist);
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();

  await editor.api.approveProfessional({ path: { id: pharmacist.user.id } });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('the mailed code sets a new password and signs the user in', async ({ page }) => {
  const { email } = (await signUpAccount()).user;
  const password = 'a different password';
  await page.goto('/sign-in');

  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForResetCode(page, email));
  await fillField(page, 'New password', password);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect((await anonymousApi.logIn({ body: { email, password } })).status).toBe(200);
});

test('deleting the account removes it from the server and the device', async ({ page }) => {
  const patient = await signUpAccount();
  const { id, email } = patient.user;
  await openApp(page, patient, '/more');
  await expect(page.getByText('Everything is saved')).toBeVisible();

  await page.getByRole('button', { name: email }).click();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Continue to delete');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(id);
  await expect(anonymousApi.logIn({ body: { email, password: PASSWORD } })).rejects.toThrow('401');
});

test('a user who signs in after another signs out gets none of their data', async ({ page }) => {
  const firstPatient = await signUpAccount();
  const secondPatient = await signUpAccount({ displayName: 'Omar Saleh' });
  await addMedication(firstPatient, '', { freeName: 'Fennel syrup' });
  await openApp(page, firstPatient, '/more');
  await expect.poll(() => readDeviceStorage(page)).toContain('Fennel syrup');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');
  await signIn(page, secondPatient.user.email);
  await page.getByRole('tab', { name: 'Medications' }).click();
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Omar Saleh', { exact: true })).toBeVisible();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await expect(page.getByText('Fennel syrup')).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain(firstPatient.user.id);
});
