import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computeMoonlessLimitingMagnitude } from '../../astronomy/darkSky';
import type { SkyDarkness } from '../../astronomy/skyBrightness';
import { useTheme } from '../../theme';
import { skyGlowColors } from '../../theme/skyGlowColors';

import { getStarFieldPaths, STAR_FIELD_SIZE } from './starFieldPaths';

interface StarFieldProps {
  skyDarkness: SkyDarkness;
  style: StyleProp<ViewStyle>;
}

/** Orion and its neighbours, with the real stars that show under a sky of that darkness. */
export function StarField({ skyDarkness, style }: StarFieldProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const limit = computeMoonlessLimitingMagnitude(skyDarkness);
  const { zenith, horizon } = skyGlowColors[skyDarkness];
  return (
    <LinearGradient colors={[adaptColor(zenith), adaptColor(horizon)]} style={style} aria-hidden>
      <Svg
        viewBox={`${-STAR_FIELD_SIZE / 2} ${-STAR_FIELD_SIZE / 2} ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        {getStarFieldPaths()
          .filter(({ magnitude }) => magnitude <= limit)
          .map(({ magnitude, pathData }) => (
            <Path
              key={magnitude}
              d={pathData}
              stroke={colors.textPrimary}
              strokeLinecap="round"
              strokeWidth={0.7 * 1.3 ** (limit - magnitude)}
              strokeOpacity={Math.min(1, 0.5 + 0.2 * (limit - magnitude))}
            />
          ))}
      </Svg>
    </LinearGradient>
  );
}
