import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/browser';

const SCREENSHOT_PROJECT = { testMatch: '**/*.screens.ts', timeout: 300_000 };
const deviceScaleFactor = process.env.SCREENSHOT_DRAFT ? 1 : 2;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screens-390', ...SCREENSHOT_PROJECT, use: { deviceScaleFactor } },
    {
      name: 'screens-320',
      ...SCREENSHOT_PROJECT,
      use: { deviceScaleFactor, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT} --database kinweek_e2e_${API_PORT} --reset`,
      cwd: '../server',
      url: `${API_URL}/ready`,
      env: { TZ: 'Europe/Berlin' },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run export:preview && serve --single --no-clipboard --no-compression --listen tcp://localhost:${PREVIEW_PORT} dev/dist`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
