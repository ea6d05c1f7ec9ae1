import { vec3 } from 'gl-matrix';

import { getAltitudeDeg } from '../../astronomy/directions';
import type { MovingObject } from '../../astronomy/movingObject';
import { isSolarSystemBody } from '../../astronomy/objectPosition';
import { isSpacecraftShown } from '../../astronomy/spacecraft';
import type { Asterism, Constellation } from '../../catalog/skyObject';
import { getDiscOpacity } from '../discs/discLayout';
import { isJupiterSystemInView } from '../discs/discOrientation';
import { ALL_SKY_ZOOM, isPointInView } from '../projection';
import { VIEW_MARGIN } from '../renderFrame';
import type { RenderFrame } from '../skyLayer';
import { smoothstep } from '../smoothstep';
import { findStarsInCone } from '../starField';

import { findHighlightedFigure } from './highlightedFigure';
import { locateIfNearView } from './movingObjectCulling';
import { type CatalogEntry, createObjectRegistry, type ObjectRegistry } from './objectRegistry';
import {
  isBehindGround,
  isFigure,
  JUPITER_INDEX,
  type TrackedObject,
  updateLocation,
} from './trackedObject';

/** Halving the zoom lowers the deep-sky limit by nearly this, and the labels between fade out. */
const DEEP_SKY_FADE_OUT_MAGNITUDES = 2;
const SEE_THROUGH_GROUND_OPACITY = 0.45;
const OPAQUE_GROUND_THRESHOLD = 0.75;
/** A star stays tracked this far past its magnitude limit, so that its label can fade out. */
const FADE_OUT_MAGNITUDES = 0.4;
const MAX_CONSTELLATION_NAME_ZOOM = 6;
/** Minor constellations, Uranus and Neptune are named from this zoom on. */
const DETAIL_ZOOM = 2;
const NAKED_EYE_PLANET_MAGNITUDE = 5;
/** On a round chart, a label below about 13° would be cut by the rim. */
const LOWEST_CHART_LABEL_SINE = 0.22;
const LOWEST_CONSTELLATION_NAME_SINE = 0.14;

/** What is in view in the current frame, apart from the stars that have no label. */
export interface SkyContents {
  readonly registry: ObjectRegistry;
  /** The first `objectCount` are in view, in the order in which their labels claim space. */
  readonly objects: TrackedObject[];
  objectCount: number;
  frameNumber: number;
  centeredObject: TrackedObject | undefined;
  selectedObject: TrackedObject | undefined;
  guideTarget: TrackedObject | undefined;
  highlightedFigure: Constellation | Asterism | undefined;
  groundOpacity: number;
  /** Of constellation lines and names, which give way to the colours of dusk. */
  figureOpacity: number;
}

const starIndexes = new Uint16Array(160);

export function createSkyContents(): SkyContents {
  return {
    registry: createObjectRegistry(),
    objects: [],
    objectCount: 0,
    frameNumber: 0,
    centeredObject: undefined,
    selectedObject: undefined,
    guideTarget: undefined,
    highlightedFigure: undefined,
    groundOpacity: 1,
    figureOpacity: 1,
  };
}

/** Returns undefined for an unknown `id`, and for a spacecraft on a sky before its known path. */
export function locateById(
  { registry }: SkyContents,
  frame: RenderFrame,
  id: string | null,
): TrackedObject | undefined {
  const object = id === null ? undefined : registry.findObject(id);
  if (!object || !isObjectPresent(object, frame)) return undefined;
  updateLocation(object, frame);
  return object;
}

/** During guidance the ring is shown without a name. */
export function isCenterRingShown(contents: SkyContents): boolean {
  return !!contents.centeredObject || (!!contents.guideTarget && !contents.selectedObject);
}

function isGroundOpaque(contents: SkyContents): boolean {
  return contents.groundOpacity > OPAQUE_GROUND_THRESHOLD;
}

export function isCoveredByGround(contents: SkyContents, direction: vec3): boolean {
  return isGroundOpaque(contents) && isBehindGround(direction);
}

function isObjectPresent({ source }: TrackedObject, frame: RenderFrame): boolean {
  return source.kind !== 'spacecraft' || isSpacecraftShown(source, frame.scene.timeMs);
}

function isInView(object: TrackedObject, frame: RenderFrame): boolean {
  return isPointInView(frame.projection, object.x, object.y, object.drawnRadius + VIEW_MARGIN);
}

function isInViewBehindGround(object: TrackedObject | undefined, frame: RenderFrame): boolean {
  return object !== undefined && isInView(object, frame) && isBehindGround(object.direction);
}

/** The ridges are invented, so they turn translucent when they cover what the user is looking for. */
function computeGroundOpacity(contents: SkyContents, frame: RenderFrame): number {
  if (frame.scene.isOverCamera || frame.style.hiddenLayers.includes('ground')) return 0;
  const { centeredObject } = contents;
  const centeredBody =
    centeredObject && isSolarSystemBody(centeredObject.source) ? centeredObject : undefined;
  if (
    isInViewBehindGround(contents.selectedObject, frame) ||
    isInViewBehindGround(contents.guideTarget, frame) ||
    isInViewBehindGround(centeredBody, frame)
  ) {
    return SEE_THROUGH_GROUND_OPACITY;
  }
  return 1 - (1 - SEE_THROUGH_GROUND_OPACITY) * smoothstep(0, -20, getAltitudeDeg(frame.viewAxis));
}

function isOnChartRim({ direction }: TrackedObject, { scene }: RenderFrame): boolean {
  return scene.zoom <= ALL_SKY_ZOOM && direction[2] < LOWEST_CHART_LABEL_SINE;
}

function addLocated(
  contents: SkyContents,
  frame: RenderFrame,
  object: TrackedObject | undefined,
  isLabelled: boolean,
): void {
  if (!object || object.frameNumber === contents.frameNumber || !isInView(object, frame)) return;
  object.frameNumber = contents.frameNumber;
  object.isHidden = isFigure(object.source)
    ? isGroundOpaque(contents) && object.direction[2] < LOWEST_CONSTELLATION_NAME_SINE
    : isCoveredByGround(contents, object.direction);
  object.isLabelled =
    isLabelled &&
    !object.isHidden &&
    object !== contents.centeredObject &&
    !isOnChartRim(object, frame);
  contents.objects[contents.objectCount++] = object;
}

function addBodies(contents: SkyContents, frame: RenderFrame): void {
  const { bodies } = contents.registry;
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    updateLocation(body, frame);
    const isProminent = body.magnitude < NAKED_EYE_PLANET_MAGNITUDE || body.source.id === 'mercury';
    addLocated(contents, frame, body, isProminent || frame.scene.zoom >= DETAIL_ZOOM);
  }
}

function addGalileanMoons(contents: SkyContents, frame: RenderFrame): void {
  const jupiter = frame.bodies[JUPITER_INDEX]!;
  const discOpacity = getDiscOpacity(jupiter);
  if (discOpacity === 0 || !isJupiterSystemInView(jupiter, frame)) return;
  const { galileanMoons } = contents.registry;
  for (let index = 0; index < galileanMoons.length; index++) {
    const moon = galileanMoons[index]!;
    updateLocation(moon, frame);
    if (moon.magnitude < Infinity) addLocated(contents, frame, moon, discOpacity > 0.5);
  }
}

function addMovingObjects(contents: SkyContents, frame: RenderFrame): void {
  const { movingObjects } = contents.registry;
  for (let index = 0; index < movingObjects.length; index++) {
    const object = movingObjects[index]!;
    if (object.frameNumber !== contents.frameNumber && locateIfNearView(object, frame)) {
      addLocated(contents, frame, object, (object.source as MovingObject).isLabelled);
    }
  }
}

function addInvisibleObjects(contents: SkyContents, frame: RenderFrame): void {
  const { invisibleObjects } = contents.registry;
  for (let index = 0; index < invisibleObjects.length; index++) {
    addLocated(
      contents,
      frame,
      locateById(contents, frame, invisibleObjects[index]!.source.id),
      true,
    );
  }
}

function addStars(contents: SkyContents, frame: RenderFrame): void {
  const zoomSteps = Math.log2(Math.max(frame.scene.zoom, 1));
  const zoomLimit = 1.7 * Math.min(frame.scene.zoom, 1) + 0.45 * zoomSteps + 0.18 * zoomSteps ** 2;
  const limit = Math.min(zoomLimit, frame.faintestStarMagnitude);
  const { viewAxisJ2000, viewCosRadius } = frame;
  const count = findStarsInCone(
    starIndexes,
    viewAxisJ2000,
    viewCosRadius,
    limit + FADE_OUT_MAGNITUDES,
  );
  for (let index = 0; index < count; index++) {
    const star = contents.registry.getStarObject(starIndexes[index]!);
    updateLocation(star, frame);
    addLocated(contents, frame, star, star.magnitude <= limit);
  }
}

function addCatalogEntry(
  contents: SkyContents,
  frame: RenderFrame,
  { object, directionJ2000 }: CatalogEntry<unknown>,
  isLabelled: boolean,
): void {
  if (vec3.dot(directionJ2000, frame.viewAxisJ2000) > frame.viewCosRadius) {
    updateLocation(object, frame);
    addLocated(contents, frame, object, isLabelled);
  }
}

function addConstellations(contents: SkyContents, frame: RenderFrame): void {
  const { constellations } = contents.registry;
  const { zoom } = frame.scene;
  const maxRank = zoom < 1 ? 1 : zoom < DETAIL_ZOOM ? 2 : 3;
  const showsNames = zoom < MAX_CONSTELLATION_NAME_ZOOM && contents.figureOpacity > 0.6;
  for (let index = 0; index < constellations.length; index++) {
    const entry = constellations[index]!;
    const isProminent = entry.source.rank <= maxRank || entry.source === contents.highlightedFigure;
    const isLabelled = showsNames && isProminent;
    if (isLabelled || entry.object.hasVisibleLabel)
      addCatalogEntry(contents, frame, entry, isLabelled);
  }
}

function addDeepSkyObjects(contents: SkyContents, frame: RenderFrame): void {
  const { deepSkyObjects } = contents.registry;
  const limit = 4.05 + 1.9 * Math.log2(frame.scene.zoom) - 12 * (1 - frame.darknessFactor);
  for (let index = 0; index < deepSkyObjects.length; index++) {
    const entry = deepSkyObjects[index]!;
    if (entry.markingMagnitude > limit + DEEP_SKY_FADE_OUT_MAGNITUDES) break;
    const isLabelled = entry.markingMagnitude <= limit;
    if (isLabelled || entry.object.hasVisibleLabel)
      addCatalogEntry(contents, frame, entry, isLabelled);
  }
}

export function updateSkyContents(contents: SkyContents, frame: RenderFrame): void {
  const { scene } = frame;
  contents.frameNumber++;
  contents.objectCount = 0;
  contents.registry.setMovingObjects(scene.movingObjects);
  contents.centeredObject = locateById(contents, frame, scene.centeredObjectId);
  contents.selectedObject = locateById(contents, frame, scene.selectedObjectId);
  contents.guideTarget = locateById(contents, frame, scene.guideTargetId);
  const soughtObject = contents.selectedObject ?? contents.guideTarget;
  const isFigureSought = soughtObject !== undefined && isFigure(soughtObject.source);
  contents.highlightedFigure = findHighlightedFigure(
    soughtObject ?? contents.centeredObject,
    frame,
  );
  contents.groundOpacity = computeGroundOpacity(contents, frame);
  contents.figureOpacity = isFigureSought
    ? 1
    : smoothstep(0, 0.6, Math.max(frame.darknessFactor, frame.daylightFactor));

  addLocated(contents, frame, contents.selectedObject, true);
  addLocated(contents, frame, contents.guideTarget, true);
  addBodies(contents, frame);
  addGalileanMoons(contents, frame);
  addMovingObjects(contents, frame);
  if (scene.showsInvisibleLayer) addInvisibleObjects(contents, frame);
  addStars(contents, frame);
  addConstellations(contents, frame);
  addDeepSkyObjects(contents, frame);
}
