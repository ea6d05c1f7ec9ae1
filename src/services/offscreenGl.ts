export type SnapshotFormat = 'jpeg' | 'png';

/** A framebuffer to save. iOS crops a snapshot unless `width` and `height` are multiples of 6. */
interface SnapshotSource {
  framebuffer: WebGLFramebuffer;
  width: number;
  height: number;
}

/** A GL context with no view and no default framebuffer. Use it only while the app is active. */
export interface OffscreenContext {
  gl: WebGL2RenderingContext;
  /** How `takeSnapshot` reads a translucent pixel. */
  snapshotAlpha: 'premultiplied' | 'straight';
  /** Saves RGBA8 pixels, upright, and returns the URI of a file that the caller owns. */
  takeSnapshot(source: SnapshotSource, format: SnapshotFormat): Promise<string>;
  destroy(): Promise<void>;
}

export interface OffscreenGl {
  createContext(): Promise<OffscreenContext>;
}

export const SNAPSHOT_JPEG_QUALITY = 0.95;

const SNAPSHOT_SIZE_STEP_PX = 6;

/** Rounds up to a length that is a whole number of points at screen scales 2 and 3. */
export function toSnapshotLength(lengthPx: number): number {
  return Math.max(1, Math.ceil(lengthPx / SNAPSHOT_SIZE_STEP_PX)) * SNAPSHOT_SIZE_STEP_PX;
}
