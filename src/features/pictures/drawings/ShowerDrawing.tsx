import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { DRAWING_COLORS } from '../../../theme/pictureColors';

import { Drawing, Glow } from './Drawing';

/** Each runs away from a radiant at the top right. `end` is its head's distance from there. */
const METEORS = [
  { angleDeg: 135, end: 98, scale: 1 },
  { angleDeg: 112, end: 76, scale: 0.66 },
  { angleDeg: 158, end: 80, scale: 0.7 },
  { angleDeg: 175, end: 52, scale: 0.42 },
  { angleDeg: 95, end: 50, scale: 0.4 },
];

export function ShowerDrawing(): ReactElement {
  const gradientId = useId();
  const { adaptColor, colors } = useTheme();
  return (
    <Drawing>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.8} />
          <Stop offset={1} stopColor={adaptColor(DRAWING_COLORS.starlight)} />
        </LinearGradient>
      </Defs>
      {METEORS.map(({ angleDeg, end, scale }) => (
        <G
          key={angleDeg}
          transform={`translate(38 -38) rotate(${angleDeg}) translate(${end} 0) scale(${scale})`}
        >
          <Glow color={DRAWING_COLORS.meteor} radius={15} opacity={0.9} />
          <Path d="M-84 0L0-2.6A2.6 2.6 0 0 1 0 2.6Z" fill={`url(#${gradientId})`} />
        </G>
      ))}
    </Drawing>
  );
}
