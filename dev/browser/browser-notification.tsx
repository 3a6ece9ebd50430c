import maxBy from 'lodash/maxBy';
import { useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';

import { REMINDER_ACTIONS } from '@/models/reminders/reminder';
import { colors } from '@/ui/tokens';

import type { BrowserNotificationCenter } from './browser-notification-center';

/** Draws the latest delivered notification over the app, as a phone does. */
export function BrowserNotification({
  center,
}: {
  center: BrowserNotificationCenter;
}): ReactElement | null {
  const { delivered, labels } = useSyncExternalStore(center.subscribe, () => center.getState());
  const reminder = maxBy(delivered, 'time');
  if (!reminder) return null;

  return (
    <section aria-label="Notification" style={styles.notification}>
      <div style={styles.row}>
        <button
          style={styles.content}
          onClick={() => center.sendResponse({ action: 'opened', reminder })}
        >
          <strong>{reminder.title}</strong>
          <div>{reminder.body}</div>
        </button>
        <button
          aria-label="Dismiss"
          style={styles.dismiss}
          onClick={() => void center.dismissNotification(reminder.id)}
        >
          ×
        </button>
      </div>
      {reminder.doses.length > 0 && (
        <div style={styles.row}>
          {REMINDER_ACTIONS.map((action) => (
            <button
              key={action}
              style={styles.action}
              onClick={() => center.sendResponse({ action, reminder })}
            >
              {labels?.actions[action]}
            </button>
          ))}
        </div>
      )}
    </section>
  );
}

const button: CSSProperties = {
  minHeight: 44,
  border: 0,
  background: 'none',
  color: colors.textInverse,
  font: '15px/1.5 system-ui, sans-serif',
  cursor: 'pointer',
};

const styles = {
  notification: {
    position: 'fixed',
    top: 8,
    insetInline: 8,
    maxWidth: 420,
    marginInline: 'auto',
    borderRadius: 20,
    background: colors.text,
    boxShadow: '0 8px 24px #0005',
  },
  row: { display: 'flex', alignItems: 'flex-start' },
  content: { ...button, flex: 1, padding: '12px 16px', textAlign: 'start' },
  dismiss: { ...button, width: 44, fontSize: 20 },
  action: { ...button, flex: 1, borderTop: '1px solid #fff3', color: colors.brandLight },
} satisfies Record<string, CSSProperties>;
