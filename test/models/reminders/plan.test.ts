import * as fc from 'fast-check';

import type { DoseLog, Medication } from '@/models/records';
import { planReminders, planStopNotices } from '@/models/reminders/plan';
import type { ReminderPlan } from '@/models/reminders/reminder';
import { createDoseLog, DAY_MS, listDoses, type DoseAction } from '@/models/schedule';
import { buildDoseLog, buildMedication } from '@test/builders/records';
import { buildReminder, getLocalTime } from '@test/builders/reminders';

const NOW = getLocalTime(11, '07:00');
const NOTICE = { title: 'Open the app', body: '' };

function createPlan(medications: Medication[], logs: DoseLog[] = [], now = NOW): ReminderPlan {
  return planReminders({
    userId: 'user-id',
    medications,
    logs,
    now,
    formatDoses: (doses) => ({ title: 'Doses', body: doses.map(({ name }) => name).join() }),
    renewalNotice: NOTICE,
  });
}

function logFirstDose(medication: Medication, action: DoseAction, time: number): DoseLog[] {
  return listDoses([medication], [], { start: NOW, end: NOW + DAY_MS }).map((dose) =>
    buildDoseLog(createDoseLog(dose, action, time)),
  );
}

function listTimes({ reminders }: ReminderPlan): number[] {
  return reminders.map(({ time }) => time);
}

test('a daily medication has 7 reminders, then the notice at its next dose', () => {
  const plan = createPlan([buildMedication()]);

  expect(listTimes(plan)).toEqual(
    [11, 12, 13, 14, 15, 16, 17, 18].map((day) => getLocalTime(day, '08:00')),
  );
  expect(plan.reminders.at(-1)).toMatchObject({ ...NOTICE, doses: [] });
});

test('doses at the same minute share one reminder', () => {
  const plan = createPlan([buildMedication({ freeName: 'A' }), buildMedication({ freeName: 'B' })]);

  expect(plan.reminders).toHaveLength(8);
  expect(plan.reminders[0]).toMatchObject({ body: 'A,B', doses: [{}, {}] });
});

test('a course that ends within the week has no notice', () => {
  const plan = createPlan([buildMedication({ endDate: '2027-01-12' })]);

  expect(listTimes(plan)).toEqual([getLocalTime(11, '08:00'), getLocalTime(12, '08:00')]);
});

test('a medication that starts in three weeks has only the notice, at its first dose', () => {
  const plan = createPlan([buildMedication({ startDate: '2027-01-31' })]);

  expect(plan.reminders).toMatchObject([{ ...NOTICE, time: getLocalTime(31, '08:00') }]);
});

test.each<Partial<Medication>>([
  { frequency: 'asNeeded', times: [] },
  { active: false },
  { endDate: '2027-01-10' },
])('a medication with %j has no reminders', (overrides) => {
  expect(createPlan([buildMedication(overrides)]).reminders).toEqual([]);
});

test('9 medicines, 3 times a day, give 64 reminders: the earliest, then the notice', () => {
  const medications = Array.from({ length: 9 }, (_, index) =>
    buildMedication({ times: ['08', '14', '20'].map((hour) => `${hour}:0${index}`) }),
  );
  const doses = listDoses(medications, [], { start: NOW, end: NOW + 7 * DAY_MS });

  const plan = createPlan(medications);

  expect(listTimes(plan)).toEqual(doses.slice(0, 64).map(({ time }) => time));
  expect(plan.reminders.at(-1)).toMatchObject(NOTICE);
});

test.each(['taken', 'skipped'] as const)('a dose %s early has no reminder', (action) => {
  const medication = buildMedication();

  const plan = createPlan([medication], logFirstDose(medication, action, NOW));

  expect(listTimes(plan)[0]).toBe(getLocalTime(12, '08:00'));
});

test('a snoozed dose joins the reminder of the minute in which its snooze ends', () => {
  const medication = buildMedication({ freeName: 'A' });
  const now = getLocalTime(11, '08:00') + 20_000;
  const medications = [medication, buildMedication({ freeName: 'B', times: ['08:15'] })];

  const plan = createPlan(medications, logFirstDose(medication, 'snoozed', now), now);

  expect(plan.reminders[0]).toMatchObject({ time: getLocalTime(11, '08:15'), body: 'B,A' });
  expect(plan.dueDoseIds).toEqual([]);
});

test.each([
  { time: '08:00', dueCount: 1 },
  { time: '09:59', dueCount: 1 },
  { time: '10:01', dueCount: 0 },
])('at $time, $dueCount 08:00 dose is due', ({ time, dueCount }) => {
  const plan = createPlan([buildMedication()], [], getLocalTime(11, time));

  expect(plan.dueDoseIds).toHaveLength(dueCount);
});

test('no dose before the last reminder is left out, for any daily schedules', () => {
  const timeOfDay = fc
    .integer({ min: 0, max: 1439 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const schedules = fc.array(fc.uniqueArray(timeOfDay, { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 12,
  });

  fc.assert(
    fc.property(schedules, fc.integer({ min: NOW, max: NOW + DAY_MS }), (timeLists, now) => {
      const medications = timeLists.map((times) => buildMedication({ times }));

      const { reminders } = createPlan(medications, [], now);

      const range = { start: now + 1, end: reminders.at(-1)?.time ?? now };
      expect(reminders.length).toBeLessThanOrEqual(64);
      expect(reminders.at(-1)).toMatchObject(NOTICE);
      expect(reminders.flatMap(({ doses }) => doses.map(({ id }) => id))).toEqual(
        listDoses(medications, [], range).map(({ id }) => id),
      );
    }),
    { seed: 4 },
  );
});

test('stop notices come at once and at the next cancelled reminder', () => {
  const cancelledReminders = [12, 11].map((day) =>
    buildReminder({ time: getLocalTime(day, '08:00') }),
  );

  const notices = planStopNotices(cancelledReminders, NOTICE, NOW);

  expect(notices).toMatchObject([{ time: NOW + 5000 }, { time: getLocalTime(11, '08:00') }]);
});

test('there is no stop notice if no reminder was cancelled', () => {
  expect(planStopNotices([], NOTICE, NOW)).toEqual([]);
});
