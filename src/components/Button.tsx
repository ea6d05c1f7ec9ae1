import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, defineStyles, radii, sizes, spacing, useTheme } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accentHighlight',
  text: 'accent',
  destructive: 'error',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMuted = isDisabled && variant === 'primary';
  const contentColor = isMuted ? 'textPrimary' : CONTENT_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.base, isMuted ? styles.muted : styles[variant], style]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="rowTitle" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.accentFill,
    borderWidth: 1,
    borderColor: colors.borderAccent,
  },
  text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  destructive: { borderWidth: 1, borderColor: colors.borderSubtle },
  muted: { backgroundColor: colors.fillStrong },
}));
