import { MOMENT_MAX_LEAD_MS } from '../../api/sharingSchemas';
import { type LocalDateTime, type Occurrence, resolveLocalTime } from '../../astronomy/timeZones';

export interface MomentTime {
  startsAtMs: number;
  problem: 'past' | 'tooFar' | 'gap' | 'overlap' | null;
  isRepeatedReading: boolean;
}

export function resolveMomentTime(
  local: LocalDateTime,
  occurrence: Occurrence | null,
  timeZone: string,
  nowMs: number,
): MomentTime {
  const resolved = resolveLocalTime(local, timeZone);
  const isRepeatedReading = resolved.kind === 'overlap';
  const startsAtMs =
    isRepeatedReading && occurrence === 'second' ? resolved.alternativeTimeMs : resolved.timeMs;

  function findProblem(): MomentTime['problem'] {
    if (resolved.kind === 'gap') return 'gap';
    if (isRepeatedReading && occurrence === null) return 'overlap';
    if (startsAtMs <= nowMs) return 'past';
    return startsAtMs > nowMs + MOMENT_MAX_LEAD_MS ? 'tooFar' : null;
  }
  return { startsAtMs, problem: findProblem(), isRepeatedReading };
}
