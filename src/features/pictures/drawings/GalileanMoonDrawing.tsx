import { mapValues, range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { GalileanMoonId } from '../../../catalog/skyObject';
import { getScatteredPoint } from '../../../components/scatteredPoint';
import { useTheme } from '../../../theme';
import { GALILEAN_MOON_COLORS } from '../../../theme/pictureColors';

import { Drawing, Glow } from './Drawing';

const RADIUS = 46;
/** Volcanoes on Io, and craters on the others. */
const SPOT_COUNTS: Record<GalileanMoonId, number> = {
  io: 22,
  europa: 0,
  ganymede: 12,
  callisto: 48,
};
const TERRAIN_PATCHES = [
  { x: 16, y: -18, radius: 40 },
  { x: -24, y: 8, radius: 28 },
  { x: 8, y: 28, radius: 26 },
];
const EUROPA_CRACKS_PATH =
  'M-44-14Q-4-20 38 28M-30-36Q8-8 46-6M-38 26Q-10-4 24-40M-14 45Q-2 8-18-43M-46 6Q0 24 34 14M12 45Q30 10 30-35';

/** An impression of one of Jupiter's moons. Its markings are not a map. */
export function GalileanMoonDrawing({ moonId }: { moonId: GalileanMoonId }): ReactElement {
  const id = useId();
  const { colors, adaptColor } = useTheme();
  const { surface, spot } = mapValues(GALILEAN_MOON_COLORS[moonId], adaptColor);
  return (
    <Drawing>
      <Defs>
        <ClipPath id={`${id}disc`}>
          <Circle r={RADIUS} />
        </ClipPath>
        <RadialGradient id={`${id}shade`} cx="42%" cy="40%" r="62%">
          <Stop offset={0.45} stopColor={colors.shadow} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.shadow} stopOpacity={0.75} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={surface} />
      <G clipPath={`url(#${id}disc)`}>
        {TERRAIN_PATCHES.map((patch) => (
          <Glow key={patch.x} color={GALILEAN_MOON_COLORS[moonId].terrain} opacity={1} {...patch} />
        ))}
        {range(SPOT_COUNTS[moonId])
          .map(getScatteredPoint)
          .map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={RADIUS * (2 * x - 1)}
              cy={RADIUS * (2 * y - 1)}
              r={0.7 + 0.4 * (index % 5)}
              fill={spot}
              opacity={0.4 + 0.2 * (index % 3)}
            />
          ))}
        {moonId === 'europa' && (
          <Path d={EUROPA_CRACKS_PATH} fill="none" stroke={spot} strokeWidth={0.9} opacity={0.6} />
        )}
      </G>
      <Circle r={RADIUS} fill={`url(#${id}shade)`} />
    </Drawing>
  );
}
