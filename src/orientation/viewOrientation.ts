import { quat, type ReadonlyQuat, vec3 } from 'gl-matrix';

import {
  getAltitudeDeg,
  getAzimuthDeg,
  type HorizontalCoordinates,
  normalizeDegrees,
} from '../astronomy/directions';
import { RADIANS_PER_DEGREE } from '../astronomy/units';

const REAR_CAMERA_AXIS: vec3 = [0, 0, -1];
const RIGHT_AXIS: vec3 = [1, 0, 0];
/** Nearer the zenith or nadir than this, the pointing axis says little about the heading. */
const STEEP_ALTITUDE_DEG = 80;

const headingRotation = createOrientation();

/** The identity, in double precision: gl-matrix's own `create` rounds to float32. */
export function createOrientation(): quat {
  return [0, 0, 0, 1];
}

/** Writes the orientation of an upright phone that points at the given coordinates. */
export function writeUprightOrientation(out: quat, azimuthDeg: number, altitudeDeg: number): quat {
  quat.identity(out);
  quat.rotateZ(out, out, -azimuthDeg * RADIANS_PER_DEGREE);
  return quat.rotateX(out, out, (90 + altitudeDeg) * RADIANS_PER_DEGREE);
}

/** Writes the East-North-Up direction that the rear camera looks along. */
export function writePointingAxis(out: vec3, orientation: ReadonlyQuat): vec3 {
  return vec3.transformQuat(out, REAR_CAMERA_AXIS, orientation);
}

/** The upright view nearest to `orientation`, for dragging to continue from. */
export function findUprightCoordinates(orientation: ReadonlyQuat): HorizontalCoordinates {
  const axis = writePointingAxis([0, 0, 0], orientation);
  const altitudeDeg = getAltitudeDeg(axis);
  const rightAzimuthDeg = getAzimuthDeg(vec3.transformQuat([0, 0, 0], RIGHT_AXIS, orientation));
  const isSteep = Math.abs(altitudeDeg) > STEEP_ALTITUDE_DEG;
  return {
    azimuthDeg: isSteep ? normalizeDegrees(rightAzimuthDeg - 90) : getAzimuthDeg(axis),
    altitudeDeg,
  };
}

/** Turns `orientation` about the vertical, adding `angleDeg` to every azimuth. */
export function rotateHeading(out: quat, orientation: ReadonlyQuat, angleDeg: number): quat {
  quat.rotateZ(headingRotation, quat.identity(headingRotation), -angleDeg * RADIANS_PER_DEGREE);
  return quat.multiply(out, headingRotation, orientation);
}

/** The angle of the rotation between two unit quaternions, in radians; q and −q are 0 apart. */
export function computeRotationAngle(first: ReadonlyQuat, second: ReadonlyQuat): number {
  return 2 * Math.acos(Math.min(1, Math.abs(quat.dot(first, second))));
}
