import { type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';

/** A canvas that fills its parent, with coordinates from -50 to 50 on both axes. */
export function Drawing({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      {children}
    </Svg>
  );
}

interface GlowProps {
  color: string;
  radius: number;
  opacity: number;
  x?: number;
  y?: number;
}

/** A round light that fades to nothing at `radius`. */
export function Glow({ color, radius, opacity, x = 0, y = 0 }: GlowProps): ReactElement {
  const gradientId = useId();
  const stopColor = useTheme().adaptColor(color);
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
          <Stop offset={0.25} stopColor={stopColor} stopOpacity={0.56 * opacity} />
          <Stop offset={0.6} stopColor={stopColor} stopOpacity={0.15 * opacity} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
