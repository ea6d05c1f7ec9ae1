import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { formatDate } from '../../text/formatDateTime';
import { useTheme } from '../../theme';
import { keepsakeColors } from '../../theme/keepsakeColors';

import {
  getYearAngleRad,
  MOONLIGHT_LEVEL_COUNT,
  toWheelPoint,
  createMoonlightPaths,
  createNightPaths,
  createSpokePath,
  WHEEL_RADII,
} from './wheelGeometry';
import { findBusiestMonth, type ObservedNight } from './yearSummary';

const MONTHS = Array.from({ length: 12 }, (_, month) => month);
const GLOW_LAYERS = [
  { width: 8, opacity: 0.05 },
  { width: 5.5, opacity: 0.09 },
  { width: 3.6, opacity: 0.2 },
];

interface YearWheelProps {
  year: number;
  nights: ObservedNight[];
  size: number;
  /** Omits the rim and the months, and draws heavier lines. */
  isCompact?: boolean;
  /** Centred in the hub. */
  children: ReactNode;
}

export function YearWheel({
  year,
  nights,
  size,
  isCompact,
  children,
}: YearWheelProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const moonlightPaths = useMemo(() => createMoonlightPaths(year), [year]);
  const { spokes, tips } = useMemo(() => createNightPaths(year, nights), [year, nights]);
  const extent = isCompact ? WHEEL_RADII.rim + 2 : 100;
  const weight = isCompact ? 2 : 1;
  const monthTicks = MONTHS.map((month) =>
    createSpokePath(
      getYearAngleRad(year, Date.UTC(year, month)),
      WHEEL_RADII.rim,
      WHEEL_RADII.rim + 3.5,
    ),
  );

  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <G fill="none">
          {moonlightPaths.map((path, level) => (
            <Path
              key={level}
              d={path}
              stroke={adaptColor(keepsakeColors.moonlight)}
              strokeWidth={0.5}
              opacity={0.13 + 0.6 * (level / (MOONLIGHT_LEVEL_COUNT - 1)) ** 2}
            />
          ))}
          {!isCompact && (
            <G stroke={colors.borderAccent} strokeWidth={0.4}>
              <Circle r={WHEEL_RADII.rim} />
              <Path d={monthTicks.join('')} strokeWidth={0.7} />
            </G>
          )}
          <Circle
            r={WHEEL_RADII.hub}
            stroke={colors.accent}
            strokeOpacity={0.8}
            strokeWidth={0.45 * weight}
            fill={colors.background}
          />
          {nights.length > 0 && (
            <G strokeLinecap="round">
              <Path d={spokes} stroke={colors.accent} strokeWidth={0.55 * weight} />
              {GLOW_LAYERS.map(({ width, opacity }) => (
                <Path
                  key={width}
                  d={tips}
                  stroke={colors.accent}
                  strokeWidth={width * weight}
                  opacity={opacity}
                />
              ))}
              <Path d={tips} stroke={colors.accentHighlight} strokeWidth={2.1 * weight} />
            </G>
          )}
        </G>
      </Svg>
      {!isCompact && (
        <MonthLabels year={year} size={size} highlightedMonth={findBusiestMonth(nights)} />
      )}
      <View style={[styles.hub, { maxWidth: (size * WHEEL_RADII.hub * 0.86) / extent }]}>
        {children}
      </View>
    </View>
  );
}

function MonthLabels({
  year,
  size,
  highlightedMonth,
}: {
  year: number;
  size: number;
  highlightedMonth: number | null;
}): ReactElement {
  const language = useLanguage();
  const fontSize = size * 0.034;
  const [boxWidth, boxHeight] = [fontSize * 4, fontSize * 1.3];

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {MONTHS.map((month) => {
        const midMonthMs = Date.UTC(year, month, 16);
        const angleRad = getYearAngleRad(year, midMonthMs);
        const { x, y } = toWheelPoint(angleRad, (WHEEL_RADII.monthLabel * size) / 200);
        // Labels on the lower half are turned over, so that none reads upside down.
        const rotationRad = y > 0 ? angleRad - Math.PI : angleRad;
        return (
          <View
            key={month}
            style={[
              styles.label,
              {
                width: boxWidth,
                height: boxHeight,
                left: (size - boxWidth) / 2 + x,
                top: (size - boxHeight) / 2 + y,
                transform: [{ rotate: `${rotationRad}rad` }],
              },
            ]}
          >
            <AppText
              variant="inscriptionSmall"
              color={month === highlightedMonth ? 'accentHighlight' : 'textSecondary'}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: boxHeight, letterSpacing: fontSize * 0.12 }}
            >
              {formatDate(midMonthMs, 'UTC', language, 'shortMonth').slice(0, 3)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  hub: { alignItems: 'center' },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
