import { randomUUID } from 'node:crypto';

import {
  addMedication,
  findProduct,
  logInDevAccount,
  openApp,
  signUpAccount,
} from './support/accounts';
import { API_URL } from './support/base-config';
import { expect, test } from './support/fixtures';

// No other test uses this product, so what is published here reaches no other patient.
const PRODUCT_NAME = 'Lopid';
const LINK_URL = 'https://example.com/safety-update';

test('a published communication is unread until it is opened', async ({ page, context, t }) => {
  const [patient, editor] = await Promise.all([
    signUpAccount(),
    logInDevAccount('editor@example.com'),
  ]);
  const product = await findProduct(patient, PRODUCT_NAME);
  await addMedication(patient, PRODUCT_NAME);
  await context.route(LINK_URL, (route) => route.fulfill({ body: 'Safety update' }));
  await openApp(page, patient, '/alerts');
  await expect(page.getByText(t('alerts.emptyTitle'))).toBeVisible();
  const title = `Safety update ${randomUUID()}`;

  const { data: communication } = await editor.api.publishCommunication({
    body: {
      type: 'safetyCommunication',
      titleEn: title,
      titleAr: 'تحديث عن السلامة',
      summaryEn: 'New advice for patients.',
      summaryAr: 'إرشادات جديدة للمرضى.',
      productIds: [product.id],
      linkUrl: LINK_URL,
    },
  });
  const card = page.getByRole('button', { name: title });
  await expect(card).toContainText(t('alerts.unread'));
  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();
  const [documentPage] = await Promise.all([context.waitForEvent('page'), card.click()]);

  await expect(documentPage).toHaveURL(LINK_URL);
  await expect(card).not.toContainText(t('alerts.unread'));
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
  await editor.api.withdrawCommunication({ path: { id: communication.id } });
  await expect(card).toBeHidden();
});

test('a medication saved on this device brings its communications', async ({ page, t }) => {
  const patient = await signUpAccount();
  await openApp(page, patient, '/medications');
  await page
    .getByRole('button', { name: t('common.add') })
    .last()
    .click();
  await page.getByRole('button', { name: t('medicationForm.medicine') }).click();
  await page.getByRole('searchbox').fill('Lipitor');
  await page
    .getByRole('button', { name: /^Lipitor/ })
    .first()
    .click();
  await page.getByLabel(t('medicationForm.dose'), { exact: true }).fill('1');

  await page.getByRole('button', { name: t('medicationForm.submit'), exact: true }).click();

  await expect(page.getByRole('heading', { name: t('alerts.medicationHeading') })).toBeVisible();
});

test('the last list opens after a launch without the server', async ({ page, t }) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Lipitor');
  await openApp(page, patient, '/alerts');
  await expect(page.getByText(t('alerts.open'))).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(t('alerts.offline'))).toBeVisible();
  await expect(page.getByText(t('alerts.open'))).toBeVisible();
});
