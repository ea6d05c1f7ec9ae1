import { type BodyAppearance, computeBodyAppearance } from '../../astronomy/appearance';
import type { BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import type { SkyScene } from '../skyScene';

/** The fastest change, the Moon crossing the Sun, is a thousandth of a radius in this time. */
const DEFAULT_TTL_MS = 2000;
/** The terminator moves a quarter of a point at 16× in this time, and a penumbra does not yet show. */
const UNECLIPSED_MOON_TTL_MS = 10 * MINUTE_MS;

interface CachedAppearance {
  timeMs: number;
  observer: Observer;
  appearance: BodyAppearance;
}

const cache = new Map<BodyId, CachedAppearance>();

function getTtlMs({ id, earthShadow }: BodyAppearance): number {
  return id === 'moon' && !earthShadow ? UNECLIPSED_MOON_TTL_MS : DEFAULT_TTL_MS;
}

/** Computes a body's appearance only when the cached one is out of date. */
export function getAppearance(id: BodyId, { timeMs, observer }: SkyScene): BodyAppearance {
  let cached = cache.get(id);
  if (
    cached?.observer !== observer ||
    Math.abs(timeMs - cached.timeMs) > getTtlMs(cached.appearance)
  ) {
    cached = { timeMs, observer, appearance: computeBodyAppearance(id, timeMs, observer) };
    cache.set(id, cached);
  }
  return cached.appearance;
}
