import atlasTile0 from '../../../assets/plates/atlas-0.jpg';
import atlasTile1 from '../../../assets/plates/atlas-1.jpg';
import atlasTile2 from '../../../assets/plates/atlas-2.jpg';
import atlasTile3 from '../../../assets/plates/atlas-3.jpg';
import atlas from '../../../assets/plates/atlas.json';
import { setBlendMode } from '../gl/blending';
import { createInstancedQuads } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import type { TextureDescription } from '../gl/textureLoader';
import { COMMON_GLSL, PROJECTION_GLSL, REFRACTION_GLSL } from '../shaderChunks';
import type { LayerContext, SkyLayer } from '../skyLayer';

/** Below this zoom the largest photograph is a smudge that the Milky Way panorama already shows. */
const MIN_ZOOM = 0.9;

const ATLAS_TEXTURE: TextureDescription = {
  width: atlas.sizePx,
  height: atlas.sizePx,
  hasMipmaps: true,
  tiles: [
    { image: atlasTile0, x: 0, y: 0 },
    { image: atlasTile1, x: atlas.tileSizePx, y: 0 },
    { image: atlasTile2, x: 0, y: atlas.tileSizePx },
    { image: atlasTile3, x: atlas.tileSizePx, y: atlas.tileSizePx },
  ],
};

const VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${REFRACTION_GLSL}
// The J2000 directions of the photograph's corners.
layout(location = 0) in vec3 topLeft;
layout(location = 1) in vec3 topRight;
layout(location = 2) in vec3 bottomLeft;
layout(location = 3) in vec3 bottomRight;
// Left, top and side of its cell, in texture coordinates.
layout(location = 4) in vec3 cell;
uniform float layerOpacity;
out vec2 atlasPoint;
out float opacity;

void main() {
  vec2 corner = 0.5 + 0.5 * QUAD_CORNER;
  vec3 position = mix(mix(topLeft, topRight, corner.x), mix(bottomLeft, bottomRight, corner.x), corner.y);
  vec3 direction = computeApparentDirection(position);
  vec3 center = j2000ToEnu * normalize(topLeft + bottomRight);
  bool isInFront = dot(center, deviceToEnu[2]) < -0.15;
  vec2 screenPoint;
  projectDirection(direction, screenPoint);
  gl_Position = isInFront ? toClipPosition(screenPoint) : CULLED_POSITION;

  atlasPoint = cell.xy + cell.z * corner;
  float extinction = exp(-0.08 * (computeAirMass(center.z) - 1.0));
  opacity = layerOpacity * extinction * mix(0.3, 1.0, smoothRamp(0.0, 2.6, log2(zoom)));
}
`;

const FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
uniform sampler2D plateAtlas;
in vec2 atlasPoint;
in float opacity;
out vec4 fragmentColor;

void main() {
  vec3 color = opacity * texture(plateAtlas, atlasPoint).rgb;
  fragmentColor = applyNightVision(vec4(color, max(color.r, max(color.g, color.b))));
}
`;

function createInstanceData(): Float32Array {
  return new Float32Array(
    atlas.plates.flatMap(({ corners, cell }) => [
      ...corners.flat(),
      ...[cell.left, cell.top, cell.sizePx].map((lengthPx) => lengthPx / atlas.sizePx),
    ]),
  );
}

/** Photographs of deep-sky objects, each at its true position, size and angle. */
export function createPlateLayer({ gl, textureLoader }: LayerContext): SkyLayer {
  const program = createShaderProgram(gl, VERTEX_GLSL, FRAGMENT_GLSL);
  const quads = createInstancedQuads(gl, [3, 3, 3, 3, 3], 'static');
  quads.upload(createInstanceData(), atlas.plates.length);
  const atlasTexture = textureLoader.deferTexture(ATLAS_TEXTURE);
  const uniforms = { layerOpacity: 0, plateAtlas: atlasTexture.texture };
  let fadeFraction = 0;

  return {
    update({ scene, darknessFactor, fadeStep }) {
      uniforms.layerOpacity = 0;
      if (scene.isOverCamera || scene.zoom < MIN_ZOOM || darknessFactor === 0) return false;
      atlasTexture.load();
      if (!atlasTexture.isLoaded) return false;
      fadeFraction = Math.min(1, fadeFraction + fadeStep);
      uniforms.layerOpacity = fadeFraction * darknessFactor;
      return fadeFraction < 1;
    },
    draw(frame) {
      if (uniforms.layerOpacity === 0) return;
      setBlendMode(gl, 'screen');
      program.use(uniforms, frame.uniforms);
      quads.draw(atlas.plates.length);
    },
    dispose() {
      program.dispose();
      quads.dispose();
    },
  };
}
