import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { hasCurrentAssessments } from '@/storage/sync-steps';
import type { KeyValueStorage } from '@/storage/user-storage';
import { buildProfileEntry, buildReport } from '@test/builders/records';
import { FakeApi, FakeFailure } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';

import { createMemoryDisk, startDevice, type Device } from './device';

const entries = Array.from({ length: 4 }, () => buildProfileEntry());

const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'save', 'save', 'delete', 'report', 'sync', 'restart', 'wait'),
  deviceIndex: fc.constantFrom(0 as const, 1 as const),
  entry: fc.constantFrom(...entries),
  /** How far the background sync advances before the next step, which may kill it. */
  microtaskCount: fc.nat(60),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'lostRequest',
  'lostResponse',
  'serverError',
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

class Simulation {
  readonly api = new FakeApi();
  readonly server = new FakePatientServer(this.api);
  readonly lastLabels = new Map<string, string>();
  readonly deletedIds = new Set<string>();
  readonly reportIds: string[] = [];
  private readonly disks: [KeyValueStorage, KeyValueStorage] = [
    createMemoryDisk(),
    createMemoryDisk(),
  ];
  devices!: [Device, Device];

  async start(faults: string[]): Promise<void> {
    this.api.intercept = (request, handler) => {
      const fault = faults.shift();
      if (fault === 'lostRequest') throw new FakeFailure();
      if (fault === 'serverError') throw new FakeFailure(500);
      const response = handler(request);
      if (fault === 'lostResponse') throw new FakeFailure();
      return response;
    };
    this.devices = [await startDevice(this.disks[0]), await startDevice(this.disks[1])];
  }

  async runStep({ action, deviceIndex, entry, microtaskCount }: Step): Promise<void> {
    const device = this.devices[deviceIndex];
    jest.setSystemTime(Date.now() + 1000);

    if (action === 'save') {
      const label = `Edit at ${Date.now()}`;
      await device.records.saveRecord('profileEntries', { ...entry, label });
      this.lastLabels.set(entry.id, label);
    } else if (action === 'delete' && device.records.getRecord('profileEntries', entry.id)) {
      await device.records.deleteRecord('profileEntries', entry.id);
      this.deletedIds.add(entry.id);
    } else if (action === 'report') {
      const report = buildReport();
      await device.records.queueReport(report);
      this.reportIds.push(report.id);
    } else if (action === 'sync') {
      void device.sync.requestSync();
    } else if (action === 'restart') {
      device.kill();
      this.devices[deviceIndex] = await startDevice(this.disks[deviceIndex]);
    } else if (action === 'wait') {
      await jest.advanceTimersByTimeAsync(10_000);
    }
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }

  async converge(): Promise<void> {
    this.api.intercept = (request, handler) => handler(request);
    await jest.advanceTimersByTimeAsync(0);
    for (const device of [...this.devices, ...this.devices]) await device.sync.requestSync();
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));

test('two devices converge on the last edits despite faults and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    fc.array(faultArbitrary, { minLength: 20, maxLength: 120 }),
    async (steps, faults) => {
      const simulation = new Simulation();
      await simulation.start([...faults]);

      for (const step of steps) await simulation.runStep(step);
      await simulation.converge();

      const expectedEntries = [...simulation.lastLabels]
        .filter(([id]) => !simulation.deletedIds.has(id))
        .map(([id, label]) => ({ id, label }));
      for (const device of simulation.devices) {
        const reportIds = device.records.listRecords('reactionReports').map(({ id }) => id);
        expect(sortBy(device.records.listRecords('profileEntries'), 'id')).toMatchObject(
          sortBy(expectedEntries, 'id'),
        );
        expect(reportIds.sort()).toEqual(simulation.reportIds.sort());
        expect(device.records.getQueue()).toEqual([]);
        expect(hasCurrentAssessments(device)).toBe(true);
        device.kill();
      }
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 200 });
});
