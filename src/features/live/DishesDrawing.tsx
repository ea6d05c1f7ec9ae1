import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import type { DeepSpaceLink } from '../../api/liveSchemas';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { getScatteredPoint } from '../../components/scatteredPoint';
import { fontFamilies, useTheme } from '../../theme';
import { LIVE_COLORS } from '../../theme/liveColors';
import { DRAWING_COLORS } from '../../theme/pictureColors';
import { Glow } from '../pictures';

import { DEEP_SPACE_STATIONS } from './deepSpaceStations';

const WIDTH = 354;
const HEIGHT = 250;
const EARTH_RADIUS = 520;
const EARTH_CENTER = { x: WIDTH / 2, y: 206 + EARTH_RADIUS };
const STATION_SPACING_DEG = 11;
/** Where a station's craft are drawn, from its dish. Further craft appear only in the list. */
const BEAMS = [
  { angleDeg: -11, length: 148 },
  { angleDeg: 13, length: 112 },
  { angleDeg: -27, length: 72 },
  { angleDeg: 30, length: 56 },
];
const BACKGROUND_STARS = Array.from({ length: 46 }, (_, index) => ({
  cx: WIDTH * ((getScatteredPoint(index).x + 0.31) % 1),
  cy: 200 * getScatteredPoint(index * index).y,
  r: 0.45 + (index % 3) * 0.2,
}));

function offsetPoint(origin: { x: number; y: number }, angleDeg: number, length: number) {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: origin.x + length * Math.sin(angle), y: origin.y - length * Math.cos(angle) };
}

export const DISHES_ASPECT_RATIO = WIDTH / HEIGHT;

interface DishesDrawingProps {
  links: readonly Pick<DeepSpaceLink, 'craftCode' | 'stationId'>[];
  showsLabels?: boolean;
}

/** The three stations on the Earth's limb, with a beam to each craft. Not to scale. Fills its parent. */
export function DishesDrawing({ links, showsLabels }: DishesDrawingProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const gradientId = useId();
  const atmosphere = adaptColor(LIVE_COLORS.atmosphere);
  const earth = { cx: EARTH_CENTER.x, cy: EARTH_CENTER.y, r: EARTH_RADIUS };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.2} stopColor={adaptColor(LIVE_COLORS.zenith)} />
          <Stop offset={1} stopColor={adaptColor(LIVE_COLORS.horizonGlow)} />
        </LinearGradient>
      </Defs>
      <Path d={`M0 0H${WIDTH}V${HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
      {BACKGROUND_STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.textPrimary} opacity={star.r * 0.6} />
      ))}
      {[26, 16, 9, 4].map((strokeWidth) => (
        <Circle
          key={strokeWidth}
          {...earth}
          fill="none"
          stroke={atmosphere}
          strokeWidth={strokeWidth}
          opacity={0.08}
        />
      ))}
      <Circle
        {...earth}
        fill={adaptColor(LIVE_COLORS.earth)}
        stroke={atmosphere}
        strokeOpacity={0.7}
      />
      {DEEP_SPACE_STATIONS.map(({ id, name }, index) => (
        <Station
          key={id}
          name={name}
          tiltDeg={(index - 1) * STATION_SPACING_DEG}
          craftCodes={links
            .filter(({ stationId }) => stationId === id)
            .map(({ craftCode }) => craftCode)}
          showsLabels={showsLabels}
        />
      ))}
    </Svg>
  );
}

interface StationProps {
  name: string;
  tiltDeg: number;
  craftCodes: string[];
  showsLabels?: boolean;
}

function Station({ name, tiltDeg, craftCodes, showsLabels }: StationProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const base = offsetPoint(EARTH_CENTER, tiltDeg, EARTH_RADIUS);
  const feed = offsetPoint(base, tiltDeg, 34);
  const labelProps = {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;

  return (
    <>
      {BEAMS.slice(0, craftCodes.length).map(({ angleDeg, length }, index) => {
        const craft = offsetPoint(feed, angleDeg + tiltDeg / 3, length);
        return (
          <G key={angleDeg}>
            <Path
              d={`M${feed.x} ${feed.y}L${craft.x} ${craft.y}`}
              stroke={colors.accent}
              strokeWidth={1.6}
              strokeDasharray="0.1 5"
              strokeLinecap="round"
            />
            <Glow color={DRAWING_COLORS.oldStar} radius={13} opacity={0.7} {...craft} />
            <Circle cx={craft.x} cy={craft.y} r={2.4} fill={colors.accentHighlight} />
            {showsLabels && (
              <SvgText x={craft.x} y={craft.y - 10} fill={colors.accentHighlight} {...labelProps}>
                {craftCodes[index]}
              </SvgText>
            )}
          </G>
        );
      })}
      <G
        transform={`translate(${base.x} ${base.y}) rotate(${tiltDeg})`}
        opacity={craftCodes.length > 0 ? 1 : 0.5}
      >
        <Path d="M-8 1-3-14h6L8 1Z" fill={adaptColor(DRAWING_COLORS.hullShade)} />
        <Path
          d="M-12-22 0-34l12 12M0-34v12"
          fill="none"
          stroke={adaptColor(DRAWING_COLORS.hullShade)}
        />
        <Path d="M-20-23q20 22 40 0-20-5-40 0Z" fill={adaptColor(DRAWING_COLORS.hull)} />
        <Path d="M-20-23q20 6 40 0-20-5-40 0Z" fill={adaptColor(DRAWING_COLORS.hullShade)} />
        <Circle cy={-34} r={1.8} fill={colors.accent} />
      </G>
      {showsLabels && (
        <SvgText x={base.x} y={base.y + 23} fill={colors.textBody} {...labelProps}>
          {name}
        </SvgText>
      )}
    </>
  );
}
