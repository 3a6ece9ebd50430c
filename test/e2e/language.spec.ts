import { openApp, signUpAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

test('acceptance check 11: switching to Arabic gives Arabic labels, right to left', async ({
  page,
}) => {
  const patient = await signUpAccount();
  await openApp(page, patient, '/more');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'إعادة التشغيل الآن' }).click();

  await expect(page.getByRole('tab', { name: 'المزيد' })).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('dialog')).toBeHidden();
  const firstTab = await page.getByRole('tab', { name: 'اليوم' }).boundingBox();
  const lastTab = await page.getByRole('tab', { name: 'المزيد' }).boundingBox();
  expect(firstTab?.x).toBeGreaterThan(lastTab?.x ?? Infinity);
  await expect.poll(async () => (await patient.api.getAccount()).data.locale).toBe('ar');
});

test('the language can be switched before signing in', async ({ page }) => {
  await page.goto('/welcome');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'إعادة التشغيل الآن' }).click();

  await expect(page.getByRole('button', { name: 'إنشاء حساب' })).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('dialog')).toBeHidden();
});
