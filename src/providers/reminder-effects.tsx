import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFirstPermissionRequest } from '@/hooks/reminders/use-first-permission-request';
import { useReminderCleanup } from '@/hooks/reminders/use-reminder-cleanup';
import { useReminderScheduling } from '@/hooks/reminders/use-reminder-scheduling';
import { getHomeArea } from '@/models/home-area';
import { useToast } from '@/ui/components';
import { useReminderResponses } from '@/ui/reminders/use-reminder-responses';
import { useReminderText } from '@/ui/reminders/use-reminder-text';

import { useServices } from './services-provider';
import { useSessionContext } from './session-provider';

function PatientReminderEffects(): null {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showToast } = useToast();
  const formatDoses = useReminderText();

  useEffect(() => {
    const labels = {
      channelName: t('reminders.channelName'),
      actions: t('reminders.action', { returnObjects: true }),
    };
    reminders.setLabels(labels).catch(() => showToast({ message: t('reminders.scheduleFailed') }));
  }, [reminders, showToast, t]);

  useFirstPermissionRequest();
  useReminderScheduling({
    formatDoses,
    renewalNotice: t('reminders.renewalNotice', { returnObjects: true }),
    onError: () => showToast({ message: t('reminders.scheduleFailed') }),
  });
  return null;
}

/** The background work of reminders, whether or not a user is signed in. */
export function ReminderEffects(): ReactElement | null {
  const { state } = useSessionContext();
  useReminderCleanup();
  useReminderResponses();

  if (state.status !== 'signedIn' || getHomeArea(state.user) !== 'patient') return null;
  return <PatientReminderEffects key={state.user.id} />;
}
