import { mat3, type quat, vec2 } from 'gl-matrix';

import { stepToward } from '../fade';
import { createFrameUniforms, type FrameUniforms } from '../frameUniforms';
import { createGridMesh, type Mesh } from '../gl/geometry';
import { createInSteps, type GlSetup } from '../gl/glSetup';
import { createTextureLoader, type TextureDescription } from '../gl/textureLoader';
import { createProjection, type Projection, updateProjection } from '../projection';
import { PROJECTION_GLSL } from '../shaderChunks';
import type { LayerContext } from '../skyLayer';
import type { SkyRendererOptions } from '../skyRenderer';

/** The view's axis is above the middle of the screen, whose foot a panel covers. */
const CENTER_HEIGHT_FRACTION = 0.42;
const PANORAMA_FADE_MS = 700;

export interface JourneyScene {
  /** From device axes to the journey's frame, whose z axis is up. */
  orientation: quat;
  zoom: number;
  isNightVision: boolean;
}

export interface JourneyRenderer<Scene> {
  /** Returns true while a fade or a texture upload needs another frame. */
  drawFrame(scene: Scene, elapsedMs: number): boolean;
  isLoaded(): boolean;
  dispose(): void;
}

export interface JourneyContext extends LayerContext {
  projection: Projection;
  uniforms: FrameUniforms & { panorama: WebGLTexture; panoramaOpacity: number };
  /** Covers the view, for `VIEW_VERTEX_GLSL`. */
  viewQuad: Mesh;
}

export interface JourneyLayer<Scene> {
  /** Returns whether the layer needs another frame. */
  draw(scene: Scene, elapsedMs: number): boolean;
  dispose(): void;
}

export const VIEW_VERTEX_GLSL = /* glsl */ `
${PROJECTION_GLSL}
layout(location = 0) in vec2 gridPoint;
out vec2 viewPoint;

void main() {
  viewPoint = gridPoint * viewSize;
  gl_Position = toClipPosition(viewPoint);
}
`;

/** Needs `COMMON_GLSL`. */
export const PANORAMA_GLSL = /* glsl */ `
uniform sampler2D panorama;
uniform float panoramaOpacity;

// direction is in the axes of the photograph; see milkyWayLayout.ts.
vec3 samplePanorama(vec3 direction) {
  vec2 angles = vec2(atan(direction.y, direction.x), atan(direction.z, length(direction.xy)));
  return textureLod(panorama, 0.5 - angles / vec2(2.0 * PI, PI), 0.0).rgb;
}
`;

export function updateJourneyProjection(
  projection: Projection,
  { orientation, zoom }: Pick<JourneyScene, 'orientation' | 'zoom'>,
): void {
  const centerY = CENTER_HEIGHT_FRACTION * projection.height;
  updateProjection(projection, { orientation, zoom, centerY, isOverCamera: false });
}

/** Loads `panoramaTexture` at one tile a frame, fades it in, and draws the layers in order. */
export function* createJourneyRenderer<Scene extends JourneyScene>(
  { gl, width, height, loadTextureSource, onNeedsRedraw }: SkyRendererOptions,
  panoramaTexture: TextureDescription,
  layerFactories: readonly ((context: JourneyContext) => JourneyLayer<Scene>)[],
): GlSetup<JourneyRenderer<Scene>> {
  const textureLoader = createTextureLoader(gl, loadTextureSource, onNeedsRedraw);
  const panorama = textureLoader.loadTexture(panoramaTexture);
  const projection = createProjection(width, height);
  const uniforms = { ...createFrameUniforms(), panorama: panorama.texture, panoramaOpacity: 0 };
  const viewQuad = createGridMesh(gl, 1, 1);
  const context = { gl, textureLoader, projection, uniforms, viewQuad };
  const layers = yield* createInSteps(
    layerFactories.map((createLayer) => () => createLayer(context)),
  );
  uniforms.pixelsPerPoint = gl.drawingBufferWidth / width;
  vec2.set(uniforms.viewSize, width, height);

  return {
    drawFrame(scene, elapsedMs) {
      const hasUploaded = textureLoader.uploadNextTile();
      const targetOpacity = Number(panorama.isLoaded);
      const fadeStep = elapsedMs / PANORAMA_FADE_MS;
      uniforms.panoramaOpacity = stepToward(uniforms.panoramaOpacity, targetOpacity, fadeStep);

      updateJourneyProjection(projection, scene);
      mat3.copy(uniforms.deviceToEnu, projection.deviceToEnu);
      vec2.set(uniforms.viewCenter, projection.centerX, projection.centerY);
      uniforms.pointsPerRadian = projection.pointsPerRadian;
      uniforms.nightVisionFactor = Number(scene.isNightVision);

      gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
      gl.enable(gl.BLEND);
      gl.clearColor(0, 0, 0, 1);
      gl.clear(gl.COLOR_BUFFER_BIT);
      let needsAnotherFrame = hasUploaded || uniforms.panoramaOpacity !== targetOpacity;
      for (const layer of layers) {
        if (layer.draw(scene, elapsedMs)) needsAnotherFrame = true;
      }
      return needsAnotherFrame;
    },
    isLoaded: () => panorama.isLoaded,
    dispose() {
      layers.forEach((layer) => layer.dispose());
      viewQuad.dispose();
      textureLoader.dispose();
    },
  };
}
