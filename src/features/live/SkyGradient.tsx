import type { ReactElement } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { LIVE_COLORS } from '../../theme/liveColors';

/** Defines a fill that is dark at the zenith and blue at the horizon, for a round map of the sky. */
export function SkyGradient({ id }: { id: string }): ReactElement {
  const { adaptColor } = useTheme();
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0.25} stopColor={adaptColor(LIVE_COLORS.zenith)} />
        <Stop offset={1} stopColor={adaptColor(LIVE_COLORS.horizonGlow)} />
      </RadialGradient>
    </Defs>
  );
}
