import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

const feedbackPlayers: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playFeedback(feedback) {
    // The call rejects on a device without a vibration motor, which must not fail the action.
    feedbackPlayers[feedback]().catch(noop);
  },
};
