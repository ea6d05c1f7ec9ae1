import { clamp } from 'es-toolkit';
import { type mat3, type ReadonlyVec3, vec3 } from 'gl-matrix';
import { createStore, type StoreApi } from 'zustand';

import { computeSeparationDeg } from '../../astronomy/directions';
import { writeJ2000Vector } from '../../astronomy/frames';
import { LANDMARKS } from '../../catalog/landmarks';
import type { OrientationTracker } from '../../orientation/orientationTracker';
import { createPointing } from '../../orientation/pointing';
import { writePointingAxis } from '../../orientation/viewOrientation';
import type { GalaxyScene } from '../../rendering/journeys/galaxyRenderer';

import { createJourneyLoop, type JourneyLoop } from './journeyLoop';

const ZOOM = { min: 0.55, initial: 1.1, max: 2.5 };
const FIELD_OF_VIEW_DEG = 60;
/** A landmark within this angle of the view's axis is the centred one. */
const CENTERED_ANGLE_DEG = 13;

interface GalaxyState {
  centeredIndex: number | null;
  isFollowingSensors: boolean;
}

export interface GalaxyController {
  readonly loop: JourneyLoop<GalaxyScene>;
  readonly store: StoreApi<GalaxyState>;
  readonly tracker: OrientationTracker;
  setIsFollowingSensors(isFollowingSensors: boolean): void;
  handleSensorSample(): void;
  /** Distances are in widths of the view. */
  drag(right: number, down: number): void;
  fling(rightPerMs: number, downPerMs: number): void;
  multiplyZoom(factor: number): void;
  /** Turns to the landmark `offset` after the one last centred or turned to. */
  stepLandmark(offset: -1 | 1): void;
}

function findCenteredIndex(directions: readonly ReadonlyVec3[], axis: ReadonlyVec3): number | null {
  const anglesDeg = directions.map((direction) => computeSeparationDeg(direction, axis));
  const smallestDeg = Math.min(...anglesDeg);
  return smallestDeg < CENTERED_ANGLE_DEG ? anglesDeg.indexOf(smallestDeg) : null;
}

/** The view starts on the first landmark. */
export function createGalaxyController(
  tracker: OrientationTracker,
  j2000ToEnu: mat3,
  isMotionReduced: boolean,
): GalaxyController {
  const pointing = createPointing(tracker.orientation, isMotionReduced);
  const store = createStore<GalaxyState>(() => ({ centeredIndex: 0, isFollowingSensors: false }));
  const landmarkDirections = LANDMARKS.map((landmark) =>
    vec3.transformMat3(vec3.create(), writeJ2000Vector(vec3.create(), landmark), j2000ToEnu),
  );
  const scene: GalaxyScene = {
    orientation: pointing.orientation,
    zoom: ZOOM.initial,
    isNightVision: false,
    language: 'en',
    j2000ToEnu,
    landmarkDirections,
    centeredIndex: 0,
  };
  const axis = vec3.create();
  const loop = createJourneyLoop(scene, advanceScene);
  let lastIndex = 0;
  /** While the view glides to a landmark, those that it passes are not announced. */
  let isAimedAtLandmark = true;
  pointing.aimAt(landmarkDirections[lastIndex]!);

  function advanceScene(elapsedMs: number): boolean {
    const isTurning = pointing.advance(elapsedMs);
    const centeredIndex = isAimedAtLandmark
      ? lastIndex
      : findCenteredIndex(landmarkDirections, writePointingAxis(axis, scene.orientation));
    lastIndex = centeredIndex ?? lastIndex;
    if (centeredIndex !== scene.centeredIndex) store.setState({ centeredIndex });
    scene.centeredIndex = centeredIndex;
    return isTurning;
  }

  function setIsFollowingSensors(isFollowingSensors: boolean): void {
    isAimedAtLandmark = false;
    if (isFollowingSensors) pointing.followSensors();
    else pointing.hold();
    store.setState({ isFollowingSensors });
    loop.requestFrame();
  }

  const convertToDegrees = (widths: number): number => (widths * FIELD_OF_VIEW_DEG) / scene.zoom;

  return {
    loop,
    store,
    tracker,
    setIsFollowingSensors,
    handleSensorSample() {
      if (pointing.isFollowingSensors()) loop.requestFrame();
    },
    drag(right, down) {
      setIsFollowingSensors(false);
      pointing.drag(convertToDegrees(right), convertToDegrees(down));
    },
    fling(rightPerMs, downPerMs) {
      pointing.fling(convertToDegrees(rightPerMs), convertToDegrees(downPerMs));
      loop.requestFrame();
    },
    multiplyZoom(factor) {
      loop.updateScene({ zoom: clamp(scene.zoom * factor, ZOOM.min, ZOOM.max) });
    },
    stepLandmark(offset) {
      setIsFollowingSensors(false);
      isAimedAtLandmark = true;
      lastIndex = (lastIndex + offset + LANDMARKS.length) % LANDMARKS.length;
      pointing.startGlide();
      pointing.aimAt(landmarkDirections[lastIndex]!);
    },
  };
}
