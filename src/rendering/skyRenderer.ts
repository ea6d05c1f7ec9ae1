import { createDiscLayer } from './discs/discLayer';
import { FADE_DURATION_MS, STILL_FADE_STEP } from './fade';
import { NOMINAL_FRAME_MS } from './frameLoop';
import { createInSteps, type GlSetup } from './gl/glSetup';
import { createTextureLoader } from './gl/textureLoader';
import type { LoadTextureSource } from './graphicsContext';
import { createAnnotationLayer } from './layers/annotationLayer';
import { createBackgroundLayer } from './layers/backgroundLayer';
import { createConstellationLineLayer } from './layers/constellationLineLayer';
import { createGroundLayer } from './layers/groundLayer';
import { createPointLayer } from './layers/pointLayer';
import { createStarLayer, getStarAttributes } from './layers/starLayer';
import { createPlateLayer } from './plates/plateLayer';
import type { LayerContext, RenderFrame, SkyLayer } from './skyLayer';
import { createSkyModel, type SkyModel, type SkyQueries, type ViewSize } from './skyModel';
import type { SkyScene } from './skyScene';
import { LIVE_SKY_STYLE, type SkyStyle } from './skyStyle';
import { getStarVectors } from './starField';

export interface SkyRendererOptions {
  gl: WebGL2RenderingContext;
  /** Of the view that `drawFrame` fills, in points. */
  width: number;
  height: number;
  loadTextureSource: LoadTextureSource;
  /** Called when a texture has arrived, so that a resting frame loop draws again. */
  onNeedsRedraw: () => void;
}

type StillOptions = ViewSize & Partial<SkyStyle>;

/** It draws into the bound framebuffer. The caller presents the frame. */
export interface SkyRenderer extends SkyQueries {
  /** Returns true while a fade or a texture upload needs another frame. */
  drawFrame(scene: SkyScene, frameTimeMs: number): boolean;
  /** Draws one finished picture: the textures that it shows loaded, and every fade complete. */
  drawStill(scene: SkyScene, options: StillOptions): Promise<void>;
  dispose(): void;
}

/** In drawing order. */
function createLayers(
  context: LayerContext,
  { contents, annotations }: SkyModel,
): GlSetup<SkyLayer[]> {
  return createInSteps([
    () => createBackgroundLayer(context),
    () => createPlateLayer(context),
    () => createConstellationLineLayer(context, contents),
    () => createStarLayer(context),
    () => createPointLayer(context, contents),
    () => createDiscLayer(context),
    () => createGroundLayer(context, contents),
    () => createAnnotationLayer(context, annotations.sprites),
  ]);
}

export function* createSkyRenderer(options: SkyRendererOptions): GlSetup<SkyRenderer> {
  const { gl, width, height } = options;
  const viewSize = { width, height, pixelsPerPoint: gl.drawingBufferWidth / width };
  const textureLoader = createTextureLoader(gl, options.loadTextureSource, options.onNeedsRedraw);
  const model = createSkyModel();
  // The star layer's step would be too long if it also computed these.
  yield* createInSteps([getStarVectors, getStarAttributes]);
  const layers = yield* createLayers({ gl, textureLoader }, model);
  let animationFrameTimeMs: number | null = null;

  /** Nearest first, so that the ground's few tiles load before the photographs' many. */
  function updateLayers(frame: RenderFrame): boolean {
    let needsAnotherFrame = false;
    for (let index = layers.length - 1; index >= 0; index--) {
      if (layers[index]!.update(frame)) needsAnotherFrame = true;
    }
    return needsAnotherFrame;
  }

  function drawLayers(frame: RenderFrame, widthPx: number, heightPx: number): void {
    gl.viewport(0, 0, widthPx, heightPx);
    gl.enable(gl.BLEND);
    gl.clearColor(0, 0, 0, 0);
    gl.clear(gl.COLOR_BUFFER_BIT);
    for (let index = 0; index < layers.length; index++) layers[index]!.draw(frame);
  }

  return {
    drawFrame(scene, frameTimeMs) {
      const elapsedMs =
        animationFrameTimeMs === null ? NOMINAL_FRAME_MS : frameTimeMs - animationFrameTimeMs;
      const fadeStep = scene.isMotionReduced
        ? 1
        : Math.min(Math.max(elapsedMs, 1) / FADE_DURATION_MS, 1);
      const hasUploaded = textureLoader.uploadNextTile();
      const frame = model.update(scene, viewSize, LIVE_SKY_STYLE, fadeStep);
      const areLayersFading = updateLayers(frame);
      textureLoader.loadDeferredTextures();
      drawLayers(frame, gl.drawingBufferWidth, gl.drawingBufferHeight);
      const isAnimating = hasUploaded || areLayersFading || model.needsAnotherFrame;
      animationFrameTimeMs = isAnimating ? frameTimeMs : null;
      return isAnimating;
    },

    async drawStill(scene, { width, height, pixelsPerPoint, ...style }) {
      const frame = model.update(
        scene,
        { width, height, pixelsPerPoint },
        { ...LIVE_SKY_STYLE, ...style },
        STILL_FADE_STEP,
      );
      // A layer starts loading its textures in the first update that needs them.
      updateLayers(frame);
      await textureLoader.uploadAllTiles();
      updateLayers(frame);
      drawLayers(frame, Math.round(width * pixelsPerPoint), Math.round(height * pixelsPerPoint));
    },

    findTappedObject: model.findTappedObject,
    findCenteredObject: model.findCenteredObject,
    locateObject: model.locateObject,
    writeDrawnDirection: model.writeDrawnDirection,

    dispose() {
      layers.forEach((layer) => layer.dispose());
      textureLoader.dispose();
    },
  };
}
