import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';

import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** The placeholder, and the label for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  testID: string;
}

/** A text field for names, with a button that clears it. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <Touchable
            accessibilityLabel={t('search.clear')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" size={18} color="textCaption" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
