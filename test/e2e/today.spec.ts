import { addMedication, openApp, signUpAccount, type Account } from './support/accounts';
import { addDoseLog, getBrowserTime } from './support/doses';
import { expect, test } from './support/fixtures';
import { confirmPickerValue } from './support/picker';

async function listStatuses({ api }: Account): Promise<string[]> {
  return (await api.listDoseLogs()).data.items.map(({ status }) => status);
}

test('acceptance check 6: a dose still pending at 10:01 shows as missed', async ({ page }) => {
  const account = await signUpAccount();
  await addMedication(account, 'Norvasc', { times: ['08:00'] });
  await page.clock.install({ time: getBrowserTime('10:01') });

  await openApp(page, account, '/today');

  await expect(page.getByRole('button', { name: /Norvasc.*Missed/ })).toBeVisible();
  expect(await listStatuses(account)).toEqual([]);
});

test('a dose taken offline reaches the server on reconnection', async ({ page, context }) => {
  const account = await signUpAccount();
  await addMedication(account, 'Norvasc');
  await page.clock.install({ time: getBrowserTime('08:05') });
  await openApp(page, account, '/today');
  await expect(page.getByText('1 dose due now')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Taken: Norvasc' }).dblclick();
  await expect(page.getByText('All done for today')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => listStatuses(account)).toEqual(['taken']);
});

test('undo reverts a dose that the server has already stored', async ({ page }) => {
  const account = await signUpAccount();
  await addMedication(account, 'Norvasc');
  await page.clock.install({ time: getBrowserTime('08:05') });
  await openApp(page, account, '/today');
  await page.getByRole('button', { name: 'Taken: Norvasc' }).click();
  await expect.poll(() => listStatuses(account)).toEqual(['taken']);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listStatuses(account)).toEqual(['pending']);
  await expect(page.getByText('1 dose due now')).toBeVisible();
});

test('the history reads a log older than 90 days from the server', async ({ page }) => {
  const account = await signUpAccount();
  const scheduledAt = getBrowserTime('08:00', 120);
  const date = scheduledAt.toISOString().slice(0, 10);
  const medication = await addMedication(account, 'Norvasc', { startDate: date, endDate: date });
  await addDoseLog(account, medication, scheduledAt, 'skipped');

  await openApp(page, account, `/medication/${medication.id}/history`);

  await expect(page.getByText('Skipped')).toBeVisible();
});

test('a dose taken on one device survives a snooze on an offline device', async ({
  page,
  context,
  browser,
}) => {
  const account = await signUpAccount();
  await addMedication(account, 'Norvasc');
  const otherPage = await browser.newPage();
  for (const devicePage of [page, otherPage]) {
    await devicePage.clock.install({ time: getBrowserTime('08:05') });
    await openApp(devicePage, account, '/today');
    await expect(devicePage.getByText('1 dose due now')).toBeVisible();
  }
  await context.setOffline(true);
  await otherPage.getByRole('button', { name: 'Taken: Norvasc' }).click();
  await expect.poll(() => listStatuses(account)).toEqual(['taken']);

  await page.getByRole('button', { name: 'Snooze: Norvasc' }).click();
  await context.setOffline(false);

  await expect(page.getByText('All done for today')).toBeVisible();
  expect(await listStatuses(account)).toEqual(['taken']);
  await otherPage.close();
});

test('a backdated stop and a resume leave no missed dose between them', async ({ page, t }) => {
  const account = await signUpAccount();
  const { id, startDate } = await addMedication(account, 'Norvasc');
  await page.clock.install({ time: getBrowserTime('07:00') });
  await openApp(page, account, `/medication/${id}`);
  await page.getByRole('button', { name: 'I stopped taking it' }).click();
  await page.getByRole('button', { name: 'Last day you took it' }).click();
  await confirmPickerValue(page, t, startDate);
  await page.getByRole('button', { name: 'Record as stopped' }).click();

  await page.getByRole('button', { name: 'I’m taking it again' }).click();
  await page.getByRole('button', { name: 'Save and check' }).click();

  await expect(page.getByRole('button', { name: 'I stopped taking it' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Missed$/ })).toHaveCount(1);
});
