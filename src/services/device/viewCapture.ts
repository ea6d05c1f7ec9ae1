import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';

const JPEG_QUALITY = 0.92;

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureJpeg(view, size) {
      // view-shot's own size options are points on iOS and pixels on Android, so resize afterwards.
      const captureUri = await captureRef(view, { format: 'png' });
      const context = ImageManipulator.manipulate(captureUri).resize(size);
      try {
        const image = await context.renderAsync();
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        image.release();
        return uri;
      } finally {
        context.release();
        releaseCapture(captureUri);
      }
    },
  };
}
