import { hasCurrentAssessments } from '@/storage/sync-steps';
import {
  buildDoseLog,
  buildMedication,
  buildProfileEntry,
  buildReport,
} from '@test/builders/records';
import { failWith, FakeApi, FakeFailure } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';

import { createMemoryDisk, startDevice } from './device';

let api: FakeApi;
let server: FakePatientServer;

function failEveryRequest(status?: number): void {
  api.intercept = failWith(status);
}

function restoreNetwork(): void {
  api.intercept = (request, handler) => handler(request);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') });
  api = new FakeApi();
  server = new FakePatientServer(api);
});

afterEach(() => jest.clearAllTimers());

test('an edit syncs without a request to sync', async () => {
  const { records } = await startDevice();
  const entry = buildProfileEntry();

  await records.saveRecord('profileEntries', entry);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.profileEntries.has(entry.id)).toBe(true);
});

test('an offline edit survives a restart', async () => {
  const disk = createMemoryDisk();
  const device = await startDevice(disk);
  failEveryRequest();
  await device.records.saveRecord('medications', buildMedication({ freeName: 'Honey' }));

  device.kill();
  const { records } = await startDevice(disk);

  expect(records.listRecords('medications')).toMatchObject([{ freeName: 'Honey' }]);
});

test('a failed disk write rejects the save and shows no record', async () => {
  const { records } = await startDevice({
    ...createMemoryDisk(),
    multiSet: () => Promise.reject(new Error('disk full')),
  });

  await expect(records.saveRecord('medications', buildMedication())).rejects.toThrow('disk full');
  expect(records.listRecords('medications')).toEqual([]);
});

test.each([undefined, 401, 408, 429, 500, 503])(
  'status %s keeps the edit queued',
  async (status) => {
    const { records, sync } = await startDevice();
    failEveryRequest(status);

    await records.saveRecord('medications', buildMedication());
    await sync.requestSync();

    expect(records.getQueue()).toEqual([
      expect.not.objectContaining({ failureCode: expect.anything() }),
    ]);
  },
);

test('a page from a captive portal does not acknowledge an edit', async () => {
  const { records, sync } = await startDevice();
  api.intercept = () => '<html>Sign in to Wi-Fi</html>';

  await records.saveRecord('medications', buildMedication());
  await sync.requestSync();

  expect(records.getQueue()).toHaveLength(1);
});

test('a failed sync retries after a backoff', async () => {
  const { records, sync } = await startDevice();
  failEveryRequest(500);
  await records.saveRecord('medications', buildMedication());
  await sync.requestSync();

  restoreNetwork();
  await jest.advanceTimersByTimeAsync(4000);

  expect(server.medications.size).toBe(1);
});

test('a refused edit is kept as not saved and does not block later edits', async () => {
  const { records, sync } = await startDevice();
  api.setRoute('PUT /medications/:id', failWith(422, 'unknownProduct'));

  await records.saveRecord('medications', buildMedication());
  await records.saveRecord('profileEntries', buildProfileEntry());
  await sync.requestSync();

  expect(records.getQueue()).toMatchObject([{ failureCode: 'unknownProduct' }]);
});

test('a corrected edit replaces its refused version', async () => {
  const { records, sync } = await startDevice();
  const medication = buildMedication();
  failEveryRequest(422);
  await records.saveRecord('medications', medication);
  await sync.requestSync();

  restoreNetwork();
  await records.saveRecord('medications', { ...medication, doseAmount: 10 });
  await sync.requestSync();

  expect(records.getQueue()).toEqual([]);
});

test('a pull does not overwrite a queued edit', async () => {
  const { records } = await startDevice();
  const medication = buildMedication();
  failEveryRequest();
  await records.saveRecord('medications', { ...medication, doseAmount: 10 });

  await records.replaceServerRecords('medications', [medication]);

  expect(records.getRecord('medications', medication.id)?.doseAmount).toBe(10);
});

test('an edit on a device with a slow clock replaces the version it was made on', async () => {
  const medication = buildMedication({ updatedAt: '2027-01-10T08:00:00.000Z' });
  server.medications.set(medication.id, medication);
  const { records, sync } = await startDevice(undefined, () => Date.parse('2020-01-01'));
  await sync.requestSync();

  await records.saveRecord('medications', { ...medication, doseAmount: 10 });
  await sync.requestSync();

  expect(server.medications.get(medication.id)?.doseAmount).toBe(10);
});

test('a medication stays deleted when another device replays an older edit', async () => {
  const medication = buildMedication();
  server.medications.set(medication.id, medication);
  const [deviceA, deviceB] = [await startDevice(), await startDevice()];
  await Promise.all([deviceA.sync.requestSync(), deviceB.sync.requestSync()]);
  failEveryRequest();
  await deviceB.records.saveRecord('medications', { ...medication, doseAmount: 10 });
  await deviceB.sync.requestSync();

  restoreNetwork();
  await deviceA.records.deleteRecord('medications', medication.id);
  await deviceA.sync.requestSync();
  await deviceB.sync.requestSync();

  expect(deviceB.records.listRecords('medications')).toEqual([]);
});

test('a report whose response is lost is stored once, with one reference', async () => {
  const { records, sync } = await startDevice();
  api.intercept = (request, handler) => {
    handler(request);
    throw new FakeFailure();
  };
  await records.queueReport(buildReport());
  await sync.requestSync();

  restoreNetwork();
  await sync.requestSync();

  expect(records.listRecords('reactionReports')).toMatchObject([{ reference: 'TQ-1' }]);
});

test('logging a dose sends one request', async () => {
  const { records, sync } = await startDevice();
  await sync.requestSync();
  api.requests.length = 0;

  await records.saveRecord('doseLogs', buildDoseLog());
  await jest.advanceTimersByTimeAsync(0);

  expect(api.requests).toMatchObject([{ method: 'PUT' }]);
});

describe('assessments', () => {
  test('are current after a sync', async () => {
    const device = await startDevice();

    await device.records.saveRecord('medications', buildMedication());
    await device.sync.requestSync('edits');

    expect(hasCurrentAssessments(device)).toBe(true);
  });

  test('stay current offline', async () => {
    const device = await startDevice();
    await device.sync.requestSync();

    failEveryRequest();
    await device.sync.requestSync();

    expect(hasCurrentAssessments(device)).toBe(true);
  });

  test('are stale when screening fails after an edit was stored', async () => {
    const device = await startDevice();
    await device.sync.requestSync();
    api.setRoute('GET /assessments', failWith(500));

    await device.records.saveRecord('profileEntries', buildProfileEntry());
    await device.sync.requestSync();

    expect(hasCurrentAssessments(device)).toBe(false);
  });

  test('are stale while a deletion is queued', async () => {
    const entry = buildProfileEntry();
    server.profileEntries.set(entry.id, entry);
    const device = await startDevice();
    await device.sync.requestSync();

    failEveryRequest();
    await device.records.deleteRecord('profileEntries', entry.id);

    expect(hasCurrentAssessments(device)).toBe(false);
  });

  test("that include another device's edit cause a pull of that edit", async () => {
    const device = await startDevice();
    await device.sync.requestSync();
    const entry = buildProfileEntry();
    server.profileEntries.set(entry.id, entry);

    await device.records.saveRecord('medications', buildMedication());
    await device.sync.requestSync('edits');

    expect(device.records.listRecords('profileEntries')).toEqual([entry]);
  });
});
