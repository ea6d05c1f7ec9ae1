import { useEffect, useEffectEvent } from 'react';

import { HOUR_MS } from '../../astronomy/units';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useServices } from '../../state/servicesContext';
import { useKeepAwake } from '../../state/useKeepAwake';
import { type MeteorLog, startBreak, updateSession } from '../../storage/meteorRepository';

import { isInterrupted, isPaused } from './sessionTime';
import { useLogWriter } from './useMeteorLog';

const HEARTBEAT_INTERVAL_MS = 10_000;

/** A forward jump of the phone's clock by more than this becomes a break. */
const MAX_CLOCK_JUMP_MS = 2 * HOUR_MS;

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

  function pauseFrom(sessionId: string, startedAtMs: number): void {
    writeLog((storage) => startBreak(storage, { id: system.createUuid(), sessionId, startedAtMs }));
  }

  const pauseIfInterrupted = useEffectEvent(() => {
    if (log && isInterrupted(log, clock.getTimeMs())) pauseFrom(log.id, log.lastActiveAtMs);
  });

  const recordActivity = useEffectEvent((previousMs: number, nowMs: number) => {
    if (!log || isPaused(log)) return;
    if (nowMs - previousMs > MAX_CLOCK_JUMP_MS) pauseFrom(log.id, previousMs);
    else writeLog((storage) => updateSession(storage, log.id, { lastActiveAtMs: nowMs }));
  });

  useEffect(() => {
    if (!isTracking) return undefined;
    pauseIfInterrupted();
    let previousMs = clock.getTimeMs();
    const timer = setInterval(() => {
      const nowMs = clock.getTimeMs();
      recordActivity(previousMs, nowMs);
      previousMs = nowMs;
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isTracking]);
}
