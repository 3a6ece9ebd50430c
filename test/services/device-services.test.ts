import { getCalendars } from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { notificationAsync } from 'expo-haptics';
import { I18nManager } from 'react-native';

import { getConfiguredApiUrl } from '@/services/api-url';
import { createDeviceServices } from '@/services/services';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Riyadh' }]),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const services = createDeviceServices('https://api.test');

test('a build without an API URL fails with the name of the variable', () => {
  expect(getConfiguredApiUrl).toThrow('API_URL');
});

test('a secret stays on this device and is readable while it is locked', async () => {
  await services.secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a document opens in the in-app browser', async () => {
  await services.documentViewer.openDocument('https://api.test/guide.pdf');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.test/guide.pdf', expect.anything());
});

test('success feedback plays the success pattern', () => {
  services.haptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('left to right overrides an Arabic system language', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  services.layoutDirection.applyDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('right to left overrides an English system language', () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  services.layoutDirection.applyDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
});

test('an unknown network state counts as online', async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({});

  expect(await services.networkState.getIsOnline()).toBe(true);
});

test('a subscriber is told when the connection is lost', () => {
  const listener = jest.fn();
  services.networkState.subscribe(listener);

  jest.mocked(Network.addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test.each([
  ['Asia/Riyadh', false],
  ['Europe/London', true],
])('after a start in Asia/Riyadh, %s reports a time zone change: %s', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], timeZone }]);

  expect(services.timeZone.hasChanged()).toBe(expected);
});
