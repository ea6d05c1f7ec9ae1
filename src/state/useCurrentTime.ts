import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../astronomy/units';

import { useServices } from './servicesContext';

const POLL_INTERVAL_MS = 250;

/** The clock rounded down to `stepMs`. Renders once a step, and after a jump of the clock. */
export function useCurrentTime(stepMs = MINUTE_MS): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, stepMs < MINUTE_MS ? POLL_INTERVAL_MS : 1000);
      return () => clearInterval(timer);
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getTimeMs() / stepMs) * stepMs);
}
