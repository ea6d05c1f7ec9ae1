import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../text/graphemes';
import { defineStyles, fontFamilies, radii, sizes, spacing, useTheme } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter. Longer text is kept, so that validation can explain instead of cutting it. */
  characterLimit?: number;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  characterLimit,
  error,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // iOS thins the highlight itself. Android paints it as given, behind text of a similar colour.
  const selectionColor = Platform.OS === 'android' ? colors.borderAccent : colors.accent;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" color="textCaption" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          cursorColor={colors.accent}
          selectionColor={selectionColor}
          selectionHandleColor={colors.accent}
          placeholderTextColor={colors.textCaption}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
        />
        {characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )}
        {trailing}
      </View>
      {!!error && <InlineError message={error} />}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCharacters(text);
  return (
    <AppText variant="caption" color={characterCount > limit ? 'error' : 'textSecondary'}>
      {characterCount}/{limit}
    </AppText>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  multilineBox: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    gap: 0,
    paddingBottom: spacing.sm,
  },
  input: {
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colors.textPrimary,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLine: { flex: 1, minWidth: 0, minHeight: sizes.button - 2 },
  multiline: { alignSelf: 'stretch', minHeight: 88, textAlignVertical: 'top' },
}));
