import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';

import type { BodyId } from '../../../astronomy/bodies';
import { useTheme } from '../../../theme';
import { BODY_COLORS } from '../../../theme/pictureColors';

import { Drawing } from './Drawing';

/** A plain globe in the body's colour, shown when its rendered picture is not available. */
export function GlobeDrawing({
  bodyId,
  opacity,
}: {
  bodyId: BodyId;
  opacity: number;
}): ReactElement {
  const gradientId = useId();
  const color = useTheme().adaptColor(BODY_COLORS[bodyId]);
  const hasRings = bodyId === 'saturn';
  return (
    <Drawing>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0.55} />
        </RadialGradient>
      </Defs>
      <G opacity={opacity}>
        <Circle r={hasRings ? 22 : 48} fill={`url(#${gradientId})`} />
        {hasRings && (
          <Ellipse
            rx={43}
            ry={12}
            fill="none"
            stroke={color}
            strokeWidth={5}
            transform="rotate(-20)"
          />
        )}
      </G>
    </Drawing>
  );
}
