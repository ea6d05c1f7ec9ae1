import { quat, type ReadonlyQuat, type ReadonlyVec3, vec3 } from 'gl-matrix';

import { getAltitudeDeg, getAzimuthDeg, normalizeSignedDegrees } from '../astronomy/directions';

import { createCompassMonitor } from './compassMonitor';
import {
  type DeviceAttitude,
  type SensorPlatform,
  writeAttitudeOrientation,
} from './deviceAttitude';
import type { GeomagneticField } from './geomagneticField';
import { createOrientationFilter } from './orientationFilter';
import { createOrientation, rotateHeading, writePointingAxis } from './viewOrientation';

/** Above this, a small pointing error becomes a large error in heading. */
const MAX_ALIGNMENT_ALTITUDE_DEG = 75;

export interface OrientationTracker {
  /** Filtered, from device axes to true-north East-North-Up. Updated in place. */
  readonly orientation: ReadonlyQuat;
  /** Returns whether the sample was accepted. */
  addAttitude(attitude: DeviceAttitude, timestampMs: number): boolean;
  /** `field` is in device axes and microtesla. */
  addMagneticField(field: ReadonlyVec3, timestampMs: number): void;
  setGeomagneticField(field: GeomagneticField): void;
  isCompassDisturbed(): boolean;
  /**
   * Corrects the heading, given that the phone points along `trueDirection`. Returns false, and
   * changes nothing, if either is too near the zenith.
   */
  alignHeading(trueDirection: ReadonlyVec3): boolean;
  resetHeading(): void;
}

export function createOrientationTracker(
  platform: SensorPlatform,
  initialField: GeomagneticField,
): OrientationTracker {
  const filter = createOrientationFilter();
  const compass = createCompassMonitor();
  const sample = createOrientation();
  const latestSample = createOrientation();
  const orientation = createOrientation();
  let geomagneticField = initialField;
  let correctionDeg = 0;
  let hasAttitude = false;

  function updateOrientation(): void {
    const { declinationDeg } = geomagneticField;
    const offsetDeg = declinationDeg + compass.getQuadrantOffsetDeg() + correctionDeg;
    rotateHeading(orientation, filter.orientation, offsetDeg);
  }

  return {
    orientation,
    addAttitude(attitude, timestampMs) {
      writeAttitudeOrientation(sample, attitude, platform);
      if (!filter.addSample(sample, timestampMs)) return false;
      quat.copy(latestSample, sample);
      hasAttitude = true;
      updateOrientation();
      return true;
    },
    addMagneticField(field, timestampMs) {
      if (!hasAttitude) return;
      const worldField = vec3.transformQuat([0, 0, 0], field, latestSample);
      compass.addSample(worldField, geomagneticField, timestampMs);
    },
    setGeomagneticField(field) {
      geomagneticField = field;
      updateOrientation();
    },
    isCompassDisturbed: compass.isDisturbed,
    alignHeading(trueDirection) {
      const axis = writePointingAxis([0, 0, 0], orientation);
      const isTooSteep = [axis, trueDirection].some(
        (direction) => Math.abs(getAltitudeDeg(direction)) > MAX_ALIGNMENT_ALTITUDE_DEG,
      );
      if (isTooSteep) return false;
      correctionDeg += normalizeSignedDegrees(getAzimuthDeg(trueDirection) - getAzimuthDeg(axis));
      updateOrientation();
      return true;
    },
    resetHeading() {
      correctionDeg = 0;
      updateOrientation();
    },
  };
}
