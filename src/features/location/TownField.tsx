import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { subscribeToTownChoice } from './townChoices';

interface TownFieldProps {
  label: string;
  town: Town | null | undefined;
  onChange: (town: Town) => void;
  /** A short note at the end of the field, shown once it has a town. */
  note?: string;
  error?: string;
  testID?: string;
}

/** A form field that opens the town picker. */
export function TownField({
  label,
  town,
  onChange,
  note,
  error,
  testID = 'town-field',
}: TownFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation();
  const fieldId = useId();
  useEffect(() => subscribeToTownChoice(fieldId, onChange), [fieldId, onChange]);
  const value = town ? `${town.name}, ${town.countryName[language]}` : t('location.chooseTown');

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('TownChoice', { fieldId, label, townId: town?.id });
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textCaption" aria-hidden>
        {label}
      </AppText>
      <Touchable
        accessibilityLabel={`${label}: ${value}`}
        onPress={openPicker}
        style={[styles.box, !!error && styles.invalid]}
        testID={testID}
      >
        <Icon name="location-outline" color="accent" />
        <AppText color={town ? 'textPrimary' : 'textCaption'} style={styles.value}>
          {value}
        </AppText>
        {town && note !== undefined && <AppText variant="caption">{note}</AppText>}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {!!error && <InlineError message={error} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
