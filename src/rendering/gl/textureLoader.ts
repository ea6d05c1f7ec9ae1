import { delay } from 'es-toolkit';

import type { BundledImage, LoadTextureSource } from '../graphicsContext';

/** The least time between a failed fetch and the frame that repeats it. */
export const RETRY_DELAY_MS = 5000;

/** One image and the pixel at which its top left corner goes. Texture coordinate v = 0 is the top. */
interface TextureTile {
  image: BundledImage;
  x: number;
  y: number;
}

export interface TextureDescription {
  width: number;
  height: number;
  /** A plain image is one tile at (0, 0). */
  tiles: readonly TextureTile[];
  /** Repeats horizontally, as a map of a sphere does. */
  wrapsHorizontally?: boolean;
  hasMipmaps?: boolean;
}

export interface ImageTexture {
  /** Can be bound at once. Its content is undefined until `isLoaded`. */
  readonly texture: WebGLTexture;
  readonly isLoaded: boolean;
}

/** Takes no memory and reads no file until it is loaded. */
export interface DeferredTexture extends ImageTexture {
  /** Starts loading, unless it has started already. */
  load(): void;
}

/** Owns RGBA8 textures. expo-gl decodes images synchronously, so a frame uploads one tile only. */
export interface TextureLoader {
  /** Starts loading. Like every method here, it makes no blocking GL call. */
  loadTexture(description: TextureDescription): ImageTexture;
  deferTexture(description: TextureDescription): DeferredTexture;
  /** Starts loading every deferred texture, behind those that have started already. */
  loadDeferredTextures(): void;
  /** Uploads one fetched tile, and refetches failed ones when due. Returns whether it uploaded. */
  uploadNextTile(): boolean;
  /** Uploads every requested tile, one per task. Rejects if one could not be fetched. */
  uploadAllTiles(): Promise<void>;
  dispose(): void;
}

function allocateTexture(
  gl: WebGL2RenderingContext,
  texture: WebGLTexture,
  { width, height, wrapsHorizontally, hasMipmaps }: TextureDescription,
): void {
  const levelCount = hasMipmaps ? Math.floor(Math.log2(Math.max(width, height))) + 1 : 1;
  const minFilter = hasMipmaps ? gl.LINEAR_MIPMAP_LINEAR : gl.LINEAR;
  const horizontalWrap = wrapsHorizontally ? gl.REPEAT : gl.CLAMP_TO_EDGE;
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texStorage2D(gl.TEXTURE_2D, levelCount, gl.RGBA8, width, height);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, minFilter);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, horizontalWrap);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
}

/** `onTileFetched` tells a resting frame loop that `uploadNextTile` has work. */
export function createTextureLoader(
  gl: WebGL2RenderingContext,
  loadTextureSource: LoadTextureSource,
  onTileFetched: () => void,
): TextureLoader {
  const textures: WebGLTexture[] = [];
  const deferredTextures: DeferredTexture[] = [];
  const pendingFetches: Promise<void>[] = [];
  const failedFetches: { error: unknown; retry(): void }[] = [];
  const uploadQueue: (() => void)[] = [];
  let retryTimeMs = 0;
  let isDisposed = false;

  function deferTexture(description: TextureDescription): DeferredTexture {
    const imageTexture = { texture: gl.createTexture(), isLoaded: false, load: startLoading };
    let hasStarted = false;
    let remainingTileCount = description.tiles.length;

    function uploadTile({ x, y }: TextureTile, source: TexImageSource): void {
      gl.bindTexture(gl.TEXTURE_2D, imageTexture.texture);
      gl.texSubImage2D(gl.TEXTURE_2D, 0, x, y, gl.RGBA, gl.UNSIGNED_BYTE, source);
      imageTexture.isLoaded = --remainingTileCount === 0;
      if (imageTexture.isLoaded && description.hasMipmaps) {
        gl.generateMipmap(gl.TEXTURE_2D);
      }
    }

    async function fetchTile(tile: TextureTile): Promise<void> {
      try {
        const source = await loadTextureSource(tile.image);
        if (isDisposed) return;
        uploadQueue.push(() => uploadTile(tile, source));
        onTileFetched();
      } catch (error) {
        failedFetches.push({ error, retry: () => pendingFetches.push(fetchTile(tile)) });
        retryTimeMs = performance.now() + RETRY_DELAY_MS;
      }
    }

    function startLoading(): void {
      if (hasStarted) return;
      hasStarted = true;
      allocateTexture(gl, imageTexture.texture, description);
      pendingFetches.push(...description.tiles.map(fetchTile));
    }

    textures.push(imageTexture.texture);
    deferredTextures.push(imageTexture);
    return imageTexture;
  }

  function retryFailedFetches(): void {
    failedFetches.splice(0).forEach(({ retry }) => retry());
  }

  function uploadNextTile(): boolean {
    if (failedFetches.length > 0 && performance.now() >= retryTimeMs) retryFailedFetches();
    const upload = uploadQueue.shift();
    upload?.();
    return upload !== undefined;
  }

  return {
    deferTexture,
    loadTexture(description) {
      const imageTexture = deferTexture(description);
      imageTexture.load();
      return imageTexture;
    },
    loadDeferredTextures() {
      while (deferredTextures.length > 0) deferredTextures.shift()!.load();
    },
    uploadNextTile,
    async uploadAllTiles() {
      retryFailedFetches();
      await Promise.all(pendingFetches);
      if (failedFetches[0]) throw failedFetches[0].error;
      while (uploadNextTile()) await delay(0);
    },
    dispose() {
      isDisposed = true;
      uploadQueue.length = 0;
      textures.forEach((texture) => gl.deleteTexture(texture));
    },
  };
}
