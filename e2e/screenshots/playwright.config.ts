import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.ts',
  timeout: 600_000,
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(__dirname, '../..') })),
});
