import { z } from 'zod';

import type { ValueKey } from '@/storage/value-store';

export const showsMedicineNamesKey: ValueKey<boolean> = {
  name: 'reminders/showsMedicineNames',
  schema: z.boolean(),
};

export const hasRequestedPermissionKey: ValueKey<boolean> = {
  name: 'reminders/hasRequestedPermission',
  schema: z.boolean(),
};

export const hasOpenedExactAlarmSettingsKey: ValueKey<boolean> = {
  name: 'reminders/hasOpenedExactAlarmSettings',
  schema: z.boolean(),
};

export const handledReminderIdsKey: ValueKey<string[]> = {
  name: 'reminders/handledReminderIds',
  schema: z.array(z.string()),
};
