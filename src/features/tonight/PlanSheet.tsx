import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Site } from '../../astronomy/observer';
import type { TonightPlan } from '../../astronomy/tonight/tonightPlan';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { LoadingState } from '../../components/StateCard';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/useBottomInset';
import { useLanguage } from '../../i18n';
import { formatDate } from '../../text/formatDateTime';
import { sizes, spacing } from '../../theme';

import { BestSightCard } from './BestSightCard';
import { DarknessCard } from './DarknessCard';
import { HighlightList } from './HighlightList';
import { LiveCredits, WeatherHelp } from './LiveStatus';
import { MeteorCard } from './MeteorCard';
import { NightTimesCard } from './NightTimesCard';
import { NoDarknessCard } from './NoDarknessCard';
import { SkyStateChip } from './SkyStateChip';
import type { PlanViewProps } from './planView';

/** Leaves the Sky screen's top row uncovered. */
const TOP_ROW_HEIGHT = 53;
const SNAP_POINTS = ['100%'];

interface PlanSheetProps {
  plan: TonightPlan | null;
  nowMs: number;
  site: Site;
  onClose: () => void;
}

export function PlanSheet({ plan, nowMs, site, onClose }: PlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useRef<SheetHandle>(null);
  const [showsWeatherHelp, setShowsWeatherHelp] = useState(false);
  const topInset = useSafeAreaInsets().top + TOP_ROW_HEIGHT;
  const bottomInset = useBottomInset();
  const nightPlan = plan?.status === 'night' ? plan : null;

  return (
    <Sheet
      ref={sheet}
      snapPoints={SNAP_POINTS}
      topInset={topInset}
      bottomInset={bottomInset}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
    >
      <View style={styles.content} testID="tonight-card">
        <View style={styles.header}>
          <AppText variant="overline">
            {formatDate(
              nightPlan?.night.startMs ?? nowMs,
              site.timeZone,
              language,
              'weekdayDayMonth',
            )}
          </AppText>
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading">
              {t('tonight.title')}
            </AppText>
            {nightPlan && (
              <SkyStateChip
                cloudFraction={nightPlan.cloudFraction}
                onUnknownPress={() => setShowsWeatherHelp(!showsWeatherHelp)}
              />
            )}
          </View>
          <Touchable
            accessibilityLabel={t('common.close')}
            onPress={() => sheet.current?.close()}
            style={styles.close}
            testID="tonight-close"
          >
            <Icon name="chevron-down" color="textSecondary" />
          </Touchable>
        </View>
        {/* The key scrolls back to the top, where the help appears. */}
        <BottomSheetScrollView
          key={String(showsWeatherHelp)}
          contentContainerStyle={styles.cards}
          testID="tonight-plan"
        >
          {showsWeatherHelp && nightPlan?.cloudFraction === null && <WeatherHelp />}
          {plan === null && <LoadingState message={t('tonight.planning')} />}
          {plan?.status === 'noDarkness' && (
            <NoDarknessCard plan={plan} nowMs={nowMs} site={site} />
          )}
          {nightPlan && <NightCards plan={nightPlan} nowMs={nowMs} site={site} />}
        </BottomSheetScrollView>
      </View>
    </Sheet>
  );
}

function NightCards(props: PlanViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BestSightCard {...props} />
      <MeteorCard {...props} />
      <HighlightList title={t('tonight.also')} sights={props.plan.otherSights} {...props} />
      <HighlightList title={t('tonight.later')} sights={props.plan.laterSights} {...props} />
      <LiveCredits plan={props.plan} />
      <NightTimesCard {...props} />
      <DarknessCard {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: {
    paddingLeft: spacing.screen,
    paddingRight: sizes.touchTarget + spacing.sm,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  close: {
    position: 'absolute',
    top: spacing.md + 1,
    right: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
