import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { DRAWING_COLORS } from '../../../theme/pictureColors';

import { Drawing, Glow } from './Drawing';
import { formatStarColor } from './starColor';

const SPARKLE_PATH = 'M0-36C2-9 9-2 36 0 9 2 2 9 0 36-2 9-9 2-36 0-9-2-2-9 0-36Z';

/** A star in the colour of its B-V `colorIndex`. */
export function StarDrawing({ colorIndex }: { colorIndex: number }): ReactElement {
  const { adaptColor } = useTheme();
  const color = formatStarColor(colorIndex);
  return (
    <Drawing>
      <Glow color={color} radius={50} opacity={0.7} />
      <Path
        d={SPARKLE_PATH}
        fill={adaptColor(color)}
        opacity={0.4}
        transform="rotate(45) scale(0.6)"
      />
      <Path d={SPARKLE_PATH} fill={adaptColor(color)} />
      <Path d={SPARKLE_PATH} fill={adaptColor(DRAWING_COLORS.starlight)} transform="scale(0.5)" />
      <Glow color={DRAWING_COLORS.starlight} radius={20} opacity={1} />
    </Drawing>
  );
}
