import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeSkyFrame } from '../../astronomy/frames';
import type { Observer } from '../../astronomy/observer';
import { radii, ThemeProvider, useTheme } from '../../theme';

import { type PictureCallbacks, RenderedImage } from './RenderedImage';
import { ChartBackdrop } from './chart/ChartBackdrop';
import { ChartLabels, CompassLetters } from './chart/ChartLabels';
import { createConstellationPath, createTickPath } from './chart/chartGeometry';
import { createChartRequest } from './pictureRequests';

/** Smaller charts have no ticks. */
const MIN_TICKED_SIZE = 110;
/** Smaller charts draw only the most prominent constellations. */
const MIN_DETAILED_SIZE = 220;
/** The width of the band outside the horizon, in points. */
const RIM_WIDTHS = { plain: 1, ticks: 10, compass: 20 };

interface SkyChartProps extends PictureCallbacks {
  timeMs: number;
  observer: Observer;
  /** The side of the square that holds the chart with its rim, in points. */
  size: number;
  showsLabels?: boolean;
  showsCompass?: boolean;
  /** Keeps the chart's file between launches. Its owner calls `deleteCharts` when it is deleted. */
  isPersistent?: boolean;
  /** Keeps the chart's colours in night vision, for an export. */
  ignoresNightVision?: boolean;
  /** Pixels per point. The default is the screen's. */
  pixelRatio?: number;
  /** Centred over the chart. */
  children?: ReactNode;
}

/** The whole sky in a circle. It shows the stars whatever the hour, as a planisphere does. */
export function SkyChart({ ignoresNightVision, ...props }: SkyChartProps): ReactElement {
  const { isNightVision } = useTheme();
  return (
    <ThemeProvider isNightVision={isNightVision && !ignoresNightVision}>
      <ThemedChart {...props} />
    </ThemeProvider>
  );
}

function ThemedChart(props: SkyChartProps): ReactElement {
  const { timeMs, observer, size, showsLabels, showsCompass = false, children } = props;
  const { pixelRatio = PixelRatio.get(), isPersistent = false, onReady, onError } = props;
  const { latitudeDeg, longitudeDeg, elevationM } = observer;
  const { t } = useTranslation();
  const { colors, isNightVision } = useTheme();
  const hasTicks = size >= MIN_TICKED_SIZE;
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const rimWidth = RIM_WIDTHS[showsCompass ? 'compass' : hasTicks ? 'ticks' : 'plain'];
  const radius = size / 2 - rimWidth;

  const frame = useMemo(
    () => computeSkyFrame(timeMs, { latitudeDeg, longitudeDeg, elevationM }),
    [timeMs, latitudeDeg, longitudeDeg, elevationM],
  );
  const linePath = useMemo(
    () => createConstellationPath(frame, radius, isDetailed ? 'all' : 'prominent'),
    [frame, radius, isDetailed],
  );

  return (
    <View testID="sky-chart" style={[styles.centered, { width: size, height: size }]}>
      <View
        accessible
        role="img"
        aria-label={t('pictures.skyChart')}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        <View style={[styles.sky, { width: 2 * radius, height: 2 * radius }]}>
          <RenderedImage
            request={createChartRequest(
              2 * radius,
              {
                timeMs,
                observer,
                pixelRatio,
                isNightVision,
              },
              isPersistent,
            )}
            placeholder={<ChartBackdrop radius={radius} />}
            fallback={<ChartBackdrop radius={radius} frame={frame} />}
            onReady={onReady}
            onError={onError}
          />
        </View>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
            <Path
              d={linePath}
              stroke={colors.accent}
              strokeWidth={isDetailed ? 0.6 : 0.5}
              opacity={0.42}
            />
            <Circle
              r={radius}
              fill="none"
              stroke={colors.accent}
              strokeWidth={isDetailed ? 1.2 : 1}
            />
            {hasTicks && (
              <Path
                d={createTickPath(radius, 6, showsCompass)}
                stroke={colors.accent}
                strokeWidth={0.8}
                opacity={0.7}
              />
            )}
            {showsCompass && (
              <Circle
                r={size / 2 - 0.5}
                fill="none"
                stroke={colors.borderAccent}
                strokeWidth={0.7}
              />
            )}
          </Svg>
        </View>
        {showsCompass && <CompassLetters radius={radius + rimWidth / 2} />}
        {showsLabels && <ChartLabels frame={frame} radius={radius} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  sky: { borderRadius: radii.round, overflow: 'hidden' },
});
