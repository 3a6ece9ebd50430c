import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const apiPort = process.env.E2E_API_PORT ?? '8100';
const webPort = process.env.E2E_WEB_PORT ?? '8181';

export const API_URL = `http://127.0.0.1:${apiPort}`;
const WEB_URL = `http://127.0.0.1:${webPort}`;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));

  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const baseConfig: PlaywrightTestConfig = {
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    trace: 'retain-on-failure',
    // The dev entry reads the API port from here, so an export does not depend on the port.
    storageState: {
      cookies: [],
      origins: [{ origin: WEB_URL, localStorage: [{ name: 'dev.apiPort', value: apiPort }] }],
    },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: 'poetry -C server run python -m dev --e2e',
      env: { API_PORT: apiPort },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      name: 'Web',
      command: `serve dev/dist --single --no-clipboard --no-request-logging --no-port-switching --listen tcp://127.0.0.1:${webPort}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: WEB_URL,
    },
  ],
};
