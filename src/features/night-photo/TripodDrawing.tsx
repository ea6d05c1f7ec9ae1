import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

export function TripodDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={96}
      height={96}
      viewBox="0 0 96 96"
      fill="none"
      stroke={colors.accent}
      strokeWidth={1.5}
      strokeLinecap="round"
      aria-hidden
    >
      <G transform="rotate(-18 44 54)">
        <Rect x={33} y={14} width={22} height={40} rx={5} fill={colors.surfaceRaised} />
        <Circle cx={40} cy={21} r={2.2} />
      </G>
      <Path d="M44 55v7M44 62L28 90M44 62l16 28M44 62v26" />
      <Path
        d="M72 10v10M67 15h10M84 32v6M81 35h6M12 38v4M10 40h4"
        stroke={colors.accentHighlight}
      />
    </Svg>
  );
}
