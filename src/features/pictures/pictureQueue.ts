import PQueue from 'p-queue';

import { createRenderTarget } from '../../rendering/gl/renderTarget';
import { waitUntilActive } from '../../services/appState';
import { getFileUri } from '../../services/files';
import type { OffscreenContext, SnapshotFormat } from '../../services/offscreenGl';
import type { Services } from '../../services/services';

import { createPictureRenderers, type PictureRenderers } from './pictureRenderers';

/** Long enough to outlast a pause in scrolling, since a new context reloads every texture. */
export const IDLE_TIMEOUT_MS = 15_000;

const SESSION_DIRECTORY = 'pictures/session';

export interface PictureRequest {
  /** A file name that holds everything on which the pixels depend. */
  key: string;
  widthPx: number;
  heightPx: number;
  format: SnapshotFormat;
  /** Kept between launches. Other pictures are deleted at the next launch. */
  isPersistent: boolean;
  /** Draws into the bound framebuffer. */
  draw(renderers: PictureRenderers): Promise<void>;
}

export interface PictureQueue {
  /** The URI of a picture that this launch has already loaded. */
  findUri(key: string): string | undefined;
  /** Resolves to the picture's URI. Rejects without rendering if `signal` aborts while it waits. */
  loadPicture(request: PictureRequest, signal: AbortSignal): Promise<string>;
  /** Discards a picture whose file could not be shown, so that it is rendered again. */
  evictPicture(request: PictureRequest): Promise<void>;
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
  const { appState, assetLoader, files, offscreenGl, system } = services;
  const renderQueue = new PQueue({ concurrency: 1 });
  const urisByKey = new Map<string, string>();
  let session: { context: OffscreenContext; renderers: PictureRenderers } | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  // Files that survive a failed clean-up only take space until the system empties the cache.
  const cleanup = files.cache.deleteDirectory(SESSION_DIRECTORY).catch(() => undefined);

  function getPath({ key, format, isPersistent }: PictureRequest): string {
    return `${isPersistent ? `pictures/${system.appVersion}` : SESSION_DIRECTORY}/${key}.${format}`;
  }

  function releaseContext(): void {
    void session?.context.destroy();
    session = undefined;
  }

  async function renderToFile(request: PictureRequest): Promise<void> {
    if (!session) {
      const context = await offscreenGl.createContext();
      const renderers = createPictureRenderers(context, assetLoader.loadTextureSource);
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
    await files.cache.moveFrom(snapshotUri, getPath(request));
  }

  async function renderPicture(request: PictureRequest, signal: AbortSignal): Promise<string> {
    // A blocking GL call stalls JavaScript for as long as iOS keeps the app inactive.
    await waitUntilActive(appState);
    throwIfAborted(signal);
    // An identical request may have been ahead in the queue.
    const renderedUri = urisByKey.get(request.key);
    if (renderedUri) return renderedUri;
    try {
      await renderToFile(request);
    } catch (error) {
      // The context may hold a failed texture or a leaked target.
      releaseContext();
      throw error;
    }
    const uri = await getFileUri(files.cache, getPath(request));
    urisByKey.set(request.key, uri);
    return uri;
  }

  renderQueue.on('active', () => clearTimeout(idleTimer));
  renderQueue.on('idle', () => {
    idleTimer = setTimeout(releaseContext, IDLE_TIMEOUT_MS);
  });

  return {
    findUri: (key) => urisByKey.get(key),
    async loadPicture(request, signal) {
      await cleanup;
      const uri = urisByKey.get(request.key) ?? (await files.cache.findUri(getPath(request)));
      if (uri === null) return renderQueue.add(() => renderPicture(request, signal));
      urisByKey.set(request.key, uri);
      return uri;
    },
    async evictPicture(request) {
      urisByKey.delete(request.key);
      await files.cache.deleteFile(getPath(request));
    },
  };
}
