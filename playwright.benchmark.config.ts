import { defineConfig } from '@playwright/test';

import { baseConfig } from './test/e2e/support/base-config';

export default defineConfig(baseConfig, {
  testDir: 'test/benchmarks',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/benchmarks',
  timeout: 600_000,
  workers: 1,
  use: { trace: 'off' },
});
