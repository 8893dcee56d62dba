import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { APP_URL } from './e2e/support/addresses';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const SCREENSHOT_FILES = '*.screens.ts';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: PHONE },
    {
      name: 'en-390',
      testMatch: SCREENSHOT_FILES,
      use: { ...PHONE, deviceScaleFactor: 1.5 },
      metadata: { checksAccessibility: true },
    },
    {
      name: 'fr-320',
      testMatch: SCREENSHOT_FILES,
      use: { viewport: { width: 320, height: 640 }, locale: 'fr-FR', deviceScaleFactor: 1.5 },
    },
  ],
});
