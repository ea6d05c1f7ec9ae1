import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { MapSize } from '../rendering/mapRegion';

const MAX_PIXELS_PER_POINT = 2;

/**
 * A drawing of `size` points at its parent's top left. A phone rasterises an `Svg` on the UI thread
 * at each change, so on a dense screen this one is drawn smaller and scaled up.
 */
export function MapSvg({ size, children }: { size: MapSize; children: ReactNode }): ReactElement {
  const scale = Math.max(1, PixelRatio.get() / MAX_PIXELS_PER_POINT);
  // react-native-svg truncates a fractional size.
  const width = Math.ceil(size.width / scale);
  const height = Math.ceil(size.height / scale);
  return (
    <View style={[styles.drawing, { transform: [{ scale }] }]} aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${width * scale} ${height * scale}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
