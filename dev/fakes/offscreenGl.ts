import { type OffscreenGl, SNAPSHOT_JPEG_QUALITY } from '../../src/services/offscreenGl';
import { createStrictGlContext } from '../strictGlContext';

/** expo-gl's browser build ignores `framebuffer` in a snapshot and never frees a context. */
export function createFakeOffscreenGl(): OffscreenGl {
  return {
    async createContext() {
      const canvas = new OffscreenCanvas(1, 1);
      const gl = canvas.getContext('webgl2', { antialias: false });
      if (!gl) throw new Error('This browser has no WebGL2 context to spare.');
      return {
        gl: createStrictGlContext(gl).gl,
        snapshotAlpha: 'premultiplied',
        async takeSnapshot({ framebuffer, width, height }, format) {
          canvas.width = width;
          canvas.height = height;
          gl.bindFramebuffer(gl.READ_FRAMEBUFFER, framebuffer);
          gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
          gl.blitFramebuffer(
            0,
            0,
            width,
            height,
            0,
            0,
            width,
            height,
            gl.COLOR_BUFFER_BIT,
            gl.NEAREST,
          );
          gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
          const options = { type: `image/${format}`, quality: SNAPSHOT_JPEG_QUALITY };
          return URL.createObjectURL(await canvas.convertToBlob(options));
        },
        destroy: async () => gl.getExtension('WEBGL_lose_context')?.loseContext(),
      };
    },
  };
}
