import type { SkyFrame } from '../../astronomy/frames';
import type { MovingObject } from '../../astronomy/movingObject';
import { computePositionInFrame, type SkyTarget } from '../../astronomy/objectPosition';
import {
  HUBBLE_NORAD_ID,
  SPACE_STATION_NORAD_ID,
  TIANGONG_NORAD_ID,
} from '../../astronomy/satellites/orbitalElements';
import { getSatelliteId } from '../../astronomy/satellites/satelliteNames';
import { isSpacecraftShown } from '../../astronomy/spacecraft';
import { ASTERISMS, getConstellation } from '../../catalog/constellations';
import { DEEP_SKY_OBJECTS } from '../../catalog/deepSky';
import {
  createKeyIndex,
  createQueryKey,
  findExactMatches,
  MAX_RESULT_COUNT,
  searchKeyIndex,
} from '../../catalog/keyIndex';
import { getElement } from '../../catalog/lookup';
import { searchObjects } from '../../catalog/objectSearch';
import { SOLAR_SYSTEM_BODIES } from '../../catalog/solarSystem';
import { getStar } from '../../catalog/stars';

const KIND_ALIASES = {
  satellite: ['Satellites', 'Uydular'],
  aircraft: ['Planes', 'Aircraft', 'Uçaklar'],
};
const SATELLITE_ALIASES: Record<string, string[]> = {
  [getSatelliteId(SPACE_STATION_NORAD_ID)]: [
    'ISS',
    'International Space Station',
    'Uluslararası Uzay İstasyonu',
  ],
  [getSatelliteId(HUBBLE_NORAD_ID)]: ['HST', 'Hubble'],
  [getSatelliteId(TIANGONG_NORAD_ID)]: ['CSS', 'Tiangong'],
};

/** Patterns and faint objects are suggested only well clear of the horizon. */
const MIN_SUGGESTED_ALTITUDE_DEG = 20;
const BRIGHT_STAR_COUNT = 20;
const FAMILIAR_CONSTELLATION_CODES = [
  'Ori',
  'Cru',
  'Sco',
  'UMa',
  'Cas',
  'Cyg',
  'Leo',
  'Sgr',
  'Peg',
];
const SHOWPIECE_CODES = ['M45', 'M42', 'M31', 'LMC', 'NGC5139', 'M7', 'M44', 'M13'];

/** Returns a search over the catalogue and `movingObjects`, whose names it indexes once. */
export function createTargetSearch(
  movingObjects: readonly MovingObject[],
): (query: string, timeMs: number) => SkyTarget[] {
  const liveIndex = createKeyIndex(
    movingObjects.map(({ id, kind, name }) => [
      name.en,
      name.tr,
      ...(SATELLITE_ALIASES[id] ?? []),
      ...KIND_ALIASES[kind],
    ]),
  );
  const toMovingObjects = (indexes: number[]): MovingObject[] =>
    indexes.map((index) => getElement(movingObjects, index));

  return (query, timeMs) => {
    const key = createQueryKey(query);
    if (!key) return [];
    const targets = new Set<SkyTarget>([
      ...toMovingObjects(findExactMatches(liveIndex, key)),
      ...searchObjects(query).filter(
        (object) => object.kind !== 'spacecraft' || isSpacecraftShown(object, timeMs),
      ),
      ...toMovingObjects(searchKeyIndex(liveIndex, key)),
    ]);
    return [...targets].slice(0, MAX_RESULT_COUNT);
  };
}

/** A mixed list of easy targets that are above the horizon in `frame`. */
export function listSuggestions(frame: SkyFrame): SkyTarget[] {
  function selectVisible(
    candidates: readonly SkyTarget[],
    maxCount: number,
    minAltitudeDeg = MIN_SUGGESTED_ALTITUDE_DEG,
  ): SkyTarget[] {
    return candidates
      .filter((target) => computePositionInFrame(target, frame).altitudeDeg > minAltitudeDeg)
      .slice(0, maxCount);
  }
  const nakedEyeBodies = SOLAR_SYSTEM_BODIES.filter(
    ({ id }) => !['sun', 'uranus', 'neptune'].includes(id),
  );
  const brightStars = Array.from({ length: BRIGHT_STAR_COUNT }, (_, starIndex) =>
    getStar(starIndex),
  );
  const constellations = FAMILIAR_CONSTELLATION_CODES.map(getConstellation);
  const showpieces = SHOWPIECE_CODES.flatMap((code) =>
    DEEP_SKY_OBJECTS.filter((object) => object.code === code),
  );

  return [
    ...selectVisible(nakedEyeBodies, nakedEyeBodies.length, 0),
    ...selectVisible(constellations, 2),
    ...selectVisible(showpieces, 2),
    ...selectVisible(brightStars, 3),
    ...selectVisible(ASTERISMS, 1),
  ];
}
