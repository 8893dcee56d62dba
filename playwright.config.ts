import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL } from './e2e/support/addresses';
import { PYTHON_PATH } from './scripts/python';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const DESKTOP = { viewport: { width: 1440, height: 900 }, locale: 'en-GB' };
const SCREENSHOT_FILES = '*.screens.ts';

// Only the app and the API resolve, which also stops Chromium's own background requests.
const hostExclusions = [APP_URL, API_URL].map((url) => `EXCLUDE ${new URL(url).hostname}`);
const CHROMIUM_ARGUMENTS = [
  `--host-resolver-rules=MAP * ~NOTFOUND, ${hostExclusions.join(', ')}`,
  '--no-proxy-server',
  '--disable-domain-reliability',
  '--no-pings',
];

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

const WEB_SERVERS = [
  {
    command: `${PYTHON_PATH} -m dev.server.end_to_end ${new URL(API_URL).port}`,
    url: `${API_URL}/api/v1/health/ready`,
    timeout: 180_000,
  },
  {
    command: `expo export --platform web --output-dir .data/web dev && sirv dev/.data/web --single --quiet --port ${new URL(APP_URL).port}`,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    url: APP_URL,
    timeout: 600_000,
  },
];

export default defineConfig({
  webServer: process.env.E2E_APP_URL ? [] : WEB_SERVERS,
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    launchOptions: { executablePath: chromiumPath, args: CHROMIUM_ARGUMENTS },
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
    {
      name: 'desktop',
      testMatch: 'desktop.captures.ts',
      use: DESKTOP,
      metadata: { checksAccessibility: true },
    },
  ],
});
