import { createLazyGetter } from '../../catalog/lookup';
import {
  createDiscPictureRenderer,
  type DiscPictureRenderer,
} from '../../rendering/discs/discPictureRenderer';
import type { LoadTextureSource } from '../../rendering/graphicsContext';

/** The renderers of one offscreen context, each created when a picture first needs it. */
export interface PictureRenderers {
  getDiscRenderer(): DiscPictureRenderer;
}

export function createPictureRenderers(
  gl: WebGL2RenderingContext,
  loadTextureSource: LoadTextureSource,
): PictureRenderers {
  return {
    getDiscRenderer: createLazyGetter(() => createDiscPictureRenderer(gl, loadTextureSource)),
  };
}
