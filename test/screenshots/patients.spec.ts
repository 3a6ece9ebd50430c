import type { Page } from '@playwright/test';

import { PROFILE_SECTIONS } from '@/models/profile/sections';

import {
  addMedication,
  addProfileEntry,
  openApp,
  signUpAccount,
  type Account,
} from '../e2e/support/accounts';
import { API_URL } from '../e2e/support/base-config';
import { addPrescriptionItem, pickPrescriptionItem, saveDraft } from '../e2e/support/prescriptions';
import { addGrant, createApprovedProfessional } from '../e2e/support/sharing';
import { expect, test } from './fixtures';

// Each test captures many screens.
test.describe.configure({ timeout: 180_000 });

async function createSharedPatient(professional: Account, language: string): Promise<Account> {
  const patient = await signUpAccount({
    displayName: language === 'ar' ? 'عمر الحربي' : 'Omar Harbi',
  });
  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillins', note: 'Rash in 2019' });
  await addProfileEntry(patient, { kind: 'condition', label: 'Asthma' });
  await addProfileEntry(patient, { kind: 'condition', label: 'Hypertension' });
  await addMedication(patient, 'Norvasc');
  await addMedication(patient, 'Augmentin');
  await addGrant(patient, professional, { sections: [...PROFILE_SECTIONS] });
  return patient;
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('patient list states', async ({ page, t, captureScreen }) => {
  const doctor = await createApprovedProfessional();
  await openApp(page, doctor, '/patients');
  await expect(page.getByText(t('patients.emptyTitle'))).toBeVisible();
  await captureScreen('patients-empty');

  await page.getByRole('button', { name: t('prescriptions.all') }).click();
  await expect(page.getByText(t('prescriptions.emptyTitle'))).toBeVisible();
  await captureScreen('prescriptions-empty');

  const listUrl = `${API_URL}/patients?*`;
  await page.route(listUrl, () => undefined);
  await page.goto('/patients');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('patients-loading');

  await page.route(listUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('patients.offlineMessage'))).toBeVisible();
  await captureScreen('patients-offline');

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('common.errorMessage'))).toBeVisible();
  await captureScreen('patients-error');
});

test('patients', async ({ page, t, language, captureScreen }) => {
  const doctor = await createApprovedProfessional();
  const patient = await createSharedPatient(doctor, language);
  await addMedication(patient, '', { freeName: 'Herbal syrup' });
  const draft = await saveDraft(doctor, patient, ['Zyrtec']);
  await doctor.api.finalisePrescription({ path: { id: draft.id }, body: {} });
  await saveDraft(doctor, patient, ['Klacid', 'Zocor', 'Panadol', 'Brufen']);
  const displayName = 'Abdulrahman bin Mohammed Al-Shammari Al-Qahtani';
  const otherPatient = await signUpAccount({ displayName });
  await addProfileEntry(otherPatient, { kind: 'condition', label: 'Asthma' });
  const terms = { expiresAt: `${new Date().getFullYear() + 1}-09-30` };
  const grant = await addGrant(otherPatient, doctor, { ...terms, sections: ['condition'] });
  await saveDraft(doctor, otherPatient, ['Concor']);

  await openApp(page, doctor, '/patients');
  await expect(page.getByText(displayName)).toBeVisible();
  await captureScreen('patients-list');

  await page.getByRole('button', { name: patient.user.displayName }).click();
  await expect(page.getByText(t('prescriptions.status.draft'))).toBeVisible();
  await captureScreen('patient');
  await scrollToText(page, 'Augmentin');
  await captureScreen('patient-medications');
  await page.getByRole('button', { name: 'Augmentin' }).click();
  await captureScreen('patient-medication-sheet');

  await page.goto('/prescriptions');
  await expect(page.getByText(displayName)).toBeVisible();
  await captureScreen('prescriptions-list');

  await page.goto(`/patient/${otherPatient.user.id}`);
  await expect(page.getByText('Concor')).toBeVisible();
  await captureScreen('patient-partly-shared');
  await page.getByRole('button', { name: 'Concor' }).click();
  await expect(page.getByText(t('screening.whatWeChecked'))).toBeVisible();
  await captureScreen('prescription-partly-shared');

  await otherPatient.api.saveGrant({
    path: { id: grant.id },
    body: { professionalId: doctor.user.id, sections: grant.sections, status: 'revoked' },
  });
  await expect(page.getByText(t('prescriptions.accessEndedMessage'))).toBeVisible();
  await captureScreen('prescription-access-ended');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await captureScreen('patient-access-ended');
});

test('prescription', async ({ page, t, language, captureScreen }) => {
  const doctor = await createApprovedProfessional();
  const patient = await createSharedPatient(doctor, language);
  const sheet = page.getByRole('dialog');
  const finaliseButton = page.getByRole('button', { name: t('prescriptions.finalise.action') });
  await openApp(page, doctor, `/prescription/new?patientId=${patient.user.id}`);
  await expect(page.getByText(patient.user.displayName).last()).toBeVisible();
  await captureScreen('prescription-empty');

  await addPrescriptionItem(page, t, 'Klacid');
  await pickPrescriptionItem(page, t, 'Zocor');
  await expect(sheet.getByText(t('safety.state.red'))).toBeVisible();
  await sheet.getByRole('radio').first().click();
  await captureScreen('prescription-item-sheet');
  await sheet.getByRole('button', { name: t('common.done'), exact: true }).click();
  await finaliseButton.click();
  await captureScreen('prescription-incomplete');

  await page.getByText(t('prescriptions.item.add.frequency')).click();
  await sheet.getByLabel(t('prescriptions.item.frequency')).fill('At bedtime');
  await sheet.getByRole('button', { name: t('common.done'), exact: true }).click();
  await captureScreen('prescription');
  await scrollToText(page, t('screening.grid.title'));
  await captureScreen('prescription-findings');

  await finaliseButton.click();
  const confirmButton = sheet.getByRole('button', { name: t('prescriptions.finalise.confirm') });
  await confirmButton.click();
  await captureScreen('prescription-finalise-sheet');
  for (const checkbox of await sheet.getByRole('checkbox').all()) await checkbox.click();
  await confirmButton.click();
  await expect(page.getByText(t('prescriptions.frozenResult'))).toBeVisible();
  await captureScreen('prescription-final');
});

test("pharmacist's draft", async ({ page, context, t, language, captureScreen }) => {
  const pharmacist = await createApprovedProfessional({ role: 'pharmacist' });
  const patient = await createSharedPatient(pharmacist, language);
  const draft = await saveDraft(pharmacist, patient, ['Zyrtec']);
  await openApp(page, pharmacist, `/prescription/${draft.id}`);
  await expect(page.getByText(t('screening.whatWeChecked'))).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: t('prescriptions.saveDraft') }).click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen('prescription-not-saved');
  await page.getByRole('button', { name: t('prescriptions.delete.action') }).click();
  await captureScreen('prescription-delete-sheet');
});
