import { deviceDateTimePicker, type DateTimePicker } from './date-time-picker';
import { deviceDocumentViewer, type DocumentViewer } from './document-viewer';
import { deviceHaptics, type Haptics } from './haptics';
import { deviceLayoutDirection, type LayoutDirection } from './layout-direction';
import { deviceNetworkState, type NetworkState } from './network-state';
import { createDeviceNotificationCenter } from './reminders/device-notification-center';
import { createReminders, type Reminders } from './reminders/reminders';
import { deviceSecureStorage, type SecureStorage } from './secure-storage';
import { createDeviceTimeZone, type TimeZone } from './time-zone';

/** Everything that the app needs from its environment. The entry point provides it. */
export interface Services {
  apiUrl: string;
  dateTimePicker: DateTimePicker;
  documentViewer: DocumentViewer;
  haptics: Haptics;
  layoutDirection: LayoutDirection;
  networkState: NetworkState;
  reminders: Reminders;
  secureStorage: SecureStorage;
  timeZone: TimeZone;
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    dateTimePicker: deviceDateTimePicker,
    documentViewer: deviceDocumentViewer,
    haptics: deviceHaptics,
    layoutDirection: deviceLayoutDirection,
    networkState: deviceNetworkState,
    reminders: createReminders(createDeviceNotificationCenter()),
    secureStorage: deviceSecureStorage,
    timeZone: createDeviceTimeZone(),
  };
}
