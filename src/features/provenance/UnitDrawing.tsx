import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Quantity } from '../../catalog/figure';
import { getScatteredPoint } from '../../components/scatteredPoint';
import { useTheme } from '../../theme';

const SCATTERED_POINTS = range(34)
  .map(getScatteredPoint)
  .map(({ x, y }) => ({ x: 13 + 34 * x, y: 7 + 34 * y }));

/** A small picture of the kind of thing that a unit measures. */
export function UnitDrawing({ unit }: { unit: Quantity['unit'] }): ReactElement {
  const { colors } = useTheme();
  const light = colors.accentHighlight;

  function renderShapes(): ReactElement {
    switch (unit) {
      case 'magnitude':
        return (
          <>
            <Circle cx={30} cy={24} r={20} fill={colors.accentFill} stroke="none" />
            <Path
              d="M30 6q1.2 16.8 16 18-14.8 1.2-16 18-1.2-16.8-16-18 14.8-1.2 16-18"
              fill={light}
              stroke="none"
            />
          </>
        );
      case 'count':
        return (
          <>
            <Rect x={9} y={3} width={42} height={42} rx={4} fill={colors.fill} />
            {SCATTERED_POINTS.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={0.9} fill={light} stroke="none" />
            ))}
          </>
        );
      case 'squareCentimeters':
        return (
          <>
            <Path d="M2 24Q30-8 58 24 30 56 2 24Z" stroke={colors.textCaption} />
            <Circle cx={30} cy={24} r={14} fill={colors.info} fillOpacity={0.35} stroke="none" />
            <Circle cx={30} cy={24} r={9.5} fill={colors.shadow} />
            <Circle cx={33} cy={21} r={2} fill={light} stroke="none" />
          </>
        );
      case 'degrees':
        return (
          <>
            <Path d="M52 40H8L42 12" stroke={colors.textCaption} />
            <Path d="M32 40a24 24 0 0 0-5.5-15.2" />
            <Circle cx={45} cy={9.5} r={3} fill={light} stroke="none" />
          </>
        );
      case 'time':
      case 'date':
      case 'seconds':
        return (
          <>
            <Circle cx={30} cy={24} r={20} fill={colors.fill} />
            <Path d="M30 11v13l9 6" stroke={light} />
          </>
        );
      case 'fraction':
      case 'ratio':
        return (
          <>
            <Circle cx={30} cy={24} r={20} fill={colors.fill} />
            <Path d="M30 24V4a20 20 0 1 1-17.3 30Z" fill={colors.borderAccent} />
          </>
        );
      default:
        return (
          <>
            <Path d="M15 33 45 15" strokeDasharray="1 4" />
            <Circle cx={10} cy={36} r={5} fill={colors.info} stroke="none" />
            <Circle cx={50} cy={12} r={3} fill={light} stroke="none" />
          </>
        );
    }
  }

  return (
    <Svg width={60} height={52} viewBox="0 0 60 52" aria-hidden>
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        {renderShapes()}
      </G>
    </Svg>
  );
}
