import { clamp } from 'es-toolkit';

import { normalizeSignedDegrees } from '../astronomy/directions';
import type { Observer } from '../astronomy/observer';

import { fitMapRegion, type MapPoint, type MapRegion, projectToMap } from './mapRegion';

export const MOMENT_SCENE = {
  height: 404,
  ringCenterY: 84,
  ringRadius: 78,
  pictureSize: 132,
  /** The top of the Earth's limb. */
  earthTop: 228,
  labelWidth: 116,
};

const MAP_HEIGHT = MOMENT_SCENE.height - MOMENT_SCENE.earthTop;
const MAP_PADDING = 60;
const MIN_SPAN_DEG = 44;
const LIMB_RADIUS_PER_WIDTH = 1.35;

/** Where a thread leaves the ring, from its lowest point. */
const THREAD_ANGLE_RAD = 0.75;

/** How far from the centre line a thread swings, to pass the object's name. */
const THREAD_CLEARANCE = 132;

export interface MomentPin extends MapPoint {
  /** The centre of the town's label, moved aside when the towns are close. */
  labelX: number;
  /** SVG path data from the ring to the pin. */
  threadPath: string;
}

/** An object in a ring, tied by two threads to two towns on the Earth. Lengths are in points. */
export interface MomentSceneLayout {
  /** The map, whose top edge is at `MOMENT_SCENE.earthTop`. */
  region: MapRegion;
  /** The limb is a circle on the centre line. */
  limbRadius: number;
  /** In the order of the towns. */
  pins: [MomentPin, MomentPin];
}

/** Whether `town` is drawn to the left of `otherTown`, going the short way round the Earth. */
export function isWestOf(town: Observer, otherTown: Observer): boolean {
  return normalizeSignedDegrees(town.longitudeDeg - otherTown.longitudeDeg) <= 0;
}

export function layoutMomentScene(
  width: number,
  towns: readonly [Observer, Observer],
): MomentSceneLayout {
  const { ringCenterY, ringRadius, earthTop, labelWidth } = MOMENT_SCENE;
  const fitted = fitMapRegion(towns, { width, height: MAP_HEIGHT }, MAP_PADDING);
  const region = { ...fitted, worldSize: Math.min(fitted.worldSize, (width * 360) / MIN_SPAN_DEG) };
  const centerX = width / 2;

  /** `side` is -1 for the pin on the left and 1 for the one on the right. */
  function createPin({ x, y: mapY }: MapPoint, side: number): MomentPin {
    const y = earthTop + mapY;
    const distanceFromCenter = Math.abs(x - centerX);
    const startX = centerX + side * ringRadius * Math.sin(THREAD_ANGLE_RAD);
    const startY = ringCenterY + ringRadius * Math.cos(THREAD_ANGLE_RAD);
    const swingX = centerX + side * clamp(distanceFromCenter * 0.95, THREAD_CLEARANCE, centerX);
    return {
      x,
      y,
      labelX: centerX + side * Math.max(distanceFromCenter, labelWidth / 2),
      threadPath: `M${startX} ${startY}C${swingX} ${startY + 30} ${swingX} ${earthTop + 20} ${x} ${y}`,
    };
  }

  const [first, second] = [projectToMap(region, towns[0]), projectToMap(region, towns[1])];
  const firstSide = isWestOf(...towns) ? -1 : 1;
  return {
    region,
    limbRadius: width * LIMB_RADIUS_PER_WIDTH,
    pins: [createPin(first, firstSide), createPin(second, -firstSide)],
  };
}
