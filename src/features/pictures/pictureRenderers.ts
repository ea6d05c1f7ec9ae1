import { createLazyGetter } from '../../catalog/lookup';
import {
  createDiscPictureRenderer,
  type DiscPictureRenderer,
} from '../../rendering/discs/discPictureRenderer';
import type { LoadTextureSource } from '../../rendering/graphicsContext';
import { createSkyRenderer, type SkyRenderer } from '../../rendering/skyRenderer';
import type { OffscreenContext } from '../../services/offscreenGl';

/** The renderers of one offscreen context, each created when a picture first needs it. */
export interface PictureRenderers {
  getDiscRenderer(): DiscPictureRenderer;
  getSkyRenderer(): SkyRenderer;
}

export function createPictureRenderers(
  { gl, snapshotAlpha }: OffscreenContext,
  loadTextureSource: LoadTextureSource,
): PictureRenderers {
  return {
    getDiscRenderer: createLazyGetter(() =>
      createDiscPictureRenderer(gl, loadTextureSource, snapshotAlpha),
    ),
    getSkyRenderer: createLazyGetter(() =>
      // The size is that of animated frames, which are never drawn here.
      createSkyRenderer({
        gl,
        loadTextureSource,
        width: 1,
        height: 1,
        onNeedsRedraw: () => undefined,
      }),
    ),
  };
}
