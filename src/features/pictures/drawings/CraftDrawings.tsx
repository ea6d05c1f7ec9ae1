import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { DRAWING_COLORS } from '../../../theme/pictureColors';

import { Drawing, Glow } from './Drawing';

const { goldFoil, hotStar, hull, hullShade, portLight, solarCell, starboardLight } = DRAWING_COLORS;

export function SatelliteDrawing(): ReactElement {
  const { adaptColor } = useTheme();
  return (
    <Drawing>
      <Glow color={hotStar} radius={50} opacity={0.3} />
      <G transform="rotate(-35)">
        <Path d="M-16 0H16M0 12V24" stroke={adaptColor(hullShade)} strokeWidth={2.4} />
        <Path
          d="M-45-10h30v20h-30ZM15-10h30v20H15ZM-35-10v20M-25-10v20M25-10v20M35-10v20M-45 0h30M15 0h30"
          fill={adaptColor(solarCell)}
          stroke={adaptColor(hotStar)}
          strokeWidth={0.9}
        />
        <Rect x={-5} y={-20} width={10} height={8} rx={2} fill={adaptColor(hullShade)} />
        <Rect x={-9} y={-14} width={18} height={27} rx={3} fill={adaptColor(goldFoil)} />
        <Path d="M-9-7H9v5H-9ZM-11 24a12 12 0 0 1 22 0Z" fill={adaptColor(hull)} />
        <Circle cy={28} r={1.8} fill={adaptColor(hull)} />
      </G>
    </Drawing>
  );
}

export function AircraftDrawing(): ReactElement {
  const { adaptColor } = useTheme();
  return (
    <Drawing>
      <Glow color={hotStar} radius={50} opacity={0.3} />
      <G transform="rotate(45)">
        <Path
          d="M0-14L39 10v5L4 4H-4L-39 15v-5ZM0 26L14 36v4L0 36-14 40v-4ZM12-11h5v9h-5ZM-17-11h5v9h-5Z"
          fill={adaptColor(hullShade)}
        />
        <Path
          d="M0-41C4-38 4.6-32 4.6-26V18L1.2 39H-1.2L-4.6 18V-26C-4.6-32-4-38 0-41Z"
          fill={adaptColor(hull)}
        />
        <Glow color={portLight} x={-39} y={12} radius={9} opacity={1} />
        <Glow color={starboardLight} x={39} y={12} radius={9} opacity={1} />
      </G>
    </Drawing>
  );
}

/** A deep-space probe: its dish, instrument booms and power source. */
export function SpacecraftDrawing(): ReactElement {
  const { adaptColor } = useTheme();
  return (
    <Drawing>
      <Glow color={hotStar} radius={50} opacity={0.3} />
      <G transform="rotate(-28)">
        <Path
          d="M-8 12L-38 20M8 12L36 14M6 16L28 41M-4 18L-12 44"
          stroke={adaptColor(hullShade)}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path d="M-42 17.5l16-4 1.6 6.5-16 4ZM32 9h9v10h-9Z" fill={adaptColor(hullShade)} />
        <Path d="M-12 3H12l2 13-7 5H-7l-7-5Z" fill={adaptColor(goldFoil)} />
        <Path d="M-31-12C-22 12 22 12 31-12Z" fill={adaptColor(hullShade)} />
        <Ellipse cy={-12} rx={31} ry={10} fill={adaptColor(hull)} />
        <Path
          d="M-11-10L0-32 11-10M0-32V-8"
          fill="none"
          stroke={adaptColor(hullShade)}
          strokeWidth={1.3}
        />
        <Circle cy={-32} r={3} fill={adaptColor(goldFoil)} />
      </G>
    </Drawing>
  );
}
