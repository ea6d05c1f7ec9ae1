import { MINUTE_MS } from './units';

/** How long a shared moment is live after it starts. */
export const MOMENT_DURATION_MS = 15 * MINUTE_MS;

export type MomentPhase = 'scheduled' | 'live' | 'done';

export interface CountdownPart {
  unit: 'days' | 'hours' | 'minutes' | 'seconds';
  amount: number;
}

export function getMomentPhase(startsAtMs: number, nowMs: number): MomentPhase {
  if (nowMs < startsAtMs) return 'scheduled';
  return nowMs < startsAtMs + MOMENT_DURATION_MS ? 'live' : 'done';
}

/** The two largest units of `remainingMs`, which is rounded up to a second; at least minutes and seconds. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const parts: CountdownPart[] = [
    { unit: 'days', amount: Math.floor(totalSeconds / 86_400) },
    { unit: 'hours', amount: Math.floor(totalSeconds / 3600) % 24 },
    { unit: 'minutes', amount: Math.floor(totalSeconds / 60) % 60 },
    { unit: 'seconds', amount: totalSeconds % 60 },
  ];
  const firstIndex = parts.findIndex(({ unit, amount }) => amount > 0 || unit === 'minutes');
  return parts.slice(firstIndex, firstIndex + 2);
}
