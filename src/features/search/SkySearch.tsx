import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { computeSkyFrame } from '../../astronomy/frames';
import type { SkyTarget } from '../../astronomy/objectPosition';
import { createQueryKey } from '../../catalog/keyIndex';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/SearchField';
import { StateCard } from '../../components/StateCard';
import { useBottomInset } from '../../components/useBottomInset';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { defineStyles, radii, spacing } from '../../theme';

import { ExampleQueries } from './ExampleQueries';
import { ResultRow } from './ResultRow';
import { createTargetSearch, listSuggestions } from './searchResults';

/** The search field and its results, or suggestions while it is blank. */
export function SkySearch({ onChoose }: { onChoose: (objectId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { timeMs, site, isNow } = useSkyMoment();
  const movingObjects = useLiveObjectsStore((state) => state.movingObjects);
  const [typedQuery, setTypedQuery] = useState('');
  // The field echoes a keystroke before the rows and their pictures render.
  const query = useDeferredValue(typedQuery);
  // Likewise, the screen opens before the suggestions render.
  const showsList = useDeferredValue(true, false);
  const isBlank = query.trim() === '';
  const queryKey = createQueryKey(query);

  const frame = useMemo(() => computeSkyFrame(timeMs, site), [timeMs, site]);
  const searchTargets = useMemo(
    () => createTargetSearch(isNow ? movingObjects : []),
    [isNow, movingObjects],
  );
  const targets = useMemo(
    () => (isBlank ? listSuggestions(frame) : searchTargets(query, frame.timeMs)),
    [isBlank, query, frame, searchTargets],
  );
  const chooseTarget = useCallback(
    (objectId: string) => {
      Keyboard.dismiss();
      onChoose(objectId);
    },
    [onChoose],
  );

  function renderTarget({ item, index }: ListRenderItemInfo<SkyTarget>): ReactElement {
    return (
      <View
        style={[
          styles.cell,
          index === 0 && styles.firstCell,
          index === targets.length - 1 && styles.lastCell,
        ]}
      >
        <ResultRow target={item} frame={frame} queryKey={queryKey} onChoose={chooseTarget} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('search.label')}
          value={typedQuery}
          onChangeText={setTypedQuery}
          autoFocus
          testID="search-input"
        />
      </View>
      {showsList && (
        <FlatList
          // A new query starts at the top of its results.
          key={queryKey}
          data={targets}
          renderItem={renderTarget}
          keyExtractor={({ id }) => id}
          initialNumToRender={8}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="black"
          contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.xl }]}
          ListHeaderComponent={
            isBlank ? (
              <View style={styles.suggestionsHeader}>
                <ExampleQueries onChoose={setTypedQuery} />
                <AppText variant="overline" color="textCaption" role="heading">
                  {t(isNow ? 'search.upNow' : 'search.upThen')}
                </AppText>
              </View>
            ) : null
          }
          ListEmptyComponent={
            <StateCard
              drawing="telescope-outline"
              overline={t('search.noResults.overline')}
              message={t('search.noResults.message')}
              action={{ label: t('search.noResults.action'), onPress: () => setTypedQuery('') }}
              testID="search-empty"
            />
          }
        />
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  suggestionsHeader: { gap: spacing.xl, paddingBottom: spacing.sm },
  cell: {
    borderWidth: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.glassEdge,
    backgroundColor: colors.fill,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
