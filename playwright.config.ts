import { defineConfig } from '@playwright/test';

import { baseConfig } from './test/e2e/support/base-config';

export default defineConfig(baseConfig, { testDir: 'test/e2e', outputDir: 'test-results/e2e' });
