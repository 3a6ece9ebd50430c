import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { parseDateString, parseTimeString } from '@/models/date-strings';
import type { Direction } from '@/models/language';
import type { PickerProps } from '@/services/date-time-picker';
import type { LayoutDirection } from '@/services/layout-direction';
import type { NetworkState } from '@/services/network-state';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';

import { createFakeReminders } from './reminders';

export interface FakeNetworkState extends NetworkState {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeNetworkState(isInitiallyOnline = true): FakeNetworkState {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;

  return {
    getIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();

  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeLayoutDirection(direction: Direction = 'ltr'): LayoutDirection {
  return {
    getDirection: () => direction,
    applyDirection: jest.fn(),
    restartApp: jest.fn(async () => undefined),
  };
}

/** A dialog picker that confirms the "YYYY-MM-DD" or "HH:mm" entered in `picker-input`. */
function FakePicker({ mode, onChange }: PickerProps): ReactElement {
  const parseValue = mode === 'date' ? parseDateString : parseTimeString;
  return <TextInput testID="picker-input" onChangeText={(text) => onChange(parseValue(text))} />;
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    dateTimePicker: { presentation: 'dialog', Picker: FakePicker },
    documentViewer: { openDocument: jest.fn(async () => undefined) },
    haptics: { playFeedback: jest.fn() },
    layoutDirection: createFakeLayoutDirection(),
    networkState: createFakeNetworkState(),
    reminders: createFakeReminders(),
    secureStorage: createFakeSecureStorage(),
    timeZone: { hasChanged: () => false },
    ...overrides,
  };
}
