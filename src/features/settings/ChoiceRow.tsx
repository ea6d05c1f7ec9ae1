import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { spacing } from '../../theme';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** An option's test id is this, a hyphen and its value, or `automatic` for null. */
  testID: string;
}

export function ChoiceRow<Value extends string | null>({
  icon,
  title,
  options,
  selectedValue,
  onSelect,
  testID,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View>
      <Row icon={icon} title={title} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.option}
            testID={`${testID}-${value ?? 'automatic'}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  option: { flexGrow: 1 },
});
