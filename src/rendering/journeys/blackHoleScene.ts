import { mat3, quat, vec3 } from 'gl-matrix';

import { computeShadowRadiusRad } from '../../astronomy/blackHole';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import {
  createOrientation,
  writePointingAxis,
  writeUprightOrientation,
} from '../../orientation/viewOrientation';
import { smoothstep } from '../smoothstep';

import type { JourneyScene } from './journeyRenderer';

const ROLL_RAD = -11 * RADIANS_PER_DEGREE;

/** Where the observer hovers. The hole is at the origin, and its disc in the plane z = 0. */
export interface Viewpoint {
  /** In Schwarzschild radii. */
  distance: number;
  azimuthDeg: number;
  /** Above the disc, so positive. */
  elevationDeg: number;
}

export interface BlackHoleScene extends JourneyScene {
  distance: number;
  /** From the hole to the observer. */
  observerDirection: vec3;
  /** Turns the disc. */
  timeSeconds: number;
}

export const INITIAL_VIEWPOINT: Viewpoint = { distance: 20, azimuthDeg: 0, elevationDeg: 8 };

/** Sets the galaxy's bulge beside the hole, as first seen, and its band across the view. */
export const HOLE_TO_MILKY_WAY = mat3.fromQuat(mat3.create(), createSkyRotation());

function createSkyRotation(): quat {
  const rotation = quat.create();
  quat.rotateZ(rotation, rotation, 4 * RADIANS_PER_DEGREE);
  quat.rotateY(rotation, rotation, -4 * RADIANS_PER_DEGREE);
  quat.rotateX(rotation, rotation, 48 * RADIANS_PER_DEGREE);
  quat.rotateZ(rotation, rotation, -Math.PI / 2);
  return quat.rotateX(rotation, rotation, INITIAL_VIEWPOINT.elevationDeg * RADIANS_PER_DEGREE);
}

export function createBlackHoleScene(viewpoint: Viewpoint): BlackHoleScene {
  const scene = {
    orientation: createOrientation(),
    zoom: 1,
    isNightVision: false,
    distance: viewpoint.distance,
    observerDirection: vec3.create(),
    timeSeconds: 0,
  };
  applyViewpoint(scene, viewpoint);
  return scene;
}

/**
 * Moves the observer and aims the camera. As the shadow grows, the view widens and tilts up to keep
 * its edge in sight; near the horizon it looks straight back at what is left of the sky.
 */
export function applyViewpoint(scene: BlackHoleScene, viewpoint: Viewpoint): void {
  const { orientation, observerDirection } = scene;
  const shadowRadiusDeg = computeShadowRadiusRad(viewpoint.distance) / RADIANS_PER_DEGREE;
  const tiltDeg = Math.min(180, 1.09 * shadowRadiusDeg * smoothstep(18, 80, shadowRadiusDeg));

  writeUprightOrientation(orientation, viewpoint.azimuthDeg, -viewpoint.elevationDeg);
  vec3.negate(observerDirection, writePointingAxis(observerDirection, orientation));
  quat.rotateZ(orientation, orientation, ROLL_RAD);
  quat.rotateX(orientation, orientation, tiltDeg * RADIANS_PER_DEGREE);
  scene.distance = viewpoint.distance;
  scene.zoom =
    0.45 + 1.1 * Math.exp(-shadowRadiusDeg / 10.5) + 0.55 * smoothstep(115, 170, shadowRadiusDeg);
}
