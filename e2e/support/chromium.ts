import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Chromium from `CHROMIUM_PATH` or the `PATH`, with any extra `CHROMIUM_ARGUMENTS`. */
export function getChromiumOptions(): LaunchOptions {
  const { CHROMIUM_PATH, CHROMIUM_ARGUMENTS } = process.env;
  return {
    executablePath:
      CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: CHROMIUM_ARGUMENTS?.split(' '),
  };
}
