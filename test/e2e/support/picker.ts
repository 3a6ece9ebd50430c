import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Enters `value`, as "YYYY-MM-DD" or "HH:mm", in the open picker and confirms it. */
export async function confirmPickerValue(page: Page, t: TFunction, value: string): Promise<void> {
  await page.getByTestId('picker-input').fill(value);
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: t('common.done'), exact: true })
    .click();
}
