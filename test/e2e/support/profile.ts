import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ProfileKind } from '@/api/generated';

/** Opens the picker of `kind` from the Profile tab, and returns its sheet. */
export async function openTermPicker(
  page: Page,
  t: TFunction,
  kind: ProfileKind,
): Promise<Locator> {
  await page.getByRole('button', { name: t(`profile.kind.${kind}.add`) }).click();
  return page.getByRole('dialog');
}

/** Searches for `query`, and records the first choice whose name contains `choiceName`. */
export async function recordProfileEntry(
  page: Page,
  t: TFunction,
  kind: ProfileKind,
  query: string,
  choiceName = query,
): Promise<void> {
  const sheet = await openTermPicker(page, t, kind);
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', { name: choiceName }).first().click();
  await sheet.getByRole('button', { name: t('common.save') }).click();
}
