import { clamp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { stepToward } from '../../rendering/fade';
import {
  applyViewpoint,
  type BlackHoleScene,
  createBlackHoleScene,
  INITIAL_VIEWPOINT,
} from '../../rendering/journeys/blackHoleScene';

import { createJourneyLoop, type JourneyLoop } from './journeyLoop';

/** In Schwarzschild radii. Nothing can hover on the horizon itself. */
const DISTANCE = { farthest: 60, nearest: 1.01 };
/** Without the fall, the journey opens at 20 radii, where the disc fills the width of the view. */
const STILL_PROGRESS = 0.27;
const FALL_DURATION_MS = 50_000;
const SEEK_TIME_CONSTANT_MS = 110;
const MIN_SEEK_PER_MS = 0.00001;
/** The picture moves in every frame; the figures, which React draws, only this often. */
const READOUT_INTERVAL_MS = 250;
const ELEVATION_DEG = { min: 3, max: 75 };
/** A slow sideways sway, which makes the stars stream round the hole. */
const SWAY = { amplitudeDeg: 5, periodSeconds: 90 };

interface FallState {
  /** From 0, far away, to 1, just outside the horizon. */
  progress: number;
  isFalling: boolean;
}

export interface FallController {
  readonly loop: JourneyLoop<BlackHoleScene>;
  readonly store: StoreApi<FallState>;
  /** Falls on from here, or from the start once the fall has ended. */
  play(): void;
  pause(): void;
  /** Stops the fall and moves to `progress`. */
  seek(progress: number): void;
  orbit(azimuthChangeDeg: number, elevationChangeDeg: number): void;
}

/** Equal steps of `progress` shrink the distance by equal factors. */
export function computeDistance(progress: number): number {
  return DISTANCE.farthest * (DISTANCE.nearest / DISTANCE.farthest) ** progress;
}

/** What dominates the picture at `progress`. The view turns to look back below 1.25 radii. */
export function getFallStage(progress: number): 'lens' | 'disc' | 'shadow' | 'lookingBack' {
  const distance = computeDistance(progress);
  if (distance > 12) return 'lens';
  if (distance > 3) return 'disc';
  return distance > 1.25 ? 'shadow' : 'lookingBack';
}

/** With `isMotionReduced`, nothing moves until the user starts it. */
export function createFallController(isMotionReduced: boolean): FallController {
  const store = createStore<FallState>(() => ({
    progress: isMotionReduced ? STILL_PROGRESS : 0,
    isFalling: !isMotionReduced,
  }));
  const scene = createBlackHoleScene(INITIAL_VIEWPOINT);
  const loop = createJourneyLoop(scene, advanceScene);
  let { azimuthDeg, elevationDeg } = INITIAL_VIEWPOINT;
  let targetProgress = store.getState().progress;
  let drawnProgress = targetProgress;
  let readoutAgeMs = 0;

  function advanceFall(elapsedMs: number): void {
    targetProgress = Math.min(1, targetProgress + elapsedMs / FALL_DURATION_MS);
    readoutAgeMs += elapsedMs;
    if (readoutAgeMs < READOUT_INTERVAL_MS && targetProgress < 1) return;
    readoutAgeMs = 0;
    store.setState({ progress: targetProgress, isFalling: targetProgress < 1 });
  }

  function advanceScene(elapsedMs: number): boolean {
    if (store.getState().isFalling) advanceFall(elapsedMs);
    const seekPerMs =
      Math.abs(targetProgress - drawnProgress) / SEEK_TIME_CONSTANT_MS + MIN_SEEK_PER_MS;
    drawnProgress = stepToward(
      drawnProgress,
      targetProgress,
      isMotionReduced ? 1 : seekPerMs * elapsedMs,
    );
    if (!isMotionReduced) scene.timeSeconds += elapsedMs / 1000;

    const swayDeg =
      SWAY.amplitudeDeg * Math.sin((2 * Math.PI * scene.timeSeconds) / SWAY.periodSeconds);
    applyViewpoint(scene, {
      distance: computeDistance(drawnProgress),
      azimuthDeg: azimuthDeg + swayDeg,
      elevationDeg,
    });
    return !isMotionReduced || store.getState().isFalling;
  }

  function moveTo(progress: number, isFalling: boolean): void {
    targetProgress = progress;
    store.setState({ progress, isFalling });
    loop.requestFrame();
  }

  return {
    loop,
    store,
    play: () => moveTo(targetProgress < 1 ? targetProgress : 0, true),
    pause: () => moveTo(targetProgress, false),
    seek: (progress) => moveTo(progress, false),
    orbit(azimuthChangeDeg, elevationChangeDeg) {
      azimuthDeg += azimuthChangeDeg;
      elevationDeg = clamp(elevationDeg + elevationChangeDeg, ELEVATION_DEG.min, ELEVATION_DEG.max);
      loop.requestFrame();
    },
  };
}
