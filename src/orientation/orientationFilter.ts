import { quat, type ReadonlyQuat, vec3 } from 'gl-matrix';

import { computeRotationAngle, createOrientation } from './viewOrientation';

const MIN_CUTOFF_HZ = 0.2;
/** Added to the cutoff for each radian per second of angular speed. */
const SPEED_COEFFICIENT = 1;
const VELOCITY_CUTOFF_HZ = 1;
/** A step above this, about 11°, is accepted only if the next sample is as far away. */
const JUMP_ANGLE_RAD = 0.2;

export interface OrientationFilter {
  readonly orientation: ReadonlyQuat;
  /** Returns false if the sample was dropped as non-finite, repeated or an isolated jump. */
  addSample(sample: ReadonlyQuat, timestampMs: number): boolean;
}

/**
 * The One Euro filter (Casiez, Roussel and Vogel 2012) on quaternions: heavy smoothing at rest and
 * little lag in motion. Euler angles cannot be filtered, as they jump when the phone is upright.
 */
export function createOrientationFilter(): OrientationFilter {
  const orientation = createOrientation();
  const previousSample = createOrientation();
  const residual = createOrientation();
  const angularVelocity: vec3 = [0, 0, 0];
  let previousTimestampMs: number | null = null;
  let didPreviousSampleJump = false;

  function smoothToward(sample: ReadonlyQuat, elapsedSeconds: number): void {
    // For a small rotation, twice the vector part is the axis times the angle.
    quat.multiply(residual, sample, quat.conjugate(residual, orientation));
    vec3.scale(residual, residual, (residual[3] < 0 ? -2 : 2) / elapsedSeconds);
    const velocityWeight = computeWeight(VELOCITY_CUTOFF_HZ, elapsedSeconds);
    vec3.lerp(angularVelocity, angularVelocity, residual, velocityWeight);

    const cutoffHz = MIN_CUTOFF_HZ + SPEED_COEFFICIENT * vec3.length(angularVelocity);
    quat.slerp(orientation, orientation, sample, computeWeight(cutoffHz, elapsedSeconds));
    quat.normalize(orientation, orientation);
  }

  return {
    orientation,
    addSample(sample, timestampMs) {
      if (!Number.isFinite(quat.length(sample) + timestampMs)) return false;
      if (timestampMs === previousTimestampMs) return false;

      if (previousTimestampMs === null || timestampMs < previousTimestampMs) {
        quat.copy(orientation, sample);
      } else {
        const isJump = computeRotationAngle(previousSample, sample) > JUMP_ANGLE_RAD;
        const isIsolatedJump = isJump && !didPreviousSampleJump;
        didPreviousSampleJump = isJump;
        if (isIsolatedJump) return false;
        smoothToward(sample, (timestampMs - previousTimestampMs) / 1000);
      }
      quat.copy(previousSample, sample);
      previousTimestampMs = timestampMs;
      return true;
    },
  };
}

/** The weight of a new sample in a first-order low-pass filter. */
function computeWeight(cutoffHz: number, elapsedSeconds: number): number {
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * elapsedSeconds));
}
