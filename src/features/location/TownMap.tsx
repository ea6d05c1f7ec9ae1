import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { NightMap } from '../../components/NightMap';
import { toUpperCase } from '../../text/language';
import { applyOpacity, defineStyles, radii, spacing, useTheme } from '../../theme';

import { createAnchoredRegion, placeMarkers } from './townMapLayout';

const RING_SIZE = 42;
const DOT_SIZE = 8;
/** How far the map reaches under the titles, where it fades out. */
const OVERLAP_HEIGHT = 90;

interface TownMapProps {
  towns: readonly Town[];
  selectedTown: Town | undefined;
  width: number;
  /** The top and height of the part that nothing covers. */
  top: number;
  height: number;
}

/** The night lights around the selected town, behind the top of the picker. */
export const TownMap = memo(function TownMap({
  towns,
  selectedTown,
  width,
  top,
  height,
}: TownMapProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const anchor = { x: width * 0.37, y: top + height * 0.6 };
  const region = createAnchoredRegion(selectedTown ?? towns[0], anchor, {
    width,
    height: top + height + OVERLAP_HEIGHT,
  });
  const markers = placeMarkers(towns, region, {
    top: top + spacing.lg,
    bottom: top + height - spacing.lg,
    ring: selectedTown && anchor,
  });
  const fadeStart = (top + height * 0.75) / region.height;
  const titleTop = (top + height + spacing.sm) / region.height;

  return (
    <View style={styles.frame} aria-hidden>
      <NightMap region={region} />
      <LinearGradient
        colors={[
          applyOpacity(background, 0.9),
          applyOpacity(background, 0),
          applyOpacity(background, 0),
          applyOpacity(background, 0.8),
          background,
        ]}
        locations={[0, (top + spacing.xxl) / region.height, fadeStart, titleTop, 1]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={[background, applyOpacity(background, 0)]} style={styles.tail} />
      {markers.map(({ town, x, y }) => (
        <View
          key={town.id}
          style={[styles.marker, { left: x - DOT_SIZE / 2, top: y - RING_SIZE / 2 }]}
        >
          <View style={[styles.dot, styles.outlinedDot]} />
          <AppText
            variant="micro"
            color="textPrimary"
            numberOfLines={1}
            style={[styles.label, styles.backedLabel]}
          >
            {town.name}
          </AppText>
        </View>
      ))}
      {selectedTown && (
        <View
          style={[styles.marker, { left: anchor.x - RING_SIZE / 2, top: anchor.y - RING_SIZE / 2 }]}
        >
          <View style={styles.ring}>
            <View style={styles.dot} />
          </View>
          <AppText
            variant="inscription"
            color="accentHighlight"
            numberOfLines={1}
            style={styles.label}
          >
            {/* The capital of i depends on the language of the name, not that of the app. */}
            {toUpperCase(selectedTown.name, selectedTown.countryCode === 'TR' ? 'tr' : 'en')}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  frame: { position: 'absolute', pointerEvents: 'none' },
  tail: { position: 'absolute', top: '100%', width: '100%', height: OVERLAP_HEIGHT },
  marker: {
    position: 'absolute',
    right: spacing.sm,
    height: RING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
    boxShadow: `0 0 28px 6px ${colors.borderAccent}`,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accentHighlight,
  },
  outlinedDot: { borderWidth: 1, borderColor: colors.background },
  backedLabel: { overflow: 'hidden', borderRadius: spacing.xs, backgroundColor: colors.scrim },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    textShadowColor: colors.background,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  },
}));
