/** @jest-environment ./test/time-zone-environment.js */
import {
  createDoseLog,
  getDoseState,
  HOUR_MS,
  listUpcomingDoses,
  resolveTakenTime,
} from '@/models/schedule';
import {
  addMedicationAt,
  buildScheduledLog,
  formatLocalTime,
  getDose,
  listDayDoses,
  listDayTimes,
  parseLocalTime,
} from '@test/builders/doses';
import { buildDoseLog, buildMedication } from '@test/builders/records';

beforeEach(() => setTimeZone('Africa/Cairo'));

describe('listDoses', () => {
  it('schedules a weekly medication on its weekdays, with 0 as Sunday', () => {
    const medication = buildMedication({ frequency: 'weekly', weekdays: [0, 3] });

    const doses = listDayDoses(medication, '2027-01-10', [], 7);

    expect(doses.map(({ time }) => formatLocalTime(time))).toEqual([
      '2027-01-10 08:00',
      '2027-01-13 08:00',
    ]);
  });

  it('includes the start date and the end date', () => {
    const medication = buildMedication({ startDate: '2027-01-05', endDate: '2027-01-06' });

    const doses = listDayDoses(medication, '2027-01-01', [], 10);

    expect(doses.map(({ time }) => formatLocalTime(time))).toEqual([
      '2027-01-05 08:00',
      '2027-01-06 08:00',
    ]);
  });

  it('schedules nothing for an as-needed medication', () => {
    expect(listDayDoses(buildMedication({ frequency: 'asNeeded' }), '2027-01-10')).toEqual([]);
  });

  it('counts hours from the first time on the start date when there is no anchor', () => {
    const medication = buildMedication({ frequency: 'everyXHours', intervalHours: 10 });

    expect(listDayTimes(medication, '2027-01-02')).toEqual(['04:00', '14:00']);
  });

  it('gives one dose at a time that the clock change skips', () => {
    expect(listDayTimes(buildMedication({ times: ['00:30'] }), '2027-04-30')).toEqual(['01:30']);
  });

  it('gives one dose at a time that the clock change repeats', () => {
    expect(listDayTimes(buildMedication({ times: ['23:30'] }), '2027-10-28')).toEqual(['23:30']);
  });

  it('keeps a daily dose on the wall clock across a clock change', () => {
    const medication = buildMedication({ times: ['07:00'] });

    const interval =
      getDose(medication, '2027-04-30 07:00').time - getDose(medication, '2027-04-29 07:00').time;

    expect(interval).toBe(23 * HOUR_MS);
  });

  it('counts elapsed hours for an every-8-hours dose across a clock change', () => {
    const fields = { frequency: 'everyXHours' as const, intervalHours: 8, times: ['07:00'] };

    const medication = addMedicationAt(buildMedication(fields), '2027-04-28 06:00');

    expect(listDayTimes(medication, '2027-04-29')).toEqual(['07:00', '15:00', '23:00']);
    expect(listDayTimes(medication, '2027-04-30')).toEqual(['08:00', '16:00']);
  });

  it('shows a taken dose once, on its own day, after travel', () => {
    const medication = buildMedication();
    const logs = [buildScheduledLog(medication, '2027-01-10 08:00')];

    setTimeZone('America/Los_Angeles');

    const doses = listDayDoses(medication, '2027-01-09', logs, 2);
    expect(doses.map(({ log }) => log?.status)).toEqual([undefined, 'taken']);
  });

  it('adds no missed dose to the first day after travel west', () => {
    const medication = addMedicationAt(buildMedication(), '2027-01-10 12:00');

    setTimeZone('America/New_York');

    expect(listDayTimes(medication, '2027-01-10')).toEqual([]);
  });

  it('derives the ID that the dev seed derives', () => {
    const medication = buildMedication({ id: '3f2b8c1e-5d47-4a9b-8c3d-1e2f3a4b5c6d' });

    expect(getDose(medication, '2027-01-10 08:00').id).toBe('3f2b8c1e-5d47-4a9b-8c3d-1e2f39d812ad');
  });
});

describe('getDoseState', () => {
  const medication = buildMedication();

  it.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['09:59', 'due'],
    ['10:00', 'missed'],
  ])('at %s an unrecorded 08:00 dose is %s', (time, expectedState) => {
    const dose = getDose(medication, '2027-01-10 08:00');

    expect(getDoseState(dose, parseLocalTime(`2027-01-10 ${time}`))).toBe(expectedState);
  });

  it.each([
    ['taken', '08:05', '23:00', 'taken'],
    ['taken', '10:30', '23:00', 'takenLate'],
    ['skipped', '08:05', '23:00', 'skipped'],
    ['cleared', '08:05', '08:06', 'due'],
    ['snoozed', '08:05', '08:19', 'snoozed'],
    ['snoozed', '08:05', '08:20', 'due'],
    ['snoozed', '09:55', '10:05', 'snoozed'],
    ['snoozed', '09:55', '10:10', 'missed'],
  ] as const)('a dose %s at %s is, at %s, %s', (action, actionTime, time, expectedState) => {
    const log = buildScheduledLog(
      medication,
      '2027-01-10 08:00',
      action,
      `2027-01-10 ${actionTime}`,
    );

    const dose = getDose(medication, '2027-01-10 08:00', [log]);

    expect(getDoseState(dose, parseLocalTime(`2027-01-10 ${time}`))).toBe(expectedState);
  });
});

describe('listUpcomingDoses', () => {
  const medication = buildMedication({ times: ['08:00', '20:00'] });

  function listReminderTimes(logs: Parameters<typeof listUpcomingDoses>[1]): string[] {
    const range = {
      start: parseLocalTime('2027-01-10 08:10'),
      end: parseLocalTime('2027-01-11 00:00'),
    };
    return listUpcomingDoses([medication], logs, range).map(({ reminderTime }) =>
      formatLocalTime(reminderTime),
    );
  }

  it('lists a snoozed dose at the end of its snooze', () => {
    const log = buildScheduledLog(medication, '2027-01-10 08:00', 'snoozed', '2027-01-10 08:05');

    expect(listReminderTimes([log])).toEqual(['2027-01-10 08:20', '2027-01-10 20:00']);
  });

  it('drops the snooze once the dose is taken', () => {
    const snooze = buildScheduledLog(medication, '2027-01-10 08:00', 'snoozed', '2027-01-10 08:05');
    const dose = getDose(medication, '2027-01-10 08:00', [snooze]);

    const log = buildDoseLog(createDoseLog(dose, 'taken', parseLocalTime('2027-01-10 08:10')));

    expect(listReminderTimes([log])).toEqual(['2027-01-10 20:00']);
  });

  it('omits a dose that was taken early', () => {
    const log = buildScheduledLog(medication, '2027-01-10 20:00', 'taken', '2027-01-10 08:05');

    expect(listReminderTimes([log])).toEqual([]);
  });
});

describe('resolveTakenTime', () => {
  const medication = buildMedication({ times: ['01:00', '08:00', '23:00'] });

  it.each([
    ['08:00', '21:00', '2027-01-10 21:00'],
    ['23:00', '00:30', '2027-01-11 00:30'],
    ['01:00', '23:45', '2027-01-09 23:45'],
  ])('a %s dose taken at %s was taken on %s', (doseTime, takenTime, expectedTime) => {
    const dose = getDose(medication, `2027-01-10 ${doseTime}`);

    expect(resolveTakenTime(dose, takenTime, parseLocalTime('2027-01-12 00:00'))).toBe(
      parseLocalTime(expectedTime),
    );
  });

  it('refuses a time in the future', () => {
    const dose = getDose(medication, '2027-01-10 08:00');

    expect(resolveTakenTime(dose, '10:00', parseLocalTime('2027-01-10 09:00'))).toBeUndefined();
  });
});
