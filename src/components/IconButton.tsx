import type { ReactElement } from 'react';

import { defineStyles, radii, sizes } from '../theme';

import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  isActive,
  isDisabled,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} disabled={isDisabled} {...touchableProps}>
      <GlassPanel style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon name={icon} color={isActive ? 'accent' : 'textPrimary'} />
      </GlassPanel>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeCircle: { borderColor: colors.accent },
}));
