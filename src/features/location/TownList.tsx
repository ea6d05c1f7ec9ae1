import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { createQueryKey } from '../../catalog/keyIndex';
import { describeTownRegion, type Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MatchedName } from '../../components/MatchedName';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatTime } from '../../text/formatDateTime';
import { defineStyles, spacing } from '../../theme';

interface TownListProps {
  towns: readonly Town[];
  query: string;
  selectedTownId: number | undefined;
  onSelect: (town: Town) => void;
}

export function TownList({ towns, query, selectedTownId, onSelect }: TownListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const timeMs = useCurrentTime();
  const queryKey = createQueryKey(query);

  if (towns.length === 0) {
    const isBlank = query.trim() === '';
    return (
      <ScrollView keyboardShouldPersistTaps="handled" indicatorStyle="black">
        <Card style={styles.emptyCard} testID="town-list-empty">
          <Icon name={isBlank ? 'earth-outline' : 'map-outline'} size={28} color="accent" />
          <AppText style={styles.text} aria-live="polite">
            {t(isBlank ? 'location.typeToSearch' : 'location.noResults')}
          </AppText>
        </Card>
      </ScrollView>
    );
  }

  function renderTown({ item: town }: { item: Town }): ReactElement {
    const isSelected = town.id === selectedTownId;
    const region = describeTownRegion(town, language);
    const localTime = formatTime(timeMs, town.timeZone);
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${town.name}, ${region}, ${localTime}`}
        onPress={() => onSelect(town)}
        style={[styles.row, isSelected && styles.selectedRow]}
        testID="town-result"
      >
        <View style={styles.text}>
          <MatchedName name={town.name} queryKey={queryKey} />
          <AppText variant="caption">{region}</AppText>
        </View>
        <AppText variant="caption">{localTime}</AppText>
        <Icon
          name={isSelected ? 'checkmark-circle-outline' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'fillStrong'}
        />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card} role="radiogroup" aria-label={t('location.results')}>
      <FlatList
        // A new query starts at the top of its results.
        key={queryKey}
        data={towns}
        renderItem={renderTown}
        keyExtractor={({ id }) => String(id)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="black"
      />
    </Card>
  );
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles((colors) => ({
  card: { flexShrink: 1, padding: 0 },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.accentFill },
  text: { flex: 1, gap: 2 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.lg,
    backgroundColor: colors.borderSubtle,
  },
}));
