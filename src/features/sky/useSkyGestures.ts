import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { selectObject, useSkyStore } from '../../state/skyStore';

import type { SkyController } from './skyController';
import { closePanel, useSkyViewStore } from './skyViewStore';

const FIELD_OF_VIEW_DEG = 60;

/** Drag, pinch and tap on the sky. They run on the JavaScript thread, where the frame loop is. */
export function useSkyGestures(
  controller: SkyController,
  viewWidth: number,
  isOverCamera: boolean,
): ComposedGesture {
  return useMemo(() => {
    const convertToDegrees = (points: number) =>
      (points * FIELD_OF_VIEW_DEG) / viewWidth / controller.getZoom();

    const pan = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      // Dragging would pull the labels away from the camera's picture.
      .enabled(!isOverCamera)
      .onStart(() => {
        useSkyStore.setState({ isFollowingSensors: false });
        controller.holdObject(null);
      })
      .onChange(({ changeX, changeY }) => {
        controller.pointing.drag(convertToDegrees(changeX), convertToDegrees(changeY));
        controller.requestFrame();
      })
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        // A second finger cancels the drag.
        if (!isCompleted) return;
        controller.pointing.fling(
          convertToDegrees(velocityX / 1000),
          convertToDegrees(velocityY / 1000),
        );
        controller.requestFrame();
      });

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        controller.setZoom(controller.getZoom() * scaleChange, 'immediate'),
      );

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd(({ x, y }) => {
        if (useSkyViewStore.getState().openPanel !== null) closePanel();
        selectObject(controller.findTappedObject(x, y));
      });

    // The first finger of a pinch has often started a drag before the second lands.
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [controller, viewWidth, isOverCamera]);
}
