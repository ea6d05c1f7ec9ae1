import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Provenance } from '../catalog/figure';
import { type ColorName, sizes, useTheme } from '../theme';

interface ProvenanceMarkProps {
  provenance: Provenance;
  size?: number;
  color?: ColorName;
}

/** Shape, not colour, carries the meaning, so the mark survives night vision. */
export function ProvenanceMark({
  provenance,
  size = sizes.provenanceMark,
  color = 'accent',
}: ProvenanceMarkProps): ReactElement {
  const ink = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 14 14" style={{ flexShrink: 0 }} aria-hidden>
      <G fill="none" stroke={ink} strokeWidth={1.1} strokeLinecap="round" strokeLinejoin="round">
        {provenance === 'measured' && <Circle cx={7} cy={7} r={3.6} fill={ink} />}
        {provenance === 'computed' && <Path d="M7 2.4 11.6 7 7 11.6 2.4 7Z" />}
        {(provenance === 'estimated' || provenance === 'debated') && (
          <Circle cx={7} cy={7} r={5.6} />
        )}
        {provenance === 'estimated' && <Path d="M4 7.6Q5.5 5 7 7t3-.6" />}
        {provenance === 'debated' && <Path d="M7 1.4a5.6 5.6 0 0 0 0 11.2Z" fill={ink} />}
      </G>
    </Svg>
  );
}
