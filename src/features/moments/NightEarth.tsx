import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { NightMap } from '../../components/NightMap';
import { MOMENT_SCENE, type MomentSceneLayout } from '../../rendering/momentScene';
import { applyOpacity, useTheme } from '../../theme';
import { momentColors } from '../../theme/momentColors';

const GLOW_HEIGHT = 30;
const FADE_HEIGHT = 40;

/** The night map behind a curved, glowing limb. It fades into the background at its foot. */
export function NightEarth({ region, limbRadius }: MomentSceneLayout): ReactElement {
  const { colors, adaptColor } = useTheme();
  const gradientId = useId();
  const { earthTop, height } = MOMENT_SCENE;
  const { width } = region;
  const overhang = limbRadius - width / 2;
  const glowRadius = limbRadius + GLOW_HEIGHT;
  const [sea, atmosphere, limb] = [
    momentColors.sea,
    momentColors.atmosphere,
    momentColors.limb,
  ].map(adaptColor);

  // Each stop is a height above the limb in points, a colour and an opacity.
  const glowStops = [
    [-46, sea, 0],
    [-16, sea, 0.55],
    [-4, atmosphere, 0.6],
    [0, limb, 0.95],
    [2, atmosphere, 0.6],
    [10, atmosphere, 0.2],
    [GLOW_HEIGHT, atmosphere, 0],
  ] as const;

  return (
    <View style={styles.frame} aria-hidden>
      <View
        style={[
          styles.globe,
          {
            top: earthTop,
            left: -overhang,
            width: 2 * limbRadius,
            height: 2 * limbRadius,
            paddingLeft: overhang,
            borderRadius: limbRadius,
            backgroundColor: sea,
          },
        ]}
      >
        <NightMap region={region} />
      </View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            {glowStops.map(([offset, color, opacity]) => (
              <Stop
                key={offset}
                offset={(limbRadius + offset) / glowRadius}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle
          cx={width / 2}
          cy={earthTop + limbRadius}
          r={glowRadius}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      <LinearGradient
        colors={[applyOpacity(colors.surface, 0), colors.surface]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  globe: { position: 'absolute', overflow: 'hidden' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: FADE_HEIGHT },
});
