import { addMedication, addProfileEntry, openApp, signUpAccount } from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { openTermPicker } from '../e2e/support/profile';
import { expect, test } from './fixtures';

test('new profile', async ({ page, t, language, captureScreen }) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Augmentin');
  await openApp(page, patient, '/profile');
  const quickPick = page.getByRole('checkbox', { name: /Penicillins|البنسلينات/ });
  await expect(quickPick).toBeVisible();
  await captureScreen('profile-new');

  const sheet = await openTermPicker(page, t, 'condition');
  await captureScreen('profile-picker');
  await sheet.getByRole('searchbox').fill(language === 'ar' ? 'سكر' : 'sugar');
  await captureScreen('profile-picker-matches');
  await sheet.getByRole('searchbox').fill('x'.repeat(121));
  await captureScreen('profile-picker-error');
  await sheet.getByRole('button', { name: t('common.close') }).click();

  await quickPick.click();
  await expect(page.getByText(t('safety.state.red')).filter({ visible: true })).toBeVisible();
  await captureScreen('profile-red-finding');
});

test('populated profile', async ({ page, t, captureScreen }) => {
  const patient = await signUpAccount();
  const entries = [
    { kind: 'allergy', label: 'Latex', code: 'latex' },
    { kind: 'allergy', label: 'penicilin' },
    { kind: 'condition', label: 'Type 2 diabetes', code: 'E11' },
    { kind: 'condition', label: 'High blood pressure', code: 'I10', note: '2019' },
    { kind: 'riskFactor', label: 'Age 65 or older', code: 'age-65-plus' },
    { kind: 'pastReaction', label: 'Lisinopril', code: 'lisinopril' },
    { kind: 'history', label: 'Keyhole surgery on the left knee after a football injury, twice' },
  ] as const;
  for (const entry of entries) await addProfileEntry(patient, entry);
  await openApp(page, patient, '/profile');
  const unresolvedName = t('profile.gap.entryLabel', { name: 'penicilin' });
  const reaction = page.getByRole('button', { name: /Lisinopril|ليسينوبريل|ليزينوبريل/ });
  await expect(page.getByRole('button', { name: /Type 2|النوع الثاني/ })).toBeVisible();
  await expect(page.getByRole('button', { name: unresolvedName })).toBeVisible();
  await captureScreen('profile');

  await page.getByRole('button', { name: unresolvedName }).click();
  await expect(page.getByText(t('profile.gap.title'))).toBeVisible();
  await captureScreen('profile-unresolved');
  await page.getByRole('button', { name: t('common.close') }).click();

  await reaction.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('profile-entry');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await page
    .getByRole('button', { name: t('profile.kind.lifestyle.add') })
    .scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await captureScreen('profile-deleted');
});

test('profile before the first sync', async ({ page, t, captureScreen }) => {
  const url = `${API_URL}/profile-entries*`;
  await page.route(url, () => undefined);
  await openApp(page, await signUpAccount(), '/profile');
  await expect(page.getByRole('heading', { name: t('profile.title') })).toBeVisible();
  await captureScreen('profile-loading');

  await page.route(url, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: t('common.offlineTitle') })).toBeVisible();
  await captureScreen('profile-offline');
});
