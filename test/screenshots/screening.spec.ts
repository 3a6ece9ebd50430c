import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import {
  addMedication,
  addProfileEntry,
  findProduct,
  logInDevAccount,
  openApp,
  signUpAccount,
} from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { addScreenedMedicines, getStatusPanel } from '../e2e/support/screening';
import { expect, test } from './fixtures';

const LONG_LIST = [
  'Coumadin',
  'Brufen',
  'Klacid',
  'Zocor',
  'Norvasc',
  'Zyrtec',
  'Panadol',
  'Adol',
  'Glucophage',
  'Zestril',
  'Aldactone',
  'Lasix',
  'Nexium',
  'Plavix',
  'Concor',
  'Lanoxin',
  'Prozac',
  'Augmentin',
  'Ventolin',
  'Lipitor',
];

function scrollToTop(locator: Locator): Promise<void> {
  return locator.first().evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test.slow();

test('Screen tab', async ({ page, context, t, captureScreen }) => {
  const status = getStatusPanel(page);
  await openApp(page, await logInDevAccount('doctor@example.com'), '/screen');
  await expect(page.getByText(t('screening.emptyTitle'))).toBeVisible();
  await captureScreen('screen-empty');

  await addScreenedMedicines(page, t, ['Zocor']);
  await expect(status).toContainText(t('screening.nothingToCompare'));
  await captureScreen('screen-single');

  await addScreenedMedicines(page, t, ['Zyrtec']);
  await expect(status).toContainText(t('safety.state.green'));
  await captureScreen('screen-green');

  await addScreenedMedicines(page, t, ['Klacid', 'Norvasc']);
  await expect(status).toContainText(t('safety.state.red'));
  await captureScreen('screen-red');
  await scrollToTop(page.getByRole('heading', { name: t('safety.state.red') }));
  await captureScreen('screen-findings');

  await page.getByRole('button', { name: `Zocor: ${t('screening.pairState.red')}` }).click();
  await expect(page.getByRole('dialog').getByText(t('screening.field.consequence'))).toBeVisible();
  await page.waitForTimeout(400);
  await captureScreen('screen-pair-sheet');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await context.setOffline(true);
  await page
    .getByRole('button', { name: t('screening.removeMedicine', { name: 'Zyrtec' }) })
    .click();
  await expect(status).toContainText(t('safety.connectToCheck'));
  await captureScreen('screen-offline');

  await page.route(`${API_URL}/screen`, () => undefined);
  await context.setOffline(false);
  await expect(status).toContainText(t('screening.checking'));
  await captureScreen('screen-checking');

  await page.route(`${API_URL}/screen`, (route) => route.fulfill({ status: 500 }));
  await page
    .getByRole('button', { name: t('screening.removeMedicine', { name: 'Norvasc' }) })
    .click();
  await expect(status).toContainText(t('errors.unexpected'));
  await captureScreen('screen-failed');
});

test('Screen tab with 20 medicines', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDevAccount('doctor@example.com'), '/screen');
  await addScreenedMedicines(page, t, LONG_LIST);
  await expect(getStatusPanel(page)).toContainText(t('safety.state.red'));
  await captureScreen('screen-long-list');

  await scrollToTop(page.getByRole('heading', { name: t('screening.grid.title') }));
  await captureScreen('screen-long-grid');
});

test('Product Detail for a patient', async ({ page, t, captureScreen }) => {
  const [doctor, patient] = [await logInDevAccount('doctor@example.com'), await signUpAccount()];
  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillin' });
  await addProfileEntry(patient, { kind: 'allergy', label: 'That yellow pill' });
  await addMedication(patient, 'Coumadin');
  await addMedication(patient, 'Zyrtec');
  await addMedication(patient, '', { freeName: 'Herbal syrup with honey and black seed' });
  const path = { id: randomUUID() };
  const sections = ['allergy' as const, 'condition' as const, 'medications' as const];
  const grant = { professionalId: doctor.user.id, sections };
  await patient.api.saveGrant({ path, body: { ...grant, status: 'active' } });
  const { id } = await findProduct(doctor, 'Augmentin');

  await openApp(page, doctor, `/product/${id}?patientId=${patient.user.id}`);
  await expect(getStatusPanel(page)).toContainText(t('safety.state.red'));
  await captureScreen('product-patient');
  await scrollToTop(page.getByRole('heading', { name: t('screening.grid.title') }));
  await captureScreen('product-patient-grid');
  await scrollToTop(page.getByRole('heading', { name: t('screening.notChecked') }));
  await captureScreen('product-patient-gaps');

  await patient.api.saveGrant({ path, body: { ...grant, status: 'revoked' } });
  await page.reload();
  await expect(page.getByText(t('errors.accessEnded'))).toBeVisible();
  await captureScreen('product-access-ended');
});

test('Search and Product Detail', async ({ page, context, t, captureScreen }) => {
  const searchBox = page.getByRole('searchbox');
  await openApp(page, await logInDevAccount('doctor@example.com'), '/search');
  await expect(page.getByText(t('search.prompt'))).toBeVisible();
  await captureScreen('search-prompt');

  await searchBox.fill('warfarn');
  await expect(page.getByText(t('search.noResults'))).toBeVisible();
  await captureScreen('search-suggestion');

  await searchBox.fill('aug');
  const result = page.getByRole('button', { name: 'Augmentin' }).first();
  await expect(result).toBeVisible();
  await captureScreen('search-results');

  await result.click();
  await expect(page.getByText(t('products.dosageForm'))).toBeVisible();
  await captureScreen('product');
  await page.getByRole('radio', { name: t('products.topic.contraindication') }).click();
  await scrollToTop(page.getByRole('heading', { name: t('products.safetyInformation') }));
  await captureScreen('product-safety');
  await scrollToTop(page.getByRole('heading', { name: t('products.usingItSafely') }));
  await captureScreen('product-guidance');
  await scrollToTop(page.getByRole('heading', { name: t('products.sources') }));
  await captureScreen('product-sources');

  await page.getByRole('button', { name: t('products.variants') }).click();
  await page.waitForTimeout(400);
  await captureScreen('product-variants');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.getByRole('button', { name: t('common.back') }).click();
  await context.setOffline(true);
  await expect(page.getByText(t('search.recentOffline'))).toBeVisible();
  await captureScreen('search-offline');
});

test('Product Detail without content', async ({ page, t, captureScreen }) => {
  const doctor = await logInDevAccount('doctor@example.com');
  const { id } = await findProduct(doctor, 'Coumadin');
  const { data: product } = await doctor.api.getProduct({ path: { id } });
  const json = { ...product, isAssessed: false, sections: [], contentSources: [] };
  await page.route(`${API_URL}/products/${id}`, (route) => route.fulfill({ json }));

  await openApp(page, doctor, `/product/${id}`);
  await expect(page.getByText(t('products.noContent'))).toBeVisible();
  await captureScreen('product-no-content');

  await page.goto(`/product/${randomUUID()}`);
  await expect(page.getByText(t('products.notFound'))).toBeVisible();
  await captureScreen('product-not-found');
});

test('Search and Product Detail that do not load', async ({ page, t, captureScreen }) => {
  const url = `${API_URL}/products**`;
  await openApp(page, await logInDevAccount('doctor@example.com'), '/search');
  await page.route(url, () => undefined);
  await page.getByRole('searchbox').fill('aug');
  await expect(page.getByText(t('search.prompt'))).toBeHidden();
  await captureScreen('search-loading');

  await page.route(url, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('searchbox').fill('augm');
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('search-error');

  await page.route(`${API_URL}/products/*`, () => undefined);
  await page.goto(`/product/${randomUUID()}`);
  await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
  await captureScreen('product-loading');

  await page.route(`${API_URL}/products/*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('products.offlineMessage'))).toBeVisible();
  await captureScreen('product-offline');
});
