import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/vite/chromium.mjs';
import {
  EXTERNAL_PREVIEW_URL,
  OUTPUT_DIRECTORY,
  TIME_ZONE,
  VIEWPORT,
} from './e2e/support/settings';
import { PREVIEW_URL, webServers } from './e2e/support/webServers';

// Test data is built in Node and must have the browser's local dates.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${OUTPUT_DIRECTORY}/test-results`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: EXTERNAL_PREVIEW_URL ?? PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    viewport: VIEWPORT,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testIgnore: 'e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: EXTERNAL_PREVIEW_URL ? [] : webServers,
});
