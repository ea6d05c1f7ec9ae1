import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../theme';
import { LIVE_COLORS } from '../../theme/liveColors';

const WIDTH = 264;
const HEIGHT = 88;
const SKYLINE =
  'M92 86V76h8v-6l6-5 6 5v16ZM118 86V72h12v14ZM135 86V65l2-8 2 8v21ZM143 86v-8a10 10 0 0 1 20 0v8ZM167 86V76h9v10Z';
const STARS = [
  [128, 14, 4],
  [92, 26, 3],
  [194, 60, 3],
  [144, 44, 2],
  [72, 64, 2],
]
  .map(
    ([x, y, size]) =>
      `M${x} ${y}m0 -${size}q0 ${size} ${size} ${size}q-${size} 0 -${size} ${size}q0 -${size} -${size} -${size}q${size} 0 ${size} -${size}Z`,
  )
  .join('');

/** A town under the dome of the sky, with `icon` crossing it on a dotted path. */
export function LiveOffDrawing({ icon }: { icon: IconName }): ReactElement {
  const { colors, adaptColor } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.drawing} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={adaptColor(LIVE_COLORS.horizonGlow)} stopOpacity={0.2} />
            <Stop offset={1} stopColor={adaptColor(LIVE_COLORS.horizonGlow)} />
          </LinearGradient>
        </Defs>
        <Path
          d="M47 86a85 85 0 0 1 170 0"
          fill={`url(#${gradientId})`}
          stroke={colors.fillStrong}
        />
        <Path d={STARS} fill={colors.textBody} />
        <Path
          d={SKYLINE}
          fill={colors.background}
          stroke={colors.textCaption}
          strokeOpacity={0.7}
        />
        <Path d="M0 86H264" stroke={colors.textCaption} strokeOpacity={0.6} />
        <Path
          d="M16 68Q80 32 158 29"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeDasharray="0.1 5"
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={24} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: WIDTH, height: HEIGHT },
  icon: { position: 'absolute', left: 162, top: 17 },
});
