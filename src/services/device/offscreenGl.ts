import { GLView } from 'expo-gl';
import { Platform } from 'react-native';

import { type OffscreenGl, SNAPSHOT_JPEG_QUALITY } from '../offscreenGl';

export function createDeviceOffscreenGl(): OffscreenGl {
  return {
    async createContext() {
      const gl = await GLView.createContextAsync();
      return {
        gl,
        // Android passes the pixels to `Bitmap.createBitmap`, which premultiplies them itself.
        snapshotAlpha: Platform.OS === 'android' ? 'straight' : 'premultiplied',
        async takeSnapshot({ framebuffer, width, height }, format) {
          const snapshot = await GLView.takeSnapshotAsync(gl, {
            framebuffer,
            rect: { x: 0, y: 0, width, height },
            format,
            compress: SNAPSHOT_JPEG_QUALITY,
          });
          return snapshot.localUri;
        },
        async destroy() {
          await GLView.destroyContextAsync(gl);
        },
      };
    },
  };
}
