import { getCalendars } from 'expo-localization';

export interface TimeZone {
  /**
   * True if the phone has left the time zone that the app started in. Hermes caches that zone and
   * React Native never resets the cache, so every `Date` uses it until the app restarts.
   */
  hasChanged: () => boolean;
}

export function createDeviceTimeZone(): TimeZone {
  const initialName = getCalendars()[0].timeZone;
  return { hasChanged: () => getCalendars()[0].timeZone !== initialName };
}
