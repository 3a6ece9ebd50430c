import { screen } from '@testing-library/react-native';

import type { Assessment } from '@/api/generated';
import { toDateString } from '@/models/date-strings';
import { buildMedication, buildProduct, buildUser } from '@test/builders/records';
import { buildFinding, buildGap } from '@test/builders/screening';
import { pressControl } from '@test/controls';
import { failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { renderApp } from '@test/render-app';

const medication = buildMedication({ product: buildProduct(), startDate: '2020-01-01' });
const interaction = {
  severity: 'minor',
  consequenceEn: 'Drowsiness may increase.',
  consequenceAr: '',
  monitoringEn: 'Watch for sleepiness.',
  monitoringAr: '',
  precautionEn: 'Halve the dose.',
  precautionAr: '',
} as const;
let api: FakeApi;
let server: FakePatientServer;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
  server.medications.set(medication.id, medication);
});

async function openDetail(assessment: Partial<Assessment> = {}): Promise<void> {
  server.assessments.set(medication.id, assessment);
  await renderApp(api, buildUser(), { initialUrl: `/medication/${medication.id}` });
}

test('a green result says that no allergies are recorded and what is never checked', async () => {
  await openDetail();

  expect(screen.getByText(/No allergies are recorded/)).toBeVisible();
  expect(screen.getByText(/Doses, lab values and inactive ingredients/)).toBeVisible();
});

test('a partly checked result names its gap', async () => {
  await openDetail({ unassessedInputs: [buildGap()], comparedMedicineCount: 1 });

  expect(screen.getByRole('heading', { name: 'Partly checked' })).toBeVisible();
  expect(screen.getByText(/Not checked with .Herbal syrup/)).toBeVisible();
});

test('a minor interaction is information, without the precaution for prescribers', async () => {
  server.findings = [
    buildFinding({
      otherSubjectId: medication.id,
      color: 'green',
      kind: 'interaction',
      interaction,
    }),
  ];

  await openDetail();

  expect(screen.getByRole('heading', { name: 'Good to know' })).toBeVisible();
  expect(screen.getByText(interaction.consequenceEn)).toBeVisible();
  expect(screen.queryByText(interaction.precautionEn)).toBeNull();
});

test('a cached red stays, with its date, while an edit is unchecked', async () => {
  server.findings = [buildFinding({ subjectId: medication.id })];
  await openDetail({ color: 'red' });
  api.setRoute('GET /assessments', failWith());

  await pressControl('I stopped taking it');
  await pressControl('Record as stopped');

  expect(screen.getByRole('heading', { name: 'Possible raised risk' })).toBeVisible();
  expect(screen.getByText(/^Result from/)).toBeVisible();
  expect(screen.getByText('Connect to check safety.')).toBeVisible();
});

test('recording a stop sets the end date to today', async () => {
  await openDetail();

  await pressControl('I stopped taking it');
  await pressControl('Record as stopped');

  const endDate = toDateString(new Date());
  expect(server.medications.get(medication.id)).toMatchObject({ endDate, active: false });
});

test('taking it again resumes the same medication from today', async () => {
  server.medications.set(medication.id, { ...medication, endDate: '2020-02-01', active: false });
  await openDetail();

  await pressControl('I’m taking it again');
  await pressControl('Save and check');

  const startDate = toDateString(new Date());
  expect([...server.medications.values()]).toMatchObject([
    { id: medication.id, startDate, endDate: null, active: true },
  ]);
});

test('taking it again on the day of the stop keeps the start date', async () => {
  await openDetail();
  await pressControl('I stopped taking it');
  await pressControl('Record as stopped');

  await pressControl('I’m taking it again');
  await pressControl('Save and check');

  expect([...server.medications.values()]).toMatchObject([
    { startDate: medication.startDate, endDate: null, active: true },
  ]);
});

test('a medication is deleted only after confirmation', async () => {
  await openDetail();

  await pressControl('Delete medication');
  expect(server.medications.get(medication.id)?.deletedAt).toBeNull();
  await pressControl('Delete');

  expect(server.medications.get(medication.id)?.deletedAt).not.toBeNull();
  expect(screen).toHavePathname('/medications');
});
