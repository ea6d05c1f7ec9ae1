import { sum } from 'es-toolkit';
import { type ReadonlyVec3, vec4 } from 'gl-matrix';

import type { BodyAppearance, GalileanMoon } from '../../astronomy/appearance';
import { BODY_IDS, type BodyId } from '../../astronomy/bodies';
import { setBlendMode } from '../gl/blending';
import { createInstancedQuads } from '../gl/geometry';
import { createShaderProgram, type UniformValues } from '../gl/shaderProgram';
import type { LayerContext } from '../skyLayer';

import { writeGalileanMoonPoint } from './discOrientation';
import {
  DISC_ATTRIBUTE_SIZES,
  DISC_FRAGMENT_GLSL,
  DISC_KINDS,
  DISC_VERTEX_GLSL,
} from './discShader';
import { DISC_STYLES, GALILEAN_MOON_STYLES } from './discStyles';
import { PLANET_ATLAS_BANDS } from './surfaceMapLayout';
import { MOON_TEXTURE, PLANET_TEXTURE } from './surfaceTextures';

const FLOATS_PER_INSTANCE = sum(DISC_ATTRIBUTE_SIZES);
const MAX_INSTANCE_COUNT = BODY_IDS.length + Object.keys(GALILEAN_MOON_STYLES).length;
/** In points. At true scale, Jupiter's moons are smaller than the faintest star until about 8×. */
const GALILEAN_MOON_RADIUS_OFFSET = 1;
const GALILEAN_MOON_QUAD_RADIUS = 4;

/** Where and how strongly a disc is drawn. Lengths are in points. */
export interface DiscPlacement {
  x: number;
  y: number;
  radius: number;
  /** The clockwise angle from the top of the view to the disc frame's y axis. */
  rollRad: number;
  /** How far from the centre anything is drawn, glow included. */
  reach: number;
  opacity: number;
  /** Low bodies are reddened. */
  sinAltitude: number;
}

/** Discs that one call draws, in the order in which they were added. */
export interface DiscBatch {
  /** The shader's own uniforms; see discShader.ts. */
  readonly uniforms: { solidity: number; glowsInAir: number; outputsStraightAlpha: number };
  /** Starts loading the body's surface map if need be, and returns whether it can be drawn. */
  loadSurface(id: BodyId): boolean;
  clear(): void;
  addBody(appearance: BodyAppearance, placement: DiscPlacement): void;
  addGalileanMoon(moon: GalileanMoon, jupiter: BodyAppearance, placement: DiscPlacement): void;
  draw(sharedUniforms: UniformValues): void;
  dispose(): void;
}

/** Writes the `detail` attribute, whose meaning depends on the kind, and returns the kind. */
function writeDetail(out: vec4, { id, eclipsingMoon, earthShadow }: BodyAppearance): number {
  if (id !== 'sun' && id !== 'moon') {
    const { topPx, heightPx } = PLANET_ATLAS_BANDS[id];
    vec4.set(out, topPx, heightPx, DISC_STYLES[id].polarRatio, 0);
    return id === 'saturn' ? DISC_KINDS.saturn : DISC_KINDS.planet;
  }
  if (eclipsingMoon) {
    vec4.set(out, eclipsingMoon.center[0], eclipsingMoon.center[1], eclipsingMoon.radius, 0);
  } else if (earthShadow) {
    const { center, umbraRadius, penumbraRadius } = earthShadow;
    vec4.set(out, center[0], center[1], umbraRadius, penumbraRadius);
  } else {
    vec4.zero(out);
  }
  return DISC_KINDS[id];
}

export function createDiscPlacement(): DiscPlacement {
  return { x: 0, y: 0, radius: 1, rollRad: 0, reach: 1, opacity: 1, sinAltitude: 1 };
}

export function createDiscBatch({ gl, textureLoader }: LayerContext): DiscBatch {
  const program = createShaderProgram(gl, DISC_VERTEX_GLSL, DISC_FRAGMENT_GLSL);
  const quads = createInstancedQuads(gl, DISC_ATTRIBUTE_SIZES, 'dynamic');
  const moonMap = textureLoader.deferTexture(MOON_TEXTURE);
  const planetAtlas = textureLoader.deferTexture(PLANET_TEXTURE);
  const uniforms = {
    solidity: 1,
    glowsInAir: 1,
    outputsStraightAlpha: 0,
    moonMap: moonMap.texture,
    planetAtlas: planetAtlas.texture,
  };
  const instanceData = new Float32Array(MAX_INSTANCE_COUNT * FLOATS_PER_INSTANCE);
  const detail = vec4.create();
  const moonPlacement = createDiscPlacement();
  let floatCount = 0;

  function appendVector(vector: ReadonlyVec3 | vec4): void {
    instanceData.set(vector, floatCount);
    floatCount += vector.length;
  }

  function appendInstance(kind: number, body: BodyAppearance, placement: DiscPlacement): void {
    instanceData[floatCount++] = placement.x;
    instanceData[floatCount++] = placement.y;
    instanceData[floatCount++] = placement.radius;
    instanceData[floatCount++] = placement.rollRad;
    instanceData[floatCount++] = kind;
    instanceData[floatCount++] = placement.reach / placement.radius;
    instanceData[floatCount++] = placement.opacity;
    instanceData[floatCount++] = placement.sinAltitude;
    appendVector(body.sunDirection);
    appendVector(body.northPole);
    appendVector(body.primeMeridian);
    appendVector(detail);
  }

  return {
    uniforms,
    loadSurface(id) {
      if (id === 'sun') return true;
      const surface = id === 'moon' ? moonMap : planetAtlas;
      surface.load();
      return surface.isLoaded;
    },
    clear() {
      floatCount = 0;
    },
    addBody(appearance, placement) {
      appendInstance(writeDetail(detail, appearance), appearance, placement);
    },
    addGalileanMoon(moon, jupiter, placement) {
      const { radius, color } = GALILEAN_MOON_STYLES[moon.id];
      writeGalileanMoonPoint(moonPlacement, moon, placement);
      moonPlacement.radius = radius * placement.radius + GALILEAN_MOON_RADIUS_OFFSET;
      moonPlacement.reach = moonPlacement.radius * GALILEAN_MOON_QUAD_RADIUS;
      moonPlacement.opacity = placement.opacity;
      moonPlacement.sinAltitude = placement.sinAltitude;
      vec4.set(detail, color[0], color[1], color[2], 0);
      appendInstance(DISC_KINDS.galileanMoon, jupiter, moonPlacement);
    },
    draw(sharedUniforms) {
      if (floatCount === 0) return;
      setBlendMode(gl, 'over');
      program.use(uniforms, sharedUniforms);
      const instanceCount = floatCount / FLOATS_PER_INSTANCE;
      quads.upload(instanceData, instanceCount);
      quads.draw(instanceCount);
    },
    dispose() {
      program.dispose();
      quads.dispose();
    },
  };
}
