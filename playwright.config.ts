import { defineConfig } from '@playwright/test';

import { APP_URL } from './dev/backend/addresses';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e' },
    { name: 'interop', testDir: '__tests__/interop' },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
