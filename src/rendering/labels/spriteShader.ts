import atlas from '../../../assets/sky/spriteAtlas.json';
import { COMMON_GLSL, PROJECTION_GLSL } from '../shaderChunks';

export const SPRITE_VERTEX_GLSL = /* glsl */ `
${PROJECTION_GLSL}
// The screen point, then the cosine and sine of the rotation about it.
layout(location = 0) in vec4 anchor;
layout(location = 1) in vec4 spriteColor;
// Left, top, width and height in points from the anchor.
layout(location = 2) in vec4 box;
// The same in atlas texels; or for a ring -1, the radius, the stroke width and the dash count.
layout(location = 3) in vec4 spriteCell;

out vec2 offset;
out vec2 atlasPoint;
flat out vec4 color;
flat out vec4 cell;
flat out float distanceRange;

void main() {
  vec2 fraction = 0.5 + 0.5 * QUAD_CORNER;
  offset = box.xy + fraction * box.zw;
  gl_Position = toClipPosition(anchor.xy + mat2(anchor.zw, -anchor.w, anchor.z) * offset);
  atlasPoint = (spriteCell.xy + fraction * spriteCell.zw) / ${atlas.size}.0;
  color = spriteColor;
  cell = spriteCell;
  distanceRange = ${atlas.distanceRange}.0 * box.z / spriteCell.z;
}
`;

export const SPRITE_FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
const vec3 SHADOW_COLOR = vec3(0.01, 0.025, 0.08);
const float RING_SHADOW_WIDTH = 2.0;

uniform sampler2D spriteAtlas;
// 0 in the pass that draws the shapes.
uniform float shadowOpacity;

in vec2 offset;
in vec2 atlasPoint;
flat in vec4 color;
flat in vec4 cell;
flat in float distanceRange;
out vec4 fragmentColor;

// Distances are in points, positive inside the shape.
float measureRing(float radius, float strokeWidth, float dashCount) {
  float inside = strokeWidth / 2.0 - abs(length(offset) - radius);
  if (dashCount == 0.0) return inside;
  return min(inside, cos(dashCount * atan(offset.y, offset.x)) * radius / dashCount);
}

float measureGlyph() {
  vec3 field = textureLod(spriteAtlas, atlasPoint, 0.0).rgb;
  float median = max(min(field.r, field.g), min(max(field.r, field.g), field.b));
  return (median - 0.5) * distanceRange;
}

void main() {
  bool isRing = cell.x < 0.0;
  float inside = isRing ? measureRing(cell.y, cell.z, cell.w) : measureGlyph();
  // Red alone is dim, so night vision draws at full strength.
  float opacity = mix(color.a, min(1.0, 1.6 * color.a), nightVisionFactor);
  if (shadowOpacity > 0.0) {
    float shadowWidth = isRing ? RING_SHADOW_WIDTH : 0.47 * distanceRange;
    float alpha = opacity * shadowOpacity * smoothRamp(-shadowWidth, 0.6, inside);
    fragmentColor = applyNightVision(vec4(SHADOW_COLOR, 1.0) * alpha);
  } else {
    float alpha = opacity * clamp(inside * pixelsPerPoint + 0.55, 0.0, 1.0);
    fragmentColor = applyNightVision(vec4(color.rgb * (1.0 + 0.25 * nightVisionFactor), 1.0) * alpha);
  }
}
`;
