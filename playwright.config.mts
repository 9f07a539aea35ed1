import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/host/chromium';

// With APP_URL the tests use a server that is running already, such as `npm run dev`'s.
const { APP_URL, TEST_PORT = '8099', CI } = process.env;
const baseURL = APP_URL ?? `http://localhost:${TEST_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  tsconfig: './tsconfig.json',
  reporter: [['list'], ['json', { outputFile: 'test-results/browser.json' }]],
  forbidOnly: !!CI,
  fullyParallel: true,
  // They share one host, and a container may report far more cores than it has.
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  // Long enough for real recognition and printing on a slow, busy machine.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: APP_URL
    ? []
    : [{ command: 'npm run preview', env: { PORT: TEST_PORT }, url: baseURL, timeout: 900_000 }],
});
