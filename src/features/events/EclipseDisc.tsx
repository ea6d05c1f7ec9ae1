import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { EclipsePhase, Occulter } from '../../astronomy/events/eclipsePhase';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { useSite } from '../../state/siteStore';
import { useTheme } from '../../theme';
import { eclipseColors } from '../../theme/eclipseColors';
import { ObjectPicture } from '../pictures';

/** In units of the drawing, whose origin is the Sun's centre. */
const SUN_RADIUS = 50;
const GLOW_RADIUS = 85;

interface EclipseDiscProps {
  occulter: Occulter;
  phase: EclipsePhase;
  /** The disc's diameter in points. Its glow reaches beyond that. */
  size: number;
}

/** The eclipsed Sun or Moon as the user will see it, with the zenith up. */
export function EclipseDisc({ occulter, phase, size }: EclipseDiscProps): ReactElement {
  const site = useSite();
  if (occulter === 'moon') return <EclipsedSun phase={phase} size={size} />;
  return <ObjectPicture objectId="moon" size={size} timeMs={phase.timeMs} observer={site} />;
}

function EclipsedSun({ phase, size }: Omit<EclipseDiscProps, 'occulter'>): ReactElement {
  const id = useId().replace(/\W/g, '');
  const { adaptColor } = useTheme();
  const isTotal = phase.obscuration >= 1;
  const glowColor = adaptColor(isTotal ? eclipseColors.corona : eclipseColors.sunLimb);
  const angle = phase.occulterAngleDeg * RADIANS_PER_DEGREE;
  const drawingSize = (size * GLOW_RADIUS) / SUN_RADIUS;

  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      <Svg
        width={drawingSize}
        height={drawingSize}
        viewBox={`${-GLOW_RADIUS} ${-GLOW_RADIUS} ${2 * GLOW_RADIUS} ${2 * GLOW_RADIUS}`}
        style={styles.drawing}
      >
        <Defs>
          <RadialGradient id={`glow${id}`}>
            <Stop offset={0.55} stopColor={glowColor} stopOpacity={isTotal ? 1 : 0.2} />
            <Stop offset={0.7} stopColor={glowColor} stopOpacity={isTotal ? 0.3 : 0.09} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`sun${id}`}>
            <Stop offset={0} stopColor={adaptColor(eclipseColors.sunCenter)} />
            <Stop offset={0.7} stopColor={adaptColor(eclipseColors.sunMiddle)} />
            <Stop offset={1} stopColor={adaptColor(eclipseColors.sunLimb)} />
          </RadialGradient>
          <ClipPath id={`disc${id}`}>
            <Circle r={SUN_RADIUS + 1} />
          </ClipPath>
        </Defs>
        <Circle r={GLOW_RADIUS} fill={`url(#glow${id})`} />
        <Circle r={SUN_RADIUS} fill={`url(#sun${id})`} />
        <Circle
          cx={SUN_RADIUS * phase.separation * Math.sin(angle)}
          cy={-SUN_RADIUS * phase.separation * Math.cos(angle)}
          r={SUN_RADIUS * phase.occulterRadius}
          fill={adaptColor(eclipseColors.moon)}
          clipPath={`url(#disc${id})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  drawing: { position: 'absolute' },
});
