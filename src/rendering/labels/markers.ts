import { vec2, vec3 } from 'gl-matrix';

import type { MovingObject } from '../../astronomy/movingObject';
import { applyRefraction } from '../../astronomy/refraction';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import type { DeepSkyObject } from '../../catalog/skyObject';
import { projectDirection } from '../projection';
import { SKY_COLORS } from '../skyColors';
import type { RenderFrame } from '../skyLayer';
import { smoothstep } from '../smoothstep';
import type { SkyContents } from '../tracking/skyContents';
import { isFigure, type TrackedObject } from '../tracking/trackedObject';

import { getObjectColor } from './labelStyles';
import type { SpriteList } from './spriteList';
import { createIconRun } from './textRun';

const ICONS = {
  aircraft: createIconRun('aircraft', 17),
  satellite: createIconRun('satellite', 20),
  spacecraft: createIconRun('spacecraft', 28),
  blackHole: createIconRun('blackHole', 30),
  deepField: createIconRun('deepField', 28),
  radiant: createIconRun('radiant', 28),
};

const DAYLIGHT_RING_RADIUS = 6.5;
const MIN_SELECTION_RADIUS = 15;
const SELECTION_CLEARANCE = 8;
const HEADING_INTERVAL_MS = 2000;

const laterDirection = vec3.create();
const laterPoint = vec2.create();

function hasSelectionRing(object: TrackedObject, contents: SkyContents): boolean {
  return (
    (object === contents.selectedObject || object === contents.guideTarget) &&
    !isFigure(object.source)
  );
}

/** The radius of an object together with the ring round it. */
export function getMarkedRadius(
  object: TrackedObject,
  contents: SkyContents,
  frame: RenderFrame,
): number {
  if (hasSelectionRing(object, contents)) {
    return Math.max(MIN_SELECTION_RADIUS, object.drawnRadius + SELECTION_CLEARANCE);
  }
  // The Sun's glare reaches well past its disc.
  const glareWidth = object.source.kind === 'sun' ? 8 : 0;
  return Math.max(object.drawnRadius + glareWidth, DAYLIGHT_RING_RADIUS * frame.daylightFactor);
}

/** Clockwise from the top of the screen. */
function computeHeadingRad(
  object: TrackedObject,
  aircraft: MovingObject,
  frame: RenderFrame,
): number {
  aircraft.writeDirection(laterDirection, frame.scene.timeMs + HEADING_INTERVAL_MS);
  projectDirection(laterPoint, frame.projection, applyRefraction(laterDirection, laterDirection));
  return Math.atan2(laterPoint[0] - object.x, object.y - laterPoint[1]);
}

function addObjectMarker(sprites: SpriteList, object: TrackedObject, frame: RenderFrame): void {
  const { source, x, y } = object;
  switch (source.kind) {
    case 'aircraft':
      sprites.setColor(getObjectColor(source), 0.9);
      return sprites.addRun(ICONS.aircraft, x, y, computeHeadingRad(object, source, frame));
    case 'satellite':
      // One in Earth's shadow has no point of light, and is marked faintly.
      sprites.setColor(
        getObjectColor(source),
        0.4 + (source.isLabelled ? 0.6 : 0.15) * object.pointOpacity,
      );
      return source.isLabelled
        ? sprites.addRun(ICONS.satellite, x, y, 0)
        : sprites.addRing(x, y, object.drawnRadius, 0.7, 0);
    case 'spacecraft':
      sprites.setColor(getObjectColor(source), 1);
      return sprites.addRun(ICONS.spacecraft, x, y, 0);
    case 'invisible':
      sprites.setColor(getObjectColor(source), 1);
      return sprites.addRun(ICONS[source.type], x, y, 0);
    case 'shower':
      sprites.setColor(getObjectColor(source), 0.9);
      return sprites.addRun(ICONS.radiant, x, y, 0);
  }
}

/** Adds the drawings of objects that have no light of their own, and the selection ring. */
export function addMarkers(sprites: SpriteList, contents: SkyContents, frame: RenderFrame): void {
  for (let index = 0; index < contents.objectCount; index++) {
    const object = contents.objects[index]!;
    if (object.isHidden) continue;
    addObjectMarker(sprites, object, frame);
    // The centre ring takes over while it names the object.
    if (hasSelectionRing(object, contents) && object !== contents.centeredObject) {
      sprites.setColor(SKY_COLORS.gold, 0.9);
      const dashCount = object === contents.selectedObject ? 0 : 12;
      sprites.addRing(object.x, object.y, getMarkedRadius(object, contents, frame), 1.2, dashCount);
    }
  }
}

/** A mark gives way once the object is large enough to show for itself. */
function getDeepSkyMarkOpacity({ majorAxisArcmin }: DeepSkyObject, frame: RenderFrame): number {
  const diameter = (majorAxisArcmin / 60) * RADIANS_PER_DEGREE * frame.projection.pointsPerRadian;
  return 0.7 * smoothstep(40, 24, diameter);
}

/** Adds the ring that fades with a label: round a deep-sky object, or by day round a point. */
export function addLabelRing(
  sprites: SpriteList,
  object: TrackedObject,
  opacity: number,
  frame: RenderFrame,
): void {
  const { source, x, y } = object;
  if (source.kind === 'deepSky') {
    sprites.setColor(SKY_COLORS.deepSky, opacity * getDeepSkyMarkOpacity(source, frame));
    sprites.addRing(x, y, object.drawnRadius + 2, 0.8, 10);
  } else if (source.kind === 'star' || (source.kind === 'planet' && object.pointOpacity === 1)) {
    sprites.setColor(SKY_COLORS.white, 0.6 * opacity * frame.daylightFactor);
    sprites.addRing(x, y, DAYLIGHT_RING_RADIUS, 0.7, 0);
  }
}
