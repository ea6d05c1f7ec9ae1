import { setBlendMode } from '../gl/blending';
import { createInstancedQuads } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import type { LayerContext, SkyLayer } from '../skyLayer';
import type { SkyContents } from '../tracking/skyContents';

import { STAR_FRAGMENT_GLSL, STAR_VERTEX_GLSL } from './starShader';

const ATTRIBUTE_SIZES = [3, 3];
const STRIDE = 6;
const MAX_POINT_COUNT = 192;
/** Fainter planets and satellites are drawn at this magnitude, so that they can be found. */
const FAINTEST_MAGNITUDE = 4.6;

/** B-V. Anything else reflects plain sunlight. */
const COLOR_INDEXES: Record<string, number> = {
  mercury: 0.8,
  venus: 0.45,
  mars: 1.6,
  jupiter: 0.75,
  saturn: 1,
  uranus: 0,
  neptune: -0.3,
};
const SUNLIGHT_COLOR_INDEX = 0.5;

const VERTEX_GLSL = /* glsl */ `
${STAR_VERTEX_GLSL}
const float NO_LIMIT = 20.0;

// The screen point, and the sine of the altitude.
layout(location = 0) in vec3 position;
// Magnitude, B-V and opacity.
layout(location = 1) in vec3 appearance;

void main() {
  emitStar(position.xy, position.z, appearance.x, appearance.y, NO_LIMIT, appearance.z);
}
`;

/** Planets and sunlit satellites, drawn like stars. */
export function createPointLayer({ gl }: LayerContext, contents: SkyContents): SkyLayer {
  const program = createShaderProgram(gl, VERTEX_GLSL, STAR_FRAGMENT_GLSL);
  const quads = createInstancedQuads(gl, ATTRIBUTE_SIZES, 'dynamic');
  const data = new Float32Array(MAX_POINT_COUNT * STRIDE);
  let pointCount = 0;

  return {
    update() {
      pointCount = 0;
      for (let index = 0; index < contents.objectCount && pointCount < MAX_POINT_COUNT; index++) {
        const object = contents.objects[index]!;
        if (object.pointOpacity === 0) continue;
        const offset = STRIDE * pointCount++;
        data[offset] = object.x;
        data[offset + 1] = object.y;
        data[offset + 2] = object.direction[2];
        data[offset + 3] = Math.min(object.magnitude, FAINTEST_MAGNITUDE);
        data[offset + 4] = COLOR_INDEXES[object.source.id] ?? SUNLIGHT_COLOR_INDEX;
        data[offset + 5] = object.pointOpacity;
      }
      return false;
    },
    draw(frame) {
      if (pointCount === 0) return;
      setBlendMode(gl, 'screen');
      program.use(frame.uniforms);
      quads.upload(data, pointCount);
      quads.draw(pointCount);
    },
    dispose() {
      program.dispose();
      quads.dispose();
    },
  };
}
