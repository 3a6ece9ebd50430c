import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { GrantRequest, GrantResponse, ProfileSection, SignupRequest } from '@/api/generated';

import { logInDevAccount, signUpAccount, type Account } from './accounts';

/** Signs up a doctor, or the role in `overrides`, and has the editor approve the account. */
export async function createApprovedProfessional(
  overrides: Partial<SignupRequest> = {},
): Promise<Account> {
  const account = await signUpAccount({
    role: 'doctor',
    displayName: 'Dr. Huda Nasser',
    ...overrides,
  });
  const editor = await logInDevAccount('editor@example.com');
  await editor.api.approveProfessional({ path: { id: account.user.id } });
  return { ...account, user: (await account.api.getAccount()).data };
}

export async function addGrant(
  patient: Account,
  professional: Account,
  terms: Pick<GrantRequest, 'sections'> & Partial<GrantRequest>,
): Promise<GrantResponse> {
  const body: GrantRequest = { professionalId: professional.user.id, status: 'active', ...terms };
  return (await patient.api.saveGrant({ path: { id: randomUUID() }, body })).data;
}

/** Starts on the Sharing screen, and ends on the result of the lookup. */
export async function findProfessional(page: Page, t: TFunction, { user }: Account): Promise<void> {
  await page.getByRole('button', { name: t('sharing.add') }).click();
  await page.getByLabel(t('sharing.lookup.licenceNo')).fill(user.licenceNo ?? '');
  await page.getByRole('button', { name: t('sharing.lookup.find'), exact: true }).click();
}

/** Starts and ends on the Sharing screen. */
export async function shareProfile(
  page: Page,
  t: TFunction,
  professional: Account,
  sections: ProfileSection[],
): Promise<void> {
  await findProfessional(page, t, professional);
  await page.getByRole('button', { name: t('sharing.lookup.confirm') }).click();
  for (const section of sections) {
    await page.getByRole('checkbox', { name: t(`profile.section.${section}`) }).click();
  }
  await page.getByRole('button', { name: t('sharing.form.share'), exact: true }).click();
  await expect(page.getByRole('heading', { name: t('sharing.active') })).toBeVisible();
}

/** Starts on the Sharing screen, and ends once the revocation is sent. */
export async function revokeAccess(page: Page, t: TFunction, { user }: Account): Promise<void> {
  const name = t('sharing.revoke.action');
  await page.getByRole('button', { name: user.displayName }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
