import { range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { getScatteredPoint } from '../../components/scatteredPoint';
import type { AlertKind } from '../../storage/schema/alertRules';
import { useTheme } from '../../theme';
import { ALERT_COLORS } from '../../theme/alertColors';

const WIDTH = 354;
const HEIGHT = 76;
const HILLS = 'M0 76V68l38-7 34 6 52-9 46 9 40-4 48 6 52-10 44 8v9Z';

const STARS = range(36)
  .map(getScatteredPoint)
  .map(({ x, y }, index) => ({ x: x * WIDTH, y: y * 58, radius: 0.4 + (index % 4) * 0.18 }));
const METEOR_HEADS = [
  [96, 40],
  [150, 54],
  [204, 30],
  [262, 46],
] as const;
const AURORA_RAYS = Array.from({ length: 88 }, (_, index) => ({
  x: 2 + index * 4,
  bottom: 46 + 9 * Math.sin(index / 8) + 3 * Math.sin(index / 2.7),
  opacity: Math.sin((index / 87) * Math.PI) * (0.6 + 0.3 * Math.sin(index * 1.9)),
}));
/** The arc of Corona Borealis. The nova lies just outside its last star but one. */
const CROWN = [
  [214, 14],
  [224, 28],
  [214, 43],
  [196, 48],
  [181, 48],
  [166, 40],
  [161, 21],
] as const;

/** A strip of night sky with the event in it. */
export function AlertDrawing({ kind }: { kind: AlertKind }): ReactElement {
  const { colors, adaptColor } = useTheme();
  const id = useId();
  const light = colors.accentHighlight;
  const glowColor = adaptColor(kind === 'aurora' ? ALERT_COLORS.aurora : ALERT_COLORS.nova);
  const fade = `url(#${id}fade)`;

  const events: Record<AlertKind, ReactElement> = {
    meteor: (
      <G>
        {METEOR_HEADS.map(([x, y]) => (
          <Path key={x} d={`M${x} ${y - 1}l44-30-42.6 32Z`} fill={fade} />
        ))}
      </G>
    ),
    iss: (
      <G stroke={colors.accent} fill="none" strokeLinecap="round">
        <Path d="M40 68Q130 10 210 20" strokeWidth={1.4} />
        <Path d="M210 20q60 8 104 46" strokeDasharray="1 5" />
        <Circle cx={210} cy={20} r={13} fill={`url(#${id}glow)`} stroke="none" />
        <Circle cx={210} cy={20} r={2.6} fill={light} stroke="none" />
      </G>
    ),
    aurora: (
      <G>
        {AURORA_RAYS.map(({ x, bottom, opacity }) => (
          <Rect key={x} x={x} y={bottom - 42} width={4} height={42} fill={fade} opacity={opacity} />
        ))}
      </G>
    ),
    nova: (
      <G>
        <Path d={`M${CROWN.join('L')}`} stroke={colors.borderAccent} fill="none" />
        {CROWN.map(([x, y]) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={1.5} fill={light} />
        ))}
        <Circle cx={152} cy={47} r={24} fill={`url(#${id}glow)`} />
        <Circle cx={152} cy={47} r={3} fill={light} />
      </G>
    ),
  };

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} />
          <Stop offset={1} stopColor={adaptColor(ALERT_COLORS.horizon)} />
        </LinearGradient>
        <LinearGradient id={`${id}fade`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={glowColor} stopOpacity={0} />
          <Stop offset={1} stopColor={kind === 'aurora' ? glowColor : light} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={glowColor} stopOpacity={0.7} />
          <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}sky)`} />
      {STARS.map(({ x, y, radius }) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={colors.textBody} opacity={0.6} />
      ))}
      {events[kind]}
      <Path d={HILLS} fill={colors.background} />
    </Svg>
  );
}
