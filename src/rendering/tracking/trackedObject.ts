import { clamp } from 'es-toolkit';
import { vec2, vec3 } from 'gl-matrix';

import skylineDeg from '../../../assets/sky/skyline.json';
import { BODY_IDS } from '../../astronomy/bodies';
import { getAltitudeDeg, getAzimuthDeg } from '../../astronomy/directions';
import { rotateEnuToJ2000, type SkyFrame } from '../../astronomy/frames';
import { estimateGalileanMoonMagnitude, findGalileanMoon } from '../../astronomy/galileanMoons';
import {
  type FixedObject,
  getFixedPosition,
  isMovingObject,
  isSolarSystemBody,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import { applyRefraction } from '../../astronomy/refraction';
import { writeFixedDirection } from '../../astronomy/starPositions';
import { DAY_MS, RADIANS_PER_DEGREE } from '../../astronomy/units';
import type {
  Asterism,
  Constellation,
  GalileanMoonObject,
  SolarSystemBody,
} from '../../catalog/skyObject';
import { getAppearance } from '../discs/appearanceCache';
import { getDiscOpacity } from '../discs/discLayout';
import { computeRollRad, writeGalileanMoonPoint } from '../discs/discOrientation';
import { DISC_STYLES } from '../discs/discStyles';
import { HIGHEST_CREST_DEG } from '../layers/groundLayout';
import { projectDirection } from '../projection';
import type { RenderFrame } from '../skyLayer';
import { computeStarRadius } from '../starField';

/** Of the drawing of a spacecraft, a radiant or an invisible object. */
const ICON_RADIUS = 13;
const MOVING_ICON_RADIUS = 9;
const MOVING_POINT_RADIUS = 4.5;
const MIN_DEEP_SKY_RADIUS = 5;
const MAX_DEEP_SKY_RADIUS = 20;
const MIN_PLANET_RADIUS = 3;
const GALILEAN_MOON_RADIUS = 4;
export const JUPITER_INDEX = BODY_IDS.indexOf('jupiter');
const HIGHEST_CREST_SINE = Math.sin(HIGHEST_CREST_DEG * RADIANS_PER_DEGREE);

/** Where an object is drawn in the current frame. */
export interface ObjectLocation {
  /** Refracted East-North-Up unit vector. */
  readonly direction: vec3;
  /** In points. Outside the view if the object is behind the viewer. */
  x: number;
  y: number;
  /** To the drawn edge, in points. Saturn's includes its rings. */
  drawnRadius: number;
  /** Whether it is a disc that is drawn larger than it is. */
  isEnlarged: boolean;
}

/** An object that the renderer follows on the CPU, to label it, mark it or find it under a tap. */
export interface TrackedObject extends ObjectLocation {
  source: SkyTarget;
  /** Infinity if it has none. */
  magnitude: number;
  /** The opacity of the star-like point of a planet or satellite. */
  pointOpacity: number;
  isLabelled: boolean;
  /** Set by the label layout. An object stays tracked until its label has faded out. */
  hasVisibleLabel: boolean;
  /** Whether opaque ground covers it. */
  isHidden: boolean;
  /** The last frame in which it was in view. */
  frameNumber: number;
  /** Of a catalogue object, with proper motion and aberration. */
  readonly directionJ2000: vec3;
  /** The instant of `directionJ2000`, or for a moving object of its last culling test. */
  refreshTimeMs: number;
}

const screenPoint = vec2.create();
const jupiterPlacement = { x: 0, y: 0, radius: 0, rollRad: 0 };

export function createObjectLocation(): ObjectLocation {
  return { direction: vec3.create(), x: 0, y: 0, drawnRadius: 0, isEnlarged: false };
}

export function createTrackedObject(source: SkyTarget): TrackedObject {
  return {
    direction: vec3.create(),
    x: 0,
    y: 0,
    drawnRadius: 0,
    isEnlarged: false,
    source,
    magnitude: 'magnitude' in source ? source.magnitude : Infinity,
    pointOpacity: 0,
    isLabelled: false,
    hasVisibleLabel: false,
    isHidden: false,
    frameNumber: -1,
    directionJ2000: vec3.create(),
    refreshTimeMs: -Infinity,
  };
}

export function isFigure(source: SkyTarget): source is Constellation | Asterism {
  return source.kind === 'constellation' || source.kind === 'asterism';
}

export function isBehindGround(direction: vec3): boolean {
  return (
    direction[2] < HIGHEST_CREST_SINE &&
    getAltitudeDeg(direction) < skylineDeg[Math.floor(getAzimuthDeg(direction))]!
  );
}

function computeDrawnRadius({ source, magnitude }: TrackedObject, frame: RenderFrame): number {
  switch (source.kind) {
    case 'star':
      return computeStarRadius(magnitude, frame.scene.zoom);
    case 'deepSky': {
      const radiusRad = (source.majorAxisArcmin / 120) * RADIANS_PER_DEGREE;
      const radius = radiusRad * frame.projection.pointsPerRadian;
      return clamp(radius, MIN_DEEP_SKY_RADIUS, MAX_DEEP_SKY_RADIUS);
    }
    case 'constellation':
    case 'asterism':
      return 0;
    case 'satellite':
      return source.isLabelled ? MOVING_ICON_RADIUS : MOVING_POINT_RADIUS;
    case 'aircraft':
      return MOVING_ICON_RADIUS;
    default:
      return ICON_RADIUS;
  }
}

function locateBody(object: TrackedObject, source: SolarSystemBody, frame: RenderFrame): void {
  const body = frame.bodies[BODY_IDS.indexOf(source.id)]!;
  vec3.copy(object.direction, body.direction);
  object.x = body.screenPoint[0];
  object.y = body.screenPoint[1];
  object.magnitude = body.magnitude;
  object.pointOpacity = 1 - getDiscOpacity(body);
  object.isEnlarged = body.isEnlarged && object.pointOpacity < 0.5;
  const pointRadius = Math.max(
    computeStarRadius(body.magnitude, frame.scene.zoom),
    MIN_PLANET_RADIUS,
  );
  object.drawnRadius = Math.max(
    body.drawnRadius * DISC_STYLES[body.id].extent,
    object.pointOpacity * pointRadius,
  );
}

/**
 * The orbits are enlarged with Jupiter's disc, so `x` and `y` can be far from `direction`, which is
 * Jupiter's and within 0.2° of the moon's. Until the disc shows, the moon is at Jupiter's point.
 */
function locateGalileanMoon(
  object: TrackedObject,
  source: GalileanMoonObject,
  frame: RenderFrame,
): void {
  const jupiter = frame.bodies[JUPITER_INDEX]!;
  const appearance = getAppearance('jupiter', frame.scene);
  const moon = findGalileanMoon(appearance, source);
  const isDiscShown = getDiscOpacity(jupiter) > 0;
  jupiterPlacement.x = jupiter.screenPoint[0];
  jupiterPlacement.y = jupiter.screenPoint[1];
  jupiterPlacement.radius = isDiscShown ? jupiter.drawnRadius : 0;
  jupiterPlacement.rollRad = computeRollRad(jupiter, appearance, frame);
  writeGalileanMoonPoint(object, moon, jupiterPlacement);
  vec3.copy(object.direction, jupiter.direction);
  object.magnitude = moon.isVisible
    ? estimateGalileanMoonMagnitude(source, jupiter.magnitude)
    : Infinity;
  object.drawnRadius = GALILEAN_MOON_RADIUS;
  object.isEnlarged = isDiscShown && jupiter.isEnlarged;
}

/** Proper motion and aberration change too slowly to be worth applying in every frame. */
function writeCatalogDirection(
  object: TrackedObject,
  source: FixedObject,
  skyFrame: SkyFrame,
): void {
  if (Math.abs(skyFrame.timeMs - object.refreshTimeMs) > DAY_MS) {
    writeFixedDirection(object.direction, getFixedPosition(source, skyFrame.timeMs), skyFrame);
    rotateEnuToJ2000(object.directionJ2000, object.direction, skyFrame);
    object.refreshTimeMs = skyFrame.timeMs;
  }
  vec3.transformMat3(object.direction, object.directionJ2000, skyFrame.j2000ToEnu);
}

/** Finishes the location of an object whose `direction` holds its airless direction. */
export function projectObject(object: TrackedObject, frame: RenderFrame): void {
  projectDirection(
    screenPoint,
    frame.projection,
    applyRefraction(object.direction, object.direction),
  );
  object.x = screenPoint[0];
  object.y = screenPoint[1];
  object.drawnRadius = computeDrawnRadius(object, frame);
  object.pointOpacity = Number(object.source.kind === 'satellite' && object.magnitude < Infinity);
}

export function updateLocation(object: TrackedObject, frame: RenderFrame): void {
  const { source } = object;
  if (isSolarSystemBody(source)) {
    locateBody(object, source, frame);
    return;
  }
  if (source.kind === 'galileanMoon') {
    locateGalileanMoon(object, source, frame);
    return;
  }
  if (isMovingObject(source)) {
    object.magnitude = source.writeDirection(object.direction, frame.scene.timeMs);
  } else {
    writeCatalogDirection(object, source, frame.skyFrame);
  }
  projectObject(object, frame);
}
