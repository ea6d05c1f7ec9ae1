import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_MS, YEAR_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatSignificant } from '../../text/formatNumber';
import { formatDuration } from '../../text/formatQuantity';
import { defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { listMilestones } from './messageProgress';

const MARKER_SIZE = 48;

/** Without `sentAtMs`, shows how long a message sent now would take. */
export function MilestoneTimeline({ sentAtMs }: { sentAtMs?: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const site = useSite();
  const nowMs = useCurrentTime(sentAtMs === undefined ? DAY_MS : 1000);
  const startMs = sentAtMs ?? nowMs;
  const milestones = useMemo(() => listMilestones(startMs), [startMs]);

  function describeSpan(durationMs: number): string {
    if (durationMs < 2 * DAY_MS) return formatDuration(durationMs / 1000, language);
    return durationMs < 2 * YEAR_MS
      ? t('andromeda.days', { amount: Math.round(durationMs / DAY_MS) })
      : t('andromeda.years', { amount: formatSignificant(durationMs / YEAR_MS, language, 2) });
  }

  return (
    <View>
      {milestones.map(({ objectId, name, distance, reachedAtMs }, index) => {
        const isPassed = reachedAtMs <= nowMs;
        return (
          <View key={objectId}>
            {index > 0 && <View style={[styles.thread, isPassed && styles.passedThread]} />}
            <View
              style={styles.milestone}
              testID={isPassed ? 'milestone-passed' : 'milestone-ahead'}
            >
              <View style={[styles.marker, isPassed && styles.passedMarker]}>
                <ObjectPicture
                  objectId={objectId}
                  size={MARKER_SIZE - spacing.md}
                  timeMs={startMs}
                  observer={site}
                />
              </View>
              <View style={styles.text}>
                <AppText variant="rowTitle">{name[language]}</AppText>
                <FigureValue figure={distance} variant="caption" />
              </View>
              {isPassed && <Icon name="checkmark" size={16} color="accent" />}
              <AppText
                variant="caption"
                color={isPassed ? 'accent' : undefined}
                style={styles.status}
              >
                {isPassed
                  ? t('andromeda.passedAfter', { duration: describeSpan(reachedAtMs - startMs) })
                  : t('andromeda.reachedIn', { duration: describeSpan(reachedAtMs - nowMs) })}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  milestone: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  thread: {
    width: 1,
    height: spacing.lg,
    marginLeft: MARKER_SIZE / 2,
    backgroundColor: colors.fillStrong,
  },
  passedThread: { backgroundColor: colors.accent },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fillStrong,
    backgroundColor: colors.background,
  },
  passedMarker: { borderColor: colors.accent },
  text: { flex: 1, alignItems: 'flex-start', gap: 2, marginLeft: spacing.sm },
  status: { maxWidth: '36%', textAlign: 'right' },
}));
