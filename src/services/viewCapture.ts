import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /**
   * Renders `view` to a temporary JPEG of exactly `size` pixels and returns its URI. The view must
   * be `collapsable={false}`, hold no GL surface, and be laid out at `size` over the pixel ratio.
   */
  captureJpeg(view: View, size: PixelSize): Promise<string>;
}
