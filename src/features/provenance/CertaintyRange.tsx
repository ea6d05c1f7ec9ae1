import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { applyOpacity, defineStyles, radii, spacing, useTheme } from '../../theme';

interface CertaintyRangeProps {
  figure: Figure;
  range: readonly [number, number];
}

/** The figure between the ends of the interval that the true value is expected in. Not to scale. */
export function CertaintyRange({ figure, range }: CertaintyRangeProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const formatQuantity = useQuantityFormatter();
  const faint = applyOpacity(accent, 0.08);

  return (
    <View style={styles.range}>
      <View style={styles.axis} aria-hidden>
        <View style={styles.line} />
        <View style={styles.interval}>
          <LinearGradient
            colors={[faint, accent, faint]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.band}
          />
        </View>
        <View style={styles.dot} />
      </View>
      <View style={styles.labels}>
        {[range[0], figure.value, range[1]].map((value, index) => (
          <AppText
            key={index}
            variant="caption"
            color={index === 1 ? 'accentHighlight' : undefined}
            isCentered
            style={styles.label}
          >
            {formatQuantity({ ...figure, value })}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  range: { gap: spacing.xs },
  axis: { height: 16, alignItems: 'center', justifyContent: 'center' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.borderSubtle,
  },
  interval: {
    width: '66.7%',
    height: 14,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.accent,
  },
  band: { height: 7 },
  dot: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentHighlight,
  },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
}));
