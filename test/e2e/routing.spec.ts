import { openApp, signUpAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a stored session opens the patient tabs', async ({ page, t }) => {
  await openApp(page, await signUpAccount());

  await expect(page.getByRole('tab', { name: t('tabs.medications') })).toBeVisible();
});
