import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/chromium.js';

const port = process.env.E2E_PORT ?? '4100';
const runningDemo = process.env.PAYABLES_URL;
const baseURL = runningDemo ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${new URL(baseURL).port}`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: runningDemo
    ? undefined
    : {
        command: 'node scripts/throwaway-demo.js demo',
        env: { PORT: port },
        url: `${baseURL}/api/health`,
        timeout: 120_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
      },
});
