import { vec3 } from 'gl-matrix';

import {
  computeObjectPosition,
  isMovingObject,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import type { Observer } from '../../astronomy/observer';
import { applyRefraction } from '../../astronomy/refraction';
import type { OrientationTracker } from '../../orientation/orientationTracker';
import { createPointing, type Pointing } from '../../orientation/pointing';
import { computeRotationAngle } from '../../orientation/viewOrientation';
import { createFrameLoop } from '../../rendering/frameLoop';
import type { SkyRenderer } from '../../rendering/skyRenderer';
import { createDefaultScene, type SkyScene } from '../../rendering/skyScene';
import type { Clock } from '../../services/clock';
import { findObject } from '../../state/findObject';
import { publishSkyFrame } from '../../state/skyFrames';

import { advanceEasedValue } from './easedValue';
import { useSkyViewStore } from './skyViewStore';
import { clampZoom } from './zoomLevels';

/** At 1× this is about a fifth of a point; smaller sensor movements draw no frame. */
const REDRAW_ANGLE_RAD = 0.0005;
/** The sky turns 15″ a second, so a still view needs no more than this. */
const IDLE_REDRAW_INTERVAL_MS = 1050;
const HELD_OBJECT_REFRESH_MS = 500;

export interface SkySurface {
  renderer: SkyRenderer;
  present(): void;
}

type SceneInputs = Partial<Omit<SkyScene, 'timeMs' | 'orientation' | 'zoom' | 'centerY'>>;

/** Owns the scene and the frame loop. React sets inputs on it and is not in a frame's path. */
export interface SkyController {
  readonly tracker: OrientationTracker;
  readonly pointing: Pointing;
  requestFrame(): void;
  setIsRunning(isRunning: boolean): void;
  setSurface(surface: SkySurface | null): void;
  updateScene(inputs: SceneInputs): void;
  /** Draws a frame if the sensors have moved the view visibly. */
  handleSensorSample(): void;
  /** Fixes the sky at an instant, or with null lets it follow the clock. */
  setFixedTime(timeMs: number | null): void;
  /** Keeps an object centred until it is called with null. */
  holdObject(objectId: string | null): void;
  getZoom(): number;
  setZoom(zoom: number, transition: 'eased' | 'immediate'): void;
  setCenterY(centerY: number): void;
  findTappedObject(x: number, y: number): string | null;
}

interface SkyControllerOptions {
  clock: Clock;
  tracker: OrientationTracker;
  observer: Observer;
  isMotionReduced: boolean;
}

export function createSkyController(options: SkyControllerOptions): SkyController {
  const { clock, tracker, observer, isMotionReduced } = options;
  const pointing = createPointing(tracker.orientation, isMotionReduced);
  const scene = createDefaultScene(clock.getTimeMs(), observer, pointing.orientation);
  scene.isMotionReduced = isMotionReduced;
  const zoom = { value: 1, target: 1 };
  const centerY = { value: 0, target: 0 };
  const heldDirection: vec3 = [0, 0, 0];
  const drawnDirection: vec3 = [0, 0, 0];
  const loop = createFrameLoop(drawFrame);
  let surface: SkySurface | null = null;
  let fixedTimeMs: number | null = null;
  let heldObjectId: string | null = null;
  let heldDirectionTimeMs = -Infinity;
  let idleTimer: ReturnType<typeof setInterval> | undefined;

  function aimAtObject(object: SkyTarget, renderer: SkyRenderer): void {
    if (object.kind === 'galileanMoon') {
      // Its orbit is drawn enlarged, so its true direction would leave it off the screen.
      if (!renderer.writeDrawnDirection(object.id, heldDirection)) return;
    } else if (isMovingObject(object)) {
      object.writeDirection(heldDirection, scene.timeMs);
      applyRefraction(heldDirection, heldDirection);
    } else if (Math.abs(scene.timeMs - heldDirectionTimeMs) > HELD_OBJECT_REFRESH_MS) {
      const { direction } = computeObjectPosition(object, scene.timeMs, scene.observer);
      applyRefraction(heldDirection, direction);
      heldDirectionTimeMs = scene.timeMs;
    }
    pointing.aimAt(heldDirection);
  }

  /** A Galilean moon is aimed at where the previous frame drew it, which a zoom changes. */
  function isAimOutdated(object: SkyTarget | undefined, renderer: SkyRenderer): boolean {
    if (object?.kind !== 'galileanMoon') return false;
    renderer.writeDrawnDirection(object.id, drawnDirection);
    return vec3.distance(drawnDirection, heldDirection) * scene.zoom > REDRAW_ANGLE_RAD;
  }

  function drawFrame(frameTimeMs: number, elapsedMs: number): boolean {
    if (!surface) return false;
    scene.timeMs = fixedTimeMs ?? clock.getTimeMs();
    const heldObject = heldObjectId === null ? undefined : findObject(heldObjectId);
    if (heldObject) aimAtObject(heldObject, surface.renderer);
    const easingMs = isMotionReduced ? Infinity : elapsedMs;
    const isTurning = pointing.advance(elapsedMs);
    const isZooming = advanceEasedValue(zoom, easingMs, 0.002);
    const isShifting = advanceEasedValue(centerY, easingMs, 0.2);
    scene.zoom = zoom.value;
    scene.centerY = centerY.value;

    const isRendererAnimating = surface.renderer.drawFrame(scene, frameTimeMs);
    surface.present();
    publishSkyFrame(scene, surface.renderer);
    return (
      isTurning ||
      isZooming ||
      isShifting ||
      isRendererAnimating ||
      isAimOutdated(heldObject, surface.renderer)
    );
  }

  function setZoom(requestedZoom: number, transition: 'eased' | 'immediate'): void {
    zoom.target = clampZoom(requestedZoom, scene.isOverCamera);
    if (transition === 'immediate') zoom.value = zoom.target;
    // Whole numbers from 4× keep a pinch from rendering the pill at every frame.
    const displayedZoom = Number(zoom.target.toFixed(zoom.target < 4 ? 1 : 0));
    useSkyViewStore.setState({ displayedZoom });
    loop.requestFrame();
  }

  return {
    tracker,
    pointing,
    requestFrame: loop.requestFrame,
    setZoom,
    getZoom: () => zoom.target,
    findTappedObject: (x, y) => surface?.renderer.findTappedObject(x, y) ?? null,
    setIsRunning(isRunning) {
      clearInterval(idleTimer);
      if (isRunning) idleTimer = setInterval(loop.requestFrame, IDLE_REDRAW_INTERVAL_MS);
      loop.setIsRunning(isRunning);
    },
    setSurface(value) {
      surface = value;
      loop.requestFrame();
    },
    updateScene(inputs) {
      Object.assign(scene, inputs);
      if (inputs.observer) heldDirectionTimeMs = -Infinity;
      if (inputs.isOverCamera) setZoom(zoom.target, 'immediate');
      loop.requestFrame();
    },
    handleSensorSample() {
      if (!pointing.isFollowingSensors()) return;
      const movedAngle = computeRotationAngle(tracker.orientation, scene.orientation);
      if (movedAngle * scene.zoom > REDRAW_ANGLE_RAD) loop.requestFrame();
    },
    setFixedTime(timeMs) {
      fixedTimeMs = timeMs;
      loop.requestFrame();
    },
    holdObject(objectId) {
      if (objectId !== null && objectId !== heldObjectId) pointing.startGlide();
      heldObjectId = objectId;
      heldDirectionTimeMs = -Infinity;
      loop.requestFrame();
    },
    setCenterY(value) {
      if (centerY.target === 0) centerY.value = value;
      centerY.target = value;
      loop.requestFrame();
    },
  };
}
