import { clamp } from 'es-toolkit';
import type { ReadonlyVec3 } from 'gl-matrix';

import { isSolarSystemBody } from '../../astronomy/objectPosition';
import type { Language } from '../../text/language';
import { isPointInView } from '../projection';
import type { RenderFrame } from '../skyLayer';
import type { SkyScene } from '../skyScene';
import { isCenterRingShown, type SkyContents } from '../tracking/skyContents';
import { isFigure, type TrackedObject } from '../tracking/trackedObject';

import { collectSegments, computeFigureRadiusRad, countCrossings } from './figureSegments';
import { createLabelRun, getObjectColor } from './labelStyles';
import { getMarkedRadius } from './markers';
import type { OccupiedAreas } from './occupiedAreas';
import type { TextRun } from './textRun';

/** Directions from an object to its label, as x and y pairs, best first. */
const SIDES = [1, 0, -1, 0, 0, 1, 0, -1, 0.75, 0.75, -0.75, 0.75, 0.75, -0.75, -0.75, -0.75];
/** Offsets from the centre of a figure to its name, in radii of the figure. */
const FIGURE_OFFSETS = [
  ...[0, 0, 0, 0.4, 0, -0.4, 0.7, 0, -0.7, 0, 0, 0.8, 0, -0.8],
  ...[0.7, 0.5, -0.7, 0.5, 0.7, -0.5, -0.7, -0.5, 0, 1.2, 0, -1.2, 1.2, 0, -1.2, 0],
];
const MIN_FIGURE_RADIUS = 16;
const MAX_FIGURE_RADIUS = 80;
/** In line crossings. It keeps a name from straying far just to avoid one line. */
const COST_PER_PLACEMENT = 0.14;
const OBJECT_GAP = 6;
const SIDE_COUNT = SIDES.length / 2;
/** The label of a body or guide target moves outward by these steps to clear the centre ring. */
const DISTANCE_STEP = 12;
const DISTANCE_COUNT = 5;
/** A label needs more room to appear than to stay, so that it does not flicker. */
const APPEAR_CLEARANCE = 5;
const STAY_CLEARANCE = 1;
const RETURN_CLEARANCE = 8;

export interface Label {
  readonly object: TrackedObject;
  readonly color: ReadonlyVec3;
  readonly text: string;
  readonly language: Language;
  readonly textScale: number;
  readonly run: TextRun;
  /** 0 unless the object is a constellation or an asterism. */
  readonly figureRadiusRad: number;
  /** The centre, in points. */
  x: number;
  y: number;
  opacity: number;
  placementIndex: number;
  frameNumber: number;
}

export function createLabel(object: TrackedObject, { language, textScale }: SkyScene): Label {
  const { source } = object;
  return {
    object,
    color: getObjectColor(source),
    text: source.name[language],
    language,
    textScale,
    run: createLabelRun(source, language, textScale),
    figureRadiusRad: isFigure(source) ? computeFigureRadiusRad(source) : 0,
    x: 0,
    y: 0,
    opacity: 0,
    placementIndex: 0,
    frameNumber: -1,
  };
}

function moveLabel(
  label: Label,
  placementIndex: number,
  contents: SkyContents,
  frame: RenderFrame,
): void {
  const { object, run } = label;
  label.placementIndex = placementIndex;
  if (isFigure(object.source)) {
    const trueRadius = label.figureRadiusRad * frame.projection.pointsPerRadian;
    const radius = clamp(trueRadius, MIN_FIGURE_RADIUS, MAX_FIGURE_RADIUS);
    label.x = object.x + radius * FIGURE_OFFSETS[2 * placementIndex]!;
    label.y = object.y + radius * FIGURE_OFFSETS[2 * placementIndex + 1]!;
    return;
  }
  const gap = OBJECT_GAP + DISTANCE_STEP * Math.floor(placementIndex / SIDE_COUNT);
  const distance = getMarkedRadius(object, contents, frame) + gap;
  const sideX = SIDES[2 * (placementIndex % SIDE_COUNT)]!;
  const sideY = SIDES[2 * (placementIndex % SIDE_COUNT) + 1]!;
  label.x = object.x + sideX * distance + (Math.sign(sideX) * run.width) / 2;
  label.y = object.y + sideY * distance + (Math.sign(sideY) * run.height) / 2;
}

function hasRoom(
  { x, y, run }: Label,
  clearance: number,
  frame: RenderFrame,
  areas: OccupiedAreas,
): boolean {
  const width = run.width + 2 * clearance;
  const height = run.height + 2 * clearance;
  const view = frame.projection;
  return (
    Math.abs(2 * x - view.width) + width <= view.width &&
    Math.abs(2 * y - view.height) + height <= view.height &&
    areas.isFree(x, y, width, height)
  );
}

function countPlacements({ object }: Label, contents: SkyContents, frame: RenderFrame): number {
  if (isFigure(object.source)) return FIGURE_OFFSETS.length / 2;
  const canMoveOutward =
    (isSolarSystemBody(object.source) || object === contents.guideTarget) &&
    isCenterRingShown(contents) &&
    isPointInView(frame.projection, object.x, object.y, 0);
  return canMoveOutward ? SIDE_COUNT * DISTANCE_COUNT : SIDE_COUNT;
}

/** Moves `label` to the free position that crosses the fewest lines. Returns false if none is free. */
export function choosePlacement(
  label: Label,
  contents: SkyContents,
  frame: RenderFrame,
  areas: OccupiedAreas,
): boolean {
  const placementCount = countPlacements(label, contents, frame);
  let bestIndex = -1;
  let bestCost = Infinity;
  for (let index = 0; index < placementCount && index * COST_PER_PLACEMENT < bestCost; index++) {
    // A farther position is a last resort, however many lines a nearer one crosses.
    if (bestIndex >= 0 && index % SIDE_COUNT === 0 && !isFigure(label.object.source)) break;
    moveLabel(label, index, contents, frame);
    if (!hasRoom(label, APPEAR_CLEARANCE, frame, areas)) continue;
    if (bestIndex < 0) collectSegments(label.object.direction, contents, frame);
    const cost =
      index * COST_PER_PLACEMENT +
      countCrossings(label.x, label.y, label.run.width + 6, label.run.height + 4);
    if (cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  if (bestIndex >= 0) moveLabel(label, bestIndex, contents, frame);
  return bestIndex >= 0;
}

/**
 * Moves `label` along with its object. Returns whether it should stay: it has room there, and, if it
 * had moved outward, none a step nearer.
 */
export function keepPlacement(
  label: Label,
  contents: SkyContents,
  frame: RenderFrame,
  areas: OccupiedAreas,
): boolean {
  const { placementIndex } = label;
  let hasRoomNearer = false;
  if (placementIndex >= SIDE_COUNT && !isFigure(label.object.source)) {
    moveLabel(label, placementIndex - SIDE_COUNT, contents, frame);
    hasRoomNearer = hasRoom(label, RETURN_CLEARANCE, frame, areas);
  }
  moveLabel(label, placementIndex, contents, frame);
  return !hasRoomNearer && hasRoom(label, STAY_CLEARANCE, frame, areas);
}
