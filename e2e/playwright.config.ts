import { defineConfig } from '@playwright/test';
import { LIGHT_BROWSER } from './support/chromium.mjs';

export default defineConfig({
  testMatch: process.env.BENCH ? 'bench/*.bench.ts' : '*.spec.ts',
  globalSetup: '../server/test/support/buildFirst.ts',
  outputDir: 'test-results',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: LIGHT_BROWSER,
  },
});
