import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app-root';
import { createDeviceServices } from '@/services/services';

import { BrowserFrame } from './browser/browser-frame';
import { BrowserNotification } from './browser/browser-notification';
import { BrowserNotificationCenter } from './browser/browser-notification-center';
import { createBrowserServices } from './browser/browser-services';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

function createPhoneRoot(): () => ReactElement {
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const services = createDeviceServices(`http://${hostname}:${apiPort}`);

  return function PhoneRoot() {
    return <App services={services} />;
  };
}

function createBrowserRoot(): () => ReactElement {
  // Playwright sets the port in localStorage, so that one export works with any API port.
  const port = localStorage.getItem('dev.apiPort') ?? apiPort;
  const notificationCenter = new BrowserNotificationCenter();
  const services = createBrowserServices(`http://${location.hostname}:${port}`, notificationCenter);

  return function BrowserRoot() {
    return (
      <BrowserFrame direction={services.layoutDirection.getDirection()}>
        <App services={services} />
        <BrowserNotification center={notificationCenter} />
      </BrowserFrame>
    );
  };
}

registerRootComponent(Platform.OS === 'web' ? createBrowserRoot() : createPhoneRoot());
