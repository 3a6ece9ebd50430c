import type { Page } from '@playwright/test';

import { buildGap } from '../builders/screening';
import { addMedication, addProfileEntry, openApp, signUpAccount } from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { addDoseLog, getBrowserTime } from '../e2e/support/doses';
import {
  expectHeading,
  searchMedicine,
  selectMedicine,
  submitDose,
} from '../e2e/support/medications';
import { expect, test } from './fixtures';

test.setTimeout(180_000);

function getDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('list and detail', async ({ page, t, language, captureScreen }) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillins' });
  const freeName =
    language === 'ar'
      ? 'شراب أعشاب للسعال من صيدلية الحي'
      : 'Herbal cough syrup from the corner pharmacy';
  const red = await addMedication(patient, 'Augmentin', { times: ['08:00', '14:00', '20:00'] });
  const orange = await addMedication(patient, 'Zocor');
  await addMedication(patient, 'Norvasc', { doseAmount: 5, doseUnit: 'mg' });
  const grey = await addMedication(patient, '', {
    freeName,
    doseAmount: 5,
    doseUnit: 'ml',
    frequency: 'asNeeded',
    endDate: getDate(3),
  });
  const partial = await addMedication(patient, 'Zyrtec', { frequency: 'weekly', weekdays: [0, 3] });
  const green = await addMedication(patient, 'Panadol', { doseAmount: 2, startDate: getDate(7) });
  const stoppedFields = { startDate: getDate(-60), endDate: getDate(-10), active: false };
  const washout = await addMedication(patient, 'Prozac', stoppedFields);
  await addMedication(patient, 'Brufen', stoppedFields);

  await openApp(page, patient, '/medications');
  await expect(page.getByText(t('safety.state.red'))).toBeVisible();
  await captureScreen('medications-list');
  await scrollToHeading(page, t('medications.list.stopped'));
  await captureScreen('medications-list-stopped');

  for (const [state, { id }] of [
    ['grey', grey],
    ['orange', orange],
    ['partial', partial],
    ['green', green],
    ['red', red],
  ] as const) {
    await page.goto(`/medication/${id}`);
    await expectHeading(page, t(`safety.state.${state}`));
    await captureScreen(`medication-${state}`);
  }
  await scrollToHeading(page, t('findings.checked.title'));
  await captureScreen('medication-checked');
  await scrollToHeading(page, t('medications.detail.manage'));
  await captureScreen('medication-actions');
  await page.getByRole('button', { name: t('medications.stop.action') }).click();
  await captureScreen('medication-stop');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('medications.delete.action') }).click();
  await captureScreen('medication-delete');
  await page.goto(`/medication/${washout.id}`);
  await expect(page.getByText(t('medications.detail.washout'))).toBeVisible();
  await captureScreen('medication-washout');
});

test('grey and stale results', async ({ page, context, t, captureScreen }) => {
  const patient = await signUpAccount();
  await addProfileEntry(patient, { kind: 'allergy', label: 'penicilin' });
  const unresolved = await addMedication(patient, 'Zyrtec');
  const freeText = await addMedication(patient, '', { freeName: 'Augmentn' });
  const orange = await addMedication(patient, 'Zocor');
  await addMedication(patient, 'Norvasc');

  await openApp(page, patient, `/medication/${unresolved.id}`);
  await expect(page.getByRole('button', { name: t('findings.gap.entry.open') })).toBeVisible();
  await captureScreen('medication-unresolved-allergy');
  await page.goto(`/medication/${freeText.id}`);
  const match = page.getByRole('button', { name: /Augmentin/i }).first();
  await expect(match).toBeVisible();
  await captureScreen('medication-matches');
  await match.click();
  await captureScreen('medication-match-confirmation');

  await page.route(`${API_URL}/assessments`, () => undefined);
  await page.getByRole('button', { name: t('findings.match.confirm') }).click();
  await expectHeading(page, t('findings.stale.checking.title'));
  await captureScreen('medication-checking');
  await page.route(`${API_URL}/assessments`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('findings.stale.failed.title')).last()).toBeVisible();
  await captureScreen('medication-check-failed');
  await page.goto(`/medication/${orange.id}`);
  await expectHeading(page, t('safety.state.orange'));
  await context.setOffline(true);
  await captureScreen('medication-cached');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('tabs.medications') }).click();
  await captureScreen('medications-offline');
});

test('first sync', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/medications*`, () => undefined);
  await openApp(page, await signUpAccount(), '/medications');
  await expectHeading(page, t('medications.list.title'));
  await captureScreen('medications-loading');

  await page.route(`${API_URL}/medications*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expectHeading(page, t('common.errorTitle'));
  await captureScreen('medications-error');
});

test('form', async ({ page, context, t, captureScreen }) => {
  const selectFrequency = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await openApp(page, await signUpAccount(), '/medications');
  await expectHeading(page, t('medications.list.emptyTitle'));
  await captureScreen('medications-empty');
  await page.getByRole('button', { name: t('common.add'), exact: true }).click();
  await submitDose(page, t, '1,000');
  await captureScreen('medication-form-errors');

  await searchMedicine(page, t, '');
  await captureScreen('medicine-search-prompt');
  await page.getByRole('searchbox').fill('Augmentn');
  const suggestion = page.getByRole('button', { name: /Augmentin/i });
  await expect(suggestion).toBeVisible();
  await captureScreen('medicine-search-suggestion');
  await page.getByRole('searchbox').fill('اموكسيسيلين');
  await expect(page.getByText(/500 mg/).first()).toBeVisible();
  await captureScreen('medicine-search-results');
  await context.setOffline(true);
  await captureScreen('medicine-search-offline');
  await context.setOffline(false);
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('textbox', { name: t('medicationForm.dose') }).fill('');
  await selectMedicine(page, t, 'Methotrexate');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await submitDose(page, t, '٢٫٥');
  await captureScreen('medication-form-weekly-confirmation');
  await page.getByRole('button', { name: t('medicationForm.weekly.review') }).click();
  await captureScreen('medication-form-daily');
  await page.getByRole('button', { name: t('medicationForm.unit') }).click();
  await captureScreen('medication-form-units');
  await page.getByRole('button', { name: t('common.close') }).click();
  await selectFrequency(t('medicationForm.frequencyOption.weekly'));
  await page.getByRole('checkbox').last().click();
  await captureScreen('medication-form-weekly');
  await selectFrequency(t('medicationForm.frequencyOption.everyXHours'));
  await selectFrequency(t('medicationForm.shortHours', { hours: 8 }));
  await page.getByRole('button', { name: t('medicationForm.endDate') }).scrollIntoViewIfNeeded();
  await captureScreen('medication-form-interval');
});

test('edit notices and a refused edit', async ({ page, t, captureScreen }) => {
  const patient = await signUpAccount();
  const medication = await addMedication(patient, 'Zyrtec');
  await addDoseLog(patient, medication, getBrowserTime('08:00'));
  await page.clock.install({ time: getBrowserTime('09:00') });
  await openApp(page, patient, `/medication/${medication.id}/edit`);

  await page.getByRole('radio', { name: '2', exact: true }).click();
  await page.getByText(t('medications.pendingChange.tomorrow')).scrollIntoViewIfNeeded();
  await captureScreen('medication-form-pending-change');
  await page.getByRole('button', { name: /Zyrtec/ }).click();
  await page.getByRole('searchbox').fill('Norvasc');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^\u2068?Norvasc/i })
    .first()
    .click();
  await captureScreen('medication-form-replacement');

  await page.route(`${API_URL}/medications/*`, (route) => route.fulfill({ status: 422 }));
  await submitDose(page, t);
  await expect(page.getByText(t('findings.stale.notSaved.title')).last()).toBeVisible();
  await captureScreen('medication-not-saved');
});

test('minor interaction and product information', async ({ page, t, captureScreen }) => {
  const patient = await signUpAccount();
  await addMedication(patient, 'Methotrexate', { frequency: 'weekly', weekdays: [0] });
  const minor = await addMedication(patient, 'Folic acid');

  await openApp(page, patient, `/medication/${minor.id}`);
  for (const [name, key] of [
    ['minor', 'findings.minorTitle'],
    ['schedule', 'medications.detail.schedule'],
    ['safety-sections', 'products.safetyInformation'],
    ['lab-effects', 'products.topic.labEffect'],
  ] as const) {
    await scrollToHeading(page, t(key));
    await captureScreen(`medication-${name}`);
  }
});

test('no safety content', async ({ page, t, captureScreen }) => {
  const patient = await signUpAccount();
  const medication = await addMedication(patient, 'Zyrtec');
  const freeText = await addMedication(patient, '', { freeName: 'Honey and ginger' });
  // Every product of the starter catalog has content.
  const { data: product } = await patient.api.getProduct({ path: { id: medication.productId! } });
  const { data: result } = await patient.api.getAssessments();
  const gap = buildGap({ ...product.substances[0], reason: 'noContent', preventsGreen: true });
  const assessments = [
    { ...result.assessments[0], subjectId: medication.id, color: 'grey', unassessedInputs: [gap] },
  ];
  await page.route(`${API_URL}/assessments`, (route) =>
    route.fulfill({ json: { ...result, assessments } }),
  );
  await page.route(`${API_URL}/products/${product.id}`, (route) =>
    route.fulfill({ json: { ...product, isAssessed: false, sections: [], contentSources: [] } }),
  );

  await openApp(page, patient, `/medication/${medication.id}`);
  await expect(page.getByText(t('findings.gap.noContent.message'))).toBeVisible();
  await captureScreen('medication-no-content');
  await page.goto(`/medication/${freeText.id}?topic=missedDose`);
  await expectHeading(page, t('safety.state.grey'));
  await captureScreen('medication-no-guidance');
});
