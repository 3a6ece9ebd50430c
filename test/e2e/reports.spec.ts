import { addMedication, openApp, signUpAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { fillReport } from './support/reports';

test('acceptance check 10: an offline report is queued, then submitted with a reference', async ({
  page,
  context,
  t,
}) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Glucophage');
  await openApp(page, patient, '/reports');
  await page.getByRole('button', { name: t('reports.form.title') }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: t('reports.field.medication') }).click();
  await page.getByRole('radio', { name: 'Glucophage' }).click();
  await fillReport(page, t);
  await page.getByRole('button', { name: t('reports.form.submit') }).click();
  await expect(page.getByRole('heading', { name: t('reports.status.queued.title') })).toBeVisible();
  await page.getByRole('button', { name: t('common.done') }).click();
  const card = page.getByRole('button', { name: 'Glucophage' });
  await expect(card).toContainText(t('reports.state.queued'));
  await context.setOffline(false);

  await expect(card).toContainText(/TQ-\d{4}-\d+.*Submitted/);
  const { items } = (await patient.api.listReactionReports()).data;
  expect(items).toMatchObject([{ onset: '2025-01-05', serious: false, outcome: 'recovering' }]);
  await expect(card).toContainText(items[0]?.reference ?? '');
});

test('adding a reported combination product to the profile turns it red', async ({ page, t }) => {
  const patient = await signUpAccount();
  const medication = await addMedication(patient, 'Augmentin');
  await openApp(page, patient, `/medication/${medication.id}`);
  await page.getByRole('button', { name: t('medications.detail.report') }).click();
  await fillReport(page, t);
  await page.getByRole('button', { name: t('reports.form.submit') }).click();

  await page.getByRole('button', { name: t('reports.profile.add') }).click();

  await expect(page.getByRole('button', { name: 'Augmentin' })).toContainText(
    t('safety.state.red'),
  );
  const { items } = (await patient.api.listProfileEntries()).data;
  expect(items.map(({ label }) => label).sort()).toEqual(['Amoxicillin', 'Clavulanic acid']);
});
