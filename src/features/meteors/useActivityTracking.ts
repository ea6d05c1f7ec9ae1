import { useEffect, useEffectEvent } from 'react';

import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useServices } from '../../state/servicesContext';
import { useKeepAwake } from '../../state/useKeepAwake';
import { type MeteorLog, startBreak, updateSession } from '../../storage/meteorRepository';

import { isInterrupted, isPaused } from './sessionTime';
import { useLogWriter } from './useMeteorLog';

const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Keeps the screen on during a session, and records that the counter is in use. When the counter
 * returns after an interruption, the time away becomes a break instead of a watch without meteors.
 */
export function useActivityTracking(log: MeteorLog | null): void {
  const { clock, system } = useServices();
  const writeLog = useLogWriter();
  const isVisible = useIsScreenVisible();
  const isTracking = isVisible && log !== null;
  useKeepAwake(isTracking);

  const pauseIfInterrupted = useEffectEvent(() => {
    if (!log || !isInterrupted(log, clock.getTimeMs())) return;
    const sessionBreak = {
      id: system.createUuid(),
      sessionId: log.id,
      startedAtMs: log.lastActiveAtMs,
    };
    writeLog((storage) => startBreak(storage, sessionBreak));
  });

  const recordActivity = useEffectEvent(() => {
    if (!log || isPaused(log)) return;
    writeLog((storage) => updateSession(storage, log.id, { lastActiveAtMs: clock.getTimeMs() }));
  });

  useEffect(() => {
    if (!isTracking) return undefined;
    pauseIfInterrupted();
    const timer = setInterval(() => recordActivity(), HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTracking]);
}
