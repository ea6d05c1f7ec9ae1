import { mat3, vec2, vec3 } from 'gl-matrix';

import { BODY_IDS } from '../astronomy/bodies';
import { getAltitudeDeg } from '../astronomy/directions';
import { applyRefraction } from '../astronomy/refraction';
import { RADIANS_PER_DEGREE } from '../astronomy/units';

import { writeAtmosphereColors } from './atmosphereColors';
import { updateDrawnRadii } from './discs/discLayout';
import type { Ephemeris } from './ephemeris';
import { createFrameUniforms } from './frameUniforms';
import { createProjection, projectDirection, unprojectPoint, updateProjection } from './projection';
import type { RenderFrame } from './skyLayer';
import type { SkyScene } from './skyScene';
import { LIVE_SKY_STYLE } from './skyStyle';
import { smoothstep } from './smoothstep';

const NIGHT_SUN_ALTITUDE_DEG = -18;
const FULL_DAY_SUN_ALTITUDE_DEG = 10;
const TOTALITY_SUN_ALTITUDE_DEG = -8;
/** The eye notices an eclipse only near totality. */
const ECLIPSE_DARKENING_EXPONENT = 14;
const DAYLIGHT_LIMITING_MAGNITUDE = 3.8;
/** A star this much brighter than the limiting magnitude is drawn at half opacity. */
const HALF_FADE_MAGNITUDES = 0.6;
const CAMERA_LIMITING_MAGNITUDE = 5.5;
/** Covers refraction, aberration and a century of proper motion. */
const VIEW_MARGIN_RAD = 1.2 * RADIANS_PER_DEGREE;
/** An object this far outside the view may still have its label or marker in it. */
export const VIEW_MARGIN = 70;

const cornerDirection = vec3.create();
const enuToJ2000 = mat3.create();

export function createRenderFrame(scene: SkyScene, ephemeris: Ephemeris): RenderFrame {
  return {
    scene,
    style: LIVE_SKY_STYLE,
    projection: createProjection(1, 1),
    fadeStep: 0,
    skyFrame: ephemeris.skyFrame,
    bodies: BODY_IDS.map((id) => ({
      id,
      direction: vec3.create(),
      screenPoint: vec2.create(),
      magnitude: 0,
      distanceAu: 0,
      drawnRadius: 0,
      isEnlarged: false,
    })),
    viewAxis: vec3.create(),
    viewAxisJ2000: vec3.create(),
    viewCosRadius: -1,
    lightingSunAltitudeDeg: NIGHT_SUN_ALTITUDE_DEG,
    darknessFactor: 1,
    daylightFactor: 0,
    faintestStarMagnitude: 0,
    uniforms: createFrameUniforms(),
  };
}

function updateView(frame: RenderFrame): void {
  const { projection, viewAxis } = frame;
  updateProjection(projection, frame.scene);
  unprojectPoint(viewAxis, projection, projection.centerX, projection.centerY);
  mat3.transpose(enuToJ2000, frame.skyFrame.j2000ToEnu);
  vec3.transformMat3(frame.viewAxisJ2000, viewAxis, enuToJ2000);

  const farthestY = 2 * projection.centerY > projection.height ? 0 : projection.height;
  unprojectPoint(cornerDirection, projection, -VIEW_MARGIN, farthestY);
  const radiusRad = Math.acos(vec3.dot(cornerDirection, viewAxis)) + VIEW_MARGIN_RAD;
  frame.viewCosRadius = Math.cos(Math.min(radiusRad, Math.PI));
}

function updateBodies(frame: RenderFrame, ephemeris: Ephemeris): void {
  for (let index = 0; index < frame.bodies.length; index++) {
    const body = frame.bodies[index]!;
    const position = ephemeris.bodies[index]!;
    applyRefraction(body.direction, position.direction);
    projectDirection(body.screenPoint, frame.projection, body.direction);
    body.magnitude = position.magnitude;
    body.distanceAu = position.distanceAu;
  }
  updateDrawnRadii(frame);
}

function computeLightingSunAltitudeDeg(frame: RenderFrame, sunObscuration: number): number {
  if (frame.style.forcesNight || frame.scene.isOverCamera) return NIGHT_SUN_ALTITUDE_DEG;
  const altitudeDeg = Math.min(
    getAltitudeDeg(frame.bodies[0]!.direction),
    FULL_DAY_SUN_ALTITUDE_DEG,
  );
  const dropToTotalityDeg = Math.max(altitudeDeg - TOTALITY_SUN_ALTITUDE_DEG, 0);
  return altitudeDeg - dropToTotalityDeg * sunObscuration ** ECLIPSE_DARKENING_EXPONENT;
}

function updateLighting(frame: RenderFrame, sunObscuration: number): void {
  const sunAltitudeDeg = computeLightingSunAltitudeDeg(frame, sunObscuration);
  frame.lightingSunAltitudeDeg = sunAltitudeDeg;
  frame.darknessFactor = smoothstep(-7, -17, sunAltitudeDeg);
  frame.daylightFactor = smoothstep(0, FULL_DAY_SUN_ALTITUDE_DEG, sunAltitudeDeg);
  const twilightLimit = 3.3 + 4.3 * smoothstep(-2, -16, sunAltitudeDeg);
  const limitingMagnitude = frame.scene.isOverCamera
    ? CAMERA_LIMITING_MAGNITUDE
    : Math.max(twilightLimit, DAYLIGHT_LIMITING_MAGNITUDE * frame.daylightFactor);
  const dimming = 0.7 * (1 - frame.darknessFactor) + 0.7 * smoothstep(-6, 0, sunAltitudeDeg);
  frame.faintestStarMagnitude = limitingMagnitude - dimming - HALF_FADE_MAGNITUDES;
  frame.uniforms.limitingMagnitude = limitingMagnitude;
  frame.uniforms.twilightDimming = dimming;
  frame.uniforms.sunObscuration = sunObscuration;
}

function updateUniforms(frame: RenderFrame): void {
  const { uniforms, projection, scene, skyFrame } = frame;
  const moon = frame.bodies[1]!;
  uniforms.zoom = scene.zoom;
  uniforms.nightVisionFactor = Number(scene.isNightVision);
  uniforms.darknessFactor = frame.darknessFactor;
  uniforms.daylightFactor = frame.daylightFactor;

  uniforms.starScale = frame.style.starScale;
  uniforms.pointsPerRadian = projection.pointsPerRadian;
  uniforms.perspectiveFactor = Number(projection.isPerspective);
  uniforms.deviceToEnu = projection.deviceToEnu;
  uniforms.j2000ToEnu = skyFrame.j2000ToEnu;
  uniforms.yearsSinceJ2000 = skyFrame.yearsSinceJ2000;
  vec3.copy(uniforms.aberrationVelocity, skyFrame.aberration);
  vec2.set(uniforms.viewSize, projection.width, projection.height);
  vec2.set(uniforms.viewCenter, projection.centerX, projection.centerY);
  vec3.copy(uniforms.sunDirection, frame.bodies[0]!.direction);
  vec3.set(uniforms.moonDisc, moon.screenPoint[0], moon.screenPoint[1], moon.drawnRadius);
  writeAtmosphereColors(uniforms.atmosphereColors, frame.lightingSunAltitudeDeg);
}

/** Derives the rest of `frame` from its scene, style and size, and from `ephemeris`. */
export function updateRenderFrame(frame: RenderFrame, ephemeris: Ephemeris): void {
  frame.skyFrame = ephemeris.skyFrame;
  updateView(frame);
  updateBodies(frame, ephemeris);
  updateLighting(frame, ephemeris.sunObscuration);
  updateUniforms(frame);
}
