import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createWindowFigure } from '../../astronomy/figures/tonightFigures';
import type { Site } from '../../astronomy/observer';
import { findLookPoint } from '../../astronomy/tonight/lookPoint';
import type { TonightPlan } from '../../astronomy/tonight/tonightPlan';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon, type IconName } from '../../components/Icon';
import { SheetGrip } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/useBottomInset';
import { defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import type { PlanViewProps } from './planView';
import { getSightName, summarizeSight } from './sightText';
import { useWordingContext } from './useWordingContext';

const PICTURE_SIZE = 44;
const PULL_DISTANCE = 12;
const BOTTOM_GAP = spacing.sm;

interface PeekCardProps {
  plan: TonightPlan | null;
  nowMs: number;
  site: Site;
  onOpen: () => void;
  onHeightChange: (height: number) => void;
}

export function PeekCard({
  plan,
  nowMs,
  site,
  onOpen,
  onHeightChange,
}: PeekCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset() + BOTTOM_GAP;
  const pullUp = Gesture.Pan().activeOffsetY(-PULL_DISTANCE).runOnJS(true).onStart(onOpen);

  return (
    <GestureDetector gesture={pullUp}>
      <View
        collapsable={false}
        style={[styles.anchor, { bottom }]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height + BOTTOM_GAP)}
      >
        <GlassPanel testID="tonight-card">
          {/* The button lies under the content, since the provenance mark is a button of its own. */}
          <Touchable
            accessibilityLabel={t('tonight.open')}
            onPress={onOpen}
            style={StyleSheet.absoluteFill}
            testID="tonight-open"
          >
            <SheetGrip />
          </Touchable>
          {plan?.status === 'night' ? (
            <SightSummary plan={plan} nowMs={nowMs} site={site} />
          ) : (
            <Summary
              picture={<IconDisc name={plan ? 'sunny-outline' : 'sparkles-outline'} />}
              overline={t('tonight.title')}
              title={t(plan ? 'tonight.noDarkness.title' : 'tonight.planning')}
            />
          )}
        </GlassPanel>
      </View>
    </GestureDetector>
  );
}

function SightSummary(props: PlanViewProps): ReactElement {
  const { plan, nowMs, site } = props;
  const wording = useWordingContext(props);
  const { bestSight } = plan;
  return (
    <Summary
      picture={
        <ObjectPicture
          objectId={bestSight.objectId}
          size={PICTURE_SIZE}
          timeMs={bestSight.peak.timeMs}
          observer={site}
        />
      }
      overline={wording.t(
        plan.isOvercast ? 'tonight.overcastOverline' : 'tonight.bestSightTonight',
      )}
      title={getSightName(bestSight, wording)}
      detail={summarizeSight(bestSight, findLookPoint(plan, nowMs, site), wording)}
      mark={
        <FigureValue
          figure={createWindowFigure(bestSight, site.timeZone)}
          formatPhrase={() => ''}
        />
      }
    />
  );
}

interface SummaryProps {
  picture: ReactNode;
  overline: string;
  title: string;
  detail?: string;
  mark?: ReactNode;
}

function Summary({ picture, overline, title, detail, mark }: SummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.inert}>{picture}</View>
      <View style={styles.text}>
        <View style={styles.inert}>
          <AppText variant="overline">{overline}</AppText>
        </View>
        <View style={styles.titleRow}>
          <View style={styles.inert}>
            <AppText variant="cardTitle" testID="tonight-best-sight">
              {title}
            </AppText>
          </View>
          {detail !== undefined && (
            <View style={styles.detail}>
              <View style={[styles.inert, styles.detailText]}>
                <AppText variant="caption">{detail}</AppText>
              </View>
              {mark}
            </View>
          )}
        </View>
      </View>
      <View style={styles.inert}>
        <Icon name="chevron-up" size={18} color="textSecondary" />
      </View>
    </View>
  );
}

function IconDisc({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().iconDisc}>
      <Icon name={name} size={22} color="accent" />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.md, right: spacing.md },
  summary: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingTop: spacing.lg + 2,
    paddingBottom: spacing.md,
  },
  inert: { pointerEvents: 'none' },
  text: { pointerEvents: 'box-none', flex: 1 },
  titleRow: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  detail: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  detailText: { flexShrink: 1 },
  iconDisc: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
}));
