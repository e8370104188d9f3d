import { defineConfig } from '@playwright/test';

import { findChromium } from '../chromium';

import { APP_URL, PORTS, SERVER_URL } from './addresses';

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');
databaseUrl.pathname = '/paraphe_e2e';

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../../test-results/e2e',
  workers: 1,
  // The first test also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    geolocation: { latitude: 48.54, longitude: 2.66, accuracy: 500 },
    permissions: ['geolocation', 'local-network-access'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    env: { ...PORTS, DEV_HOST: '127.0.0.1', DATABASE_URL: databaseUrl.href },
    url: `${SERVER_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
