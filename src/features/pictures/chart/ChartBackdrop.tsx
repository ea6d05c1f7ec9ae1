import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { SkyFrame } from '../../../astronomy/frames';
import { useTheme } from '../../../theme';
import { SKY_PLACEHOLDER_COLORS } from '../../../theme/pictureColors';
import { createDotsPath } from '../drawings/svgPaths';

import { listBrightObjects } from './chartGeometry';

interface ChartBackdropProps {
  radius: number;
  /** Adds the brightest objects of this frame. */
  frame?: SkyFrame;
}

/** The chart's sky without the renderer: while the picture loads, or in place of one that failed. */
export function ChartBackdrop({ radius, frame }: ChartBackdropProps): ReactElement {
  const gradientId = useId();
  const { adaptColor, colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.55} stopColor={adaptColor(SKY_PLACEHOLDER_COLORS.zenith)} />
          <Stop offset={1} stopColor={adaptColor(SKY_PLACEHOLDER_COLORS.horizon)} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
      {frame && (
        <Path d={createDotsPath(listBrightObjects(frame, radius))} fill={colors.textPrimary} />
      )}
    </Svg>
  );
}
