import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Adds the first product that each of `tradeNames` finds to the open Screen tab. */
export async function addScreenedMedicines(
  page: Page,
  t: TFunction,
  tradeNames: string[],
): Promise<void> {
  for (const tradeName of tradeNames) {
    await page.getByRole('button', { name: t('screening.addMedicine') }).click();
    const picker = page.getByRole('dialog');
    await picker.getByRole('searchbox').fill(tradeName);
    await picker.getByRole('button', { name: tradeName }).first().click();
    await expect(picker).toBeHidden();
  }
}

export function getStatusPanel(page: Page): Locator {
  return page.getByTestId('screening-status').filter({ visible: true });
}
