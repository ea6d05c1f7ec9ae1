import type { Star } from '../../catalog/skyObject';
import { getStar } from '../../catalog/stars';
import { BODIES, type BodyState, computeBodyState } from '../bodies';
import { getAltitudeDeg, getAzimuthDeg, type HorizontalCoordinates } from '../directions';
import type { SkyFrame } from '../frames';
import { computeShowerRate } from '../meteors';
import { computePositionInFrame } from '../objectPosition';
import { toApparentAltitudeDeg } from '../refraction';
import { RADIANS_PER_DEGREE } from '../units';

import type { NightSample } from './nightSample';
import {
  computeAltitudeFactor,
  ECLIPSE_WEIGHT,
  isConspicuous,
  MOON_WEIGHT,
  scorePointSource,
  scoreShower,
} from './sightScore';

export type SightKind = 'planet' | 'moon' | 'eclipse' | 'shower' | 'station' | 'star';

/** Where an object is at one instant. `altitudeDeg` includes refraction. */
export interface SkyPoint extends HorizontalCoordinates {
  timeMs: number;
}

/** One visible object at one sampled instant. */
export interface Candidate extends SkyPoint {
  kind: SightKind;
  objectId: string;
  clearSkyScore: number;
  cloudFraction: number | null;
  /** The candidate with the greatest value is the peak of its window. */
  prominence: number;
}

/** Uranus and Neptune are never a magnitude brighter than the limit. */
const BRIGHT_PLANET_IDS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;

const MIN_ALTITUDE_DEG = 5;
const MIN_STAR_ALTITUDE_DEG = 15;

/** A weaker shower cannot be told from the sporadic background. */
export const MIN_SHOWER_HOURLY_RATE = 2;

/** Earth's equatorial radius, enlarged by 2% for the shadow of its atmosphere. */
const SHADOW_RADIUS_KM = 6378.14 * 1.02;

function locateBody({ direction }: BodyState): HorizontalCoordinates {
  return {
    azimuthDeg: getAzimuthDeg(direction),
    altitudeDeg: toApparentAltitudeDeg(getAltitudeDeg(direction)),
  };
}

/** Whether any part of the Moon is inside the cone of Earth's umbra. */
function isMoonInUmbra({ sun, moon }: NightSample): boolean {
  const coneSlope = (BODIES.sun.equatorialRadiusKm - SHADOW_RADIUS_KM) / sun.distanceKm;
  const umbraRadiusKm = SHADOW_RADIUS_KM - coneSlope * moon.distanceKm;
  const axisDistanceKm = moon.distanceKm * moon.phaseAngleDeg * RADIANS_PER_DEGREE;
  return axisDistanceKm < umbraRadiusKm + BODIES.moon.equatorialRadiusKm;
}

/** The planets, Moon, eclipse and showers that are visible in `sample`. */
export function findCandidates(sample: NightSample): Candidate[] {
  const { frame, moon, limitingMagnitude, cloudFraction } = sample;
  const candidates: Candidate[] = [];
  const addCandidate = (
    kind: SightKind,
    objectId: string,
    { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
    clearSkyScore: number,
    prominence = altitudeDeg,
  ): void => {
    if (altitudeDeg < MIN_ALTITUDE_DEG) return;
    candidates.push({
      kind,
      objectId,
      timeMs: frame.timeMs,
      azimuthDeg,
      altitudeDeg,
      clearSkyScore,
      cloudFraction,
      prominence,
    });
  };

  for (const planetId of BRIGHT_PLANET_IDS) {
    const planet = computeBodyState(planetId, frame);
    const position = locateBody(planet);
    if (isConspicuous(planet.magnitude, position.altitudeDeg, limitingMagnitude)) {
      addCandidate(
        'planet',
        planetId,
        position,
        scorePointSource(planet.magnitude, position.altitudeDeg),
      );
    }
  }

  const moonPosition = locateBody(moon);
  const moonAltitudeFactor = computeAltitudeFactor(moonPosition.altitudeDeg);
  addCandidate('moon', 'moon', moonPosition, MOON_WEIGHT * moonAltitudeFactor);
  if (isMoonInUmbra(sample)) {
    addCandidate(
      'eclipse',
      'moon',
      moonPosition,
      ECLIPSE_WEIGHT * moonAltitudeFactor,
      -moon.phaseAngleDeg,
    );
  }

  for (const activity of sample.showers) {
    const hourlyRate = computeShowerRate(activity, limitingMagnitude);
    if (hourlyRate >= MIN_SHOWER_HOURLY_RATE) {
      addCandidate('shower', activity.shower.id, activity, scoreShower(hourlyRate), hourlyRate);
    }
  }
  return candidates;
}

/** The brightest star that is well above the horizon in `frame`. */
export function findBrightestStar(frame: SkyFrame): Star {
  for (let starIndex = 0; ; starIndex++) {
    const star = getStar(starIndex);
    if (computePositionInFrame(star, frame).altitudeDeg >= MIN_STAR_ALTITUDE_DEG) return star;
  }
}

/** `star` as a candidate, or none while it is too low. */
export function findStarCandidates(star: Star, { frame, cloudFraction }: NightSample): Candidate[] {
  const { azimuthDeg, altitudeDeg } = computePositionInFrame(star, frame);
  if (altitudeDeg < MIN_ALTITUDE_DEG) return [];
  const clearSkyScore = scorePointSource(star.magnitude, altitudeDeg);
  return [
    {
      kind: 'star',
      objectId: star.id,
      timeMs: frame.timeMs,
      azimuthDeg,
      altitudeDeg,
      clearSkyScore,
      cloudFraction,
      prominence: altitudeDeg,
    },
  ];
}
