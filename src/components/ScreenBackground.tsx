import { range } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, useTheme } from '../theme';

import { getScatteredPoint } from './scatteredPoint';

const DECORATIVE_STARS = range(26)
  .map(getScatteredPoint)
  .map(({ x, y }, index): ViewStyle => ({
    position: 'absolute',
    left: `${((x + 0.13) % 1) * 100}%`,
    top: `${((y + 0.02) % 1) ** 1.7 * 100}%`,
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
