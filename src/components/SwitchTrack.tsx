import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles, durations, radii } from '../theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;

/** The drawing of a switch. The system's has white parts that night vision cannot tint. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fadeMs }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.fillStrong,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.borderAccent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.textCaption,
  },
  thumbOn: { backgroundColor: colors.accent },
}));
