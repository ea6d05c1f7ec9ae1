import { noop } from 'es-toolkit';

import { createLazyGetter } from '../../catalog/lookup';
import {
  createDiscPictureRenderer,
  type DiscPictureRenderer,
} from '../../rendering/discs/discPictureRenderer';
import { createSkyRenderer, type SkyRenderer } from '../../rendering/skyRenderer';
import type { OffscreenContext } from '../../services/offscreenGl';
import { runGlSetup } from '../../services/runGlSetup';
import type { Services } from '../../services/services';

/** The renderers of one offscreen context, each created when a picture first needs it. */
export interface PictureRenderers {
  getDiscRenderer(): DiscPictureRenderer;
  loadSkyRenderer(): Promise<SkyRenderer>;
}

export function createPictureRenderers(
  { gl, snapshotAlpha }: OffscreenContext,
  { appState, assetLoader: { loadTextureSource } }: Pick<Services, 'appState' | 'assetLoader'>,
): PictureRenderers {
  return {
    getDiscRenderer: createLazyGetter(() =>
      createDiscPictureRenderer(gl, loadTextureSource, snapshotAlpha),
    ),
    loadSkyRenderer: createLazyGetter(() => {
      // The size is that of animated frames, which are never drawn here.
      const options = { gl, loadTextureSource, width: 1, height: 1, onNeedsRedraw: noop };
      return runGlSetup(createSkyRenderer(options), appState);
    }),
  };
}
