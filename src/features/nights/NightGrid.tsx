import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StoredList } from '../../components/StoredList';
import { listNights } from '../../storage/savedNightRepository';
import { spacing } from '../../theme';

import { NightTile } from './NightTile';
import { NoNightsState } from './RecentNights';
import { NIGHT_TABLES } from './useSavedNight';

const COLUMN_COUNT = 2;
const MAX_CHART_SIZE = 180;

export function NightGrid(): ReactElement {
  const columnWidth = (useWindowDimensions().width - 2 * spacing.screen) / COLUMN_COUNT;
  const chartSize = Math.min(Math.floor(columnWidth - spacing.xl), MAX_CHART_SIZE);

  return (
    <StoredList
      tables={NIGHT_TABLES}
      listRecords={listNights}
      columnCount={COLUMN_COUNT}
      visibleRowCount={4}
      emptyState={<NoNightsState />}
      renderRecord={(night) => (
        <View style={styles.cell}>
          <NightTile night={night} chartSize={chartSize} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.md } });
