import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isAboveHorizon, type LocalEclipse } from '../../astronomy/events/localEclipse';
import { AppText } from '../../components/AppText';
import { useSite } from '../../state/siteStore';
import { formatTime } from '../../text/formatDateTime';
import { spacing, useTheme } from '../../theme';

import { EclipseDisc } from './EclipseDisc';

const HEIGHT = 112;
/** One slot per phase of the sequence, along an arch. */
const SLOTS = [
  { size: 30, top: 52, showsTime: true },
  { size: 38, top: 30, showsTime: false },
  { size: 64, top: 10, showsTime: true },
  { size: 38, top: 30, showsTime: false },
  { size: 30, top: 52, showsTime: true },
];

/** Five stages of an eclipse. Those below the horizon are dimmed. */
export function EclipseSequence({ eclipse }: { eclipse: LocalEclipse }): ReactElement {
  const { timeZone } = useSite();
  const { colors } = useTheme();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 320 ${HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.arch}
      >
        <Path
          d="M0 80Q160 4 320 80"
          fill="none"
          stroke={colors.borderAccent}
          strokeDasharray="1 5"
        />
      </Svg>
      {SLOTS.map(({ size, top, showsTime }, index) => {
        const phase = eclipse.sequence[index]!;
        return (
          <View key={index} style={[styles.slot, { paddingTop: top }]}>
            <View style={!isAboveHorizon(phase) && styles.belowHorizon}>
              <EclipseDisc occulter={eclipse.occulter} phase={phase} size={size} />
            </View>
            {showsTime && (
              <AppText
                variant="micro"
                maxFontSizeMultiplier={1.2}
                color={index === 2 ? 'accentHighlight' : 'textSecondary'}
              >
                {formatTime(phase.timeMs, timeZone)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-around',
    pointerEvents: 'none',
  },
  arch: { position: 'absolute' },
  slot: { alignItems: 'center', gap: spacing.sm },
  belowHorizon: { opacity: 0.3 },
});
