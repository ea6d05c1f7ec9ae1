import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Chromium from `CHROMIUM_PATH` or the `PATH`, with any extra `CHROMIUM_ARGUMENTS`. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: process.env.CHROMIUM_ARGUMENTS?.split(' '),
  };
}
