import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../theme';

const CASSIOPEIA_POINTS = [
  [22, 30],
  [35, 48],
  [52, 46],
  [63, 66],
  [81, 51],
] as const;

/** The dotted circle where a night's chart will be. It holds `icon`, or else a small constellation. */
export function EmptyChart({ size, icon }: { size: number; icon?: IconName }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          cx={50}
          cy={50}
          r={48.5}
          fill={colors.surface}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeDasharray="1 4"
          strokeLinecap="round"
        />
        {!icon && (
          <>
            <Polyline
              points={CASSIOPEIA_POINTS.join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.5}
              strokeWidth={0.6}
            />
            {CASSIOPEIA_POINTS.map(([x, y]) => (
              <Circle key={x} cx={x} cy={y} r={1.3} fill={colors.textPrimary} />
            ))}
          </>
        )}
      </Svg>
      {icon && <Icon name={icon} size={24} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
