import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { applyOpacity } from '../theme';
import { nightPalette } from '../theme/palettes';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that dims while pressed or disabled. */
export function Touchable({
  accessibilityLabel,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        Platform.OS === 'android' && styles.gestureTarget,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a touch through a view that has no background. A tap gesture
  // under the button, such as the sky's, would then cancel the press.
  gestureTarget: { backgroundColor: applyOpacity(nightPalette.background, 0.01) },
  pressed: { opacity: 0.62 },
  disabled: { opacity: 0.45 },
});
