import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { defineStyles, radii, useTheme } from '../theme';

/** A translucent panel over the sky or a picture. `style` may override its radius and border. */
export function GlassPanel({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { isNightVision } = useTheme();
  // The system blur adds a grey tint, which night vision does not allow.
  const isBlurred = Platform.OS === 'ios' && !isNightVision;

  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {isBlurred && <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />}
      <View style={[styles.tint, isBlurred && styles.tintOverBlur]} />
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderAccent,
  },
  tint: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.glass,
    borderTopWidth: 1,
    borderTopColor: colors.glassEdge,
  },
  tintOverBlur: { opacity: 0.7 },
}));
