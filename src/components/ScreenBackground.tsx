import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, useTheme } from '../theme';

// Steps by irrational ratios scatter points evenly without a visible grid.
const DECORATIVE_STARS = Array.from({ length: 26 }, (_, index): ViewStyle => ({
  position: 'absolute',
  left: `${((index * 0.7549 + 0.13) % 1) * 100}%`,
  top: `${((index * 0.5698 + 0.02) % 1) ** 1.7 * 100}%`,
  width: 1 + (index % 3) * 0.4,
  aspectRatio: 1,
  borderRadius: radii.round,
  opacity: 0.12 + (index % 4) * 0.06,
}));

/**
 * Fills its parent with the night gradient and a few faint stars. They are views, because a phone
 * would hold a full-screen `Svg` as a bitmap of about 10 MB for each open screen.
 */
export function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.background, colors.surface]} style={styles.fill} aria-hidden>
      {DECORATIVE_STARS.map((star, index) => (
        <View key={index} style={[star, { backgroundColor: colors.textPrimary }]} />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
