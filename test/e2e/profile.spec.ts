import { addMedication, addProfileEntry, openApp, signUpAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openTermPicker, recordProfileEntry } from './support/profile';

test('recording an allergy links to the medication that it makes red', async ({ page, t }) => {
  const patient = await signUpAccount();
  const medication = await addMedication(patient, 'Augmentin');
  await openApp(page, patient, '/profile');
  await expect(page.getByRole('checkbox', { name: 'Penicillins' })).toBeVisible();

  await recordProfileEntry(page, t, 'allergy', 'Penicillins');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('safety.state.red') })
    .click();

  await expect(page).toHaveURL(`/medication/${medication.id}`);
});

test('confirming a suggestion resolves a misspelled allergy', async ({ page, t }) => {
  const patient = await signUpAccount();
  await openApp(page, patient, '/profile');
  await recordProfileEntry(page, t, 'allergy', 'penicilin', t('profile.picker.useTextHint'));

  await page.getByRole('button', { name: 'penicilin, not recognized' }).click();
  await page.getByRole('button', { name: /I meant .Penicillins/ }).click();
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByRole('button', { name: 'Penicillins', exact: true })).toBeVisible();
  await expect.poll(async () => (await patient.api.getAssessments()).data.profileGaps).toEqual([]);
});

test('a deleted entry leaves the server, and Undo restores it', async ({ page, t }) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'condition', label: 'Asthma', note: 'Since 2019' });
  const listEntries = async () => (await patient.api.listProfileEntries()).data.items;
  await openApp(page, patient, '/profile');

  await page.getByRole('button', { name: 'Asthma' }).click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await expect.poll(listEntries).toEqual([]);
  await page.getByRole('button', { name: t('common.undo') }).click();

  await expect.poll(listEntries).toMatchObject([{ label: 'Asthma', note: 'Since 2019' }]);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('a condition chosen offline by a synonym syncs with its code', async ({
    page,
    context,
    t,
  }) => {
    const patient = await signUpAccount();
    await openApp(page, patient, '/profile');
    await expect(page.getByRole('checkbox', { name: 'البنسلينات' })).toBeVisible();
    await context.setOffline(true);

    const sheet = await openTermPicker(page, t, 'condition');
    await sheet.getByRole('searchbox').fill('ضغط');
    await sheet.getByRole('button', { name: 'ارتفاع ضغط الدم' }).first().click();
    await sheet.getByRole('button', { name: t('common.save') }).click();
    await expect(page.getByText(t('profile.savedOffline'))).toBeVisible();
    await context.setOffline(false);

    await expect
      .poll(async () => (await patient.api.listProfileEntries()).data.items)
      .toMatchObject([{ kind: 'condition', code: 'I10' }]);
  });
});
