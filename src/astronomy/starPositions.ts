import { vec3 } from 'gl-matrix';

import { type EquatorialCoordinates, type SkyFrame, writeJ2000Vector } from './frames';
import { RADIANS_PER_DEGREE } from './units';

const RADIANS_PER_MILLIARCSECOND = RADIANS_PER_DEGREE / 3_600_000;

/** A position at epoch J2000.0. Objects without a proper motion omit it. */
export interface FixedPosition extends EquatorialCoordinates {
  /** Includes the cos(declination) factor. */
  properMotionRaMasPerYear?: number;
  properMotionDecMasPerYear?: number;
}

/** Writes the proper motion as a J2000 vector in radians per year. */
export function writeProperMotion(out: vec3, position: FixedPosition): vec3 {
  const rightAscension = position.rightAscensionDeg * RADIANS_PER_DEGREE;
  const declination = position.declinationDeg * RADIANS_PER_DEGREE;
  const eastward = (position.properMotionRaMasPerYear ?? 0) * RADIANS_PER_MILLIARCSECOND;
  const northward = (position.properMotionDecMasPerYear ?? 0) * RADIANS_PER_MILLIARCSECOND;
  const inward = northward * Math.sin(declination);
  out[0] = -eastward * Math.sin(rightAscension) - inward * Math.cos(rightAscension);
  out[1] = eastward * Math.cos(rightAscension) - inward * Math.sin(rightAscension);
  out[2] = northward * Math.cos(declination);
  return out;
}

const properMotion = vec3.create();

/** Writes the airless East-North-Up unit vector of a star or other fixed object. No allocation. */
export function writeFixedDirection(out: vec3, position: FixedPosition, frame: SkyFrame): vec3 {
  writeJ2000Vector(out, position);
  vec3.scaleAndAdd(out, out, writeProperMotion(properMotion, position), frame.yearsSinceJ2000);
  vec3.normalize(out, vec3.add(out, out, frame.aberration));
  return vec3.transformMat3(out, out, frame.j2000ToEnu);
}
