import { createRenderTarget, type RenderTarget } from '../../../rendering/gl/renderTarget';
import {
  createShaderProgram,
  type ShaderProgram,
  type UniformValues,
} from '../../../rendering/gl/shaderProgram';
import type { CameraFrame } from '../../../services/burstCamera';

import type { RigidTransform } from './registration';
import {
  ALIGN_SHADER,
  CELL_SIZE_PX,
  CENTROID_SHADER,
  CONTRAST_SHADER,
  FULL_SCREEN_TRIANGLE,
  MEDIAN_SHADER,
} from './shaders';
import { type DetectedStar, extractStars } from './starExtraction';

export const BYTES_PER_PIXEL = 4;

/** The median works on strips of this many rows, so that 40 of them fit a 2048-pixel texture. */
export const STRIP_ROW_COUNT = 48;

/** Aligned frames are read back in bands of whole strips. */
export const BAND_ROW_COUNT = 10 * STRIP_ROW_COUNT;

export interface FrameSize {
  width: number;
  height: number;
}

/** The drawing steps of a stack. Their resources are freed with the context. */
export interface GpuPasses {
  /** Holds the aligned frame, and later the median. */
  output: RenderTarget;
  uploadBand(band: CameraFrame['bands'][number]): void;
  detectStars(): DetectedStar[];
  alignFrame(transform: RigidTransform): void;
  /** The result is overwritten by the next call. */
  readBand(topRow: number): Uint8Array;
  uploadStrip(stackIndex: number, pixels: Uint8Array): void;
  drawMedianStrip(topRow: number, frameCount: number): void;
}

/** Awaits `beginStep` before each shader program, because linking blocks the JavaScript thread. */
export async function createGpuPasses(
  gl: WebGL2RenderingContext,
  { width, height }: FrameSize,
  maxFrameCount: number,
  beginStep: () => Promise<void>,
): Promise<GpuPasses> {
  async function createProgram(source: string): Promise<ShaderProgram> {
    await beginStep();
    return createShaderProgram(gl, FULL_SCREEN_TRIANGLE, source);
  }

  const contrastProgram = await createProgram(CONTRAST_SHADER);
  const centroidProgram = await createProgram(CENTROID_SHADER);
  const alignProgram = await createProgram(ALIGN_SHADER);
  const medianProgram = await createProgram(MEDIAN_SHADER);

  const frame = createRenderTarget(gl, width, height);
  const contrast = createRenderTarget(gl, width, height);
  const cells = createRenderTarget(
    gl,
    Math.ceil(width / CELL_SIZE_PX),
    Math.ceil(height / CELL_SIZE_PX),
  );
  const strips = createRenderTarget(gl, width, STRIP_ROW_COUNT * maxFrameCount);
  const output = createRenderTarget(gl, width, height);
  const cellPixels = new Uint8Array(cells.width * cells.height * BYTES_PER_PIXEL);
  const bandPixels = new Uint8Array(width * BAND_ROW_COUNT * BYTES_PER_PIXEL);
  // Dithering, which is on by default, may alter the bytes that encode positions.
  gl.disable(gl.DITHER);

  function drawRows(
    target: RenderTarget,
    program: ShaderProgram,
    uniforms: UniformValues,
    firstRow = 0,
    rowCount = target.height,
  ): void {
    gl.bindFramebuffer(gl.FRAMEBUFFER, target.framebuffer);
    gl.viewport(0, firstRow, target.width, rowCount);
    program.use(uniforms);
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }

  return {
    output,

    uploadBand({ source, topRow }) {
      gl.bindTexture(gl.TEXTURE_2D, frame.texture);
      gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, topRow, gl.RGBA, gl.UNSIGNED_BYTE, source);
    },

    detectStars() {
      drawRows(contrast, contrastProgram, { frame: frame.texture });
      drawRows(cells, centroidProgram, { frame: frame.texture, contrast: contrast.texture });
      gl.readPixels(0, 0, cells.width, cells.height, gl.RGBA, gl.UNSIGNED_BYTE, cellPixels);
      return extractStars(cellPixels, cells.width);
    },

    alignFrame({ angleRad, shiftX, shiftY }) {
      const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
      const referenceToFrame = [cosine, sine, 0, -sine, cosine, 0, shiftX, shiftY, 1];
      drawRows(output, alignProgram, { frame: frame.texture, referenceToFrame });
    },

    readBand(topRow) {
      const rowCount = Math.min(BAND_ROW_COUNT, height - topRow);
      gl.readPixels(0, topRow, width, rowCount, gl.RGBA, gl.UNSIGNED_BYTE, bandPixels);
      return bandPixels.subarray(0, width * rowCount * BYTES_PER_PIXEL);
    },

    uploadStrip(stackIndex, pixels) {
      const rowCount = pixels.length / (width * BYTES_PER_PIXEL);
      gl.bindTexture(gl.TEXTURE_2D, strips.texture);
      gl.texSubImage2D(
        gl.TEXTURE_2D,
        0,
        0,
        stackIndex * STRIP_ROW_COUNT,
        width,
        rowCount,
        gl.RGBA,
        gl.UNSIGNED_BYTE,
        pixels,
      );
    },

    drawMedianStrip(topRow, frameCount) {
      const rowCount = Math.min(STRIP_ROW_COUNT, height - topRow);
      const uniforms = {
        strips: strips.texture,
        frameCount,
        topRow,
        stripRowCount: STRIP_ROW_COUNT,
        pictureHeight: height,
      };
      drawRows(output, medianProgram, uniforms, height - topRow - rowCount, rowCount);
      // expo-gl queues a copy of every upload until a blocking call. Without this read, the queue
      // would grow to hold all of the frames.
      gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, cellPixels);
    },
  };
}
