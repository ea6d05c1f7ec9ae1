import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';
import { getChromiumOptions } from './e2e/support/chromium';

const BUILD_TIMEOUT_MS = 15 * 60_000;

const backend = {
  command: 'tsx e2e/support/startServer.ts',
  env: { PORT: String(SERVER_PORT) },
  url: `${SERVER_URL}/health`,
  // SIGTERM lets the server drop its temporary database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

const builtPreview = {
  command: 'npm run build:preview && tsx e2e/support/servePreview.ts',
  port: PREVIEW_PORT,
  timeout: BUILD_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // The tests share the server's clock, and software GL takes every core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    launchOptions: getChromiumOptions(),
  },
  webServer: process.env.PREVIEW_URL ? [backend] : [backend, builtPreview],
});
