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

/** Records the picker's first choice for `query`, which is free text when nothing matches. */
export async function recordProfileEntry(
  page: Page,
  t: TFunction,
  kind: ProfileKind,
  query: string,
): Promise<void> {
  const sheet = await openTermPicker(page, t, kind);
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', { name: query }).first().click();
  await sheet.getByRole('button', { name: t('common.save') }).click();
}
