import { mat3, vec2, vec3 } from 'gl-matrix';

import { ATMOSPHERE_COLOR_COUNT } from './atmosphereColors';
import { STAR_COLORS } from './skyColors';

/** Initial values of the uniforms that the shared GLSL chunks declare. */
const INITIAL_SCALARS = {
  zoom: 1,
  pixelsPerPoint: 1,
  pointsPerRadian: 1,
  perspectiveFactor: 0,
  darknessFactor: 1,
  daylightFactor: 0,
  nightVisionFactor: 0,
  sunObscuration: 0,
  yearsSinceJ2000: 0,
  limitingMagnitude: 0,
  twilightDimming: 0,
  starScale: 1,
  ringNameOpacity: 0,
};

export type FrameUniforms = typeof INITIAL_SCALARS &
  Record<'deviceToEnu' | 'j2000ToEnu', mat3> &
  Record<'viewSize' | 'viewCenter' | 'ringNameCenter', vec2> &
  Record<'aberrationVelocity' | 'sunDirection' | 'moonDisc', vec3> &
  Record<'atmosphereColors' | 'starColors', Float32Array>;

export function createFrameUniforms(): FrameUniforms {
  return {
    ...INITIAL_SCALARS,
    deviceToEnu: mat3.create(),
    j2000ToEnu: mat3.create(),
    viewSize: vec2.create(),
    viewCenter: vec2.create(),
    ringNameCenter: vec2.create(),
    aberrationVelocity: vec3.create(),
    sunDirection: vec3.create(),
    moonDisc: vec3.create(),
    atmosphereColors: new Float32Array(3 * ATMOSPHERE_COLOR_COUNT),
    starColors: STAR_COLORS,
  };
}
