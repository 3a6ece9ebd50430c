import { expect, test } from './support/fixtures';

test('switching to Arabic and restarting gives Arabic labels in a right-to-left layout', async ({
  page,
}) => {
  await page.goto('/welcome');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'إعادة التشغيل الآن' }).click();

  await expect(page.getByRole('button', { name: 'إنشاء حساب' })).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('dialog')).toBeHidden();
});
