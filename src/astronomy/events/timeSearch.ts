import type { SlicedTask } from '../slices';
import type { TimeInterval } from '../twilight';

const TOLERANCE_MS = 1000;
const INVERSE_GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Golden-section search. `evaluate` must have a single minimum in the interval. */
export function* findMinimumTimeMs(
  evaluate: (timeMs: number) => number,
  interval: TimeInterval,
): SlicedTask<number> {
  // The bracket's ends swap roles as it shrinks: `innerMs` is always nearer to `nearMs`.
  let [farMs, nearMs] = [interval.startMs, interval.endMs];
  let innerMs = farMs + (nearMs - farMs) * INVERSE_GOLDEN_RATIO;
  let innerValue = evaluate(innerMs);
  while (Math.abs(nearMs - farMs) > TOLERANCE_MS) {
    yield;
    const probeMs = nearMs + (farMs - nearMs) * INVERSE_GOLDEN_RATIO;
    const probeValue = evaluate(probeMs);
    if (probeValue < innerValue) {
      [nearMs, innerMs, innerValue] = [innerMs, probeMs, probeValue];
    } else {
      [farMs, nearMs] = [nearMs, probeMs];
    }
  }
  return Math.round(innerMs);
}

/** Bisection: the instant nearest to `falseAtMs` for which `condition` still holds. */
export function* findBoundaryTimeMs(
  condition: (timeMs: number) => boolean,
  trueAtMs: number,
  falseAtMs: number,
): SlicedTask<number> {
  while (Math.abs(falseAtMs - trueAtMs) > TOLERANCE_MS) {
    yield;
    const middleMs = Math.round((trueAtMs + falseAtMs) / 2);
    if (condition(middleMs)) trueAtMs = middleMs;
    else falseAtMs = middleMs;
  }
  return trueAtMs;
}
