import { useEffect, useEffectEvent } from 'react';

import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useServices } from '../../state/servicesContext';
import { useKeepAwake } from '../../state/useKeepAwake';
import { recordHeartbeat, recordReturn } from '../../storage/meteorRecording';
import type { MeteorLog } from '../../storage/meteorRepository';

import { isPaused } from './sessionTime';
import { useLogWriter } from './useMeteorLog';

const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Keeps the screen on during a session, and records that the counter is in use. When the counter
 * returns after an interruption, the time away becomes a break instead of a watch without meteors.
 */
export function useActivityTracking(log: MeteorLog | null): void {
  const { clock } = useServices();
  const writeLog = useLogWriter();
  const isTracking = useIsScreenVisible() && log !== null;
  useKeepAwake(isTracking);

  const recordActivity = useEffectEvent((record: typeof recordHeartbeat) => {
    if (!log || isPaused(log)) return;
    writeLog((storage) => record(storage, { sessionId: log.id, timeMs: clock.getTimeMs() }));
  });

  useEffect(() => {
    if (!isTracking) return undefined;
    recordActivity(recordReturn);
    const timer = setInterval(() => recordActivity(recordHeartbeat), HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTracking]);
}
