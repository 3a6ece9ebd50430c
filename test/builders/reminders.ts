import type { Reminder, ReminderPlan } from '@/models/reminders/reminder';

/** Returns the timestamp of the local time "HH:mm" on a day of January 2027. */
export function getLocalTime(day: number, time: string): number {
  return new Date(`2027-01-${day}T${time}:00`).getTime();
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const time = overrides.time ?? getLocalTime(11, '08:00');
  return {
    id: `doses-${time}`,
    time,
    userId: 'user-id',
    title: 'Time for your dose',
    body: 'Tap to see what to take.',
    doses: [{ id: 'dose-id', medicationId: 'medication-id' }],
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<ReminderPlan> = {}): ReminderPlan {
  return { createdAt: Date.now(), reminders: [], dueDoseIds: [], ...overrides };
}
