import { clamp, throttle } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Site } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import { formatTime } from '../../text/formatDateTime';
import { defineStyles, radii } from '../../theme';

import { BAND_HEIGHT, ScrubberTrack, TRACK_HEIGHT } from './ScrubberTrack';
import { findScrubberRange } from './scrubberRange';
import { useSkyViewStore } from './skyViewStore';

const THUMB_WIDTH = 8;
/** While dragging, the sky follows every frame; of the rest, only the clocks render, this often. */
const CLOCK_INTERVAL_MS = 200;
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;

interface TimeScrubberProps {
  timeMs: number;
  site: Site;
  /** Called at every movement. It must not render. */
  onPreview: (timeMs: number) => void;
  onChange: (timeMs: number) => void;
}

export function TimeScrubber({
  timeMs,
  site,
  onPreview,
  onChange,
}: TimeScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { startMs, endMs } = findScrubberRange(timeMs, site.timeZone);
  const thumbX = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  useEffect(() => {
    thumbX.set(((timeMs - startMs) / (endMs - startMs)) * width);
  }, [thumbX, timeMs, startMs, endMs, width]);

  // The panel can close while a finger is still down.
  useEffect(() => () => useSkyViewStore.setState({ scrubTimeMs: null }), []);

  const gesture = useMemo(() => {
    // The closing noon belongs to the next night's range.
    const findTime = (x: number) =>
      clamp(startMs + (x / width) * (endMs - startMs), startMs, endMs - MINUTE_MS);
    const showTime = throttle(
      (scrubTimeMs: number) => useSkyViewStore.setState({ scrubTimeMs }),
      CLOCK_INTERVAL_MS,
    );
    function scrubTo({ x }: { x: number }): void {
      thumbX.set(clamp(x, 0, width));
      onPreview(findTime(x));
      showTime(findTime(x));
    }
    function commitTime({ x }: { x: number }): void {
      showTime.cancel();
      useSkyViewStore.setState({ scrubTimeMs: null });
      onChange(Math.round(findTime(x) / MINUTE_MS) * MINUTE_MS);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(commitTime)
      .onUpdate(scrubTo)
      .onFinalize(commitTime);
  }, [startMs, endMs, width, thumbX, onPreview, onChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('sky.time.scrubber')}
        aria-valuemin={0}
        aria-valuemax={Math.round((endMs - startMs) / MINUTE_MS)}
        aria-valuenow={Math.round((timeMs - startMs) / MINUTE_MS)}
        aria-valuetext={formatTime(timeMs, site.timeZone)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(timeMs + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS)
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
        testID="time-scrubber"
      >
        {width > 0 && <ScrubberTrack startMs={startMs} endMs={endMs} site={site} width={width} />}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  scrubber: { height: TRACK_HEIGHT },
  thumb: {
    position: 'absolute',
    top: -5,
    left: -THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    height: BAND_HEIGHT + 10,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
