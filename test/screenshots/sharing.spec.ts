import { PROFILE_SECTIONS } from '@/models/profile/sections';

import { addProfileEntry, openApp, signUpAccount } from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { addGrant, createApprovedProfessional, revokeAccess } from '../e2e/support/sharing';
import { expect, test } from './fixtures';

test('first grant', async ({ page, t, captureScreen }) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await addProfileEntry(patient, { kind: 'allergy', label: 'Latex' });
  await openApp(page, patient, '/sharing');
  await expect(page.getByText(t('sharing.emptyTitle'))).toBeVisible();
  await captureScreen('sharing-empty');

  await page.getByRole('button', { name: t('sharing.add') }).click();
  const licenceField = page.getByLabel(t('sharing.lookup.licenceNo'));
  await licenceField.fill('MD-0');
  await licenceField.press('Enter');
  await expect(page.getByText(t('sharing.lookup.notFound'))).toBeVisible();
  await captureScreen('sharing-lookup-error');
  await licenceField.fill(doctor.user.licenceNo ?? '');
  await licenceField.press('Enter');
  await expect(page.getByText(t('sharing.lookup.question'))).toBeVisible();
  await captureScreen('sharing-lookup');

  await page.getByRole('button', { name: t('sharing.lookup.confirm') }).click();
  await page.getByRole('button', { name: t('sharing.form.share'), exact: true }).click();
  await expect(page.getByText(t('sharing.error.noSection'))).toBeVisible();
  await captureScreen('sharing-form-error');
  await page.getByRole('checkbox', { name: t('profile.section.allergy') }).click();
  await captureScreen('sharing-form');
  await page.getByText(t('sharing.form.endDateHint')).scrollIntoViewIfNeeded();
  await captureScreen('sharing-form-end');
});

test('existing grants', async ({ page, context, t, captureScreen }) => {
  const [patient, doctor, pharmacist, formerDoctor] = await Promise.all([
    signUpAccount(),
    createApprovedProfessional({ displayName: 'Dr. Abdulrahman bin Mohammed Al-Shammari' }),
    createApprovedProfessional({ role: 'pharmacist', displayName: 'كريم منصور' }),
    createApprovedProfessional(),
  ]);
  await addGrant(patient, formerDoctor, { sections: ['condition'], status: 'revoked' });
  await addGrant(patient, pharmacist, {
    sections: ['allergy', 'medications'],
    expiresAt: '2099-09-30',
  });
  await addGrant(patient, doctor, { sections: [...PROFILE_SECTIONS] });
  await openApp(page, patient, '/sharing');
  await expect(page.getByText(t('sharing.active'))).toBeVisible();
  await captureScreen('sharing');

  await page.getByRole('button', { name: formerDoctor.user.displayName }).click();
  await expect(page.getByText(t('sharing.endedMessage'))).toBeVisible();
  await captureScreen('sharing-ended');
  await page.getByRole('button', { name: t('common.back') }).click();

  await context.setOffline(true);
  await revokeAccess(page, t, doctor);
  await expect(page.getByText(t('sharing.revoke.failure'))).toBeVisible();
  await captureScreen('sharing-revoke-error');
  await page.getByRole('button', { name: t('common.cancel'), exact: true }).click();
  await captureScreen('sharing-form-offline');
});

test('grants that do not load', async ({ page, t, captureScreen }) => {
  const url = `${API_URL}/grants*`;
  await page.route(url, () => undefined);
  await openApp(page, await signUpAccount(), '/sharing');
  await expect(page.getByText(t('sharing.subtitle'))).toBeVisible();
  await captureScreen('sharing-loading');

  await page.route(url, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('sharing.needsNetwork'))).toBeVisible();
  await captureScreen('sharing-offline');
});
