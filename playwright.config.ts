import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './tests/browser/support/globalSetup.ts',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'tests/browser/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
