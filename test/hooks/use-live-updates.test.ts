import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { FakeWebSocket } from '@test/fakes/web-socket';
import { flushTimers, renderApp } from '@test/render-app';

async function renderPatientApp(): Promise<FakeApi> {
  const api = new FakeApi();
  new FakePatientServer(api);
  await renderApp(api, buildUser());
  api.requests.length = 0;
  return api;
}

async function emitMessages(...types: string[]): Promise<void> {
  types.forEach((type) => FakeWebSocket.getLatest().emitMessage(type));
  await flushTimers();
}

function listOpenSockets(): FakeWebSocket[] {
  return FakeWebSocket.instances.filter(({ isClosed }) => !isClosed);
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('an account event moves an approved professional off the pending screen', async () => {
  const api = new FakeApi();
  const doctor = buildUser({ role: 'doctor', status: 'pending' });
  await renderApp(api, doctor);
  api.setRoute('GET /me', () => ({ ...doctor, status: 'active' }));
  api.setRoute('PATCH /me', () => ({ ...doctor, status: 'active' }));

  await emitMessages('account');

  expect(screen).toHavePathname('/search');
});

test('a burst of records events causes one sync', async () => {
  const api = await renderPatientApp();

  await emitMessages('records', 'records', 'records');

  expect(api.listRequests('GET', '/medications')).toHaveLength(1);
});

test("a catalog event refreshes a patient's vocabulary", async () => {
  const api = await renderPatientApp();

  await emitMessages('catalog');

  expect(api.listRequests('GET', '/vocabulary')).toHaveLength(1);
});

test('ready refetches the queries and the records', async () => {
  const api = await renderPatientApp();

  await emitMessages('ready');

  expect(api.requests.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/me', '/medications']),
  );
});

test("a professional's device never syncs records", async () => {
  const api = new FakeApi();
  await renderApp(api, buildUser({ role: 'doctor' }));

  await emitMessages('ready', 'catalog');

  expect(api.listRequests('GET', '/medications')).toEqual([]);
});

test('the socket is open only in the foreground', async () => {
  await renderPatientApp();

  act(() => focusManager.setFocused(false));
  expect(listOpenSockets()).toHaveLength(0);
  act(() => focusManager.setFocused(true));
  await flushTimers();
  expect(listOpenSockets()).toHaveLength(1);
});

test('an ended login session signs the user out and leaves no socket', async () => {
  const api = await renderPatientApp();
  api.setRoute('POST /auth/refresh', failWith(401, 'invalidToken'));

  FakeWebSocket.getLatest().emitClose(4401);
  await flushTimers();
  await flushTimers(5000);

  expect(screen).toHavePathname('/welcome');
  expect(listOpenSockets()).toHaveLength(0);
});
