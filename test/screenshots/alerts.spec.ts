import { addMedication, logInDevAccount, openApp, signUpAccount } from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { expect, test } from './fixtures';

test('patient alerts', async ({ page, context, t, captureScreen }) => {
  const patient = await signUpAccount();
  await openApp(page, patient, '/alerts');
  await expect(page.getByText(t('alerts.emptyTitle'))).toBeVisible();
  await captureScreen('alerts-empty');

  await Promise.all(['Augmentin', 'Zestril'].map((name) => addMedication(patient, name)));
  const medication = await addMedication(patient, 'Aldactone');
  const { items } = (await patient.api.listCommunications()).data;
  await patient.api.markCommunicationRead({ path: { id: items.at(-1)?.id ?? '' } });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Aldactone' })).toBeVisible();
  await expect(page.getByText(t('alerts.unread'), { exact: true })).toHaveCount(1);
  await captureScreen('alerts');

  await context.setOffline(true);
  await page.getByText(t('alerts.open')).last().click();
  await expect(page.getByText(t('alerts.needsNetwork'))).toBeVisible();
  await captureScreen('alerts-offline');
  await context.setOffline(false);

  await page.goto(`/medication/${medication.id}`);
  await page
    .getByRole('heading', { name: t('alerts.medicationHeading') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('alerts-medication');
});

test('professional alerts', async ({ page, t, captureScreen }) => {
  const url = `${API_URL}/communications*`;
  await page.route(url, () => undefined);
  await openApp(page, await logInDevAccount('doctor@example.com'), '/professional-alerts');
  await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
  await captureScreen('alerts-loading');

  await page.route(url, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('alerts-error');

  await page.unroute(url);
  await page.reload();
  await expect(page.getByText(t('alerts.open')).first()).toBeVisible();
  await captureScreen('alerts-professional');
});
