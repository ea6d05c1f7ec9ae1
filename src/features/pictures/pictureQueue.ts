import PQueue from 'p-queue';

import { createRenderTarget } from '../../rendering/gl/renderTarget';
import { waitUntilActive } from '../../services/appState';
import type { OffscreenContext, SnapshotFormat } from '../../services/offscreenGl';
import type { Services } from '../../services/services';

import { openPictureFiles, type PictureFile } from './pictureFiles';
import { createPictureRenderers, type PictureRenderers } from './pictureRenderers';

/** Long enough to outlast a pause in scrolling, since a new context reloads every texture. */
export const IDLE_TIMEOUT_MS = 15_000;

export interface PictureRequest extends PictureFile {
  widthPx: number;
  heightPx: number;
  format: SnapshotFormat;
  /** Draws into the bound framebuffer. */
  draw(renderers: PictureRenderers): Promise<void>;
}

export interface PictureQueue {
  /** The URI of a picture that this launch has already loaded. */
  findUri(request: PictureRequest): string | undefined;
  /** Resolves to the picture's URI. Rejects without rendering if `signal` aborts while it waits. */
  loadPicture(request: PictureRequest, signal: AbortSignal): Promise<string>;
  /** Discards a picture whose file could not be shown, so that it is rendered again. */
  evictPicture(request: PictureRequest): Promise<void>;
  /** Deletes every persistent picture whose key starts with `keyPrefix`. */
  deletePersistentPictures(keyPrefix: string): Promise<void>;
}

type PictureServices = Pick<
  Services,
  'appState' | 'assetLoader' | 'files' | 'offscreenGl' | 'system'
>;

function throwIfAborted(signal: AbortSignal): void {
  // React Native's AbortSignal has no `throwIfAborted` method.
  if (signal.aborted) throw new Error('The picture request was aborted.');
}

/** Renders pictures one at a time in one offscreen context, and caches them as files. */
export function createPictureQueue(services: PictureServices): PictureQueue {
  const { appState, files, offscreenGl, system } = services;
  const renderQueue = new PQueue({ concurrency: 1 });
  const pictureFiles = openPictureFiles(files.cache, system.appVersion);
  let session: { context: OffscreenContext; renderers: PictureRenderers } | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseContext(): void {
    void session?.context.destroy();
    session = undefined;
  }

  async function renderToFile(request: PictureRequest): Promise<string> {
    if (!session) {
      const context = await offscreenGl.createContext();
      const renderers = createPictureRenderers(context, services);
      session = { context, renderers };
      await waitUntilActive(appState);
    }
    const { context, renderers } = session;
    const target = createRenderTarget(context.gl, request.widthPx, request.heightPx);
    await request.draw(renderers);
    // While the app is inactive, iOS would save the framebuffer without the queued drawing.
    await waitUntilActive(appState);
    const snapshotUri = await context.takeSnapshot(target, request.format);
    target.dispose();
    return pictureFiles.addFile(request, snapshotUri);
  }

  async function renderPicture(request: PictureRequest, signal: AbortSignal): Promise<string> {
    // A blocking GL call stalls JavaScript for as long as iOS keeps the app inactive.
    await waitUntilActive(appState);
    throwIfAborted(signal);
    // An identical request may have been ahead in the queue.
    const renderedUri = pictureFiles.findKnownUri(request);
    if (renderedUri) return renderedUri;
    try {
      return await renderToFile(request);
    } catch (error) {
      // The context may hold a failed texture or a leaked target.
      releaseContext();
      throw error;
    }
  }

  renderQueue.on('active', () => clearTimeout(idleTimer));
  renderQueue.on('idle', () => {
    idleTimer = setTimeout(releaseContext, IDLE_TIMEOUT_MS);
  });

  return {
    findUri: pictureFiles.findKnownUri,
    async loadPicture(request, signal) {
      const uri = await pictureFiles.findUri(request);
      return uri ?? renderQueue.add(() => renderPicture(request, signal));
    },
    evictPicture: pictureFiles.deleteFile,
    deletePersistentPictures: pictureFiles.deletePersistentFiles,
  };
}
