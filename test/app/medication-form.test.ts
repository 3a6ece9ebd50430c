import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { ProductSummary } from '@/api/generated';
import { buildDoseLog, buildMedication, buildProduct, buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { createPage, failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { flushTimers, renderApp } from '@test/render-app';

let api: FakeApi;
let server: FakePatientServer;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
});

async function openSearch(): Promise<void> {
  await renderApp(api, buildUser(), { initialUrl: '/medication/new' });
  await pressControl(/^Medicine:/);
}

async function typeQuery(text: string, milliseconds = 300): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Trade name or substance'), text);
  await flushTimers(milliseconds);
}

async function fillForm(
  doseAmount: string,
  product: ProductSummary = buildProduct(),
): Promise<void> {
  api.setRoute('GET /products', () => createPage([product]));
  await openSearch();
  await typeQuery('amox');
  await flushTimers();
  await pressControl(/Amoxil/);
  fireEvent.changeText(screen.getByLabelText('Dose'), doseAmount);
}

test('typing quickly sends one search', async () => {
  await openSearch();

  for (const text of ['am', 'amo', 'amox']) await typeQuery(text, 100);
  await flushTimers();

  const queries = api.listRequests('GET', '/products').map(({ query }) => query.get('q'));
  expect(queries).toEqual(['amox']);
});

test('a dose in Arabic digits is saved as a decimal, in the unit of the dose form', async () => {
  await fillForm('٢٫٥');

  await pressControl('Save and check');

  expect([...server.medications.values()]).toMatchObject([
    { doseAmount: 2.5, doseUnit: 'capsule' },
  ]);
});

test('an ambiguous dose gets a field error and is not saved', async () => {
  await fillForm('1,000');

  await pressControl('Save and check');

  expect(screen.getByText(/Thousands or a decimal/)).toBeVisible();
  expect(server.medications.size).toBe(0);
});

test('an error of a hidden field does not block saving', async () => {
  await fillForm('1');
  fireEvent.press(screen.getByRole('radio', { name: 'Weekly' }));
  await pressControl('Save and check');

  fireEvent.press(screen.getByRole('radio', { name: 'As needed' }));
  await pressControl('Save and check');

  expect([...server.medications.values()]).toMatchObject([{ frequency: 'asNeeded', times: [] }]);
});

test('a weekly product scheduled daily is saved only after confirmation', async () => {
  await fillForm('1', buildProduct({ isUsuallyWeekly: true }));

  await pressControl('Save and check');
  expect(server.medications.size).toBe(0);
  await pressControl('Save as entered');

  expect(server.medications.size).toBe(1);
});

test('saving shows the checking state without waiting for the server', async () => {
  await fillForm('1');
  api.setRoute('PUT /medications/:id', () => new Promise(() => undefined));

  await pressControl('Save and check');

  expect(screen.getByRole('heading', { name: 'Checking safety…' })).toBeVisible();
  expect(screen.queryByText('No concern found')).toBeNull();
});

test('a screening failure is grey until a retry succeeds', async () => {
  await fillForm('1');
  api.setRoute('GET /assessments', failWith(500));

  await pressControl('Save and check');
  expect(screen.getByRole('heading', { name: 'Not assessed' })).toBeVisible();
  api.setRoute('GET /assessments', () => server.assessMedications());
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]!);
  await flushTimers(10);

  expect(screen.getByRole('heading', { name: 'No concern found' })).toBeVisible();
});

test('a refused medication is grey and links to the sync status', async () => {
  await fillForm('1');
  api.setRoute('PUT /medications/:id', failWith(422, 'unknownProduct'));
  await pressControl('Save and check');
  expect(screen.getByRole('heading', { name: 'Not assessed' })).toBeVisible();

  await pressControl('Review the change');

  expect(screen).toHavePathname('/sync-status');
});

test('a failed write to disk is reported and keeps the input', async () => {
  await fillForm('2');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full.'));

  await pressControl('Save and check');

  expect(screen.getByText(/couldn’t be saved on your phone/)).toBeVisible();
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2');
});

test('leaving with unsaved input asks first', async () => {
  await fillForm('1');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a time change after a dose was taken today says that it starts tomorrow', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
  const medication = buildMedication();
  const log = buildDoseLog({
    medicationId: medication.id,
    scheduledAt: new Date(2027, 0, 11, 8).toISOString(),
  });
  server.medications.set(medication.id, medication);
  server.doseLogs.set(log.id, log);
  await renderApp(api, buildUser(), { initialUrl: `/medication/${medication.id}/edit` });

  await pressControl(/^Time:/);
  fireEvent.changeText(screen.getByTestId('picker-input'), '18:00');
  await flushTimers();

  expect(screen.getByText(/The new times start tomorrow/)).toBeVisible();
});
