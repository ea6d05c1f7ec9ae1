import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';

// Steps by irrational ratios scatter points evenly without a visible grid.
const DECORATIVE_STARS = Array.from({ length: 26 }, (_, index) => ({
  x: `${((index * 0.7549 + 0.13) % 1) * 100}%`,
  y: `${((index * 0.5698 + 0.02) % 1) ** 1.7 * 100}%`,
  radius: 0.5 + (index % 3) * 0.2,
  opacity: 0.12 + (index % 4) * 0.06,
}));

/** Fills its parent with the night gradient and a few faint stars. */
export function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.background, colors.surface]} style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%">
        {DECORATIVE_STARS.map(({ x, y, radius, opacity }) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.textPrimary} opacity={opacity} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
