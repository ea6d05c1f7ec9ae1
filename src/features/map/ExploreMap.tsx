import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetHandle } from '../../components/Sheet';
import { useBackButton } from '../../components/useBackButton';
import { useBottomInset } from '../../components/useBottomInset';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { MapSize } from '../../rendering/mapRegion';
import { applyOpacity, defineStyles, radii, spacing, useTheme } from '../../theme';
import { LiveOffCard } from '../live';

import { LayerChips } from './LayerChips';
import { LayerNotes } from './LayerNotes';
import { HEADER_HEIGHT } from './MapHeader';
import { MapPanel } from './MapPanel';
import { MarkerCard } from './MarkerCard';
import { SheetToggle, TOGGLE_HEIGHT } from './SheetToggle';
import { WorldMap } from './WorldMap';
import { useMapContent } from './useMapContent';
import { useMapSelection } from './useMapSelection';

const SNAP_INDEXES = { collapsed: 0, peeking: 1, expanded: 2 };
const MAX_PEEK_HEIGHT = 240;
const PEEK_HEIGHT_SHARE = 0.31;

/** The Explore tab: the map with its layers, under a sheet that holds `children`. */
export function ExploreMap({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [size, setSize] = useState<MapSize>();
  const viewport = useMemo(
    () => size && { width: size.width, height: size.height - bottomInset },
    [size, bottomInset],
  );
  return (
    <View
      style={styles.screen}
      // A hidden tab can report no size. The last one is kept, so that the map keeps its camera.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      testID="explore"
    >
      {viewport && <MapWithSheet viewport={viewport}>{children}</MapWithSheet>}
    </View>
  );
}

function MapWithSheet({
  viewport,
  children,
}: {
  viewport: MapSize;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const selection = useMapSelection();
  const content = useMapContent(selection);
  const { selectedMarker, live } = content;
  const { layers, blockedLayer, closePanel } = selection;
  const hasPanel = selectedMarker !== undefined || blockedLayer !== null;

  const sheet = useRef<SheetHandle>(null);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEXES.peeking);
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const peekHeight = Math.min(MAX_PEEK_HEIGHT, Math.round(viewport.height * PEEK_HEIGHT_SHARE));
  const expandedHeight = viewport.height - top - HEADER_HEIGHT;
  const snapPoints = useMemo(
    () => [TOGGLE_HEIGHT, peekHeight, expandedHeight],
    [peekHeight, expandedHeight],
  );
  useEffect(() => {
    sheet.current?.snapToIndex(hasPanel ? SNAP_INDEXES.collapsed : SNAP_INDEXES.peeking);
  }, [hasPanel]);
  const toggleSheet = () =>
    sheet.current?.snapToIndex(isExpanded ? SNAP_INDEXES.peeking : SNAP_INDEXES.expanded);
  useBackButton(
    useIsScreenVisible() && (hasPanel || isExpanded),
    isExpanded ? toggleSheet : closePanel,
  );

  // The controls ride on the sheet up to its peek; beyond that it covers them.
  const sheetTop = useSharedValue(viewport.height - peekHeight);
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(peekHeight, viewport.height - sheetTop.get()) }],
  }));

  return (
    <View style={[styles.stage, viewport]}>
      <WorldMap viewport={viewport} content={content} selection={selection} />
      <Animated.View
        pointerEvents="box-none"
        style={[styles.controls, { height: expandedHeight - TOGGLE_HEIGHT }, controlsStyle]}
      >
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), applyOpacity(colors.background, 0.85)]}
          style={styles.shade}
        />
        {blockedLayer && (
          <MapPanel isBare onClose={closePanel}>
            <LiveOffCard subject={blockedLayer} isCompact />
          </MapPanel>
        )}
        {selectedMarker && (
          <MapPanel key={selectedMarker.id} onClose={closePanel}>
            <MarkerCard marker={selectedMarker} live={live} />
          </MapPanel>
        )}
        {!hasPanel && <LayerNotes live={live} />}
        <LayerChips
          selectedLayers={blockedLayer ? [...layers, blockedLayer] : layers}
          onToggle={selection.toggleLayer}
        />
      </Animated.View>
      <Sheet
        ref={sheet}
        index={SNAP_INDEXES.peeking}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        onChange={setSnapIndex}
        handleComponent={null}
      >
        <SheetToggle isExpanded={isExpanded} onPress={toggleSheet} />
        <BottomSheetScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          testID="explore-cards"
        >
          {children}
        </BottomSheetScrollView>
      </Sheet>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stage: { overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -radii.sheet,
    height: 130,
    pointerEvents: 'none',
  },
  cards: { gap: spacing.sm + 2, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
}));
