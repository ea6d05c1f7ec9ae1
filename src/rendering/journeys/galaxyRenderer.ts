import { mat3 } from 'gl-matrix';

import { setBlendMode } from '../gl/blending';
import type { GlSetup } from '../gl/glSetup';
import { createShaderProgram } from '../gl/shaderProgram';
import { J2000_TO_MILKY_WAY } from '../layers/milkyWayLayout';
import { COMMON_GLSL, PROJECTION_GLSL } from '../shaderChunks';
import type { SkyRendererOptions } from '../skyRenderer';

import { GALAXY_TEXTURE } from './galaxyTexture';
import {
  createJourneyRenderer,
  type JourneyContext,
  type JourneyLayer,
  type JourneyRenderer,
  PANORAMA_GLSL,
  VIEW_VERTEX_GLSL,
} from './journeyRenderer';
import { createLandmarkLayer, type LandmarkScene } from './landmarkLayer';

export interface GalaxyScene extends LandmarkScene {
  j2000ToEnu: mat3;
}

const FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${PANORAMA_GLSL}
uniform mat3 enuToPanorama;
in vec2 viewPoint;
out vec4 fragmentColor;

void main() {
  vec3 color = panoramaOpacity * samplePanorama(enuToPanorama * unprojectPoint(viewPoint));
  // Red labels stand out only from a dimmer red.
  fragmentColor = applyNightVision(vec4(color * (1.0 - 0.5 * nightVisionFactor), 1.0));
}
`;

function createPhotographLayer(context: JourneyContext): JourneyLayer<GalaxyScene> {
  const program = createShaderProgram(context.gl, VIEW_VERTEX_GLSL, FRAGMENT_GLSL);
  const uniforms = { enuToPanorama: mat3.create() };
  return {
    draw(scene) {
      mat3.transpose(uniforms.enuToPanorama, scene.j2000ToEnu);
      mat3.multiply(uniforms.enuToPanorama, J2000_TO_MILKY_WAY, uniforms.enuToPanorama);
      setBlendMode(context.gl, 'over');
      program.use(uniforms, context.uniforms);
      context.viewQuad.draw();
      return false;
    },
    dispose: program.dispose,
  };
}

/** The 360° photograph where the real sky has it, with no ground and no air. */
export function createGalaxyRenderer(
  options: SkyRendererOptions,
): GlSetup<JourneyRenderer<GalaxyScene>> {
  return createJourneyRenderer<GalaxyScene>(options, GALAXY_TEXTURE, [
    createPhotographLayer,
    createLandmarkLayer,
  ]);
}
