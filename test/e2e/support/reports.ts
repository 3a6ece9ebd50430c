import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { confirmPickerValue } from './picker';

/** Answers every question of the open report form except the medicine. */
export async function fillReport(
  page: Page,
  t: TFunction,
  { description = 'An itchy rash on both arms', isSerious = false } = {},
): Promise<void> {
  const seriousness = t(isSerious ? 'reports.serious' : 'reports.notSerious');
  await page.getByLabel(t('reports.field.description')).fill(description);
  await page.getByRole('button', { name: t('reports.form.onset') }).click();
  await confirmPickerValue(page, t, '2025-01-05');
  await page.getByRole('radio', { name: seriousness, exact: true }).click();
  await page.getByRole('radio', { name: t('reports.outcome.recovering') }).click();
}
