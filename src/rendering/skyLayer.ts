import type { vec2, vec3 } from 'gl-matrix';

import type { BodyId } from '../astronomy/bodies';
import type { SkyFrame } from '../astronomy/frames';

import type { FrameUniforms } from './frameUniforms';
import type { TextureLoader } from './gl/textureLoader';
import type { Projection } from './projection';
import type { SkyScene } from './skyScene';
import type { SkyStyle } from './skyStyle';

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
  style: SkyStyle;
  readonly projection: Projection;
  /** How far a fade between 0 and 1 advances in this frame. See also `STILL_FADE_STEP`. */
  fadeStep: number;
  skyFrame: SkyFrame;
  /** The Sun, the Moon, then the planets from Mercury outward. */
  readonly bodies: readonly SkyBody[];
  /** The pointing axis in East-North-Up and in J2000. */
  readonly viewAxis: vec3;
  readonly viewAxisJ2000: vec3;
  /** A direction whose dot product with the pointing axis is below this is outside the view. */
  viewCosRadius: number;
  /** The Sun's altitude, lowered during a solar eclipse to the one that gives the same light. */
  lightingSunAltitudeDeg: number;
  /** 0 in twilight and by day, 1 at night. */
  darknessFactor: number;
  /** 0 until sunrise, 1 in full day. */
  daylightFactor: number;
  /** The catalogue magnitude of the faintest star that shows. */
  faintestStarMagnitude: number;
  /** The uniforms that layers share: `program.use(layerUniforms, frame.uniforms)`. */
  readonly uniforms: FrameUniforms;
}

export interface LayerContext {
  gl: WebGL2RenderingContext;
  textureLoader: TextureLoader;
}

/** One part of the sky. Neither step makes a blocking GL call. */
export interface SkyLayer {
  /** Advances the layer's state. Returns true while it needs another frame, as during a fade. */
  update(frame: RenderFrame): boolean;
  /** Sets its own blend mode and draws. */
  draw(frame: RenderFrame): void;
  dispose(): void;
}
