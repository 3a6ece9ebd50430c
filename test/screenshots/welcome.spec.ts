import { expect, test } from './fixtures';

test('welcome', async ({ page, t, captureScreen }) => {
  await page.goto('/welcome');
  await expect(page.getByRole('heading', { name: t('common.appName') })).toBeVisible();

  await captureScreen('welcome');
});

test('restart prompt', async ({ page, captureScreen }) => {
  await page.goto('/welcome');
  await page.getByRole('radio', { checked: false }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await captureScreen('restart-prompt');
});
