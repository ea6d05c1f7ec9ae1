import { mat3 } from 'gl-matrix';

import daySkyImage from '../../../assets/sky/daySky.png';
import { ATMOSPHERE_GLSL } from '../atmosphereColors';
import { stepToward } from '../fade';
import { setBlendMode } from '../gl/blending';
import { createGridMesh } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import { COMMON_GLSL, PROJECTION_GLSL, REFRACTION_GLSL, RING_NAME_GLSL } from '../shaderChunks';
import type { LayerContext, SkyLayer } from '../skyLayer';
import { smoothstep } from '../smoothstep';

import { J2000_TO_MILKY_WAY } from './milkyWayLayout';
import { MILKY_WAY_TEXTURE } from './milkyWayTexture';

const GRID_COLUMN_COUNT = 40;
const GRID_ROW_COUNT = 84;
const DAY_SKY_TEXTURE = { width: 64, height: 128, tiles: [{ image: daySkyImage, x: 0, y: 0 }] };

// Everything smooth is evaluated per vertex; a pixel adds only the photograph and the Sun's core.
const VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${REFRACTION_GLSL}
${RING_NAME_GLSL}
${ATMOSPHERE_GLSL}
const vec3 EXTINCTION_PER_AIR_MASS = vec3(0.100, 0.112, 0.130);

layout(location = 0) in vec2 gridPoint;
uniform sampler2D daySky;
uniform float daySkyOpacity;
uniform mat3 enuToMilkyWay;
uniform float milkyWayOpacity;
uniform float glareOpacity;

out vec3 skyColor;
// Longitude from -PI to PI, the same from 0 to 2 PI, latitude, and a value that is positive where
// the first has no seam.
out vec4 milkyWayAngles;
out vec3 milkyWayGain;
// From the Sun, in degrees at zoom 1. Zoom shrinks the glare on the sky, to leave the disc clear.
out vec3 sunOffset;

void main() {
  vec2 screenPoint = gridPoint * viewSize;
  vec3 direction = unprojectPoint(screenPoint);
  gl_Position = toClipPosition(screenPoint);

  float altitudeDeg = degrees(asin(min(abs(direction.z), 1.0)));
  float sunwardCosine = computeSunwardCosine(direction);
  float azimuthFraction = mix(acos(sunwardCosine) / PI, 0.5, smoothRamp(55.0, 90.0, altitudeDeg));
  vec3 dayColor = texture(daySky, vec2(azimuthFraction, altitudeDeg / 90.0)).rgb;
  vec3 color = mix(computeAtmosphereColor(altitudeDeg, sunwardCosine), dayColor, daySkyOpacity);

  sunOffset = degrees(direction - sunDirection) * pow(zoom, 0.4);
  float sunAngle = length(sunOffset);
  // A warm wide glare would turn pink on the blue.
  vec3 glareColor = mix(vec3(1.0, 0.72, 0.36), vec3(0.86, 0.95, 0.92), daylightFactor);
  vec3 glare = glareOpacity * glareColor * (0.36 * exp(-sunAngle / 19.0) + 0.62 * exp(-sunAngle / 5.0));
  color += glare * (1.0 - color);
  skyColor = mix(color, 0.8 * max(color - vec3(0.01, 0.03, 0.08), 0.0), nightVisionFactor);

  vec3 galactic = enuToMilkyWay * raiseDirection(direction, -computeRefractionRad(direction.z));
  float longitude = atan(galactic.y, galactic.x);
  float latitude = atan(galactic.z, length(galactic.xy));
  milkyWayAngles = vec4(longitude, mod(longitude, 2.0 * PI), latitude, galactic.x);
  vec3 extinction = EXTINCTION_PER_AIR_MASS * (computeAirMass(direction.z) - 1.0);
  milkyWayGain = pow(vec3(10.0), -0.4 * extinction)
    * milkyWayOpacity * (1.0 - 0.5 * computeRingNameMask(screenPoint));
}
`;

const FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
uniform sampler2D milkyWay;
uniform float milkyWayOpacity;
uniform float glareOpacity;

in vec3 skyColor;
in vec4 milkyWayAngles;
in vec3 milkyWayGain;
in vec3 sunOffset;
out vec4 fragmentColor;

// Value noise from -0.5 to 0.5.
float computeGrain(vec2 point) {
  vec2 cell = floor(point);
  vec2 fraction = point - cell;
  vec4 columns = fract((cell.x + vec4(0.0, 1.0, 0.0, 1.0)) * 0.1031);
  vec4 rows = fract((cell.y + vec4(0.0, 0.0, 1.0, 1.0)) * 0.1307);
  vec4 mixed = (columns + 19.19) * rows + (rows + 33.33) * columns;
  vec4 corners = fract((columns + mixed) * (rows + mixed));
  vec2 edges = mix(corners.xz, corners.yw, fraction.x);
  return mix(edges.x, edges.y, fraction.y) - 0.5;
}

vec3 sampleMilkyWay() {
  float longitude = milkyWayAngles.w > 0.0 ? milkyWayAngles.x : milkyWayAngles.y;
  float latitude = milkyWayAngles.z;
  vec3 root = textureLod(milkyWay, 0.5 - vec2(longitude / (2.0 * PI), latitude / PI), 0.0).rgb;
  // Grain that is fixed to the sky hides the texels.
  float grain = computeGrain(mat2(700.0, 420.0, -420.0, 700.0) * vec2(longitude, latitude));
  return root * root * (1.0 + 0.26 * grain * (1.0 - root.g * root.g));
}

void main() {
  vec3 light = vec3(0.0);
  if (milkyWayOpacity > 0.0) light = milkyWayGain * sampleMilkyWay();
  if (glareOpacity > 0.0) {
    light = min(vec3(1.1, 1.06, 0.88) * glareOpacity * exp(-dot(sunOffset, sunOffset) / 3.6), 1.0);
  }
  vec3 color = skyColor + light * (1.0 - skyColor) + computeDither(gl_FragCoord.xy);
  fragmentColor = applyNightVision(vec4(color, 1.0));
}
`;

/** The photograph recedes as zoom magnifies it into a blur. */
function computeMilkyWayZoomOpacity(zoom: number): number {
  return Math.min(1, (1.8 / zoom) ** 0.8) * smoothstep(10, 4, zoom);
}

/** The atmosphere, the Sun's glare and the Milky Way, in one opaque pass. */
export function createBackgroundLayer({ gl, textureLoader }: LayerContext): SkyLayer {
  const program = createShaderProgram(gl, VERTEX_GLSL, FRAGMENT_GLSL);
  const grid = createGridMesh(gl, GRID_COLUMN_COUNT, GRID_ROW_COUNT);
  const daySky = textureLoader.deferTexture(DAY_SKY_TEXTURE);
  const milkyWay = textureLoader.deferTexture(MILKY_WAY_TEXTURE);
  const uniforms = {
    daySky: daySky.texture,
    milkyWay: milkyWay.texture,
    enuToMilkyWay: mat3.create(),
    daySkyOpacity: 0,
    milkyWayOpacity: 0,
    glareOpacity: 0,
  };
  let milkyWayFade = 0;

  return {
    update(frame) {
      if (frame.daylightFactor > 0) daySky.load();
      if (frame.darknessFactor > 0) milkyWay.load();
      const fadeTarget = Number(milkyWay.isLoaded);
      milkyWayFade = stepToward(milkyWayFade, fadeTarget, frame.fadeStep);
      uniforms.milkyWayOpacity =
        milkyWayFade * frame.darknessFactor * computeMilkyWayZoomOpacity(frame.scene.zoom);
      uniforms.daySkyOpacity = daySky.isLoaded ? frame.daylightFactor : 0;
      uniforms.glareOpacity =
        smoothstep(-4, 3, frame.lightingSunAltitudeDeg) * (1 - frame.uniforms.sunObscuration);
      mat3.transpose(uniforms.enuToMilkyWay, frame.skyFrame.j2000ToEnu);
      mat3.multiply(uniforms.enuToMilkyWay, J2000_TO_MILKY_WAY, uniforms.enuToMilkyWay);
      return milkyWayFade !== fadeTarget;
    },
    draw(frame) {
      if (frame.scene.isOverCamera) return;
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
