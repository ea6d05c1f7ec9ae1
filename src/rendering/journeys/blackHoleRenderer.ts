import { computeClockRatio, computeShadowRadiusRad } from '../../astronomy/blackHole';
import { setBlendMode } from '../gl/blending';
import type { GlSetup } from '../gl/glSetup';
import { createShaderProgram } from '../gl/shaderProgram';
import { MILKY_WAY_TEXTURE } from '../layers/milkyWayTexture';
import type { SkyRendererOptions } from '../skyRenderer';

import { type BlackHoleScene, HOLE_TO_MILKY_WAY } from './blackHoleScene';
import { BLACK_HOLE_FRAGMENT_GLSL } from './blackHoleShader';
import {
  createJourneyRenderer,
  type JourneyContext,
  type JourneyLayer,
  type JourneyRenderer,
  VIEW_VERTEX_GLSL,
} from './journeyRenderer';
import { createLensedStarLayer } from './lensedStarLayer';

function createRayLayer({ gl, uniforms, viewQuad }: JourneyContext): JourneyLayer<BlackHoleScene> {
  const program = createShaderProgram(gl, VIEW_VERTEX_GLSL, BLACK_HOLE_FRAGMENT_GLSL);
  return {
    draw({ distance, observerDirection, timeSeconds }) {
      const layerUniforms = {
        observerDistance: distance,
        observerDirection,
        timeSeconds,
        clockRatio: computeClockRatio(distance),
        shadowRadius: computeShadowRadiusRad(distance),
        holeToMilkyWay: HOLE_TO_MILKY_WAY,
      };
      setBlendMode(gl, 'over');
      program.use(layerUniforms, uniforms);
      viewQuad.draw();
      return false;
    },
    dispose: program.dispose,
  };
}

export function createBlackHoleRenderer(
  options: SkyRendererOptions,
): GlSetup<JourneyRenderer<BlackHoleScene>> {
  return createJourneyRenderer(options, MILKY_WAY_TEXTURE, [createLensedStarLayer, createRayLayer]);
}
