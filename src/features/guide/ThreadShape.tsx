import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

export const THREAD_LENGTH = 440;
export const THREAD_HEIGHT = 48;

const AXIS_Y = THREAD_HEIGHT / 2;
const TIP_X = THREAD_LENGTH - 6;
const BOW = 9;
const BOW_WAVELENGTH = 320;
const STROKES = [
  { width: 9, opacity: 0.07 },
  { width: 4, opacity: 0.16 },
  { width: 1.4, opacity: 1 },
];
const BEADS = [
  { x: TIP_X - 42, radius: 2.2 },
  { x: TIP_X - 80, radius: 2 },
  { x: TIP_X - 114, radius: 1.7 },
  { x: TIP_X - 144, radius: 1.5 },
];

function getThreadY(x: number): number {
  return AXIS_Y + BOW * Math.sin((2 * Math.PI * (TIP_X - x)) / BOW_WAVELENGTH);
}

const THREAD_PATH = `M${Array.from({ length: 63 }, (_, index) => {
  const x = (index * TIP_X) / 62;
  return `${x.toFixed(1)} ${getThreadY(x).toFixed(2)}`;
}).join('L')}m-9.5-4.2l9.5 4.2-7.4 7.4`;

/** The thread, pointing right. It is drawn once; only its transform changes. */
export function ThreadShape(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={THREAD_LENGTH} height={THREAD_HEIGHT}>
      <Defs>
        <LinearGradient
          id="thread"
          x1={TIP_X - 170}
          x2={TIP_X}
          y1={0}
          y2={0}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accentHighlight} />
        </LinearGradient>
      </Defs>
      <G fill="none" stroke="url(#thread)" strokeLinecap="round" strokeLinejoin="round">
        {STROKES.map(({ width, opacity }) => (
          <Path key={width} d={THREAD_PATH} strokeWidth={width} opacity={opacity} />
        ))}
      </G>
      {BEADS.map(({ x, radius }) => (
        <Circle key={x} cx={x} cy={getThreadY(x)} r={radius} fill={colors.accentHighlight} />
      ))}
    </Svg>
  );
}
