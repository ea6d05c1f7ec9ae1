import { memo, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Rect, Stop, Text } from 'react-native-svg';

import type { Site } from '../../astronomy/observer';
import { getLocalParts } from '../../astronomy/timeZones';
import { computeSunAltitudeDeg } from '../../astronomy/twilight';
import { HOUR_MS } from '../../astronomy/units';
import { padTwoDigits } from '../../text/formatDateTime';
import { fontFamilies, radii, useTheme } from '../../theme';
import { getDaylightColor } from '../../theme/skyChromeColors';

export const TRACK_HEIGHT = 56;
export const BAND_HEIGHT = 34;
const COLOR_STOP_COUNT = 49;

interface ScrubberTrackProps {
  startMs: number;
  endMs: number;
  site: Site;
  width: number;
}

/** The colours of the sky from noon to noon, over the hours. */
export const ScrubberTrack = memo(function ScrubberTrack({
  startMs,
  endMs,
  site,
  width,
}: ScrubberTrackProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const durationMs = endMs - startMs;
  const stopOffsets = Array.from(
    { length: COLOR_STOP_COUNT },
    (_, index) => index / (COLOR_STOP_COUNT - 1),
  );
  const hours = Array.from({ length: Math.ceil(durationMs / HOUR_MS) - 1 }, (_, index) => {
    const elapsedMs = (index + 1) * HOUR_MS;
    const { hour } = getLocalParts(startMs + elapsedMs, site.timeZone);
    return { x: (elapsedMs / durationMs) * width, hour };
  });

  return (
    <Svg width={width} height={TRACK_HEIGHT} aria-hidden>
      <Defs>
        <LinearGradient id="daylight" x1={0} y1={0} x2={1} y2={0}>
          {stopOffsets.map((offset) => {
            const sunAltitudeDeg = computeSunAltitudeDeg(startMs + offset * durationMs, site);
            return (
              <Stop
                key={offset}
                offset={offset}
                stopColor={adaptColor(getDaylightColor(sunAltitudeDeg))}
              />
            );
          })}
        </LinearGradient>
      </Defs>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={BAND_HEIGHT - 1}
        rx={radii.input}
        fill="url(#daylight)"
        stroke={colors.borderSubtle}
      />
      {hours.map(({ x, hour }) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={BAND_HEIGHT - (hour % 3 === 0 ? 9 : 5)}
          y2={BAND_HEIGHT - 1}
          stroke={colors.textPrimary}
          opacity={0.4}
        />
      ))}
      {hours
        .filter(({ hour }) => hour % 3 === 0)
        .map(({ x, hour }) => (
          <Text
            key={x}
            x={x}
            y={TRACK_HEIGHT - 4}
            textAnchor="middle"
            fontFamily={fontFamilies.medium}
            fontSize={11}
            fill={colors.textSecondary}
          >
            {padTwoDigits(hour)}
          </Text>
        ))}
    </Svg>
  );
});
