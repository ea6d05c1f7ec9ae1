import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, defineStyles, radii, useTheme } from '../../theme';

const HEAD_SIZE = 5;
const HALO_SIZE = 15;

/** Rates over time, each drawn as a rising meteor. The highest has a halo. */
export function RateChart({
  rates,
  height,
}: {
  rates: readonly number[];
  height: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxRate = Math.max(...rates);
  const maxTailHeight = height - (HALO_SIZE + HEAD_SIZE) / 2;

  return (
    <View style={[styles.chart, { height }]} aria-hidden>
      {rates.map((rate, index) => (
        <View key={index} style={styles.column}>
          {rate > 0 && index === rates.indexOf(maxRate) && <View style={styles.halo} />}
          <View style={[styles.head, rate === 0 && styles.emptyHead]} />
          {rate > 0 && (
            <LinearGradient
              colors={[colors.info, applyOpacity(colors.info, 0.04)]}
              style={[styles.tail, { height: (maxTailHeight * rate) / maxRate }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accentHighlight,
  },
  emptyHead: { backgroundColor: colors.fillStrong },
  halo: {
    position: 'absolute',
    top: (HEAD_SIZE - HALO_SIZE) / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.borderAccent,
  },
  tail: { width: 2 },
}));
