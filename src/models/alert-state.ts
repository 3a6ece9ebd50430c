/** The display states of a safety result, worst first. `partial` is green with unchecked inputs. */
export const ALERT_STATES = ['red', 'orange', 'grey', 'partial', 'green'] as const;

export type AlertState = (typeof ALERT_STATES)[number];
