import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './src/testing/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
});
