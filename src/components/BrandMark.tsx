import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <G fill="none" stroke={colors.accent} strokeWidth={2} strokeLinecap="round">
        <Circle cx={32} cy={32} r={28} />
        <Path d="M32 60c7 0 11.5-3.6 11.5-8.6C43.5 40 20.5 42.5 20.5 30.5c0-5.2 5-8.5 13-8.5" />
      </G>
      <Path
        d="M41 10.5q.7 10.8 10 11.5-9.3.7-10 11.5-.7-10.8-10-11.5 9.3-.7 10-11.5"
        fill={colors.accentHighlight}
      />
    </Svg>
  );
}
