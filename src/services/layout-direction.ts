import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '@/models/language';

export interface LayoutDirection {
  /** Returns the direction of the running app, which only a restart changes. */
  getDirection(): Direction;
  /** Sets the direction for the next start. */
  applyDirection(direction: Direction): void;
  restartApp(): Promise<void>;
}

export const deviceLayoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  applyDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  restartApp: () => reloadAppAsync(),
};
