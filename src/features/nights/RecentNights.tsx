import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LoadFailedState } from '../../components/StateCard';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useLanguage } from '../../i18n';
import { useStoredQuery } from '../../state/useStoredQuery';
import { countNights, listNights } from '../../storage/savedNightRepository';
import type { SavedNight } from '../../storage/schema/savedNights';
import type { Storage } from '../../storage/storage';
import { formatNumber } from '../../text/formatNumber';
import { spacing } from '../../theme';

import { EmptyChart } from './EmptyChart';
import { NightTile } from './NightTile';
import { NIGHT_TABLES } from './useSavedNight';

const SHOWN_NIGHT_COUNT = 3;
const MAX_ROW_WIDTH = 460;

async function readRecentNights(
  storage: Storage,
): Promise<{ nights: SavedNight[]; nightCount: number }> {
  const [nights, nightCount] = await Promise.all([
    listNights(storage, SHOWN_NIGHT_COUNT),
    countNights(storage),
  ]);
  return { nights, nightCount };
}

/** The latest saved night, large, between the two before it. */
export function RecentNights(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const query = useStoredQuery(NIGHT_TABLES, readRecentNights);
  const rowWidth = Math.min(useWindowDimensions().width - 2 * spacing.screen, MAX_ROW_WIDTH);
  const centerSize = Math.round(rowWidth * 0.48);
  const sideSize = Math.floor(rowWidth * 0.25);

  if (query.status === 'loading') return <View style={{ height: centerSize }} />;
  if (query.status === 'failed') return <LoadFailedState onRetry={query.retry} />;
  const {
    nights: [latestNight, leftNight, rightNight],
    nightCount,
  } = query.data;
  if (!latestNight) return <NoNightsState />;

  const renderSide = (night: SavedNight | undefined) => (
    <View style={{ width: sideSize, marginTop: (centerSize - sideSize) * 0.85 }}>
      {night ? (
        <NightTile night={night} chartSize={sideSize} />
      ) : (
        <Touchable
          accessibilityLabel={t('nights.keepNight')}
          onPress={() => navigation.navigate('NightEditor')}
          style={styles.addTile}
        >
          <EmptyChart size={sideSize - spacing.md} icon="add" />
        </Touchable>
      )}
    </View>
  );

  return (
    <View testID="recent-nights">
      <View style={styles.row}>
        {renderSide(leftNight)}
        <View style={{ width: centerSize }}>
          <NightTile night={latestNight} chartSize={centerSize} isProminent />
        </View>
        {renderSide(rightNight)}
      </View>
      {nightCount > SHOWN_NIGHT_COUNT && (
        <Button
          variant="text"
          label={t('nights.allNights', { amount: formatNumber(nightCount, language) })}
          onPress={() => navigation.navigate('SavedNights')}
          testID="all-nights"
        />
      )}
    </View>
  );
}

export function NoNightsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.empty} testID="no-nights">
      <View style={styles.invitation}>
        <AppText variant="prose">{t('nights.invitation')}</AppText>
        <Button
          label={t('nights.keepNight')}
          icon="add"
          onPress={() => navigation.navigate('NightEditor')}
        />
      </View>
      <EmptyChart size={isNarrow ? 100 : 132} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -spacing.xs },
  addTile: { alignItems: 'center', paddingTop: spacing.xs },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  invitation: { flex: 1, gap: spacing.md },
});
