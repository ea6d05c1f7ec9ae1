import { ASTERISMS, CONSTELLATIONS } from './constellations';
import { DEEP_SKY_OBJECTS } from './deepSky';
import { INVISIBLE_OBJECTS, SPACECRAFT } from './invisibleLayer';
import { METEOR_SHOWERS } from './showers';
import type { SkyObject } from './skyObject';
import { GALILEAN_MOONS, SOLAR_SYSTEM_BODIES } from './solarSystem';
import { getStarByHip } from './stars';

/** Every catalogue object that is not a star. */
export const NON_STELLAR_OBJECTS: readonly SkyObject[] = [
  ...SOLAR_SYSTEM_BODIES,
  ...GALILEAN_MOONS,
  ...CONSTELLATIONS,
  ...ASTERISMS,
  ...DEEP_SKY_OBJECTS,
  ...SPACECRAFT,
  ...INVISIBLE_OBJECTS,
  ...METEOR_SHOWERS,
];

const objectsById = new Map(NON_STELLAR_OBJECTS.map((object) => [object.id, object]));

/** Returns undefined for an unknown `id`, which includes those of satellites and aircraft. */
export function getSkyObject(id: string): SkyObject | undefined {
  const hip = /^hip-([1-9]\d*)$/.exec(id)?.[1];
  return hip ? getStarByHip(Number(hip)) : objectsById.get(id);
}
