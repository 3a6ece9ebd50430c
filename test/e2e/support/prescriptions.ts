import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PrescriptionResponse } from '@/api/generated';

import { findProduct, type Account } from './accounts';

/** Picks the first product that `tradeName` finds, and ends on its dose and frequency sheet. */
export async function pickPrescriptionItem(
  page: Page,
  t: TFunction,
  tradeName: string,
): Promise<void> {
  await page.getByRole('button', { name: t('screening.addMedicine') }).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(tradeName);
  await picker.getByRole('button', { name: tradeName }).first().click();
}

/** Adds an item with the first quick choices of dose and frequency. */
export async function addPrescriptionItem(
  page: Page,
  t: TFunction,
  tradeName: string,
): Promise<void> {
  await pickPrescriptionItem(page, t, tradeName);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio').first().click();
  const frequency = t('medications.schedule.timesPerDay', { count: 1 });
  await sheet.getByRole('radio', { name: frequency }).click();
  await sheet.getByRole('button', { name: t('common.done'), exact: true }).click();
}

export async function saveDraft(
  professional: Account,
  patient: Account,
  tradeNames: string[],
): Promise<PrescriptionResponse> {
  const products = await Promise.all(tradeNames.map((name) => findProduct(professional, name)));
  const items = products.map(({ id }) => ({ productId: id, dose: '1 tablet', frequency: 'Daily' }));
  const body = { patientId: patient.user.id, items };
  return (await professional.api.savePrescription({ path: { id: randomUUID() }, body })).data;
}
