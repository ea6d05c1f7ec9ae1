export const FADE_DURATION_MS = 240;

/** A still picture has no next frame, and owes nothing to the one before. */
export const STILL_FADE_STEP = Infinity;

/** Moves `value` toward `target` by at most `step`. */
export function stepToward(value: number, target: number, step: number): number {
  return value < target ? Math.min(value + step, target) : Math.max(value - step, target);
}
