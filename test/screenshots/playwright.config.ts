import { defineConfig } from '@playwright/test';

import { findChromium } from '../chromium';

const PORT = 8183;

export default defineConfig({
  testMatch: '*.scenarios.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  reporter: 'list',
  projects: [
    { name: 'fr', use: { locale: 'fr-FR' } },
    { name: 'en', use: { locale: 'en-GB' } },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo start test/screenshots/preview --localhost --no-dev --port ${PORT}`,
    cwd: '../..',
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    url: `http://localhost:${PORT}/status`,
    reuseExistingServer: true,
  },
});
