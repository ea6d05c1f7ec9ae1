import { vec3 } from 'gl-matrix';

import type { Star } from '../../catalog/skyObject';
import { getStar } from '../../catalog/stars';
import { computeBodyState, type Ephemeris } from '../bodies';
import type { HorizontalCoordinates } from '../directions';
import { computeEclipsePhase } from '../events/eclipsePhase';
import { rotateEnuToJ2000, type SkyFrame } from '../frames';
import { computeShowerRate } from '../meteors';
import { computePositionInFrame } from '../objectPosition';
import { toApparentHorizontal } from '../refraction';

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

/** No umbral eclipse occurs at a greater phase angle, which saves computing the shadow. */
const MAX_ECLIPSE_PHASE_ANGLE_DEG = 1.2;

/** A planet's state without Earth's rotation. It drifts by under 0.1 degrees in an hour. */
export interface PlanetSnapshot {
  id: string;
  magnitude: number;
  j2000Direction: vec3;
}

export function computePlanetSnapshots(frame: SkyFrame, ephemeris?: Ephemeris): PlanetSnapshot[] {
  return BRIGHT_PLANET_IDS.map((id) => {
    const { magnitude, direction } = computeBodyState(id, frame, ephemeris);
    return { id, magnitude, j2000Direction: rotateEnuToJ2000(direction, direction, frame) };
  });
}

function isMoonInUmbra({ moon, frame }: NightSample): boolean {
  return (
    moon.phaseAngleDeg < MAX_ECLIPSE_PHASE_ANGLE_DEG &&
    computeEclipsePhase('umbra', frame.timeMs, frame.observer).obscuration > 0
  );
}

/** The planets, Moon, eclipse and showers that are visible in `sample`. */
export function findCandidates(
  sample: NightSample,
  planets: readonly PlanetSnapshot[],
): Candidate[] {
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

  for (const planet of planets) {
    const position = toApparentHorizontal(
      vec3.transformMat3([0, 0, 0], planet.j2000Direction, frame.j2000ToEnu),
    );
    if (isConspicuous(planet.magnitude, position.altitudeDeg, limitingMagnitude)) {
      addCandidate(
        'planet',
        planet.id,
        position,
        scorePointSource(planet.magnitude, position.altitudeDeg),
      );
    }
  }

  const moonPosition = toApparentHorizontal(moon.direction);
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
