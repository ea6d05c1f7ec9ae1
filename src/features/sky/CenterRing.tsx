import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import {
  CIVIL_TWILIGHT_DEG,
  computeSunAltitudeDeg,
  NAUTICAL_TWILIGHT_DEG,
} from '../../astronomy/twilight';
import { subscribeToSkyFrames } from '../../state/skyFrames';
import { useSkyStore } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { radii, spacing, useTheme } from '../../theme';
import { DAYLIGHT_GOLD } from '../../theme/skyChromeColors';

import { RingLabel } from './RingLabel';
import { useSkyViewStore } from './skyViewStore';
import { useCenteredObject } from './useCenteredObject';

/** Room for the ring round the Moon at 16×. */
const CANVAS_RADIUS = 180;
const TICK_LENGTH = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A circle with four ticks, about the origin. */
function buildRingPath(radius: number): string {
  'worklet';
  const arc = `A${radius} ${radius} 0 0 0`;
  const circle = `M${radius} 0${arc} ${-radius} 0${arc} ${radius} 0`;
  const horizontalTicks = `M${radius} 0h${TICK_LENGTH}M${-radius} 0h${-TICK_LENGTH}`;
  return `${circle}${horizontalTicks}M0 ${radius}v${TICK_LENGTH}M0 ${-radius}v${-TICK_LENGTH}`;
}

interface CenterRingProps {
  initialCenterY: number;
  /** On a small phone, the name under a large disc stops here instead of going behind the card. */
  maxLabelY: number;
}

/** Marks the pointing axis and names what is there. */
export function CenterRing({ initialCenterY, maxLabelY }: CenterRingProps): ReactElement {
  const { colors, isNightVision } = useTheme();
  const { timeMs, site } = useSkyMoment();
  const hasSelection = useSkyStore((sky) => sky.selectedObjectId !== null);
  const isGuiding = useSkyStore((sky) => sky.guideTargetId !== null);
  const isScrubbing = useSkyViewStore((view) => view.scrubTimeMs !== null);
  const radius = useCenteredObject();
  const centerY = useSharedValue(initialCenterY);

  useEffect(() => {
    let lastCenterY = NaN;
    return subscribeToSkyFrames((scene) => {
      if (scene.centerY !== lastCenterY) centerY.set(scene.centerY);
      lastCenterY = scene.centerY;
    });
  }, [centerY]);

  const originStyle = useAnimatedStyle(() => ({ transform: [{ translateY: centerY.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(radius.get(), maxLabelY - centerY.get()) }],
  }));
  // The name needs a dark ground where `maxLabelY` pushes it onto a bright disc.
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(centerY.get() + radius.get() - maxLabelY, [12, 24], [0, 1], 'clamp'),
  }));
  const shadowProps = useAnimatedProps(() => ({ d: buildRingPath(radius.get()) }));
  const ringProps = useAnimatedProps(() => ({
    d: buildRingPath(radius.get()),
    strokeOpacity: interpolate(radius.get(), [40, 120], [0.9, 0.35], 'clamp'),
  }));

  const sunAltitudeDeg = computeSunAltitudeDeg(timeMs, site);
  const gold =
    sunAltitudeDeg > NAUTICAL_TWILIGHT_DEG && !isNightVision ? DAYLIGHT_GOLD : colors.accent;
  const diameter = 2 * CANVAS_RADIUS;

  return (
    <Animated.View pointerEvents="box-none" style={[styles.origin, originStyle]}>
      <View style={[styles.canvas, hasSelection && styles.hidden]} testID="center-ring">
        <Svg
          width={diameter}
          height={diameter}
          viewBox={`${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${diameter} ${diameter}`}
          aria-hidden
        >
          <AnimatedPath
            animatedProps={shadowProps}
            fill="none"
            stroke={colors.shadow}
            strokeOpacity={0.25}
            strokeWidth={3}
          />
          <AnimatedPath animatedProps={ringProps} fill="none" stroke={gold} />
        </Svg>
      </View>
      {!hasSelection && !isGuiding && !isScrubbing && (
        <Animated.View pointerEvents="box-none" style={[styles.label, labelStyle]}>
          <Animated.View
            style={[styles.backdrop, { backgroundColor: colors.glass }, backdropStyle]}
          />
          <RingLabel
            gold={gold}
            timeMs={timeMs}
            site={site}
            isDaylight={sunAltitudeDeg > CIVIL_TWILIGHT_DEG}
          />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
  canvas: { position: 'absolute', top: -CANVAS_RADIUS, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  label: {
    alignItems: 'center',
    marginTop: spacing.sm - 2,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: radii.button, pointerEvents: 'none' },
});
