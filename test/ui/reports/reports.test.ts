import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Medication } from '@/models/records';
import { buildMedication, buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { renderApp } from '@test/render-app';

const DESCRIPTION = 'An itchy rash on both arms';

let api: FakeApi;
let server: FakePatientServer;
let medication: Medication;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
  medication = buildMedication();
  server.medications.set(medication.id, medication);
});

async function renderForm(): Promise<void> {
  await renderApp(api, buildUser(), { initialUrl: `/reports/new?medicationId=${medication.id}` });
}

async function fillForm(): Promise<void> {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('What happened'), DESCRIPTION);
  await pressControl(/When did it start/);
  await fireEvent.changeText(screen.getByTestId('picker-input'), '2025-01-05');
  await pressControl('Not serious', 'radio');
  await pressControl('Recovering', 'radio');
}

async function submitRefusedReport(): Promise<void> {
  await fillForm();
  const { intercept } = api;
  api.intercept = failWith(422, 'unknownMedication');
  await pressControl('Send report');
  api.intercept = intercept;
}

test('without a medication, the form offers to add one', async () => {
  server.medications.clear();

  await renderForm();

  expect(screen.getByRole('button', { name: 'Add a medication' })).toBeOnTheScreen();
});

test('a stopped medication can be chosen', async () => {
  medication.endDate = '2020-01-05';
  await renderApp(api, buildUser(), { initialUrl: '/reports/new' });

  await pressControl(/Suspected medicine/);
  await pressControl(/Herbal syrup/, 'radio');

  expect(screen.getByLabelText('Suspected medicine: Herbal syrup')).toBeOnTheScreen();
});

test('an incomplete form shows its errors and sends nothing', async () => {
  await renderForm();

  await pressControl('Send report');

  expect(screen.getByText('Choose whether it was serious.')).toBeOnTheScreen();
  expect(server.reactionReports.size).toBe(0);
});

test('a serious reaction shows the emergency notice before submission', async () => {
  await renderForm();

  await pressControl('Serious', 'radio');

  expect(screen.getByText('Tiryaq is not an emergency service')).toBeOnTheScreen();
});

test('the confirmation shows the reference and names Tiryaq as the recipient', async () => {
  await fillForm();

  await pressControl('Send report');

  expect(screen.getByText(/TQ-1/)).toBeOnTheScreen();
  expect(screen.getByText(/Tiryaq received your report.*regulator/)).toBeOnTheScreen();
});

test('a failed disk write is shown and keeps the answers', async () => {
  await fillForm();
  jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Send report');

  expect(screen.getByText(/couldn’t save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

test('a free-text medicine is added to the profile once, with the description', async () => {
  await fillForm();
  await pressControl('Send report');

  await pressControl('Add to my profile');

  expect([...server.profileEntries.values()]).toMatchObject([
    { kind: 'pastReaction', label: 'Herbal syrup', code: null, note: DESCRIPTION },
  ]);
  expect(screen.queryByRole('button', { name: 'Add to my profile' })).toBeNull();
});

test('a refused report names the cause and can be retried', async () => {
  await submitRefusedReport();
  expect(screen.getByText(/The medication it belongs to wasn’t saved/)).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText(/TQ-1/)).toBeOnTheScreen();
});

test('an edited refused report is submitted once', async () => {
  await submitRefusedReport();

  await pressControl('Edit and send again');
  await pressControl('Recovered', 'radio');
  await pressControl('Send report');

  expect([...server.reactionReports.values()]).toMatchObject([
    { description: DESCRIPTION, outcome: 'recovered' },
  ]);
  expect(screen.getByText(/TQ-1/)).toBeOnTheScreen();
});

test('a discarded refused report leaves My reports', async () => {
  await submitRefusedReport();

  await pressControl('Discard report');
  await pressControl('Discard');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('Medication Detail opens the form with its medication selected', async () => {
  await renderApp(api, buildUser(), { initialUrl: `/medication/${medication.id}` });

  await pressControl('Report a reaction');

  expect(screen.getByRole('button', { name: /Suspected medicine.*Herbal syrup/ })).toBeVisible();
});
