import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../state/useCurrentTime';
import type { MeteorLog } from '../../storage/meteorRepository';
import { formatTime } from '../../text/formatDateTime';
import { defineStyles, radii, spacing } from '../../theme';

import {
  CLOCK_STEP_MS,
  computeLiveWatchedMs,
  computeWatchedMs,
  formatStopwatch,
  isPaused,
  MIN_WATCHED_MS,
} from './sessionTime';

const DOT_SIZE = 8;

/** More dots than this would only overlap. */
const MAX_DOT_COUNT = 120;

/** The watched time, over a track with a dot for each meteor and a mark at 15 minutes. */
export function SessionClock({ log }: { log: MeteorLog | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useCurrentTime(CLOCK_STEP_MS);
  const watchedMs = log ? computeLiveWatchedMs(log, nowMs) : 0;
  const trackMs = Math.max(MIN_WATCHED_MS, Math.ceil(watchedMs / MINUTE_MS) * MINUTE_MS);
  const caption = log
    ? t(isPaused(log) ? 'meteors.counter.paused' : 'meteors.counter.elapsed', {
        time: formatTime(log.startedAtMs, log.timeZone),
      })
    : t('meteors.counter.notStarted');

  return (
    <View>
      <View style={styles.reading}>
        <AppText variant="counter" role="timer" allowFontScaling={false} testID="meteor-clock">
          {formatStopwatch(watchedMs)}
        </AppText>
        <AppText variant="label" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.timeline} aria-hidden>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * watchedMs) / trackMs}%` }]} />
        </View>
        <View style={[styles.mark, { left: `${(100 * MIN_WATCHED_MS) / trackMs}%` }]} />
        {log && <MeteorDots log={log} trackMs={trackMs} />}
      </View>
    </View>
  );
}

const MeteorDots = memo(function MeteorDots({ log, trackMs }: { log: MeteorLog; trackMs: number }) {
  const styles = useStyles();
  const stride = Math.ceil(log.meteors.length / MAX_DOT_COUNT);
  return log.meteors
    .filter((_, index) => index % stride === 0)
    .map(({ id, timeMs, isSporadic }) => (
      <View
        key={id}
        style={[
          styles.dot,
          isSporadic && styles.hollowDot,
          { left: `${100 * Math.min(1, computeWatchedMs(log, timeMs) / trackMs)}%` },
        ]}
      />
    ));
});

const useStyles = defineStyles((colors) => ({
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  caption: { flex: 1, textAlign: 'right' },
  timeline: { height: 16, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.fillStrong },
  progress: { height: 2, backgroundColor: colors.accent },
  mark: {
    position: 'absolute',
    width: 2,
    height: 12,
    marginLeft: -2,
    backgroundColor: colors.accent,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentHighlight,
    backgroundColor: colors.accentHighlight,
  },
  hollowDot: { backgroundColor: colors.background },
}));
