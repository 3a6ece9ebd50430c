import { randomUUID } from 'node:crypto';

import {
  addProfileEntry,
  findProduct,
  logInDevAccount,
  openApp,
  signUpAccount,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { addScreenedMedicines, getStatusPanel } from './support/screening';

test('each addition to the Screen tab screens the list again', async ({ page, t }) => {
  await openApp(page, await logInDevAccount('pharmacist@example.com'), '/screen');

  await addScreenedMedicines(page, t, ['Zocor']);
  await expect(getStatusPanel(page)).toContainText('Not assessed');
  await addScreenedMedicines(page, t, ['Zyrtec']);
  await expect(getStatusPanel(page)).toContainText('No concern found');
  await addScreenedMedicines(page, t, ['Klacid']);

  await expect(getStatusPanel(page)).toContainText('Possible raised risk');
  await expect(page.getByText('Checked against each other only.')).toBeVisible();
});

test('a grid cell opens its finding', async ({ page, t }) => {
  await openApp(page, await logInDevAccount('doctor@example.com'), '/screen');
  await addScreenedMedicines(page, t, ['Zocor', 'Klacid']);

  await page.getByRole('button', { name: /Klacid.* and Zocor: Possible raised risk/ }).click();

  await expect(page.getByRole('dialog')).toContainText(
    /Contraindicated.*Clarithromycin.*Simvastatin.*Consequence.*Precaution.*Monitoring.*Source/s,
  );
});

test('an offline screening is grey until the connection returns', async ({ page, context, t }) => {
  await openApp(page, await logInDevAccount('doctor@example.com'), '/screen');
  await addScreenedMedicines(page, t, ['Zocor', 'Zyrtec', 'Klacid']);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Remove Klacid' }).click();
  await expect(getStatusPanel(page)).toContainText(/Not assessed.*Connect to check safety\./);
  await context.setOffline(false);

  await expect(getStatusPanel(page)).toContainText('No concern found');
});

test("Product Detail shows a patient's considerations until access ends", async ({ page }) => {
  const [doctor, patient] = [await logInDevAccount('doctor@example.com'), await signUpAccount()];
  await addProfileEntry(patient, { kind: 'allergy', label: 'Penicillin' });
  const path = { id: randomUUID() };
  const grant = { professionalId: doctor.user.id, sections: ['allergy' as const] };
  await patient.api.saveGrant({ path, body: { ...grant, status: 'active' } });
  const product = await findProduct(doctor, 'Augmentin');

  await openApp(page, doctor, `/product/${product.id}?patientId=${patient.user.id}`);
  await expect(page.getByText(/Recorded allergy to/)).toBeVisible();
  await patient.api.saveGrant({ path, body: { ...grant, status: 'revoked' } });

  await expect(page.getByText('Access ended')).toBeVisible();
  await expect(page.getByText(/Recorded allergy to/)).toBeHidden();
});
