import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useSession } from '../use-session';
import { useNeedsReminders } from './use-needs-reminders';
import { useReminderPermission } from './use-reminder-permission';
import { hasRequestedPermissionKey } from './value-keys';

/** Shows the permission dialog once, when this device first holds a scheduled medication. */
export function useFirstPermissionRequest(): void {
  const { values } = useSession();
  const { status, requestPermission } = useReminderPermission();
  const shouldRequest = useNeedsReminders() && status === 'requestable';

  useEffect(() => {
    // Android stays requestable after one refusal, and treats a second refusal as final.
    if (!shouldRequest || values.getValue(hasRequestedPermissionKey)) return;
    // After a failure, the banner on Today offers the dialog.
    Promise.all([values.setValue(hasRequestedPermissionKey, true), requestPermission()]).catch(
      noop,
    );
  }, [requestPermission, shouldRequest, values]);
}
