import { delay } from 'es-toolkit';

import type { GlSetup } from '../rendering/gl/glSetup';

import { type AppStateMonitor, waitUntilActive } from './appState';

/**
 * Runs one step of `setup` in each task, and none while the app is inactive: iOS stalls a blocking
 * GL call until it is active again. Rejects, before the next step, once `signal` has aborted.
 */
export async function runGlSetup<Result>(
  setup: GlSetup<Result>,
  appState: AppStateMonitor,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await waitUntilActive(appState);
    if (signal?.aborted) throw new Error('The GL set-up was aborted.');
    const step = setup.next();
    if (step.done) return step.value;
    await delay(0);
  }
}
