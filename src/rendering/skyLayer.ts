import type { mat3, vec2, vec3 } from 'gl-matrix';

import type { BodyId } from '../astronomy/bodies';
import type { SkyFrame } from '../astronomy/frames';

import type { UniformValues } from './gl/shaderProgram';
import type { TextureLoader } from './gl/textureLoader';
import type { Projection } from './projection';
import type { SkyScene } from './skyScene';

/** The Sun, the Moon or a planet in the current frame. */
export interface SkyBody {
  readonly id: BodyId;
  /** Refracted East-North-Up unit vector. */
  readonly direction: vec3;
  /** In points. Outside the view if the body is behind the viewer. */
  readonly screenPoint: vec2;
  magnitude: number;
  distanceAu: number;
  /** Radius of the disc in points. */
  drawnRadius: number;
  /** Whether `drawnRadius` exceeds the true radius. */
  isEnlarged: boolean;
}

/** What the renderer derives from the scene once per frame, for every layer. */
export interface RenderFrame {
  scene: SkyScene;
  readonly projection: Projection;
  pixelsPerPoint: number;
  /** How far a fade between 0 and 1 advances in this frame. It is 1 in a still picture. */
  fadeStep: number;
  /** Precession, nutation and Earth's rotation at `scene.timeMs`. */
  readonly j2000ToEnu: mat3;
  /** For the functions of `astronomy`. Its rotation is `j2000ToEnu`. */
  readonly skyFrame: SkyFrame;
  /** The Sun, the Moon, then the planets from Mercury outward. */
  readonly bodies: readonly SkyBody[];
  /** The Sun's altitude, lowered during a solar eclipse to the one that gives the same light. */
  lightingSunAltitudeDeg: number;
  /** 0 in twilight and by day, 1 at night. */
  darknessFactor: number;
  /** 0 until sunrise, 1 in full day. */
  daylightFactor: number;
  /** The uniforms of shaderChunks.ts: `program.use(layerUniforms, frame.uniforms)`. */
  readonly uniforms: UniformValues;
}

export interface LayerContext {
  gl: WebGL2RenderingContext;
  textureLoader: TextureLoader;
}

/** One part of the sky. Neither step allocates or makes a blocking GL call. */
export interface SkyLayer {
  /** Advances the layer's state. Returns true while it needs another frame, as during a fade. */
  update(frame: RenderFrame): boolean;
  /** Sets its own blend mode and draws. */
  draw(frame: RenderFrame): void;
  dispose(): void;
}
