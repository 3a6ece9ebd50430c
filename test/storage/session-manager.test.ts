import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UserResponse } from '@/api/generated';
import type { SecureStorage } from '@/services/secure-storage';
import { SessionManager, type UserSession } from '@/storage/session-manager';
import { buildMedication, buildUser } from '@test/builders/records';
import { failWith, FakeApi, FakeFailure } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { createFakeSecureStorage } from '@test/fakes/services';

const user = buildUser();
let api: FakeApi;
let server: FakePatientServer;
let secureStorage: SecureStorage;
let manager: SessionManager;

function getSession(source = manager): UserSession {
  const state = source.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected signedIn, got ${state.status}.`);
  return state.session;
}

async function signIn(account: UserResponse = user, accessToken = 'expired'): Promise<UserSession> {
  await manager.startSession({ user: account, accessToken, refreshToken: 'first' });
  return getSession();
}

async function queueMedication({ records, sync }: UserSession): Promise<void> {
  await records.saveRecord('medications', buildMedication());
  await sync.requestSync();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  api = new FakeApi();
  server = new FakePatientServer(api);
  api.setRoute('POST /auth/refresh', () => ({ accessToken: 'valid', refreshToken: 'second' }));
  api.intercept = (request, handler) => {
    if (request.authorization === 'Bearer expired') throw new FakeFailure(401, 'invalidToken');
    return handler(request);
  };
  secureStorage = createFakeSecureStorage();
  manager = new SessionManager('http://api.test', secureStorage);
});

afterEach(() => jest.clearAllTimers());

test('three simultaneous 401s share one refresh', async () => {
  const session = await signIn();

  await Promise.all([1, 2, 3].map(() => session.api.getAssessments()));

  expect(api.listRequests('POST', '/auth/refresh')).toHaveLength(1);
});

test('a queue replayed with an expired token refreshes once and drops nothing', async () => {
  const { records, sync } = await signIn();

  await Promise.all([1, 2, 3].map(() => records.saveRecord('medications', buildMedication())));
  await sync.requestSync();

  expect(api.listRequests('POST', '/auth/refresh')).toHaveLength(1);
  expect(server.medications.size).toBe(3);
});

test('refreshed tokens survive a restart', async () => {
  await (await signIn()).api.getAssessments();

  const restartedManager = new SessionManager('http://api.test', secureStorage);
  await restartedManager.restoreSession();

  expect(getSession(restartedManager).authentication.tokens.refreshToken).toBe('second');
});

test.each([undefined, 429, 500])(
  'a refresh that fails with %s keeps the session',
  async (status) => {
    api.setRoute('POST /auth/refresh', failWith(status));

    await queueMedication(await signIn());

    expect(manager.getState().status).toBe('signedIn');
  },
);

test('a rejected refresh signs the user out', async () => {
  api.setRoute('POST /auth/refresh', failWith(401, 'invalidToken'));

  await queueMedication(await signIn());

  expect(manager.getState()).toEqual({ status: 'signedOut', cause: 'expired' });
});

test('the queue replays when the user signs in after a rejected refresh', async () => {
  api.setRoute('POST /auth/refresh', failWith(401, 'invalidToken'));
  await queueMedication(await signIn());

  await (await signIn(user, 'valid')).sync.requestSync();

  expect(server.medications.size).toBe(1);
});

test("the next user sees none of the previous user's queue", async () => {
  api.setRoute('POST /auth/refresh', failWith(401, 'invalidToken'));
  await queueMedication(await signIn());

  const { records } = await signIn(buildUser(), 'valid');

  expect(records.getQueue()).toEqual([]);
});

test('an account deleted elsewhere is erased from this device', async () => {
  api.setRoute('POST /auth/refresh', failWith(401, 'accountDeleted'));

  await queueMedication(await signIn());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a sync in progress during sign-out stores nothing', async () => {
  const session = await signIn(user, 'valid');
  await queueMedication(session);

  await Promise.all([session.sync.requestSync(), manager.endSession()]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
