import { range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { getScatteredPoint } from '../../components/scatteredPoint';
import { useTheme } from '../../theme';
import { createDotsPath } from '../pictures';

const WIDTH = 354;
const HEIGHT = 230;
const RADIANT = { x: 304, y: 46 };
const MAX_STREAK_COUNT = 16;
const STAR_COUNT = 70;
const GOLDEN_ANGLE_DEG = 137.5;

const STARS_PATH = createDotsPath(
  range(1, STAR_COUNT + 1).map((index) => ({
    x: WIDTH * getScatteredPoint(index * index).x,
    y: HEIGHT * getScatteredPoint(index).y,
    radius: 0.45 + getScatteredPoint(index).x ** 4,
  })),
);

function computeShowerTransform(index: number): string {
  const { x, y } = getScatteredPoint(index + 1);
  const angleDeg = 100 + (72 * (((index + 1) * GOLDEN_ANGLE_DEG) % 360)) / 360;
  return `translate(${RADIANT.x} ${RADIANT.y}) rotate(${angleDeg}) translate(${40 + 46 * x} 0) scale(${0.6 + 0.45 * y})`;
}

function computeSporadicTransform(index: number): string {
  const { x, y } = getScatteredPoint(index + 1);
  const angleDeg = 20 + index * GOLDEN_ANGLE_DEG;
  return `translate(${190 + 100 * x} ${20 + 90 * y}) rotate(${angleDeg}) translate(-40 0) scale(0.8)`;
}

interface MeteorStreaksProps {
  streakCount: number;
  /** Shower meteors fly out of one point, and sporadic ones in any direction. */
  hasRadiant: boolean;
}

/** Fills its parent with a sky that has one streak for each of the latest meteors. */
export function MeteorStreaks({ streakCount, hasRadiant }: MeteorStreaksProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const computeTransform = hasRadiant ? computeShowerTransform : computeSporadicTransform;

  return (
    <Svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMaxYMin slice"
      width="100%"
      height="100%"
      style={styles.fill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}streak`}>
          <Stop offset={0} stopColor={colors.info} stopOpacity={0} />
          <Stop offset={0.6} stopColor={colors.info} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.accentHighlight} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
          <Stop offset={0.35} stopColor={colors.accent} stopOpacity={0.13} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={STARS_PATH} fill={colors.textPrimary} opacity={0.4} />
      {hasRadiant && (
        <G>
          <Circle cx={RADIANT.x} cy={RADIANT.y} r={54} fill={`url(#${id}glow)`} />
          <Circle cx={RADIANT.x} cy={RADIANT.y} r={6} fill="none" stroke={colors.accent} />
        </G>
      )}
      {range(Math.max(0, streakCount - MAX_STREAK_COUNT), streakCount).map((index) => (
        <Path
          key={index}
          d="M0 -0.3L100 -1.2a1.2 1.2 0 0 1 0 2.4L0 0.3Z"
          transform={computeTransform(index)}
          fill={`url(#${id}streak)`}
          opacity={1 - (0.7 * (streakCount - 1 - index)) / MAX_STREAK_COUNT}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
