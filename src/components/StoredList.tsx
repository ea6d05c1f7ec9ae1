import type { Table } from 'drizzle-orm';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useStoredQuery } from '../state/useStoredQuery';
import type { Storage } from '../storage/storage';
import { spacing } from '../theme';

import { LoadFailedState, LoadingState } from './StateCard';
import { useBottomInset } from './useBottomInset';

const PAGE_RECORD_COUNT = 60;

interface StoredListProps<Item> {
  tables: readonly Table[];
  /** Reads the first `limit` records. Like `tables`, it must keep its identity between renders. */
  listRecords: (storage: Storage, limit: number) => Promise<Item[]>;
  renderRecord: (record: Item) => ReactElement;
  emptyState: ReactElement;
  columnCount?: number;
  /** The count of rows that fill a screen. */
  visibleRowCount: number;
}

/** A virtualised list or grid of stored records, which reads more of them as it is scrolled. */
export function StoredList<Item extends { id: string }>({
  tables,
  listRecords,
  renderRecord,
  emptyState,
  columnCount = 1,
  visibleRowCount,
}: StoredListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const [limit, setLimit] = useState(PAGE_RECORD_COUNT);
  const query = useStoredQuery(
    tables,
    useCallback((storage: Storage) => listRecords(storage, limit), [listRecords, limit]),
  );

  return (
    <FlatList
      data={query.data}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderRecord(item)}</View>
      )}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      windowSize={3}
      onEndReached={() => query.data?.length === limit && setLimit(limit + PAGE_RECORD_COUNT)}
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.status === 'loading' && <LoadingState />}
          {query.status === 'failed' && <LoadFailedState onRetry={query.retry} />}
          {query.status === 'ready' && emptyState}
        </View>
      }
      indicatorStyle="black"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - spacing.xs, paddingTop: spacing.xs },
  cell: { padding: spacing.xs },
});
