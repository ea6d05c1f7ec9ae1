import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../state/servicesContext';
import { durations } from '../theme';

import { AppText } from './AppText';

export const WHEEL_ROW_HEIGHT = 32;
export const WHEEL_HEIGHT = 5 * WHEEL_ROW_HEIGHT;
const VISIBLE_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
/** A flick carries on for as far as it would move in this time. */
const FLING_SECONDS = 0.22;

interface WheelColumnProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** The column's share of the wheel's width. */
  flex: number;
  isInvalid?: boolean;
  testID: string;
}

/** One column of whole numbers. Drag or flick it, or tap a neighbouring row. */
export function WheelColumn(props: WheelColumnProps): ReactElement {
  const { label, value, minimum, maximum, formatValue, onChange, flex, isInvalid, testID } = props;
  const { haptics } = useServices();
  const position = useSharedValue(value);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const centerValue = draggedValue ?? value;

  useEffect(() => {
    if (draggedValue !== null) return;
    // Only nearby rows exist, so a long jump animates its last rows alone.
    position.set(clamp(position.get(), value - 2, value + 2));
    position.set(withTiming(value, { duration: durations.fadeMs }));
  }, [position, value, draggedValue]);

  const findValue = (distance: number) =>
    clamp(value + distance / WHEEL_ROW_HEIGHT, minimum, maximum);
  const selectAtDistance = (distance: number) => onChange(Math.round(findValue(distance)));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onUpdate(({ translationY }) => {
      position.set(findValue(-translationY));
      const nearestValue = Math.round(findValue(-translationY));
      if (nearestValue !== centerValue) haptics.play('selection');
      setDraggedValue(nearestValue);
    })
    .onEnd(({ translationY, velocityY }) => {
      selectAtDistance(-translationY - velocityY * FLING_SECONDS);
      setDraggedValue(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ y }) => selectAtDistance(y - WHEEL_HEIGHT / 2));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectAtDistance(actionName === 'increment' ? WHEEL_ROW_HEIGHT : -WHEEL_ROW_HEIGHT)
        }
        style={[styles.column, { flex }]}
        testID={testID}
      >
        {VISIBLE_OFFSETS.map((offset) => centerValue + offset)
          .filter((rowValue) => rowValue >= minimum && rowValue <= maximum)
          .map((rowValue) => (
            <WheelRow key={rowValue} rowValue={rowValue} position={position}>
              <AppText
                variant={rowValue === centerValue ? 'cardTitle' : 'body'}
                color={isInvalid && rowValue === centerValue ? 'error' : undefined}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                selectable={false}
              >
                {formatValue(rowValue)}
              </AppText>
            </WheelRow>
          ))}
      </View>
    </GestureDetector>
  );
}

interface WheelRowProps {
  rowValue: number;
  position: SharedValue<number>;
  children: ReactElement;
}

function WheelRow({ rowValue, position, children }: WheelRowProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = rowValue - position.get();
    return {
      opacity: Math.max(0, 1 - 0.3 * Math.abs(offset)),
      transform: [
        { translateY: offset * WHEEL_ROW_HEIGHT },
        { scale: 1 - 0.06 * Math.abs(offset) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.row, animatedStyle]} aria-hidden>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { height: WHEEL_HEIGHT, overflow: 'hidden' },
  row: {
    position: 'absolute',
    top: (WHEEL_HEIGHT - WHEEL_ROW_HEIGHT) / 2,
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
