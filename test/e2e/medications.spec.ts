import {
  addMedication,
  addProfileEntry,
  openApp,
  PASSWORD,
  signUpAccount,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { expectHeading, searchMedicine, selectMedicine, submitDose } from './support/medications';
import { recordProfileEntry } from './support/profile';

test('acceptance check 1: a new patient sees an empty state with Add', async ({ page, t }) => {
  await openApp(page, await signUpAccount());

  await page.getByRole('tab', { name: t('tabs.medications') }).click();

  await expectHeading(page, t('medications.list.emptyTitle'));
  await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
});

test('acceptance check 2: a product with an allergen is red and names the allergy', async ({
  page,
  t,
}) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'allergy', label: 'Amoxicillin' });
  await openApp(page, patient, '/medication/new');

  await selectMedicine(page, t, 'Augmentin');
  await submitDose(page, t);

  await expectHeading(page, t('safety.state.red'));
  await expect(page.getByText(/You recorded an allergy to amoxicillin/i)).toBeVisible();
  await expect(page.getByText(t('findings.summary.allergy'))).toBeInViewport();
  await expect(page.getByText(t('safety.notice')).filter({ visible: true })).toBeInViewport();
});

test('acceptance check 3: a moderate interaction is orange with consequence and monitoring', async ({
  page,
  t,
}) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Norvasc');
  await openApp(page, patient, '/medication/new');

  await selectMedicine(page, t, 'Zocor');
  await submitDose(page, t);

  await expectHeading(page, t('safety.state.orange'));
  const interaction = (await patient.api.getAssessments()).data.findings[0]?.interaction;
  expect(interaction?.severity).toBe('moderate');
  await expect(page.getByText(`${interaction?.consequenceEn}`)).toBeVisible();
  await expect(page.getByText(`${interaction?.monitoringEn}`)).toBeVisible();
});

test('acceptance check 4: free text is not assessed, and not green', async ({ page, t }) => {
  await openApp(page, await signUpAccount(), '/medications');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await searchMedicine(page, t, 'Herbal syrup');
  await page.getByRole('button', { name: /as typed/ }).click();
  await page.getByRole('button', { name: t('medicationForm.unit') }).click();
  await page.getByRole('radio', { name: 'ml' }).click();

  await submitDose(page, t, '5');

  await expectHeading(page, t('safety.state.grey'));
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(/^Checked today/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Herbal syrup.*Not assessed/ })).toBeVisible();
  await expect(page.getByText(t('safety.state.green'))).toHaveCount(0);
});

test('a patient signs up, records an allergy, adds Augmentin and sees red', async ({ page, t }) => {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: t('auth.fields.name') }).fill('Layla Hassan');
  await page
    .getByRole('textbox', { name: t('auth.fields.email') })
    .fill(`${Date.now()}@example.com`);
  await page.getByLabel(t('auth.fields.password'), { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await expect(page.getByRole('checkbox', { name: 'Penicillins' })).toBeVisible();
  await recordProfileEntry(page, t, 'allergy', 'Penicillins');

  await page.getByRole('tab', { name: t('tabs.medications') }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await selectMedicine(page, t, 'Augmentin');
  await submitDose(page, t);

  await expectHeading(page, t('safety.state.red'));
  await expect(page.getByText(/You recorded an allergy to penicillins/i)).toBeVisible();
});

test('adding and then deleting an allergy recomputes the color both times', async ({ page, t }) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Augmentin');
  await openApp(page, patient, '/profile');
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await expect(page.getByRole('checkbox', { name: 'Penicillins' })).toBeVisible();

  await recordProfileEntry(page, t, 'allergy', 'Penicillins');
  await expect(page.getByRole('dialog').getByText(t('safety.state.red'))).toBeVisible();
  await page.getByRole('button', { name: t('common.close') }).click();
  await openTab(t('tabs.medications'));
  await expect(page.getByRole('button', { name: /Augmentin.*raised risk/i })).toBeVisible();

  await openTab(t('tabs.profile'));
  await page.getByRole('button', { name: 'Penicillins', exact: true }).click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await openTab(t('tabs.medications'));
  await expect(page.getByRole('button', { name: /Augmentin.*No concern found/i })).toBeVisible();
});

test('confirming a suggested allergy turns grey into red', async ({ page, t }) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'allergy', label: 'penicilin' });
  const { id } = await addMedication(patient, 'Augmentin');
  await openApp(page, patient, `/medication/${id}`);
  await expectHeading(page, t('safety.state.grey'));

  await page.getByRole('button', { name: /Yes, .Penicillins/ }).click();

  await expectHeading(page, t('safety.state.red'));
});

test('an unresolved allergy opens its entry in the profile', async ({ page, t }) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'allergy', label: 'The pink one' });
  const { id } = await addMedication(patient, 'Augmentin');
  await openApp(page, patient, `/medication/${id}`);

  await page.getByRole('button', { name: t('findings.gap.entry.open') }).click();

  await expect(page.getByRole('dialog').getByText('The pink one')).toBeVisible();
});

test('free text saved offline is matched to a product after reconnecting', async ({
  page,
  context,
  t,
}) => {
  await openApp(page, await signUpAccount(), '/medications');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await context.setOffline(true);
  await searchMedicine(page, t, 'Zocor');
  await expect(page.getByText(t('safety.connectToCheck'))).toBeVisible();
  await page.getByRole('button', { name: /as typed/ }).click();
  await page.getByRole('button', { name: t('medicationForm.unit') }).click();
  await page.getByRole('radio', { name: 'tablet' }).click();
  await submitDose(page, t);
  await expectHeading(page, t('safety.state.grey'));

  await context.setOffline(false);
  await page
    .getByRole('button', { name: /Simvastatin/ })
    .first()
    .click();
  await page.getByRole('button', { name: t('findings.match.confirm') }).click();

  await expectHeading(page, t('safety.state.green'));
});

test('replacing the product stops the old medication and opens the new one', async ({
  page,
  t,
}) => {
  const patient = await signUpAccount();
  const { id } = await addMedication(patient, 'Zocor');
  await openApp(page, patient, '/medications');
  await page.getByRole('button', { name: /Zocor/i }).click();
  await page.getByRole('button', { name: t('common.edit') }).click();

  await page.getByRole('button', { name: /Simvastatin/ }).click();
  await page.getByRole('searchbox').fill('Zyrtec');
  await page
    .getByRole('button', { name: /^Zyrtec/i })
    .first()
    .click();
  await page.getByRole('button', { name: t('medicationForm.submit') }).click();

  await expectHeading(page, 'Zyrtec');
  await expect(page).not.toHaveURL(new RegExp(id));
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByRole('button', { name: /Zocor.*Stopped on/i })).toBeVisible();
});

test('a topic in the link scrolls to that guidance', async ({ page }) => {
  const patient = await signUpAccount();
  const { id, productId } = await addMedication(patient, 'Zocor');
  const { sections } = (await patient.api.getProduct({ path: { id: `${productId}` } })).data;
  const guidance = sections.find(({ type }) => type === 'missedDose');

  await openApp(page, patient, `/medication/${id}?topic=missedDose`);

  await expect(page.getByText(`${guidance?.textEn}`)).toBeInViewport();
});
