import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { defineStyles, useTheme } from '../theme';

// Android ignores `mixBlendMode` below API 29, which would leave the overlay opaque.
const CAN_BLEND = Platform.OS !== 'android' || Platform.Version >= 29;

/** Turns the photographs inside it red in night vision, on an opaque black rectangle. */
export function NightTint({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { isNightVision } = useTheme();
  return (
    <View style={[styles.frame, style, isNightVision && styles.opaque]} {...viewProps}>
      {children}
      {isNightVision && <View style={CAN_BLEND ? styles.multiplied : styles.translucent} />}
    </View>
  );
}

const overlay = { ...StyleSheet.absoluteFill, pointerEvents: 'none' } as const;

const useStyles = defineStyles((colors) => ({
  frame: { overflow: 'hidden' },
  opaque: { backgroundColor: colors.background, isolation: 'isolate' },
  multiplied: { ...overlay, backgroundColor: colors.accent, mixBlendMode: 'multiply' },
  translucent: { ...overlay, backgroundColor: colors.surfaceRaised, opacity: 0.85 },
}));
