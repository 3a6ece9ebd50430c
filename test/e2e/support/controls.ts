import type { Page } from '@playwright/test';

/** Fills the field of the visible screen; the screens below it in the stack stay in the DOM. */
export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Presses the last button with this name, which is the sheet's when one is open. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}
