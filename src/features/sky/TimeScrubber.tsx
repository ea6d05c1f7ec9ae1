import { clamp, throttle } from 'es-toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Site } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import { formatTime } from '../../text/formatDateTime';
import { defineStyles, radii } from '../../theme';

import { BAND_HEIGHT, ScrubberTrack, TRACK_HEIGHT } from './ScrubberTrack';
import { findScrubberRange } from './scrubberRange';
import { useSkyViewStore } from './skyViewStore';

const THUMB_WIDTH = 8;
/** While dragging, the sky follows every frame; of the rest, only the panel's clock renders, this often. */
const CLOCK_INTERVAL_MS = 250;
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;

const showScrubTime = throttle(
  (scrubTimeMs: number) => useSkyViewStore.setState({ scrubTimeMs }),
  CLOCK_INTERVAL_MS,
);

function hideScrubTime(): void {
  showScrubTime.cancel();
  useSkyViewStore.setState({ scrubTimeMs: null });
}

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
  const [{ left, width }, setTrack] = useState({ left: 0, width: 0 });
  const { startMs, endMs } = findScrubberRange(timeMs, site.timeZone);
  const trackRef = useRef<View>(null);
  const touchX = useRef(0);
  const thumbX = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  useEffect(() => {
    thumbX.set(((timeMs - startMs) / (endMs - startMs)) * width);
  }, [thumbX, timeMs, startMs, endMs, width]);

  // The panel can close while a finger is still down.
  useEffect(() => hideScrubTime, []);

  function findTime(x: number): number {
    // The closing noon belongs to the next night's range.
    return Math.min(startMs + (x / width) * (endMs - startMs), endMs - MINUTE_MS);
  }

  function previewTime({ nativeEvent }: GestureResponderEvent): void {
    const x = clamp(nativeEvent.pageX - left, 0, width);
    touchX.current = x;
    thumbX.set(x);
    onPreview(findTime(x));
    showScrubTime(findTime(x));
  }

  // A cancelled touch has no position, so the last one is committed.
  function commitTime(): void {
    hideScrubTime();
    onChange(Math.round(findTime(touchX.current) / MINUTE_MS) * MINUTE_MS);
  }

  function startScrubbing(event: GestureResponderEvent): void {
    previewTime(event);
    commitTime();
  }

  function measureTrack(): void {
    trackRef.current?.measureInWindow((x, _y, trackWidth) =>
      setTrack({ left: x, width: trackWidth }),
    );
  }

  return (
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
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={startScrubbing}
      onResponderTerminationRequest={() => false}
      onResponderMove={previewTime}
      onResponderRelease={commitTime}
      onResponderTerminate={commitTime}
      onLayout={measureTrack}
      ref={trackRef}
      style={styles.scrubber}
      testID="time-scrubber"
    >
      {width > 0 && <ScrubberTrack startMs={startMs} endMs={endMs} site={site} width={width} />}
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  scrubber: { height: TRACK_HEIGHT, userSelect: 'none' },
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
