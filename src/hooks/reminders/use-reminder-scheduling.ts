import { focusManager } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import differenceBy from 'lodash/differenceBy';
import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLanguage } from '@/i18n';
import { planReminders, type PlanInput } from '@/models/reminders/plan';
import { MINUTE_MS } from '@/models/schedule';
import { useServices } from '@/providers/services-provider';

import { useSession, useUser } from '../use-session';
import { useHasSynced, useRecords, useStoredValue } from '../use-stored-data';
import { useReminderPermission } from './use-reminder-permission';
import { showsMedicineNamesKey } from './value-keys';

/** Keeps planning out of the frames that follow a tap, and merges the writes of one sync. */
const DEBOUNCE_MS = 300;

interface SchedulingOptions extends Pick<PlanInput, 'formatDoses' | 'renewalNotice'> {
  /** Called for the first of consecutive failures. Scheduling is retried each minute. */
  onError: () => void;
}

function useDeletedMedicationCancellation(): void {
  const { reminders } = useServices();
  const medications = useRecords('medications');
  const previousMedications = useRef(medications);

  useEffect(() => {
    for (const { id } of differenceBy(previousMedications.current, medications, 'id')) {
      // After a failure, the rescheduling that follows removes them.
      reminders.cancelReminders(id).catch(noop);
    }
    previousMedications.current = medications;
  }, [medications, reminders]);
}

/** Keeps the system's notifications equal to the plan for the signed-in patient. */
export function useReminderScheduling({ onError, ...text }: SchedulingOptions): void {
  const { reminders } = useServices();
  const { records } = useSession();
  const { id: userId } = useUser();
  const { language } = useLanguage();
  const { status } = useReminderPermission();
  const showsMedicineNames = useStoredValue(showsMedicineNamesKey);
  const hasSynced = useHasSynced();
  const hasFailed = useRef(false);
  useDeletedMedicationCancellation();

  const rescheduleReminders = useEffectEvent(async () => {
    const medications = records.listRecords('medications');
    // Before the first sync, an empty list means "not loaded", which must cancel nothing.
    if (!hasSynced && medications.length === 0) return;
    const logs = records.listRecords('doseLogs');
    try {
      await reminders.rescheduleReminders(
        planReminders({ userId, medications, logs, now: Date.now(), ...text }),
      );
      hasFailed.current = false;
    } catch {
      // Without the permission, iOS may refuse to schedule, and the banner already explains why.
      if (status !== 'granted') return;
      if (!hasFailed.current) onError();
      hasFailed.current = true;
    }
  });

  useEffect(() => {
    const debouncedReschedule = debounce(() => void rescheduleReminders(), DEBOUNCE_MS);
    function requestReschedule(): void {
      debouncedReschedule();
      // Timers do not run in the background.
      if (!focusManager.isFocused()) debouncedReschedule.flush();
    }

    const timer = setInterval(() => {
      if (hasFailed.current) requestReschedule();
    }, MINUTE_MS);

    const cleanups = [
      records.subscribe(requestReschedule),
      focusManager.subscribe(requestReschedule),
    ];
    requestReschedule();
    return () => {
      cleanups.forEach((unsubscribe) => unsubscribe());
      clearInterval(timer);
      debouncedReschedule.cancel();
    };
  }, [hasSynced, language, records, showsMedicineNames, status]);
}
