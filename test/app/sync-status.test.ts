import { screen } from 'expo-router/testing-library';

import { RecordStore } from '@/storage/record-store';
import { UserStorage } from '@/storage/user-storage';
import { buildMedication, buildProfileEntry, buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { failWith, FakeApi, type RouteHandler } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { renderApp } from '@test/render-app';

const medication = buildMedication({ freeName: 'Fennel syrup' });

/** Opens the app with one queued medication, whose upload fails until `restoreServer` is called. */
async function renderWithFailingEdit(initialUrl: string, failure: RouteHandler) {
  const user = buildUser();
  const storage = new UserStorage(user.id);
  await new RecordStore(storage, new Map()).saveRecord('medications', medication);
  const api = new FakeApi();
  const server = new FakePatientServer(api);
  api.intercept = (request, handler) => (request.method === 'PUT' ? failure : handler)(request);
  await renderApp(api, user, { initialUrl });

  function restoreServer(): void {
    api.intercept = (request, handler) => handler(request);
  }
  return { server, storage, restoreServer };
}

describe('a refused edit', () => {
  const refusal = failWith(422, 'unknownProduct');

  test('is counted in More', async () => {
    await renderWithFailingEdit('/more', refusal);

    expect(screen.getByText('1 change not saved')).toBeVisible();
  });

  test('is listed with its name and cause', async () => {
    await renderWithFailingEdit('/sync-status', refusal);

    expect(screen.getByText('Fennel syrup')).toBeVisible();
    expect(screen.getByText(/no longer in the list/)).toBeVisible();
  });

  test('reaches the server after a retry', async () => {
    const { server, restoreServer } = await renderWithFailingEdit('/sync-status', refusal);
    restoreServer();

    await pressControl('Try again: Fennel syrup');

    expect(server.medications.has(medication.id)).toBe(true);
    expect(screen.getByText('Everything is saved')).toBeVisible();
  });

  test('says so when a retry is refused too', async () => {
    await renderWithFailingEdit('/sync-status', refusal);

    await pressControl('Try again: Fennel syrup');

    expect(screen.getByText('It still couldn’t be saved')).toBeVisible();
  });

  test('is discarded after a confirmation', async () => {
    await renderWithFailingEdit('/sync-status', refusal);

    await pressControl('Discard: Fennel syrup');
    await pressControl('Discard');

    expect(screen.queryByText('Fennel syrup')).toBeNull();
  });
});

test('a refused profile entry opens in the Profile tab', async () => {
  const user = buildUser();
  const entry = buildProfileEntry();
  await new RecordStore(new UserStorage(user.id), new Map()).saveRecord('profileEntries', entry);
  await renderApp(new FakeApi(), user, { initialUrl: '/more' });
  await pressControl(/Sync status/);

  await pressControl(/^Penicillins/);

  expect(screen).toHavePathname('/profile');
  expect(screen).toHaveSearchParams({ entryId: entry.id });
});

describe('sign-out', () => {
  test('sends a waiting edit first', async () => {
    const { server, restoreServer } = await renderWithFailingEdit('/more', failWith());
    restoreServer();

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(server.medications.has(medication.id)).toBe(true);
    expect(screen).toHavePathname('/welcome');
  });

  test('keeps an unsent edit when the user stays', async () => {
    await renderWithFailingEdit('/more', failWith());

    await pressControl('Sign out');
    await pressControl('Stay signed in');

    expect(screen.getByText('1 change waiting')).toBeVisible();
  });

  test('erases an unsent edit when the user agrees', async () => {
    const { storage } = await renderWithFailingEdit('/more', failWith());

    await pressControl('Sign out');
    await pressControl('Discard and sign out');

    expect((await storage.readItems()).size).toBe(0);
  });
});
