import { type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { Asterism, Constellation } from '../../../catalog/skyObject';
import { useTheme } from '../../../theme';

import { Drawing, Glow } from './Drawing';
import { layOutFigure } from './figureLayout';
import { formatStarColor } from './starColor';
import { createDotsPath } from './svgPaths';

const GLOWING_STAR_COUNT = 3;
const LINE_WIDTH = 0.9;

interface FigureDrawingProps {
  figure: Constellation | Asterism;
  /** In points. Lines keep their width at any size. */
  size: number;
}

export function FigureDrawing({ figure, size }: FigureDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { linePath, stars } = useMemo(() => layOutFigure(figure), [figure]);
  return (
    <Drawing>
      <Path
        d={linePath}
        stroke={colors.accent}
        strokeWidth={(LINE_WIDTH * 100) / size}
        opacity={0.8}
      />
      {stars.slice(0, GLOWING_STAR_COUNT).map(({ x, y, radius, colorIndex }, index) => (
        <Glow
          key={index}
          x={x}
          y={y}
          radius={radius * 3.5}
          color={formatStarColor(colorIndex)}
          opacity={1}
        />
      ))}
      <Path d={createDotsPath(stars)} fill={colors.textPrimary} />
    </Drawing>
  );
}
