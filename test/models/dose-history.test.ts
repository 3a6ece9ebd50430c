import { getOlderHistoryStart } from '@/models/dose-history';
import { buildScheduledLog, parseLocalTime } from '@test/builders/doses';
import { buildMedication } from '@test/builders/records';

const medication = buildMedication({ startDate: '2026-01-01' });
const logs = [buildScheduledLog(medication, '2026-06-10 08:00')];

it('withholds the days whose logs may be on the next page', () => {
  expect(getOlderHistoryStart(medication, logs, true)).toBe(parseLocalTime('2026-06-12 00:00'));
});

it('covers the whole schedule after the last page', () => {
  expect(getOlderHistoryStart(medication, logs, false)).toBeLessThan(
    parseLocalTime('2026-01-01 00:00'),
  );
});
