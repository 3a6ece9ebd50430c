import { defineConfig } from '@playwright/test';

import { baseConfig } from './test/e2e/support/base-config';

const locales = { en: 'en-US', ar: 'ar-SA' };
const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'test/screenshots',
  outputDir: 'test-results/screenshots',
  projects: Object.entries(locales).flatMap(([language, locale]) =>
    viewports.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
