import { type BodyAppearance, computeBodyAppearance } from '../../astronomy/appearance';
import type { BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { createTextureLoader } from '../gl/textureLoader';
import type { LoadTextureSource } from '../graphicsContext';

import { createDiscBatch, createDiscPlacement } from './discBatch';
import { DISC_STYLES } from './discStyles';

/** Room for the Sun's glow, and for its corona in an eclipse, in solar radii. */
const SUN_REACH = 1.3;
const ECLIPSED_SUN_REACH = 2.1;
const EDGE_MARGIN = 1.02;

interface DiscPicture {
  bodyId: BodyId;
  timeMs: number;
  observer: Observer;
  /** The side of the square, in points. */
  size: number;
  pixelsPerPoint: number;
  isNightVision: boolean;
}

export interface DiscPictureRenderer {
  /** Fills the viewport with one body, zenith up, on a transparent background. */
  drawPicture(picture: DiscPicture): Promise<void>;
}

function getReachRadii({ id, eclipsingMoon }: BodyAppearance): number {
  if (id !== 'sun') return DISC_STYLES[id].extent * EDGE_MARGIN;
  if (!eclipsingMoon) return SUN_REACH;
  const { center, radius } = eclipsingMoon;
  const isTotal = radius - Math.hypot(center[0], center[1]) > 1;
  return isTotal ? ECLIPSED_SUN_REACH : SUN_REACH;
}

/** Its resources last as long as `gl`. */
export function createDiscPictureRenderer(
  gl: WebGL2RenderingContext,
  loadTextureSource: LoadTextureSource,
  outputAlpha: 'premultiplied' | 'straight',
): DiscPictureRenderer {
  const textureLoader = createTextureLoader(gl, loadTextureSource, () => undefined);
  const batch = createDiscBatch({ gl, textureLoader });
  batch.uniforms.glowsInAir = 0;
  batch.uniforms.outputsStraightAlpha = Number(outputAlpha === 'straight');

  return {
    async drawPicture({ bodyId, timeMs, observer, size, pixelsPerPoint, isNightVision }) {
      batch.loadSurface(bodyId);
      await textureLoader.uploadAllTiles();
      const appearance = computeBodyAppearance(bodyId, timeMs, observer);
      const halfSize = size / 2;
      batch.clear();
      batch.addBody(appearance, {
        ...createDiscPlacement(),
        x: halfSize,
        y: halfSize,
        radius: halfSize / getReachRadii(appearance),
        reach: halfSize,
      });
      gl.clearColor(0, 0, 0, 0);
      gl.clear(gl.COLOR_BUFFER_BIT);
      gl.enable(gl.BLEND);
      batch.draw({
        viewSize: [size, size],
        pixelsPerPoint,
        daylightFactor: 0,
        nightVisionFactor: Number(isNightVision),
      });
    },
  };
}
