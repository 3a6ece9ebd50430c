export function ReminderEffects(): null {
  return null;
}
