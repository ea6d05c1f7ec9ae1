import { clamp } from 'es-toolkit';
import { quat, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { getAltitudeDeg, getAzimuthDeg } from '../astronomy/directions';
import { RADIANS_PER_DEGREE } from '../astronomy/units';

import {
  createOrientation,
  findUprightCoordinates,
  writeUprightOrientation,
} from './viewOrientation';

const GLIDE_DURATION_MS = 550;
const FLING_TIME_CONSTANT_MS = 260;
const MIN_FLING_DEG_PER_MS = 0.0004;
/** Limits how much faster than the finger the azimuth turns near the zenith. */
const MIN_ALTITUDE_COSINE = 0.35;

/** Where a view points: with the sensors, by dragging, or at a given direction. */
export interface Pointing {
  /** Updated in place by `advance`. */
  readonly orientation: quat;
  isFollowingSensors(): boolean;
  followSensors(): void;
  /** Takes over from the sensors, keeping the present direction. */
  hold(): void;
  /** Takes over from the sensors and moves the sky with the finger, by angles on the screen. */
  drag(rightDeg: number, downDeg: number): void;
  fling(rightDegPerMs: number, downDegPerMs: number): void;
  aimAt(direction: ReadonlyVec3): void;
  /** Eases the next change of direction instead of jumping to it. */
  startGlide(): void;
  /** Returns whether a glide or fling needs another frame. */
  advance(elapsedMs: number): boolean;
}

export function createPointing(
  sensorOrientation: ReadonlyQuat,
  isMotionReduced: boolean,
): Pointing {
  const manual = { azimuthDeg: 180, altitudeDeg: 35 };
  const orientation = writeUprightOrientation(
    createOrientation(),
    manual.azimuthDeg,
    manual.altitudeDeg,
  );
  const glideStart = createOrientation();
  const flingVelocity = { right: 0, down: 0 };
  let glideProgress = 1;
  let isFollowing = false;

  function startGlide(): void {
    if (isMotionReduced) return;
    quat.copy(glideStart, orientation);
    glideProgress = 0;
  }

  function fling(rightDegPerMs: number, downDegPerMs: number): void {
    flingVelocity.right = isMotionReduced ? 0 : rightDegPerMs;
    flingVelocity.down = isMotionReduced ? 0 : downDegPerMs;
  }

  function hold(): void {
    fling(0, 0);
    if (!isFollowing) return;
    isFollowing = false;
    Object.assign(manual, findUprightCoordinates(orientation));
    // The manual view is upright, so the phone's roll is eased out.
    startGlide();
  }

  function turn(rightDeg: number, downDeg: number): void {
    const altitudeCosine = Math.cos(manual.altitudeDeg * RADIANS_PER_DEGREE);
    manual.azimuthDeg -= rightDeg / Math.max(altitudeCosine, MIN_ALTITUDE_COSINE);
    manual.altitudeDeg = clamp(manual.altitudeDeg + downDeg, -90, 90);
  }

  function advanceFling(elapsedMs: number): boolean {
    if (Math.hypot(flingVelocity.right, flingVelocity.down) < MIN_FLING_DEG_PER_MS) return false;
    const decay = Math.exp(-elapsedMs / FLING_TIME_CONSTANT_MS);
    const travelMs = FLING_TIME_CONSTANT_MS * (1 - decay);
    turn(flingVelocity.right * travelMs, flingVelocity.down * travelMs);
    fling(flingVelocity.right * decay, flingVelocity.down * decay);
    return true;
  }

  return {
    orientation,
    isFollowingSensors: () => isFollowing,
    hold,
    fling,
    startGlide,
    followSensors() {
      if (isFollowing) return;
      isFollowing = true;
      fling(0, 0);
      startGlide();
    },
    drag(rightDeg, downDeg) {
      hold();
      turn(rightDeg, downDeg);
    },
    aimAt(direction) {
      hold();
      manual.azimuthDeg = getAzimuthDeg(direction);
      manual.altitudeDeg = getAltitudeDeg(direction);
    },
    advance(elapsedMs) {
      const isFlinging = advanceFling(elapsedMs);
      if (isFollowing) quat.copy(orientation, sensorOrientation);
      else writeUprightOrientation(orientation, manual.azimuthDeg, manual.altitudeDeg);

      glideProgress = Math.min(1, glideProgress + elapsedMs / GLIDE_DURATION_MS);
      if (glideProgress === 1) return isFlinging;
      quat.slerp(orientation, glideStart, orientation, 1 - (1 - glideProgress) ** 3);
      return true;
    },
  };
}
