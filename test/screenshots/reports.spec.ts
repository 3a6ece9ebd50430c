import { addMedication, openApp, signUpAccount } from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { fillReport } from '../e2e/support/reports';
import { expect, test } from './fixtures';

const LONG_NAME = 'Grandmother’s herbal cough syrup with thyme and honey';
const descriptions = {
  en: 'An itchy rash on both arms and swollen lips, about an hour after the second dose.',
  ar: 'طفح مع حكة في الذراعين وتورّم في الشفتين بعد نحو ساعة من الجرعة الثانية.',
};

test('no reports', async ({ page, t, captureScreen }) => {
  await openApp(page, await signUpAccount(), '/reports');
  await expect(page.getByText(t('reports.list.emptyTitle'))).toBeVisible();
  await captureScreen('reports-empty');

  await page.getByRole('button', { name: t('reports.form.title') }).click();
  await expect(page.getByText(t('reports.noMedication.title'))).toBeVisible();
  await captureScreen('report-no-medication');
});

test('reports', async ({ page, context, t, language, captureScreen }) => {
  test.slow();
  const patient = await signUpAccount();
  await addMedication(patient, 'Augmentin');
  await addMedication(patient, '', {
    freeName: LONG_NAME,
    startDate: '2025-01-01',
    endDate: '2025-01-09',
  });
  const submitButton = page.getByRole('button', { name: t('reports.form.submit') });
  const medicationField = page.getByRole('button', { name: t('reports.field.medication') });
  const newButton = page.getByRole('button', { name: t('reports.form.title') });
  const doneButton = page.getByRole('button', { name: t('common.done'), exact: true });
  await openApp(page, patient, '/reports');
  await newButton.click();
  await expect(submitButton).toBeVisible();
  await captureScreen('report-form');

  await submitButton.click();
  await expect(page.getByText(t('reports.error.medication'))).toBeVisible();
  await captureScreen('report-form-errors');
  await medicationField.click();
  await expect(page.getByRole('radio', { name: LONG_NAME })).toBeVisible();
  await captureScreen('report-medications');
  await page.getByRole('radio', { name: 'Augmentin' }).click();
  await fillReport(page, t, { description: descriptions[language], isSerious: true });
  await captureScreen('report-form-serious');

  await context.setOffline(true);
  await submitButton.click();
  await expect(page.getByText(t('reports.status.queued.message'))).toBeVisible();
  await captureScreen('report-queued');
  await context.setOffline(false);
  await expect(page.getByText(t('reports.status.submitted.message'))).toBeVisible();
  await captureScreen('report-submitted');
  await page.getByRole('button', { name: t('reports.profile.add') }).click();
  await expect(page.getByRole('button', { name: t('safety.state.red') })).toBeVisible();
  await page.getByText(t('reports.field.receivedAt')).last().scrollIntoViewIfNeeded();
  await captureScreen('report-in-profile');
  await doneButton.click();

  await page.route(`${API_URL}/reaction-reports/*`, (route) =>
    route.fulfill({ status: 422, json: { code: 'unknownMedication', message: '' } }),
  );
  await newButton.click();
  await medicationField.click();
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await fillReport(page, t);
  await submitButton.click();
  await expect(page.getByText(t('reports.refused.edit'))).toBeVisible();
  await captureScreen('report-refused');
  await doneButton.click();
  await expect(newButton).toBeVisible();
  await captureScreen('reports');
});
