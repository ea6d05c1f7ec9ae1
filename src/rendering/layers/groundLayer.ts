import crestImage from '../../../assets/sky/groundCrests.png';
import forestImage from '../../../assets/sky/groundForest.png';
import reliefImage from '../../../assets/sky/groundRelief.jpg';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { stepToward } from '../fade';
import { setBlendMode } from '../gl/blending';
import { createQuadMesh } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import type { DeferredTexture } from '../gl/textureLoader';
import type { BundledImage } from '../graphicsContext';
import type { LayerContext, RenderFrame, SkyLayer } from '../skyLayer';
import { smoothstep } from '../smoothstep';
import type { SkyContents } from '../tracking/skyContents';

import {
  CREST_SAMPLE_COUNT,
  FOREST_HEIGHT,
  FOREST_WIDTH,
  HIGHEST_CREST_DEG,
  RELIEF_HEIGHT,
  RELIEF_WIDTH,
  RIDGES,
} from './groundLayout';
import { GROUND_FRAGMENT_GLSL, GROUND_VERTEX_GLSL } from './groundShader';

/** Powers of two, so that neighbouring cells compute exactly the same edge. */
const GRID_COLUMN_COUNT = 16;
const GRID_ROW_COUNT = 32;

/** Separate cells let the vertex shader drop those that hold only sky. */
function createCells(): Float32Array {
  const cells = Array.from({ length: GRID_COLUMN_COUNT * GRID_ROW_COUNT }, (_, index) => [
    ((index % GRID_COLUMN_COUNT) + 0.5) / GRID_COLUMN_COUNT,
    (Math.floor(index / GRID_COLUMN_COUNT) + 0.5) / GRID_ROW_COUNT,
    0.5 / GRID_COLUMN_COUNT,
    0.5 / GRID_ROW_COUNT,
  ]);
  return new Float32Array(cells.flat());
}

function isGroundInView({ viewAxis, viewCosRadius }: RenderFrame): boolean {
  const lowestAltitudeRad = Math.asin(Math.min(viewAxis[2], 1)) - Math.acos(viewCosRadius);
  return lowestAltitudeRad < HIGHEST_CREST_DEG * RADIANS_PER_DEGREE;
}

/** Five invented ridges with mist, conifers and villages, coloured by the sky above them. */
export function createGroundLayer(context: LayerContext, contents: SkyContents): SkyLayer {
  const { gl, textureLoader } = context;
  const deferStrip = (image: BundledImage, width: number, height: number): DeferredTexture =>
    textureLoader.deferTexture({
      width,
      height,
      wrapsHorizontally: true,
      tiles: [{ image, x: 0, y: 0 }],
    });

  const program = createShaderProgram(gl, GROUND_VERTEX_GLSL, GROUND_FRAGMENT_GLSL);
  const grid = createQuadMesh(gl, [4], createCells());
  const crests = deferStrip(crestImage, CREST_SAMPLE_COUNT, RIDGES.length);
  const forest = deferStrip(forestImage, FOREST_WIDTH, FOREST_HEIGHT);
  const relief = deferStrip(reliefImage, RELIEF_WIDTH, RELIEF_HEIGHT);
  const uniforms = {
    crests: crests.texture,
    forest: forest.texture,
    relief: relief.texture,
    groundOpacity: 0,
    villageOpacity: 0,
  };

  return {
    update(frame) {
      if (contents.groundOpacity > 0 && isGroundInView(frame)) {
        crests.load();
        forest.load();
        relief.load();
      }
      const isLoaded = crests.isLoaded && forest.isLoaded && relief.isLoaded;
      const opacity = isLoaded ? contents.groundOpacity : 0;
      uniforms.groundOpacity = stepToward(uniforms.groundOpacity, opacity, frame.fadeStep);
      uniforms.villageOpacity = smoothstep(0, -5, frame.lightingSunAltitudeDeg);
      return uniforms.groundOpacity !== opacity;
    },
    draw(frame) {
      if (uniforms.groundOpacity === 0 || !isGroundInView(frame)) return;
      setBlendMode(gl, 'over');
      program.use(uniforms, frame.uniforms);
      grid.draw();
    },
    dispose() {
      program.dispose();
      grid.dispose();
    },
  };
}
