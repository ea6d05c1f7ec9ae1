import { vec2, vec3 } from 'gl-matrix';

import type { MovingObject } from '../../astronomy/movingObject';
import { isPointInView, projectDirection } from '../projection';
import type { RenderFrame } from '../skyLayer';

import { projectObject, type TrackedObject } from './trackedObject';

const ICON_MARGIN = 12;
const MAX_REFRACTION_RAD = 0.012;
/** An object that is `DISTANT_MARGIN` from being in view cannot get there within this time. */
const DISTANT_REFRESH_INTERVAL_MS = 400;
/** A difference of sines or cosines, so at least 6°. */
const DISTANT_MARGIN = 0.1;

const screenPoint = vec2.create();

/**
 * Locates a satellite or aircraft and returns true, unless it is below the horizon, unlit or out of
 * view. Most of the hundreds are, so the tests run from the cheapest up.
 */
export function locateIfNearView(object: TrackedObject, frame: RenderFrame): boolean {
  const { direction } = object;
  const { projection, scene, viewAxis, viewCosRadius } = frame;
  if (
    Math.abs(scene.timeMs - object.refreshTimeMs) < DISTANT_REFRESH_INTERVAL_MS &&
    (direction[2] < -DISTANT_MARGIN ||
      vec3.dot(direction, viewAxis) < viewCosRadius - DISTANT_MARGIN)
  ) {
    return false;
  }

  const source = object.source as MovingObject;
  object.refreshTimeMs = scene.timeMs;
  object.magnitude = source.writeDirection(direction, scene.timeMs);
  if (direction[2] < 0 || (object.magnitude === Infinity && !source.isLabelled)) return false;

  projectDirection(screenPoint, projection, direction);
  const margin = ICON_MARGIN + MAX_REFRACTION_RAD * projection.pointsPerRadian;
  if (!isPointInView(projection, screenPoint[0], screenPoint[1], margin)) return false;
  projectObject(object, frame);
  return true;
}
