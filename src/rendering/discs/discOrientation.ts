import { vec2, vec3 } from 'gl-matrix';

import type { BodyAppearance, GalileanMoon } from '../../astronomy/appearance';
import { isPointInView, projectDirection } from '../projection';
import type { RenderFrame, SkyBody } from '../skyLayer';

/** The step along the sky with which the direction of a disc's y axis on screen is found. */
const ROLL_STEP_RAD = 0.002;
const CALLISTO_ORBIT_RADII = 27;

const steppedDirection = vec3.create();
const centerPoint = vec2.create();
const steppedPoint = vec2.create();

/** The clockwise angle from the top of the view to the disc frame's y axis. */
export function computeRollRad(
  body: SkyBody,
  appearance: BodyAppearance,
  frame: RenderFrame,
): number {
  vec3.transformMat3(steppedDirection, appearance.upAxisJ2000, frame.skyFrame.j2000ToEnu);
  vec3.scaleAndAdd(steppedDirection, body.direction, steppedDirection, ROLL_STEP_RAD);
  projectDirection(centerPoint, frame.projection, body.direction);
  projectDirection(steppedPoint, frame.projection, steppedDirection);
  return Math.atan2(steppedPoint[0] - centerPoint[0], centerPoint[1] - steppedPoint[1]);
}

export function isJupiterSystemInView(
  { screenPoint, drawnRadius }: SkyBody,
  frame: RenderFrame,
): boolean {
  const margin = CALLISTO_ORBIT_RADII * drawnRadius;
  return isPointInView(frame.projection, screenPoint[0], screenPoint[1], margin);
}

/** Writes where a moon is drawn, in points, given where and how large Jupiter is drawn. */
export function writeGalileanMoonPoint(
  out: { x: number; y: number },
  { position }: GalileanMoon,
  jupiter: { x: number; y: number; radius: number; rollRad: number },
): void {
  const sine = Math.sin(jupiter.rollRad) * jupiter.radius;
  const cosine = Math.cos(jupiter.rollRad) * jupiter.radius;
  out.x = jupiter.x + position[0] * cosine + position[1] * sine;
  out.y = jupiter.y + position[0] * sine - position[1] * cosine;
}
