import { createStrictGlContext } from '../../dev/strictGlContext';

/** In a harness bundle, importing an image gives a data URL. */
export async function loadTextureSource(dataUrl) {
  const image = new Image();
  image.src = dataUrl;
  await image.decode();
  return image;
}

/** Replaces the page's content with a canvas whose context is as strict as expo-gl. */
export function createGlCanvas(width: number, height: number, pixelsPerPoint = 1) {
  const canvas = document.createElement('canvas');
  canvas.width = width * pixelsPerPoint;
  canvas.height = height * pixelsPerPoint;
  canvas.style.cssText = `display: block; width: ${width}px; height: ${height}px`;
  document.body.replaceChildren(canvas);
  const browserGl = canvas.getContext('webgl2', { antialias: false, preserveDrawingBuffer: true });

  /** RGBA bytes with the top row first. Throws if any GL call has failed. */
  function readPixels() {
    const errorCode = browserGl.getError();
    if (errorCode !== browserGl.NO_ERROR) throw new Error(`GL error 0x${errorCode.toString(16)}.`);
    const { width: columnCount, height: rowCount } = canvas;
    const rowLength = columnCount * 4;
    const bottomUp = new Uint8Array(rowLength * rowCount);
    browserGl.readPixels(
      0,
      0,
      columnCount,
      rowCount,
      browserGl.RGBA,
      browserGl.UNSIGNED_BYTE,
      bottomUp,
    );
    const pixels = new Uint8Array(bottomUp.length);
    for (let row = 0; row < rowCount; row++) {
      const start = row * rowLength;
      pixels.set(bottomUp.subarray(start, start + rowLength), pixels.length - start - rowLength);
    }
    return pixels;
  }

  return { ...createStrictGlContext(browserGl), readPixels };
}
