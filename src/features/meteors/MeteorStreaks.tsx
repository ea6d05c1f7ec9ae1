import { range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const WIDTH = 354;
const HEIGHT = 230;
const RADIANT = { x: 304, y: 46 };
const MAX_STREAK_COUNT = 16;
const STAR_COUNT = 70;

/** An evenly scattered sequence in [0, 1) for each irrational `step`. */
function scatter(index: number, step: number): number {
  return ((index + 1) * step) % 1;
}

function computeShowerTransform(index: number): string {
  const angleDeg = 100 + 72 * scatter(index, 0.618034);
  const distance = 40 + 46 * scatter(index, 0.754878);
  const scale = 0.6 + 0.45 * scatter(index, 0.56984);
  return `translate(${RADIANT.x} ${RADIANT.y}) rotate(${angleDeg}) translate(${distance} 0) scale(${scale})`;
}

function computeSporadicTransform(index: number): string {
  const x = 190 + 100 * scatter(index, 0.754878);
  const y = 20 + 90 * scatter(index, 0.414214);
  return `translate(${x} ${y}) rotate(${index * 137.5 + 20}) translate(-40 0) scale(0.8)`;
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
      {range(STAR_COUNT).map((index) => (
        <Circle
          key={index}
          cx={WIDTH * scatter(index * index, 0.754878)}
          cy={HEIGHT * scatter(index, 0.56984)}
          r={0.45 + scatter(index, 0.414214) ** 4}
          fill={colors.textPrimary}
          opacity={0.4}
        />
      ))}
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
