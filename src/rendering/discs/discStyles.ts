import type { GalileanMoonId } from '../../astronomy/appearance';
import type { BodyId } from '../../astronomy/bodies';

interface DiscStyle {
  /** The enlarged radius is `radiusAtMaxZoom * (zoom / 16) ** zoomExponent` points. */
  radiusAtMaxZoom: number;
  zoomExponent: number;
  /** Polar over equatorial radius. */
  polarRatio: number;
  /** How far the body reaches, with its rings, in equatorial radii. */
  extent: number;
}

export const DISC_STYLES: Record<BodyId, DiscStyle> = {
  sun: { radiusAtMaxZoom: 104, zoomExponent: 0.74, polarRatio: 1, extent: 1 },
  moon: { radiusAtMaxZoom: 158, zoomExponent: 0.83, polarRatio: 1, extent: 1 },
  mercury: { radiusAtMaxZoom: 36, zoomExponent: 1.5, polarRatio: 1, extent: 1 },
  venus: { radiusAtMaxZoom: 52, zoomExponent: 1.5, polarRatio: 1, extent: 1 },
  mars: { radiusAtMaxZoom: 50, zoomExponent: 1.5, polarRatio: 0.994, extent: 1 },
  jupiter: { radiusAtMaxZoom: 92, zoomExponent: 1.5, polarRatio: 0.935, extent: 1 },
  saturn: { radiusAtMaxZoom: 61, zoomExponent: 1.5, polarRatio: 0.902, extent: 2.27 },
  uranus: { radiusAtMaxZoom: 26, zoomExponent: 1.5, polarRatio: 0.977, extent: 1 },
  neptune: { radiusAtMaxZoom: 22, zoomExponent: 1.5, polarRatio: 0.983, extent: 1 },
};

/** `radius` is in Jupiter radii. */
export const GALILEAN_MOON_STYLES: Record<
  GalileanMoonId,
  { radius: number; color: readonly [number, number, number] }
> = {
  io: { radius: 0.0255, color: [1, 0.93, 0.66] },
  europa: { radius: 0.0218, color: [0.98, 0.95, 0.88] },
  ganymede: { radius: 0.0368, color: [0.9, 0.86, 0.8] },
  callisto: { radius: 0.0337, color: [0.7, 0.67, 0.64] },
};
