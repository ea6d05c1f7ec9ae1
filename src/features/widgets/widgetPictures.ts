import type { ReadonlyVec3 } from 'gl-matrix';

import { computeBodyAppearance } from '../../astronomy/appearance';
import type { BodyId } from '../../astronomy/bodies';
import { computeSkyFrame } from '../../astronomy/frames';
import type { Observer } from '../../astronomy/observer';
import type { Sight } from '../../astronomy/tonight/sights';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import {
  PHASE_STEP_COUNT,
  type PictureLayer,
  type WidgetChart,
  type WidgetPictureName,
} from '../../services/widgets';
import { createConstellationPath, createDotsPath, listBrightObjects } from '../pictures';

/** About the drawn radius in dp, which sets the size of the stars. */
const CHART_RADIUS = 60;

/** `direction` is in the disc frame. The angle is clockwise from the zenith. */
function computeRotationDeg(direction: ReadonlyVec3): number {
  return Math.round(Math.atan2(direction[0], direction[1]) / RADIANS_PER_DEGREE);
}

export function createUprightPicture(name: WidgetPictureName): PictureLayer[] {
  return [{ name, rotationDeg: 0 }];
}

/** The body's photograph and its night side, each turned as `observer` sees it. */
export function createBodyPicture(
  bodyId: BodyId,
  timeMs: number,
  observer: Observer,
): PictureLayer[] {
  const { northPole, sunDirection } = computeBodyAppearance(bodyId, timeMs, observer);
  const body = { name: bodyId, rotationDeg: computeRotationDeg(northPole) };
  const phaseStep = Math.round((PHASE_STEP_COUNT * (1 + sunDirection[2])) / 2);
  if (phaseStep === PHASE_STEP_COUNT) return [body];
  const shadowName = `shadow${phaseStep}` as WidgetPictureName;
  return [body, { name: shadowName, rotationDeg: computeRotationDeg(sunDirection) }];
}

export function createSightPicture(
  { kind, objectId }: Sight,
  timeMs: number,
  observer: Observer,
): PictureLayer[] {
  return kind === 'planet' || kind === 'moon'
    ? createBodyPicture(objectId as BodyId, timeMs, observer)
    : createUprightPicture(kind);
}

export function createWidgetChart(timeMs: number, observer: Observer): WidgetChart {
  const frame = computeSkyFrame(timeMs, observer);
  return {
    horizonRadius: CHART_RADIUS,
    starPath: createDotsPath(listBrightObjects(frame, CHART_RADIUS)),
    linePath: createConstellationPath(frame, CHART_RADIUS, 'prominent'),
  };
}
