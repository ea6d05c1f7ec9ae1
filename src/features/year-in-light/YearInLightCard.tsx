import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStoredQuery } from '../../state/useStoredQuery';
import type { Storage } from '../../storage/storage';
import { spacing } from '../../theme';

import { YearWheel } from './YearWheel';
import { useCurrentYear } from './useCurrentYear';
import { type ObservedNight, readLatestYear, YEAR_TABLES } from './yearSummary';

const NO_NIGHTS: ObservedNight[] = [];

export function YearInLightCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentYear = useCurrentYear();
  const query = useStoredQuery(
    YEAR_TABLES,
    useCallback((storage: Storage) => readLatestYear(storage, currentYear), [currentYear]),
  );
  const { year, nights } = query.data ?? { year: currentYear, nights: NO_NIGHTS };
  const caption = query.data
    ? t(nights.length > 0 ? 'yearInLight.card.nights' : 'yearInLight.card.empty', {
        count: nights.length,
        year,
      })
    : String(year);

  return (
    <Touchable
      accessibilityLabel={`${t('yearInLight.card.title')}, ${caption}`}
      onPress={() => navigation.navigate('YearInLight', { year })}
      style={styles.fill}
      testID="year-card"
    >
      <Card isLead style={styles.card}>
        <YearWheel year={year} nights={nights} size={92} isCompact>
          {nights.length > 0 ? (
            <AppText variant="subheading" allowFontScaling={false} testID="year-card-count">
              {nights.length}
            </AppText>
          ) : (
            <Icon name="sparkles-outline" color="accent" />
          )}
        </YearWheel>
        <View>
          <AppText variant="rowTitle">{t('yearInLight.card.title')}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The drawing is replaced when the records load, which would drop a press that began on it.
  card: {
    pointerEvents: 'none',
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
