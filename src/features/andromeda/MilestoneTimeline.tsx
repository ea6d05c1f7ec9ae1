import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { computeTravelTime, listMilestones } from './messageProgress';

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

  return (
    <View>
      {milestones.map((milestone, index) => {
        const { objectId, name, distance } = milestone;
        const { isPassed, unit, figure } = computeTravelTime(milestone, nowMs - startMs);
        const formatTravelTime = (amount: string) =>
          t(isPassed ? 'andromeda.passedAfter' : 'andromeda.reachedIn', {
            duration: unit === 'seconds' ? amount : t(`andromeda.${unit}`, { amount }),
          });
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
                <View style={styles.figures}>
                  <FigureValue figure={distance} variant="caption" />
                  <FigureValue
                    figure={figure}
                    formatPhrase={formatTravelTime}
                    variant="caption"
                    color={isPassed ? 'accent' : undefined}
                    testID="milestone-time"
                  />
                </View>
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  milestone: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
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
  text: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
