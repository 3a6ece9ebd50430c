import { I18nManager } from 'react-native';

import type { Direction } from '@/models/language';
import type { LayoutDirection } from '@/services/layout-direction';

const STORAGE_KEY = 'dev.layoutDirection';

function readDirection(): Direction {
  const storedDirection = localStorage.getItem(STORAGE_KEY);
  if (storedDirection === 'rtl' || storedDirection === 'ltr') return storedDirection;
  return navigator.language.startsWith('ar') ? 'rtl' : 'ltr';
}

/** As on a phone, the direction follows the system language and changes only at a restart. */
export function createBrowserLayoutDirection(): LayoutDirection {
  const direction = readDirection();

  // Modals render outside the app's root element, and the carousel reads `I18nManager.isRTL`.
  document.documentElement.dir = direction;
  I18nManager.isRTL = direction === 'rtl';

  return {
    getDirection: () => direction,
    applyDirection: (nextDirection) => localStorage.setItem(STORAGE_KEY, nextDirection),
    async restartApp() {
      localStorage.removeItem('dev.hasTimeZoneChanged');
      location.reload();
    },
  };
}
