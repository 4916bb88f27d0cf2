import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../../test-results',
  webServer: { ...baseConfig.webServer, command: 'npm run dev -- --port 8200', cwd: '../../..' },
});
