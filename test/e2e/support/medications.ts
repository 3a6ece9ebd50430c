import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function searchMedicine(page: Page, t: TFunction, query: string): Promise<void> {
  await page.getByRole('button', { name: t('medicationForm.search.label') }).click();
  await page.getByRole('searchbox').fill(query);
}

/** Selects the first product with the trade name `name` in an empty medication form. */
export async function selectMedicine(page: Page, t: TFunction, name: string): Promise<void> {
  await searchMedicine(page, t, name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^\u2068?${name}`, 'i') })
    .first()
    .click();
}

export async function submitDose(page: Page, t: TFunction, amount = '1'): Promise<void> {
  await page.getByRole('textbox', { name: t('medicationForm.dose') }).fill(amount);
  await page.getByRole('button', { name: t('medicationForm.submit') }).click();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
