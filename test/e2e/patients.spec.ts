import type { Page } from '@playwright/test';

import { PROFILE_SECTIONS } from '@/models/profile/sections';

import { addMedication, addProfileEntry, openApp, signUpAccount } from './support/accounts';
import { test as base, expect } from './support/fixtures';
import { addPrescriptionItem, saveDraft } from './support/prescriptions';
import {
  addGrant,
  createApprovedProfessional,
  revokeAccess,
  shareProfile,
} from './support/sharing';

/** `page` is the professional's phone, and `patientPage` the patient's. */
const test = base.extend<{ patientPage: Page }>({
  patientPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

test('acceptance check 7: the doctor sees conditions only, until the patient revokes access', async ({
  page,
  patientPage,
  t,
}) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await addProfileEntry(patient, { kind: 'condition', label: 'Asthma' });
  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillins' });
  await addMedication(patient, 'Zocor');
  await openApp(page, doctor, '/patients');
  await openApp(patientPage, patient, '/sharing');

  await shareProfile(patientPage, t, doctor, ['condition']);
  await page.getByRole('button', { name: patient.user.displayName }).click();

  await expect(page.getByText('Asthma')).toBeVisible();
  await expect(page.getByText(t('patients.notShared'))).toBeVisible();
  await expect(page.getByText(/Penicillins|Zocor/)).toHaveCount(0);

  await revokeAccess(patientPage, t, doctor);

  await expect(page.getByRole('heading', { name: 'Access ended' })).toBeVisible();
  await expect(page.getByText(/Asthma|Layla Hassan/)).toHaveCount(0);
});

test('acceptance check 8: a finding lists both substances, the severity and the precaution', async ({
  page,
  patientPage,
  t,
}) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await openApp(patientPage, patient, '/sharing');
  await shareProfile(patientPage, t, doctor, ['allergy', 'pastReaction', 'medications']);
  await openApp(page, doctor, '/patients');
  await page.getByRole('button', { name: patient.user.displayName }).click();
  await page.getByRole('button', { name: t('prescriptions.new') }).click();

  await addPrescriptionItem(page, t, 'Klacid');
  await addPrescriptionItem(page, t, 'Zocor');

  const finding = page.getByRole('button', { expanded: true });
  await expect(finding).toContainText(/Clarithromycin/);
  await expect(finding).toContainText(/Simvastatin/);
  await expect(finding).toContainText('Contraindicated');
  await expect(page.getByText('Precaution', { exact: true }).locator('..')).toContainText(
    /statin/i,
  );
});

test("finalising freezes the findings and leaves the patient's list alone", async ({ page, t }) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await addGrant(patient, doctor, { sections: [...PROFILE_SECTIONS] });
  await saveDraft(doctor, patient, ['Klacid', 'Zocor']);
  await openApp(page, doctor, '/prescriptions');
  await page.getByRole('button', { name: patient.user.displayName }).click();

  await page.getByRole('button', { name: t('prescriptions.finalise.action') }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('prescriptions.finalise.confirm') }).click();

  await expect(page.getByText(t('prescriptions.finalMessage'), { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { expanded: true })).toContainText('Contraindicated');
  expect((await patient.api.listMedications()).data.items).toEqual([]);
});

test("a patient's new allergy recolors the doctor's open draft", async ({ page, t }) => {
  const [patient, doctor] = await Promise.all([signUpAccount(), createApprovedProfessional()]);
  await addGrant(patient, doctor, { sections: [...PROFILE_SECTIONS] });
  const draft = await saveDraft(doctor, patient, ['Augmentin']);
  await openApp(page, doctor, `/prescription/${draft.id}`);
  const status = page.getByTestId('screening-status');
  await expect(status).toContainText(t('safety.state.green'));

  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillins' });

  await expect(status).toContainText(t('safety.state.red'));
});
