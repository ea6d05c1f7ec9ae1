import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { createSightPositionFigure } from '../../astronomy/figures/tonightFigures';
import { computeSkyPoint } from '../../astronomy/tonight/tonightPlan';
import { getSkyObject } from '../../catalog/objects';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { describeAzimuth } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { useTheme } from '../../theme';

import {
  type ChartLayout,
  computeChartLayout,
  PLOT_BOTTOM,
  PLOT_LEFT,
  PLOT_TOP,
  TICK_LABEL_WIDTH,
} from './chartLayout';
import type { PlanViewProps } from './planView';
import { useWordingContext } from './useWordingContext';

const NOW_HALO_RADIUS = 8;
const MAX_LABEL_FONT_SCALE = 1.15;

/** The best sight's altitude from dusk to dawn, with its window shaded. */
export function AltitudeChart(props: PlanViewProps): ReactElement {
  const { plan, nowMs, site } = props;
  const { t, language } = useWordingContext(props);
  const [width, setWidth] = useState(0);
  const layout = computeChartLayout(plan.track, nowMs, site.timeZone, width - NOW_HALO_RADIUS);
  const { peak } = plan.bestSight;
  const peakX = Math.max(layout.getX(peak.timeMs), 0);
  const isDarkNow = nowMs >= plan.night.startMs;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {/* The spacers place the label over the peak while keeping it inside the chart. */}
      <View style={styles.peakRow}>
        <View style={{ flex: peakX }} />
        <FigureValue
          variant="micro"
          color="textBody"
          figure={createSightPositionFigure(plan.bestSight, peak)}
          formatPhrase={(altitude) =>
            t('tonight.peak', {
              altitude,
              direction: describeAzimuth(peak.azimuthDeg, language),
              time: formatTime(peak.timeMs, site.timeZone),
            })
          }
        />
        <View style={{ flex: Math.max(width - peakX, 0) }} />
      </View>
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <>
            <Curve {...props} layout={layout} width={width} />
            {layout.gridAltitudesDeg.map((altitudeDeg) => (
              <AppText
                key={altitudeDeg}
                variant="micro"
                color="textCaption"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={[styles.altitudeLabel, { top: layout.getY(altitudeDeg) - 7 }]}
              >
                {altitudeDeg}°
              </AppText>
            ))}
            {layout.tickTimesMs.map((timeMs) => (
              <TickLabel
                key={timeMs}
                x={layout.getX(timeMs)}
                text={formatTime(timeMs, site.timeZone)}
              />
            ))}
            {isDarkNow && <TickLabel isNow x={layout.getX(nowMs)} text={t('tonight.now')} />}
          </>
        )}
      </View>
    </View>
  );
}

function Curve({
  plan,
  nowMs,
  site,
  layout,
  width,
}: PlanViewProps & { layout: ChartLayout; width: number }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { getX, getY, path } = layout;
  const { window, peak, objectId } = plan.bestSight;
  const object = getSkyObject(objectId);
  const present =
    object && nowMs >= plan.night.startMs ? computeSkyPoint(object, nowMs, site) : null;

  return (
    <Svg width={width} height={PLOT_BOTTOM + 1}>
      <Defs>
        <LinearGradient
          id={`${id}fill`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={PLOT_TOP}
          x2={0}
          y2={PLOT_BOTTOM}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.38} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
        </LinearGradient>
        <ClipPath id={`${id}window`}>
          <Rect
            x={getX(window.startMs)}
            width={getX(window.endMs) - getX(window.startMs)}
            y={0}
            height={PLOT_BOTTOM}
          />
        </ClipPath>
      </Defs>
      {layout.gridAltitudesDeg.map((altitudeDeg) => (
        <Line
          key={altitudeDeg}
          x1={PLOT_LEFT}
          x2={width}
          y1={getY(altitudeDeg)}
          y2={getY(altitudeDeg)}
          stroke={colors.fillStrong}
          strokeDasharray="2 4"
        />
      ))}
      <Line x1={0} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.fillStrong} />
      <Path d={path} fill="none" stroke={colors.accent} strokeOpacity={0.5} strokeWidth={1.2} />
      <G clipPath={`url(#${id}window)`}>
        <Path d={`${path}V${PLOT_BOTTOM}H${PLOT_LEFT}Z`} fill={`url(#${id}fill)`} />
        <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      </G>
      <Circle cx={getX(peak.timeMs)} cy={getY(peak.altitudeDeg)} r={3} fill={colors.accent} />
      {present && present.altitudeDeg > 0 && (
        <G fill={colors.accentHighlight}>
          <Circle
            cx={getX(nowMs)}
            cy={getY(present.altitudeDeg)}
            r={NOW_HALO_RADIUS}
            opacity={0.2}
          />
          <Circle cx={getX(nowMs)} cy={getY(present.altitudeDeg)} r={3.6} />
        </G>
      )}
    </Svg>
  );
}

function TickLabel({ x, text, isNow }: { x: number; text: string; isNow?: boolean }): ReactElement {
  return (
    <AppText
      variant="micro"
      color={isNow ? 'accentHighlight' : 'textCaption'}
      isCentered
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.tickLabel, { left: x - TICK_LABEL_WIDTH / 2 }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  peakRow: { flexDirection: 'row' },
  plot: { height: PLOT_BOTTOM + 24 },
  altitudeLabel: { position: 'absolute', left: 0 },
  tickLabel: { position: 'absolute', top: PLOT_BOTTOM + 5, width: TICK_LABEL_WIDTH },
});
