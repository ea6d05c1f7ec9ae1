import { union } from 'es-toolkit';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { LoadFailedState, LoadingState } from '../../components/StateCard';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../state/servicesContext';
import { useStoredQuery } from '../../state/useStoredQuery';
import type { Storage } from '../../storage/storage';
import { spacing } from '../../theme';
import { useStoryCapture } from '../poster';

import { YearDetails } from './YearDetails';
import { YearStory } from './YearStory';
import { useCurrentYear } from './useCurrentYear';
import { readYearSummary, YEAR_TABLES, type YearSummary } from './yearSummary';

export function YearInLightView({ initialYear }: { initialYear: number }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { captureStage, captureStory } = useStoryCapture();
  const currentYear = useCurrentYear();
  const [year, setYear] = useState(initialYear);
  const query = useStoredQuery(
    YEAR_TABLES,
    useCallback((storage: Storage) => readYearSummary(storage, year), [year]),
  );
  const summary = query.data;
  const years = union([currentYear, year], summary?.recordedYears ?? []).sort(
    (first, second) => second - first,
  );

  async function shareSummary(sharedSummary: YearSummary): Promise<void> {
    try {
      const uri = await captureStory((storyProps) => (
        <YearStory summary={sharedSummary} {...storyProps} />
      ));
      await shareSheet.shareFile(uri, 'image/jpeg');
    } catch {
      showToast('error', t('poster.problems.failed'));
    }
  }

  return (
    <View style={styles.fill}>
      {captureStage}
      <Screen
        overline={String(year)}
        title={t('yearInLight.title')}
        actions={
          summary &&
          summary.nights.length > 0 && (
            <IconButton
              icon="share-outline"
              accessibilityLabel={t('common.share')}
              isDisabled={captureStage !== null}
              onPress={() => void shareSummary(summary)}
              testID="year-share"
            />
          )
        }
        testID="year-in-light"
      >
        {years.length > 1 && (
          <View role="radiogroup" aria-label={t('common.dateTime.year')} style={styles.years}>
            {years.map((option) => (
              <Chip
                key={option}
                label={String(option)}
                isSelected={option === year}
                onPress={() => setYear(option)}
                testID={`year-${option}`}
              />
            ))}
          </View>
        )}
        {query.status === 'loading' && <LoadingState />}
        {query.status === 'failed' && <LoadFailedState onRetry={query.retry} />}
        {summary && <YearDetails summary={summary} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  years: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
