import { maxBy } from 'es-toolkit';

import { computeBodyState } from '../../astronomy/bodies';
import { getAltitudeDeg } from '../../astronomy/directions';
import { computeSkyFrame } from '../../astronomy/frames';
import { getMoonPhaseName, type MoonPhaseName } from '../../astronomy/moonPhase';
import { computePositionInFrame, type ObjectPosition } from '../../astronomy/objectPosition';
import type { Observer } from '../../astronomy/observer';
import { writeFixedDirection } from '../../astronomy/starPositions';
import type { BodyId, SolarSystemBody, Star } from '../../catalog/skyObject';
import { SOLAR_SYSTEM_BODIES } from '../../catalog/solarSystem';
import { getStar } from '../../catalog/stars';

const NAKED_EYE_PLANET_IDS: readonly BodyId[] = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'];
const MINIMUM_PLANET_ALTITUDE_DEG = 5;
/** The star table is sorted by brightness; these are the stars of the first magnitude. */
const BRIGHT_STAR_COUNT = 21;
const NORTH_GALACTIC_POLE = { rightAscensionDeg: 192.859, declinationDeg: 27.128 };

export interface PositionedObject<Subject> {
  object: Subject;
  position: ObjectPosition;
}

/** What stood out in the sky of one moment. */
export interface NightSky {
  sun: PositionedObject<SolarSystemBody>;
  moon: PositionedObject<SolarSystemBody> & { phase: MoonPhaseName; illuminatedFraction: number };
  /** The brightest naked-eye planet that is clear of the horizon. */
  planet: PositionedObject<SolarSystemBody> | undefined;
  /** The highest star of the first magnitude. */
  star: PositionedObject<Star>;
  /** The altitude of the highest point of the galactic equator. */
  milkyWayAltitudeDeg: number;
}

export function computeNightSky(timeMs: number, observer: Observer): NightSky {
  const frame = computeSkyFrame(timeMs, observer);

  function locateBody(id: BodyId): PositionedObject<SolarSystemBody> {
    const object = SOLAR_SYSTEM_BODIES.find((body) => body.id === id);
    if (!object) throw new RangeError(`id must be a solar-system body, received "${id}"`);
    return { object, position: computePositionInFrame(object, frame) };
  }

  const [planet] = NAKED_EYE_PLANET_IDS.map(locateBody)
    .filter(({ position }) => position.altitudeDeg >= MINIMUM_PLANET_ALTITUDE_DEG)
    .sort((first, second) => Number(first.position.magnitude) - Number(second.position.magnitude));
  const brightStars = Array.from({ length: BRIGHT_STAR_COUNT }, (_, starIndex) =>
    getStar(starIndex),
  ).map((object) => ({ object, position: computePositionInFrame(object, frame) }));
  const star = maxBy(brightStars, ({ position }) => position.altitudeDeg)!;
  const galacticPole = writeFixedDirection([0, 0, 0], NORTH_GALACTIC_POLE, frame);

  return {
    sun: locateBody('sun'),
    moon: {
      ...locateBody('moon'),
      phase: getMoonPhaseName(timeMs),
      illuminatedFraction: computeBodyState('moon', frame).illuminatedFraction,
    },
    planet,
    star,
    milkyWayAltitudeDeg: 90 - Math.abs(getAltitudeDeg(galacticPole)),
  };
}
