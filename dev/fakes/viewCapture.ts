import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../../src/services/viewCapture';

export function createFakeViewCapture(): ViewCapture {
  return {
    captureJpeg: (view, size) =>
      captureRef(view, { ...size, format: 'jpg', quality: 0.92, result: 'data-uri' }),
  };
}
