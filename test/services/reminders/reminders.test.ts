import { createReminders, type Reminders } from '@/services/reminders/reminders';
import { buildPlan, buildReminder, getLocalTime } from '@test/builders/reminders';
import { FakeNotificationCenter } from '@test/fakes/reminders';

const morning = buildReminder();
const evening = buildReminder({ time: getLocalTime(11, '20:00') });
let center: FakeNotificationCenter;
let reminders: Reminders;

beforeEach(() => {
  jest.useFakeTimers({ now: getLocalTime(11, '07:00') });
  center = new FakeNotificationCenter();
  center.pending.set(morning.id, morning);
  reminders = createReminders(center);
});

test('rescheduling an unchanged plan writes nothing', async () => {
  await reminders.rescheduleReminders(buildPlan({ reminders: [morning] }));

  expect(center.scheduleNotification).not.toHaveBeenCalled();
  expect(center.cancelNotification).not.toHaveBeenCalled();
});

test('rescheduling replaces a reminder whose text changed', async () => {
  const renamed = { ...morning, body: 'Amoxil' };

  await reminders.rescheduleReminders(buildPlan({ reminders: [renamed] }));

  expect(center.listPending()).toEqual([renamed]);
});

test('of two concurrent plans, the later one remains', async () => {
  await Promise.all([
    reminders.rescheduleReminders(buildPlan({ reminders: [evening] })),
    reminders.rescheduleReminders(buildPlan({ reminders: [morning] })),
  ]);

  expect(center.listPending()).toEqual([morning]);
});

test('one failed write rejects without losing the other reminders', async () => {
  center.pending.clear();
  center.scheduleNotification.mockRejectedValueOnce(new Error('Refused'));

  const result = reminders.rescheduleReminders(buildPlan({ reminders: [morning, evening] }));

  await expect(result).rejects.toThrow('Refused');
  expect(center.listPending()).toEqual([evening]);
});

test('a reminder that the system has yet to deliver remains while its dose is due', async () => {
  jest.setSystemTime(getLocalTime(11, '08:05'));

  await reminders.rescheduleReminders(buildPlan({ dueDoseIds: ['dose-id'] }));

  expect(center.listPending()).toEqual([morning]);
});

test.each([
  { dueDoseIds: ['dose-id'], deliveredCount: 1 },
  { dueDoseIds: [], deliveredCount: 0 },
])(
  'with due doses $dueDoseIds, $deliveredCount delivered reminder remains',
  async ({ dueDoseIds, deliveredCount }) => {
    jest.setSystemTime(center.deliverNextNotification().time);

    await reminders.rescheduleReminders(buildPlan({ dueDoseIds }));

    expect(center.delivered.size).toBe(deliveredCount);
  },
);

test('a reminder delivered after planning is neither dismissed nor repeated', async () => {
  const plan = buildPlan({ reminders: [morning] });
  jest.setSystemTime(center.deliverNextNotification().time);

  await reminders.rescheduleReminders(plan);

  expect(center.delivered.size).toBe(1);
  expect(center.listPending()).toEqual([]);
});

test("cancelling a medication's reminders keeps one that it shares", async () => {
  const shared = { ...evening, doses: [...evening.doses, { id: 'other', medicationId: 'other' }] };
  await reminders.scheduleReminder(shared);

  await reminders.cancelReminders('medication-id');

  expect(center.listPending()).toEqual([shared]);
});
