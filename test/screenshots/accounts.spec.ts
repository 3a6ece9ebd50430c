import type { Page } from '@playwright/test';

import type { QueueEntry } from '@/storage/record-store';
import {
  buildDoseLog,
  buildMedication,
  buildProduct,
  buildProfileEntry,
  buildReport,
} from '@test/builders/records';

import {
  logInDevAccount,
  openApp,
  PASSWORD,
  signUpAccount,
  type Account,
} from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { fillField, pressButton } from '../e2e/support/controls';
import { expect, test } from './fixtures';

const LONG_NAMES = {
  en: 'Dr. Abdulrahman bin Abdulaziz Al-Muhaisen',
  ar: 'د. عبد الرحمن بن عبد العزيز آل محيسن القحطاني',
};

async function storeUnsavedEdits(page: Page, { user }: Account): Promise<void> {
  const medication = buildMedication({ product: buildProduct({ tradeName: 'Glucophage XR' }) });
  const entries: QueueEntry[] = [
    { sequence: 1, collection: 'medications', record: medication, failureCode: 'unknownProduct' },
    { sequence: 2, collection: 'profileEntries', record: buildProfileEntry() },
    { sequence: 3, collection: 'doseLogs', record: buildDoseLog({ medicationId: medication.id }) },
    { sequence: 4, collection: 'reactionReports', record: buildReport() },
  ];
  await page.goto('/metadata.json');
  await page.evaluate(
    (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
    Object.fromEntries(
      entries.map((entry) => [
        `tiryaq/v1/${user.id}/queue/${entry.sequence}`,
        JSON.stringify(entry),
      ]),
    ),
  );
}

test('sign-up', async ({ page, t, captureScreen }) => {
  await page.goto('/sign-up');
  await expect(page.getByRole('heading', { name: t('auth.signUp.title') })).toBeVisible();
  await captureScreen('sign-up');

  await page.getByRole('radio', { name: t('auth.signUp.professionalDescription') }).click();
  await fillField(page, t('auth.fields.email'), 'sara@example');
  await pressButton(page, t('auth.signUp.submit'));
  await page.getByText(t('auth.validation.emailInvalid')).scrollIntoViewIfNeeded();
  await captureScreen('sign-up-errors');
});

test('sign-in and password reset', async ({ page, t, captureScreen }) => {
  const { user } = await signUpAccount();
  await page.goto('/sign-in');
  await fillField(page, t('auth.fields.email'), user.email);
  await fillField(page, t('auth.fields.password'), 'incorrect');
  await pressButton(page, t('auth.signIn.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-error');

  await pressButton(page, t('auth.signIn.forgotPassword'));
  await expect(page.getByRole('heading', { name: t('auth.reset.title') })).toBeVisible();
  await captureScreen('reset-password');

  await pressButton(page, t('auth.reset.enterExistingCode'));
  await fillField(page, t('auth.fields.code'), '123 456');
  await fillField(page, t('auth.fields.newPassword'), PASSWORD);
  await pressButton(page, t('auth.reset.submit'));
  await expect(page.getByText(t('errors.invalidResetCode'))).toBeVisible();
  await captureScreen('reset-password-code');
});

test('restricted accounts', async ({ page, t, language, captureScreen }) => {
  const doctor = await signUpAccount({ role: 'doctor', displayName: LONG_NAMES[language] });
  const editor = await logInDevAccount('editor@example.com');
  const path = { id: doctor.user.id };

  async function captureRestriction(
    account: Account,
    name: 'pending' | 'rejected' | 'suspended' | 'editor',
  ): Promise<void> {
    await openApp(page, account);
    await expect(page.getByText(t(`account.restriction.${name}.title`))).toBeVisible();
    await captureScreen(`restricted-${name}`);
  }

  await captureRestriction(doctor, 'pending');
  await editor.api.rejectProfessional({ path, body: {} });
  await captureRestriction(doctor, 'rejected');
  await editor.api.approveProfessional({ path });
  await editor.api.suspendProfessional({ path });
  await captureRestriction(doctor, 'suspended');
  await captureRestriction(editor, 'editor');
});

test("a professional's account", async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDevAccount('doctor@example.com'), '/account');
  await expect(page.getByRole('heading', { name: t('account.title') })).toBeVisible();
  await captureScreen('account-professional');

  await pressButton(page, t('account.name.edit'));
  await captureScreen('account-name');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('account.password.title'));
  await pressButton(page, t('account.password.submit'));
  await captureScreen('change-password');
});

test('more, colors and deletion', async ({ page, t, captureScreen }) => {
  await openApp(page, await signUpAccount(), '/more');
  await expect(page.getByText(t('sync.state.synced'))).toBeVisible();
  await captureScreen('more');

  await page.getByRole('button', { name: t('sync.title') }).click();
  await captureScreen('sync-status');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('more.colors.title'));
  await captureScreen('how-colors-work');
  await page.getByText(t('more.colors.limits.judgment')).scrollIntoViewIfNeeded();
  await captureScreen('how-colors-work-limits');

  await page.goto('/delete-account');
  await expect(page.getByText(t('account.deletion.description'))).toBeVisible();
  await captureScreen('delete-account');

  await pressButton(page, t('account.deletion.continue'));
  await fillField(page, t('auth.fields.password'), PASSWORD);
  await captureScreen('delete-account-password');

  await pressButton(page, t('account.deletion.submit'));
  await expect(page.getByText(t('auth.signedOut.accountDeleted.title'))).toBeVisible();
  await captureScreen('welcome-account-deleted');
});

test('unsaved edits', async ({ page, t, captureScreen }) => {
  const patient = await signUpAccount();
  await storeUnsavedEdits(page, patient);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, patient, '/more');
  await page.getByRole('button', { name: t('account.signOut.action') }).scrollIntoViewIfNeeded();
  await captureScreen('more-unsaved');

  await pressButton(page, t('account.signOut.action'));
  await expect(page.getByText(t('account.signOut.unsavedMessage'))).toBeVisible();
  await captureScreen('sign-out-unsaved');

  await pressButton(page, t('account.signOut.stay'));
  await page.getByRole('button', { name: t('sync.title') }).click();
  await captureScreen('sync-status-unsaved');

  await pressButton(page, t('sync.discardNamed', { name: 'Glucophage XR' }));
  await captureScreen('sync-status-discard');
});
