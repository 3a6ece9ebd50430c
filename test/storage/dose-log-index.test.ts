import { buildDoseLog } from '@test/builders/records';

import { createMemoryDisk, startDevice } from './device';

const RANGE = { start: Date.parse('2027-01-01T00:00Z'), end: Date.parse('2027-01-02T00:00Z') };
const log = buildDoseLog({ scheduledAt: '2027-01-01T08:00:00.000Z' });

it('lists only the logs of the range after a restart', async () => {
  const disk = createMemoryDisk();
  const oldLog = buildDoseLog({ scheduledAt: '2026-12-01T08:00:00.000Z' });
  await (await startDevice(disk)).records.replaceServerRecords('doseLogs', [log, oldLog]);

  const { records } = await startDevice(disk);

  expect(records.listDoseLogs(RANGE)).toEqual([log]);
});

it.each([
  ['moved to another day', [{ ...log, scheduledAt: '2027-02-01T08:00:00.000Z' }]],
  ['removed', []],
])('stops listing a log that the server has %s', async (_, pulledLogs) => {
  const { records } = await startDevice();
  await records.replaceServerRecords('doseLogs', [log]);
  records.listDoseLogs(RANGE);

  await records.replaceServerRecords('doseLogs', pulledLogs);

  expect(records.listDoseLogs(RANGE)).toEqual([]);
});
