import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { computeRingRadius } from '../../rendering/centerRing';
import type { ScreenRect } from '../../rendering/skyScene';
import { createObjectLocation } from '../../rendering/tracking/trackedObject';
import { useObject } from '../../state/findObject';
import { subscribeToSkyFrames } from '../../state/skyFrames';
import { radii, spacing, useTheme } from '../../theme';

import { THREAD_HEIGHT, THREAD_LENGTH, ThreadShape } from './ThreadShape';
import { measureDistanceToEdge } from './threadGeometry';

const RING_RADIUS = computeRingRadius(0);
const EDGE_MARGIN = 19;
const TARGET_CLEARANCE = 14;
/** A thread shorter than this fades out. */
const FADE_LENGTH = 24;
const NAME_OFFSET = 22;
const NAME_MARGIN = 8;

interface GuideThreadProps {
  targetId: string;
  /** The part of the view that the chrome leaves free, across its whole width. */
  freeArea: ScreenRect;
}

/** A thread from the ring toward the target, which it names while the target is out of view. */
export function GuideThread({ targetId, freeArea }: GuideThreadProps): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const name = useObject(targetId)?.name[language];
  const originY = useSharedValue(0);
  const angleRad = useSharedValue(0);
  const length = useSharedValue(0);
  const nameOpacity = useSharedValue(0);
  const nameWidth = useSharedValue(0);
  const { y: top, width, height } = freeArea;
  const originX = width / 2;

  useEffect(() => {
    const location = createObjectLocation();
    const bounds = {
      x: EDGE_MARGIN,
      y: top + EDGE_MARGIN,
      width: width - 2 * EDGE_MARGIN,
      height: height - 2 * EDGE_MARGIN,
    };
    return subscribeToSkyFrames(({ centerY }, renderer) => {
      if (!renderer.locateObject(targetId, location)) return length.set(0);
      const angle = Math.atan2(location.y - centerY, location.x - originX);
      const targetDistance =
        Math.hypot(location.x - originX, location.y - centerY) -
        location.drawnRadius -
        TARGET_CLEARANCE;
      const edgeDistance = measureDistanceToEdge(bounds, originX, centerY, angle);
      originY.set(centerY);
      angleRad.set(angle);
      length.set(clamp(Math.min(targetDistance, edgeDistance) - RING_RADIUS, 0, THREAD_LENGTH));
      return nameOpacity.set(clamp((targetDistance - edgeDistance) / FADE_LENGTH, 0, 1));
    });
  }, [targetId, top, width, height, originX, originY, angleRad, length, nameOpacity]);

  const pivotStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, length.get() / FADE_LENGTH),
    transform: [{ translateY: originY.get() }, { rotate: `${angleRad.get()}rad` }],
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: length.get() - THREAD_LENGTH }],
  }));
  const nameStyle = useAnimatedStyle(() => {
    const tipDistance = RING_RADIUS + length.get();
    const tipX = originX + tipDistance * Math.cos(angleRad.get());
    const tipY = originY.get() + tipDistance * Math.sin(angleRad.get());
    // The name sits on the side of the tip that the thread does not come from.
    const offsetY = Math.sin(angleRad.get()) > 0 ? NAME_OFFSET : -NAME_OFFSET;
    const x = Math.max(
      NAME_MARGIN,
      Math.min(width - nameWidth.get() - NAME_MARGIN, tipX - nameWidth.get() / 2),
    );
    return {
      opacity: nameOpacity.get(),
      transform: [{ translateX: x }, { translateY: tipY + offsetY }],
    };
  });

  return (
    <View style={styles.overlay} aria-hidden testID="guide-thread">
      <Animated.View style={[styles.pivot, { left: originX - PIVOT_RADIUS }, pivotStyle]}>
        <View style={styles.clip}>
          <Animated.View style={slideStyle}>
            <ThreadShape />
          </Animated.View>
        </View>
      </Animated.View>
      <Animated.View
        style={[styles.name, { backgroundColor: colors.glass }, nameStyle]}
        onLayout={(event) => nameWidth.set(event.nativeEvent.layout.width)}
      >
        <AppText variant="label" color="accentHighlight" numberOfLines={1}>
          {name}
        </AppText>
      </Animated.View>
    </View>
  );
}

const PIVOT_RADIUS = RING_RADIUS + THREAD_LENGTH;

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  // Centred on the ring, since a view rotates about its centre.
  pivot: {
    position: 'absolute',
    top: -THREAD_HEIGHT / 2,
    width: 2 * PIVOT_RADIUS,
    alignItems: 'flex-end',
  },
  clip: { width: THREAD_LENGTH, height: THREAD_HEIGHT, overflow: 'hidden' },
  name: {
    position: 'absolute',
    top: -11,
    left: 0,
    maxWidth: '70%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});
