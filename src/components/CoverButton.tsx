import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { defineStyles } from '../theme';

interface CoverButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  testID?: string;
}

/**
 * Fills a row or card that holds figures, whose marks cannot be nested in another button. Render it
 * first, and let the content after it pass touches through.
 */
export function CoverButton({
  accessibilityLabel,
  ...pressableProps
}: CoverButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = defineStyles((colors) => ({ pressed: { backgroundColor: colors.glassEdge } }));
