import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { recordReminderAction } from '@/hooks/reminders/record-reminder-action';
import { getHomeArea } from '@/models/home-area';
import type { ReminderAction, ReminderResponse } from '@/models/reminders/reminder';
import { SNOOZE_MINUTES } from '@/models/schedule';
import { useServices } from '@/providers/services-provider';
import { useSessionContext } from '@/providers/session-provider';
import { useToast } from '@/ui/components';

/** Handles a tap on a notification or its buttons, if it belongs to the signed-in patient. */
export function useReminderResponses(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { manager } = useSessionContext();
  const { showToast } = useToast();
  const router = useRouter();

  function formatResult(action: ReminderAction, count: number): string {
    if (count === 0) return t('reminders.response.outdated');
    if (action === 'snoozed') return t('reminders.response.snoozed', { minutes: SNOOZE_MINUTES });
    return t(`reminders.response.${action}`, { count });
  }

  function openToday(): void {
    if (router.canDismiss()) router.dismissTo('/today');
    else router.navigate('/today');
  }

  const handleResponse = useEffectEvent(async ({ action, reminder }: ReminderResponse) => {
    const state = manager.getState();
    if (state.status !== 'signedIn' || getHomeArea(state.user) !== 'patient') return;
    if (reminder.userId !== state.user.id) return;
    if (action === 'opened') return openToday();

    try {
      const doseCount = await recordReminderAction(state.session, reminder, action);
      if (doseCount !== null) showToast({ message: formatResult(action, doseCount) });
    } catch {
      showToast({ message: t('reminders.response.failed') });
    }
  });

  useEffect(
    () => reminders.subscribeToResponses((response) => handleResponse(response)),
    [reminders],
  );
}
