/** @jest-environment ./test/time-zone-environment.js */
import {
  addMedicationAt,
  buildScheduledLog,
  editMedication,
  formatLocalTime,
  getDose,
  listDayDoses,
  listDayTimes,
} from '@test/builders/doses';
import { buildMedication } from '@test/builders/records';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

beforeEach(() => setTimeZone('Africa/Cairo'));

describe('adding a medication', () => {
  it('gives no missed dose for an 08:00 medication added at 15:00', () => {
    const medication = addMedicationAt(buildMedication(), `${TODAY} 15:00`);

    expect(listDayDoses(medication, '2027-01-01', [], 11)).toEqual([]);
    expect(listDayTimes(medication, TOMORROW)).toEqual(['08:00']);
  });

  it('schedules nothing before the first dose of an interval', () => {
    const fields = {
      frequency: 'everyXHours' as const,
      intervalHours: 8,
      times: ['22:00'],
      startDate: TODAY,
    };

    const medication = addMedicationAt(buildMedication(fields), `${TODAY} 10:00`);

    expect(listDayTimes(medication, TODAY)).toEqual(['22:00']);
  });
});

describe('changing the times', () => {
  it.each([
    ['moves a dose that is still to come', ['16:00'], ['17:50'], '15:00', ['17:50']],
    ['moves a dose that is due', ['16:00'], ['17:50'], '16:30', ['17:50']],
    ['does not repeat a missed dose', ['08:00'], ['20:00'], '15:00', ['08:00']],
    ['does not drop a dose whose new time has passed', ['20:00'], ['08:00'], '15:00', ['20:00']],
    ['adds a second dose', ['08:00'], ['08:00', '20:00'], '08:30', ['08:00', '20:00']],
  ])('without a log today %s', (_, previousTimes, times, editTime, expectedTimes) => {
    const previous = buildMedication({ times: previousTimes });

    const medication = editMedication(previous, { times }, `${TODAY} ${editTime}`);

    expect(listDayTimes(medication, TODAY)).toEqual(expectedTimes);
    expect(listDayTimes(medication, TOMORROW)).toEqual(times);
  });

  it('starts tomorrow once today has a log, and keeps the logged amount', () => {
    const previous = buildMedication({ doseAmount: 5 });
    const logs = [buildScheduledLog(previous, `${TODAY} 08:00`)];

    const medication = editMedication(
      previous,
      { doseAmount: 10, times: ['10:00'] },
      `${TODAY} 09:00`,
      logs,
    );

    expect(listDayDoses(medication, TODAY, logs)).toMatchObject([
      { doseAmount: 5, log: { status: 'taken' } },
    ]);
    expect(getDose(medication, `${TOMORROW} 10:00`).doseAmount).toBe(10);
  });

  it('stays deferred through a stop and a resume on the same day', () => {
    const previous = buildMedication();
    const logs = [buildScheduledLog(previous, `${TODAY} 08:00`)];
    const moved = editMedication(previous, { times: ['20:00'] }, `${TODAY} 09:00`, logs);
    const stopped = editMedication(
      moved,
      { active: false, endDate: TODAY },
      `${TODAY} 10:00`,
      logs,
    );

    const resumed = editMedication(
      stopped,
      { active: true, endDate: null },
      `${TODAY} 11:00`,
      logs,
    );

    expect(listDayTimes(resumed, TODAY, logs)).toEqual(['08:00']);
  });

  it('omits a dose two hours after the last one, across midnight', () => {
    const previous = buildMedication({ times: ['23:00'] });
    const logs = [buildScheduledLog(previous, `${TODAY} 23:00`)];

    const medication = editMedication(previous, { times: ['01:00'] }, `${TODAY} 23:10`, logs);

    expect(listDayTimes(medication, TOMORROW, logs)).toEqual([]);
    expect(listDayTimes(medication, '2027-01-13', logs)).toEqual(['01:00']);
  });

  it('does not repeat a weekly dose that moves to the next day', () => {
    const previous = buildMedication({ frequency: 'weekly', weekdays: [1] });
    const logs = [buildScheduledLog(previous, `${TODAY} 08:00`)];

    const medication = editMedication(previous, { weekdays: [2] }, `${TODAY} 12:00`, logs);

    const doses = listDayDoses(medication, TODAY, logs, 10);
    expect(doses.map(({ time }) => formatLocalTime(time))).toEqual([
      `${TODAY} 08:00`,
      '2027-01-19 08:00',
    ]);
  });

  it('uses only the new time on a day whose midnight the clock change skips', () => {
    const previous = buildMedication({ times: ['00:30'] });
    const logs = [buildScheduledLog(previous, '2027-04-29 00:30')];

    const medication = editMedication(previous, { times: ['09:00'] }, '2027-04-29 12:00', logs);

    expect(listDayTimes(medication, '2027-04-30', logs)).toEqual(['09:00']);
  });
});

describe('changing the amount', () => {
  it('applies to due and later doses, and not to missed ones', () => {
    const previous = buildMedication({ doseAmount: 5, times: ['08:00', '14:00', '20:00'] });

    const medication = editMedication(previous, { doseAmount: 10 }, `${TODAY} 14:30`);

    expect(listDayDoses(medication, TODAY).map(({ doseAmount }) => doseAmount)).toEqual([
      5, 10, 10,
    ]);
  });

  it('keeps the rhythm of an interval', () => {
    const previous = buildMedication({ frequency: 'everyXHours', intervalHours: 10 });

    const medication = editMedication(previous, { doseAmount: 10 }, `${TODAY} 09:00`);

    expect(listDayTimes(medication, TOMORROW)).toEqual(listDayTimes(previous, TOMORROW));
  });
});

describe('changing the dates', () => {
  it.each([
    ['an earlier start', { startDate: '2026-12-20' }],
    ['a later start', { startDate: '2027-01-20' }],
    ['a stop', { active: false, endDate: TODAY }],
  ])('keeps the past after %s', (_, changes) => {
    const medication = editMedication(
      buildMedication({ startDate: '2027-01-01' }),
      changes,
      `${TODAY} 15:00`,
    );

    expect(listDayDoses(medication, '2026-12-13', [], 30)).toHaveLength(11);
  });

  it('cancels the rest of today on a stop', () => {
    const previous = buildMedication({ times: ['08:00', '20:00'] });

    const medication = editMedication(
      previous,
      { active: false, endDate: TODAY },
      `${TODAY} 15:00`,
    );

    expect(listDayTimes(medication, TODAY)).toEqual(['08:00']);
  });

  it.each([
    ['a stop', { active: false, endDate: '2027-01-05' }],
    ['an end date', { endDate: '2027-01-05' }],
  ])('gives no missed doses after %s in the past', (_, changes) => {
    const previous = buildMedication({ startDate: '2027-01-01' });

    const medication = editMedication(previous, changes, `${TODAY} 15:00`);

    const doses = listDayDoses(medication, '2027-01-04', [], 10);
    expect(doses.map(({ time }) => formatLocalTime(time))).toEqual([
      '2027-01-04 08:00',
      '2027-01-05 08:00',
    ]);
  });

  it('keeps a dose recorded after a stop in the past', () => {
    const previous = buildMedication({ startDate: '2027-01-01' });
    const logs = [buildScheduledLog(previous, '2027-01-08 08:00')];
    const changes = { active: false, endDate: '2027-01-05' };

    const medication = editMedication(previous, changes, `${TODAY} 15:00`, logs);

    expect(listDayTimes(medication, '2027-01-08', logs)).toEqual(['08:00']);
  });

  it('cancels a due dose on a stop', () => {
    const changes = { active: false, endDate: TODAY };

    const medication = editMedication(buildMedication(), changes, `${TODAY} 08:30`);

    expect(listDayTimes(medication, TODAY)).toEqual([]);
  });

  it('gives no missed doses for the time between an end and a resume', () => {
    const previous = buildMedication({ endDate: '2027-01-05' });

    const medication = editMedication(previous, { endDate: null }, `${TODAY} 15:00`);

    expect(listDayDoses(medication, '2027-01-06', [], 6)).toEqual([]);
    expect(listDayTimes(medication, TOMORROW)).toEqual(['08:00']);
  });

  it('stores no further schedule for an edit that changes nothing', () => {
    const previous = editMedication(buildMedication(), {}, `${TODAY} 09:00`);

    const medication = editMedication(previous, {}, `${TODAY} 15:00`);

    expect(medication.previousSchedules).toEqual(previous.previousSchedules);
  });
});
