import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/server/chromium';

const port = process.env.PORT ?? '8181';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
