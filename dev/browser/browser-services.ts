import noop from 'lodash/noop';

import type { NetworkState } from '@/services/network-state';
import type { NotificationCenter } from '@/services/reminders/notification-center';
import { createReminders } from '@/services/reminders/reminders';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';

import { createBrowserLayoutDirection } from './browser-layout-direction';
import { BrowserPicker } from './browser-picker';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`dev.secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`dev.secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`dev.secure.${key}`),
};

const networkState: NetworkState = {
  getIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export function createBrowserServices(
  apiUrl: string,
  notificationCenter: NotificationCenter,
): Services {
  return {
    apiUrl,
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
    documentViewer: { openDocument: async (url) => void window.open(url, '_blank', 'noopener') },
    haptics: { playFeedback: noop },
    layoutDirection: createBrowserLayoutDirection(),
    networkState,
    reminders: createReminders(notificationCenter),
    secureStorage,
    timeZone: { hasChanged: () => localStorage.getItem('dev.hasTimeZoneChanged') === 'true' },
  };
}
