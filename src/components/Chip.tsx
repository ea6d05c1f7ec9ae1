import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { defineStyles, radii, sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one choice of several, `checkbox` for an independent option. */
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  isSelected,
  icon,
  role = 'radio',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'accentHighlight' : 'textBody';
  return (
    <Touchable
      accessibilityLabel={label}
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="label" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
