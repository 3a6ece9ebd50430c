import { findProduct, logInDevAccount, openApp } from './support/accounts';
import { expect, test } from './support/fixtures';

test.describe('Search', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, await logInDevAccount('doctor@example.com'), '/search');
  });

  test('acceptance check 9: one character asks for at least 2', async ({ page }) => {
    await page.getByRole('searchbox').fill('wa');
    await expect(page.getByText(/\d+ results?/)).toBeVisible();

    await page.getByRole('searchbox').fill('w');

    await expect(page.getByText('Type at least 2 characters')).toBeVisible();
    await expect(page.getByText(/\d+ results?/)).toBeHidden();
  });

  test('the substance filter excludes trade names', async ({ page }) => {
    await page.getByRole('searchbox').fill('Augmentin');
    await expect(page.getByRole('button', { name: 'Augmentin' }).first()).toBeVisible();

    await page.getByRole('radio', { name: 'Substance' }).click();

    await expect(page.getByText('No medicine matches')).toBeVisible();
  });

  test('accepting the suggestion for a typo finds the medicine', async ({ page }) => {
    await page.getByRole('searchbox').fill('warfarn');

    await page.getByRole('button', { name: /Did you mean .?warfarin/i }).click();

    await expect(page.getByRole('button', { name: 'Coumadin' }).first()).toBeVisible();
  });

  test('Product Detail adds the product to the Screen tab', async ({ page }) => {
    await page.getByRole('searchbox').fill('Coumadin');
    await page.getByRole('button', { name: 'Coumadin' }).first().click();

    await page.getByRole('button', { name: 'Add to Screen' }).click();
    await page.getByRole('button', { name: 'View in Screen' }).click();

    await expect(page.getByRole('button', { name: 'Remove Coumadin' })).toBeVisible();
  });
});

test('a variant replaces the product on Product Detail', async ({ page }) => {
  const doctor = await logInDevAccount('doctor@example.com');
  const { id } = await findProduct(doctor, 'Voltaren');
  await openApp(page, doctor, `/product/${id}`);

  await page.getByRole('button', { name: 'Other strengths and forms' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'By injection' }).first().click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('By injection')).toBeVisible();
});

test('every carousel page shows its last line', async ({ page }) => {
  const doctor = await logInDevAccount('doctor@example.com');
  const { id } = await findProduct(doctor, 'Coumadin');
  const { sections } = (await doctor.api.getProduct({ path: { id } })).data;
  await openApp(page, doctor, `/product/${id}`);

  for (const [type, name] of Object.entries({ warning: 'Warnings', dosing: 'Dosing' })) {
    await page.getByRole('radio', { name }).click();
    const lastLine = page.getByText(sections.findLast((item) => item.type === type)?.textEn ?? '');
    await lastLine.evaluate((element) => element.scrollIntoView({ block: 'center' }));

    await expect(lastLine).toBeInViewport({ ratio: 0.99 });
  }
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('the first carousel section is on the right', async ({ page, t }) => {
    const doctor = await logInDevAccount('doctor@example.com');
    await openApp(page, doctor, `/product/${(await findProduct(doctor, 'Coumadin')).id}`);
    const firstHeading = page.getByRole('heading', { name: t('products.topic.indication') });
    await firstHeading.scrollIntoViewIfNeeded();
    const box = await firstHeading.boundingBox();
    const y = (box?.y ?? 0) + 10;

    await page.mouse.move(60, y);
    await page.mouse.down();
    await page.mouse.move(330, y, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('radio', { name: t('products.topic.dosing') })).toBeChecked();
    const firstPage = page.getByRole('heading', {
      name: t('products.topic.indication'),
      includeHidden: true,
    });
    expect((await firstPage.boundingBox())?.x).toBeGreaterThan((box?.x ?? 0) + (box?.width ?? 0));
  });
});
