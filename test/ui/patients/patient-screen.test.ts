import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildMedication, buildProfileEntry, buildUser } from '@test/builders/records';
import { buildAssessment, buildFinding } from '@test/builders/screening';
import { failWith } from '@test/fakes/api';
import { FakeProfessionalServer } from '@test/fakes/professional-server';
import { FakeWebSocket } from '@test/fakes/web-socket';
import { flushTimers, renderApp } from '@test/render-app';

const PATIENT_DATA = /Omar Harbi|Latex/;
const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
let server: FakeProfessionalServer;

function serializeQueryCache(): string {
  const queries = (mountSpy.mock.contexts.at(-1) as QueryClient).getQueryCache().getAll();
  return JSON.stringify(queries.map(({ state }) => state.data));
}

function queryMountedText(pattern: RegExp): unknown[] {
  return screen.queryAllByText(pattern, { includeHiddenElements: true });
}

async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByText(text));
  await flushTimers();
  await flushTimers();
}

async function openPatient(): Promise<void> {
  await renderApp(server.api, buildUser({ role: 'doctor' }), { initialUrl: '/patients' });
  await pressText('Omar Harbi');
}

async function emitSharedPatientsEvent(): Promise<void> {
  FakeWebSocket.getLatest().emitMessage('sharedPatients');
  await flushTimers(1000);
}

function addGreenMedication(): void {
  const medication = buildMedication({ product: server.product });
  server.patient.medications = [{ ...medication, patientId: server.patient.id }];
  server.patient.assessments.assessments = [buildAssessment({ subjectId: medication.id })];
}

beforeEach(() => {
  server = new FakeProfessionalServer();
  const entry = buildProfileEntry({ label: 'Latex', code: null });
  server.patient.entries = [{ ...entry, patientId: server.patient.id }];
  server.findings = [buildFinding({ subjectId: server.product.id, reasonEn: 'Latex allergy' })];
});

test('a withheld section is named as not shared, not as empty', async () => {
  server.patient.sections = server.patient.sections.filter((name) => name !== 'medications');

  await openPatient();

  expect(screen.getByText(/^Medications\. Safety checks leave these out/)).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Medications' })).toBeNull();
});

test('a green medication turns grey when the refetch after an event fails', async () => {
  addGreenMedication();
  await openPatient();
  expect(screen.getByText('No concern found')).toBeVisible();
  server.api.setRoute('GET /patients/:id', failWith(503, 'unavailable'));

  await emitSharedPatientsEvent();

  expect(screen.getByText('Not assessed')).toBeVisible();
});

test('a free-text medication does not claim that anything was checked', async () => {
  const medication = buildMedication({ freeName: 'Herbal syrup' });
  server.patient.medications = [{ ...medication, patientId: server.patient.id }];
  server.patient.assessments.hasPatient = true;
  await openPatient();

  await pressText('Herbal syrup');

  expect(screen.getByText('Start date')).toBeOnTheScreen();
  expect(screen.queryByText('What we checked')).toBeNull();
});

test('a revocation event clears every mounted screen and the cache', async () => {
  server.storePrescription();
  await openPatient();
  await pressText('Amoxil');
  server.isGranted = false;

  await emitSharedPatientsEvent();

  expect(screen.getByText('Access ended')).toBeVisible();
  expect(queryMountedText(PATIENT_DATA)).toEqual([]);
  expect(serializeQueryCache()).not.toMatch(PATIENT_DATA);
});

test('one refused request clears the patient even when every other request fails', async () => {
  server.storePrescription();
  await openPatient();
  await pressText('Amoxil');
  server.api.intercept = (request) =>
    (request.method === 'PUT' ? failWith(403, 'accessEnded') : failWith())(request);

  await pressText('Save draft');

  expect(queryMountedText(PATIENT_DATA)).toEqual([]);
  expect(serializeQueryCache()).not.toMatch(PATIENT_DATA);
});

test('a refused screening ends access without the socket', async () => {
  await openPatient();
  await pressText('New prescription');
  await pressText('Add medicine');
  fireEvent.changeText(screen.getByLabelText('Trade name or substance'), 'Amo');
  await flushTimers();
  await flushTimers();
  server.isGranted = false;

  await pressText('Amoxil');

  expect(queryMountedText(PATIENT_DATA)).toEqual([]);
});

test('a narrowed grant drops a frozen finding before the prescription is refetched', async () => {
  server.storePrescription({ status: 'final', color: 'red', result: server.screenProduct() });
  await openPatient();
  await pressText('Amoxil');
  server.patient = { ...server.patient, sections: ['condition'], entries: [] };
  server.api.setRoute('GET /prescriptions/:id', failWith(503, 'unavailable'));

  await emitSharedPatientsEvent();

  expect(queryMountedText(/Latex/)).toEqual([]);
  expect(serializeQueryCache()).not.toMatch(/Latex/);
});

test('access ends at endsAt on an offline device', async () => {
  jest.useFakeTimers();
  server.patient.endsAt = new Date(Date.now() + 60_000).toISOString();
  await openPatient();
  server.api.intercept = failWith();

  await flushTimers(60_000);
  await flushTimers(1000);

  expect(screen.getByText('Access ended')).toBeVisible();
  expect(serializeQueryCache()).not.toMatch(PATIENT_DATA);
});

test('returning to the patient refetches without the socket', async () => {
  await openPatient();
  act(() => router.push('/account'));
  server.isGranted = false;

  act(() => router.back());
  await flushTimers();

  expect(screen.getByText('Access ended')).toBeVisible();
});

test('closing the patient drops the profile from the cache', async () => {
  await openPatient();

  act(() => router.back());
  await flushTimers();

  expect(serializeQueryCache()).not.toMatch(/Latex/);
});

test('nothing about the patient is written to storage', async () => {
  server.storePrescription();
  await openPatient();
  await pressText('Amoxil');

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedItems)).not.toMatch(PATIENT_DATA);
});
