import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../theme';

interface JourneyActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID: string;
}

/** A glass button above a journey's panel. */
export function JourneyAction({
  icon,
  label,
  ...touchableProps
}: JourneyActionProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} style={styles.target} {...touchableProps}>
      <GlassPanel style={styles.pill}>
        <Icon name={icon} size={14} color="accent" />
        <AppText variant="label" color="accentHighlight">
          {label}
        </AppText>
      </GlassPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
});
