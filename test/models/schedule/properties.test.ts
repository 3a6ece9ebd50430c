/** @jest-environment ./test/time-zone-environment.js */
import * as fc from 'fast-check';
import { z } from 'zod';

import { toDateString } from '@/models/date-strings';
import type { DoseLog, Medication } from '@/models/records';
import {
  applyScheduleEdit,
  createDayRange,
  createDoseLog,
  DAY_MS,
  getWallDay,
  HOUR_MS,
  isRecorded,
  listDoses,
  MINUTE_MS,
  MISSED_AFTER_MS,
  parseWallDay,
  type Dose,
  type ScheduleEdit,
  type TimeRange,
} from '@/models/schedule';
import { buildDoseLog, buildMedication } from '@test/builders/records';

const OPTIONS = { seed: 20270430, numRuns: 300 };

/** A time zone, and a time a few days before one of its clock changes. */
const CLOCK_CHANGES = [
  ['Africa/Cairo', '2027-04-27'],
  ['Africa/Cairo', '2027-10-26'],
  ['America/New_York', '2027-03-11'],
  ['Europe/London', '2027-10-28'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Asia/Riyadh', '2027-01-10'],
] as const;

const timeOfDay = fc
  .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom('00', '30'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);

const timing = fc.record({
  doseAmount: fc.constantFrom(5, 10),
  frequency: fc.constantFrom('daily', 'daily', 'weekly', 'everyXHours', 'asNeeded'),
  intervalHours: fc.constantFrom(5, 8, 12, 36),
  times: fc.uniqueArray(timeOfDay, { minLength: 1, maxLength: 3 }),
  weekdays: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1, maxLength: 3 }),
});

const step = fc.record({
  delayMinutes: fc.oneof(fc.nat(300), fc.nat(3000)),
  takesDoses: fc.boolean(),
  timing: fc.option(timing, { freq: 3 }),
  startDayOffset: fc.oneof(fc.constant(-3), fc.integer({ min: -5, max: 2 })),
  dayCount: fc.option(fc.nat(10), { freq: 2 }),
  active: fc.constantFrom(true, true, true, false),
});

const scenario = fc.record({
  id: fc.uuid({ version: 4 }),
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  steps: fc.array(step, { minLength: 1, maxLength: 6 }),
});

type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

interface EditResult {
  previous: Medication | undefined;
  medication: Medication;
  logs: DoseLog[];
  now: number;
}

function createRange(now: number): TimeRange {
  return { start: now - 20 * DAY_MS, end: now + 10 * DAY_MS };
}

function takeOpenDoses(medication: Medication, logs: DoseLog[], now: number): DoseLog[] {
  return listDoses([medication], logs, { start: now - DAY_MS, end: now + HOUR_MS })
    .filter(({ log }) => !isRecorded(log))
    .map((dose) => buildDoseLog(createDoseLog(dose, 'taken', now)));
}

/** Adds a medication, then takes doses and edits it at each further step. */
function runScenario({ id, clockChange: [timeZone, date], steps }: Scenario): EditResult[] {
  setTimeZone(timeZone);
  const results: EditResult[] = [];
  for (const { delayMinutes, takesDoses, timing, startDayOffset, dayCount, active } of steps) {
    const last = results.at(-1);
    const previous = last?.medication;
    const now = (last?.now ?? Date.parse(date)) + delayMinutes * MINUTE_MS;
    const logs = [...(last?.logs ?? [])];
    if (previous && takesDoses) logs.push(...takeOpenDoses(previous, logs, now));
    const startTime = now + startDayOffset * DAY_MS;
    const stored = previous ?? buildMedication({ id });
    const edit: ScheduleEdit = {
      ...stored,
      ...timing,
      startDate: toDateString(new Date(startTime)),
      endDate: dayCount === null ? null : toDateString(new Date(startTime + dayCount * DAY_MS)),
      active,
    };
    const medication = { ...stored, ...applyScheduleEdit(edit, { previous, logs, now }) };
    results.push({ previous, medication, logs, now });
  }
  return results;
}

function assertEachEdit(assertResult: (result: EditResult) => void): void {
  fc.assert(
    fc.property(scenario, (value) => runScenario(value).forEach(assertResult)),
    OPTIONS,
  );
}

function listAllDoses(
  medication: Medication | undefined,
  logs: DoseLog[],
  range: TimeRange,
): Dose[] {
  return listDoses(medication ? [medication] : [], logs, range);
}

function getEndTime({ endDate }: Medication): number {
  return endDate ? createDayRange(parseWallDay(endDate)).end : Infinity;
}

function listIds(doses: { id: string }[]): string[] {
  return doses.map(({ id }) => id).sort();
}

it('gives every dose a distinct, valid UUID', () => {
  assertEachEdit(({ medication, logs, now }) => {
    const ids = listIds(listAllDoses(medication, logs, createRange(now)));

    expect(new Set(ids).size).toBe(ids.length);
    expect(z.array(z.uuid()).safeParse(ids).success).toBe(true);
  });
});

it('never changes a missed or an earlier dose up to the end date', () => {
  assertEachEdit(({ previous, medication, logs, now }) => {
    const end = Math.min(now - MISSED_AFTER_MS, getEndTime(medication));
    // The margin is a clock change's hour, by which wall time and elapsed time can disagree.
    const past = { start: now - 20 * DAY_MS, end: end - HOUR_MS };
    const describeDose = ({ id, time, doseAmount }: Dose) => [id, time, doseAmount].join();

    const doses = listAllDoses(medication, logs, past);

    expect(doses.map(describeDose).sort()).toEqual(
      listAllDoses(previous, logs, past).map(describeDose).sort(),
    );
  });
});

it('leaves no unrecorded dose after the end date', () => {
  assertEachEdit(({ medication, logs, now }) => {
    const doses = listAllDoses(medication, logs, createRange(now));

    expect(doses.filter(({ time, log }) => !log && time >= getEndTime(medication))).toEqual([]);
  });
});

it('never adds a dose that is already overdue', () => {
  assertEachEdit(({ previous, medication, logs, now }) => {
    const past = { start: now - 20 * DAY_MS, end: now - HOUR_MS };

    const ids = listIds(listAllDoses(medication, logs, past));

    expect(listIds(listAllDoses(previous, logs, past))).toEqual(expect.arrayContaining(ids));
  });
});

it('shows every recorded log with its amount', () => {
  assertEachEdit(({ medication, logs, now }) => {
    const doses = listAllDoses(medication, logs, createRange(now)).filter(({ log }) => log);

    expect(listIds(doses)).toEqual(listIds(logs));
    expect(doses.filter(({ doseAmount, log }) => doseAmount !== log?.doseAmount)).toEqual([]);
  });
});

it('never gives today more doses than the previous or the edited schedule has', () => {
  assertEachEdit(({ previous, medication, logs, now }) => {
    const today = createDayRange(getWallDay(now));
    const unlimited = {
      ...medication,
      previousSchedules: [],
      effectiveFrom: null,
      startDate: '2026-01-01',
    };
    const limit = Math.max(
      listAllDoses(previous, logs, today).length,
      listAllDoses(unlimited, [], today).length,
    );

    expect(listAllDoses(medication, logs, today).length).toBeLessThanOrEqual(limit);
  });
});

it('gives the same doses day by day as for the whole range', () => {
  assertEachEdit(({ medication, logs, now }) => {
    const firstDay = getWallDay(now) - 3 * DAY_MS;

    const doses = [0, 1, 2, 3, 4, 5, 6].flatMap((index) =>
      listAllDoses(medication, logs, createDayRange(firstDay + index * DAY_MS)),
    );

    expect(listIds(doses)).toEqual(
      listIds(listAllDoses(medication, logs, createDayRange(firstDay, 7))),
    );
  });
});

it('gives the same dose IDs in every time zone', () => {
  const timeZone = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Honolulu', 'Asia/Kathmandu');
  const property = fc.property(scenario, timeZone, (value, otherTimeZone) => {
    for (const { medication, logs, now } of runScenario(value).slice(-1)) {
      // The start and end dates of an interval are local days, so stopping first fixes them.
      const edit = { ...medication, active: false };
      const stopped = {
        ...medication,
        ...applyScheduleEdit(edit, { previous: medication, logs, now: now + DAY_MS }),
      };
      const expectedIds = listIds(listAllDoses(stopped, logs, createRange(now)));

      setTimeZone(otherTimeZone);

      expect(listIds(listAllDoses(stopped, logs, createRange(now)))).toEqual(expectedIds);
    }
  });
  fc.assert(property, OPTIONS);
});
