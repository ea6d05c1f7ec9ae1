import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../components/useBackButton';
import { useBottomInset } from '../../components/useBottomInset';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { computeRingRadius, RING_NAME_HEIGHT } from '../../rendering/centerRing';
import { useObject } from '../../state/findObject';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';
import { sizes, spacing } from '../../theme';
import { GuideCard, GuideThread } from '../guide';
import { LiveSkyLayers } from '../live';
import { SkyNarration } from '../narration';
import { ObjectSheet } from '../object-sheet';
import { TonightCard } from '../tonight';

import { AlignmentPrompt } from './AlignmentPrompt';
import { CameraDeniedPanel } from './CameraDeniedPanel';
import { CenterRing } from './CenterRing';
import { SkyMenu } from './SkyMenu';
import { SkyNotices } from './SkyNotices';
import { TimePanel } from './TimePanel';
import { TopBar } from './TopBar';
import { ViewControls } from './ViewControls';
import type { SkyController } from './skyController';
import { closePanel, useSkyViewStore } from './skyViewStore';
import { useTextScale } from './useTextScale';

/** The ring's resting height: the middle of the sky that the top row and bottom card leave free. */
const RESTING_CENTER_FRACTION = 0.462;
const ZOOM_PILL_WIDTH = 104;
const SIDE_MARGIN = spacing.screen - 3;

interface SkyChromeProps {
  controller: SkyController;
  width: number;
  height: number;
  isOverCamera: boolean;
}

/** Everything above the sky. It tells the controller which parts of the sky it covers. */
export function SkyChrome({
  controller,
  width,
  height,
  isOverCamera,
}: SkyChromeProps): ReactElement {
  const topInset = useSafeAreaInsets().top + spacing.xs;
  const bottomInset = useBottomInset();
  const ringNameHeight = RING_NAME_HEIGHT * useTextScale();
  const openPanel = useSkyViewStore((view) => view.openPanel);
  const aligningObject = useObject(useSkyViewStore((view) => view.aligningObjectId));
  const hasSelection = useSkyStore((sky) => sky.selectedObjectId !== null);
  const guideTargetId = useSkyStore((sky) => sky.guideTargetId);
  const isFollowingSensors = useSkyStore((sky) => sky.isFollowingSensors);
  const hasSensors = useSkyViewStore((view) => view.sensorStatus === 'available');
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  const [topHeight, setTopHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [tonightHeight, setTonightHeight] = useState(0);
  const isVisible = useIsScreenVisible();
  const bottomCard = selectBottomCard();
  useBackButton(isVisible && openPanel !== null, closePanel);
  // Each card handles the button itself. Only another moment's sky is shown without a card.
  useBackButton(isVisible && openPanel === null && bottomCard === null, () => setTimeTravel(null));

  const controlsBottom =
    bottomCard === 'objectSheet'
      ? sheetHeight
      : bottomInset + (bottomCard === 'tonight' ? tonightHeight : spacing.sm);
  const freeTop = topInset + topHeight;
  const freeBottom = height - controlsBottom - controlsHeight;
  const hasLeftControl = hasSelection || (hasSensors && !isFollowingSensors);
  const controlsLeft = hasLeftControl ? 0 : width - SIDE_MARGIN - ZOOM_PILL_WIDTH;
  const centerY = findCenterY();

  function selectBottomCard(): 'objectSheet' | 'alignment' | 'time' | 'guide' | 'tonight' | null {
    if (hasSelection) return 'objectSheet';
    if (aligningObject) return 'alignment';
    if (openPanel === 'time') return 'time';
    if (guideTargetId) return 'guide';
    return isNow ? 'tonight' : null;
  }

  function findCenterY(): number {
    if (isOverCamera) return height / 2;
    // A tall card on a small phone pushes the ring and its name up.
    if (!hasSelection)
      return Math.min(
        height * RESTING_CENTER_FRACTION,
        freeBottom - ringNameHeight - computeRingRadius(0),
      );
    return (topInset + sizes.touchTarget + height - sheetHeight - spacing.xl) / 2;
  }

  useEffect(() => controller.setCenterY(centerY), [controller, centerY]);

  useEffect(() => {
    controller.updateScene({
      reservedRects: [
        { x: 0, y: 0, width, height: freeTop },
        { x: controlsLeft, y: freeBottom, width: width - controlsLeft, height: sizes.touchTarget },
        { x: 0, y: freeBottom + sizes.touchTarget, width, height },
      ],
    });
  }, [controller, width, height, freeTop, freeBottom, controlsLeft]);

  return (
    <>
      {guideTargetId && !hasSelection && (
        <GuideThread
          targetId={guideTargetId}
          freeArea={{ x: 0, y: freeTop, width, height: freeBottom - freeTop }}
        />
      )}
      <CenterRing initialCenterY={centerY} maxLabelY={freeBottom - ringNameHeight} />
      <View
        style={[styles.column, { top: topInset }]}
        onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
      >
        <TopBar />
        <SkyNotices />
        <LiveSkyLayers />
        <SkyNarration />
      </View>
      <View
        style={[styles.column, { bottom: controlsBottom }]}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <ViewControls controller={controller} isOverCamera={isOverCamera} />
        {bottomCard === 'alignment' && aligningObject && (
          <AlignmentPrompt controller={controller} object={aligningObject} />
        )}
        {bottomCard === 'time' && <TimePanel controller={controller} />}
        {bottomCard === 'guide' && guideTargetId && <GuideCard targetId={guideTargetId} />}
      </View>
      {bottomCard === 'tonight' && <TonightCard onPeekHeightChange={setTonightHeight} />}
      <ObjectSheet onHeightChange={setSheetHeight} />
      {openPanel === 'menu' && <SkyMenu controller={controller} />}
      {openPanel === 'cameraDenied' && <CameraDeniedPanel />}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});
