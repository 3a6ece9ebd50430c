import { openApp, signUpAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  addGrant,
  createApprovedProfessional,
  revokeAccess,
  shareProfile,
} from './support/sharing';

test('a grant gives the doctor the ticked sections only', async ({ page, t }) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await openApp(page, patient, '/sharing');

  await shareProfile(page, t, doctor, ['allergy', 'condition']);

  const { data } = await doctor.api.getPatient({ path: { id: patient.user.id } });
  expect(data.sections).toEqual(['allergy', 'condition']);
});

test('a revocation that failed offline succeeds on a retry', async ({ page, context, t }) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await addGrant(patient, doctor, { sections: ['condition'] });
  await openApp(page, patient, '/sharing');
  await expect(page.getByRole('heading', { name: t('sharing.active') })).toBeVisible();
  await context.setOffline(true);

  await revokeAccess(page, t, doctor);
  await expect(page.getByText(t('sharing.revoke.failure'))).toBeVisible();
  await context.setOffline(false);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('sharing.revoke.action') })
    .click();

  await expect(page.getByRole('heading', { name: t('sharing.ended') })).toBeVisible();
  expect((await doctor.api.listPatients()).data.items).toEqual([]);
});
