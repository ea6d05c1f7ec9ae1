import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { usePeople } from '../../state/usePeople';
import type { Person } from '../../storage/schema/people';
import { spacing } from '../../theme';

interface PersonChipsProps {
  isSelected: (person: Person) => boolean;
  onSelect: (person: Person) => void;
}

/** The stored people as a row of choices. Draws nothing when there are none. */
export function PersonChips({ isSelected, onSelect }: PersonChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const people = usePeople().data;
  if (!people?.length) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('people.section')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {people.map((person) => (
        <Chip
          key={person.id}
          label={person.label}
          icon="person-outline"
          isSelected={isSelected(person)}
          onPress={() => onSelect(person)}
          testID="person-chip"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
