import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { GroundPosition } from '../../astronomy/geodesy';
import { type MapRegion, type MapSize, toWorldPoint, wrapWorldX } from '../../rendering/mapRegion';

import { DEFAULT_ZOOM, type MapCamera } from './mapCamera';

/** The side of the world square in the coordinates between the two transforms. */
const REFERENCE_WORLD_SIZE = 2 ** DEFAULT_ZOOM;

export interface MapView {
  camera: SharedValue<MapCamera>;
  viewport: MapSize;
}

/**
 * Shows a drawing of `frame` where the camera puts it. The outer transform depends only on the
 * camera, and the inner one only on the frame, so a new frame and its position commit together.
 */
export function MapCanvas({
  view,
  frame,
  children,
}: {
  view: MapView;
  frame: MapRegion;
  children: ReactNode;
}): ReactElement {
  const { camera, viewport } = view;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return {
      transform: [
        { translateX: viewport.width / 2 - x * 2 ** zoom },
        { translateY: viewport.height / 2 - y * 2 ** zoom },
        { scale: 2 ** zoom / REFERENCE_WORLD_SIZE },
      ],
    };
  });
  const scale = REFERENCE_WORLD_SIZE / frame.worldSize;
  const transform = [
    { translateX: frame.centerX * REFERENCE_WORLD_SIZE - (frame.width / 2) * scale },
    { translateY: frame.centerY * REFERENCE_WORLD_SIZE - (frame.height / 2) * scale },
    { scale },
  ];
  return (
    <Animated.View style={[styles.drawing, viewport, cameraStyle]}>
      <View style={[styles.drawing, { width: frame.width, height: frame.height, transform }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Centres its child on a position, at a constant size. */
export function MapPin({
  view,
  position,
  size,
  children,
}: {
  view: MapView;
  position: GroundPosition;
  size: MapSize;
  children: ReactNode;
}): ReactElement {
  const { camera, viewport } = view;
  const { x: worldX, y: worldY } = toWorldPoint(position);
  const style = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return {
      transform: [
        { translateX: (wrapWorldX(worldX, x) - x) * 2 ** zoom + (viewport.width - size.width) / 2 },
        { translateY: (worldY - y) * 2 ** zoom + (viewport.height - size.height) / 2 },
      ],
    };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.pin, size, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  pin: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
