import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { getAltitudeDeg, getAzimuthDeg, normalizeSignedDegrees } from '../astronomy/directions';

import type { GeomagneticField } from './geomagneticField';

const INTENSITY_TOLERANCE = 0.2;
const INCLINATION_TOLERANCE_DEG = 12;
const DISTURBED_AFTER_MS = 2000;
const CLEAR_AFTER_MS = 3000;
const QUADRANT_TOLERANCE_DEG = 20;
const QUADRANT_AFTER_MS = 3000;

export interface CompassMonitor {
  /** Whether the field has differed from the Earth's for long enough to ask for a figure eight. */
  isDisturbed(): boolean;
  /**
   * The multiple of 90° to add to azimuths so that the field points north. It is 0 unless the
   * platform's reference frame differs from the documented one, on which iOS reports conflict.
   */
  getQuadrantOffsetDeg(): number;
  /** `field` is the measured field in microtesla, rotated to magnetic East-North-Up. */
  addSample(field: ReadonlyVec3, expected: GeomagneticField, timestampMs: number): void;
}

export function createCompassMonitor(): CompassMonitor {
  const disturbance = createDebouncedValue(false);
  const quadrantOffset = createDebouncedValue(0);

  return {
    isDisturbed: disturbance.get,
    getQuadrantOffsetDeg: quadrantOffset.get,
    addSample(field, expected, timestampMs) {
      const isPlausible =
        Math.abs(vec3.length(field) / expected.intensityMicrotesla - 1) <= INTENSITY_TOLERANCE &&
        Math.abs(-getAltitudeDeg(field) - expected.inclinationDeg) <= INCLINATION_TOLERANCE_DEG;
      disturbance.update(
        !isPlausible,
        timestampMs,
        isPlausible ? CLEAR_AFTER_MS : DISTURBED_AFTER_MS,
      );

      const errorDeg = getAzimuthDeg(field);
      const quadrantDeg = Math.round(errorDeg / 90) * 90;
      const isClear = isPlausible && Math.abs(errorDeg - quadrantDeg) <= QUADRANT_TOLERANCE_DEG;
      const offsetDeg = isClear ? normalizeSignedDegrees(-quadrantDeg) : quadrantOffset.get();
      quadrantOffset.update(offsetDeg, timestampMs, QUADRANT_AFTER_MS);
    },
  };
}

/** A value that changes only once its replacement has been reported for `holdMs` without a break. */
function createDebouncedValue<Value>(initialValue: Value) {
  let value = initialValue;
  let candidate = initialValue;
  let candidateSinceMs = 0;
  return {
    get: () => value,
    update(reportedValue: Value, timestampMs: number, holdMs: number): void {
      if (reportedValue !== candidate) {
        candidate = reportedValue;
        candidateSinceMs = timestampMs;
      }
      if (timestampMs - candidateSinceMs >= holdMs) value = candidate;
    },
  };
}
