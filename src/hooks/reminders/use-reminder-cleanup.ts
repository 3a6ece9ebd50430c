import noop from 'lodash/noop';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeArea } from '@/models/home-area';
import { planStopNotices } from '@/models/reminders/plan';
import { useServices } from '@/providers/services-provider';
import { useSessionContext } from '@/providers/session-provider';
import type { SessionState } from '@/storage/session-manager';

import { useResumeEffect } from '../use-app-activity';

/** Returns why reminders stop, unless the patient chose to stop them. */
function getStopCause(state: SessionState): 'expired' | 'restricted' | null {
  if (state.status === 'signedOut') return state.cause === 'expired' ? 'expired' : null;
  return state.status === 'signedIn' && getHomeArea(state.user) === 'restricted'
    ? 'restricted'
    : null;
}

/** Removes the reminders of everyone but the signed-in user, and reports an involuntary stop. */
export function useReminderCleanup(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { state } = useSessionContext();
  const isSessionKnown = state.status === 'signedIn' || state.status === 'signedOut';
  const stopCause = getStopCause(state);
  const userId = state.status === 'signedIn' && !stopCause ? state.user.id : null;

  const removeReminders = useCallback(async () => {
    if (!isSessionKnown) return;
    const cancelledReminders = await reminders.cancelOtherUsersReminders(userId);
    if (!stopCause) return;
    const content = {
      title: t('reminders.stopNotice.title'),
      body: t(`reminders.stopNotice.${stopCause}`),
    };
    const notices = planStopNotices(cancelledReminders, content, Date.now());
    await Promise.all(notices.map((notice) => reminders.scheduleReminder(notice)));
  }, [isSessionKnown, reminders, stopCause, t, userId]);

  // After a failure, the next return to the foreground retries.
  useResumeEffect(useCallback(() => void removeReminders().catch(noop), [removeReminders]));
}
