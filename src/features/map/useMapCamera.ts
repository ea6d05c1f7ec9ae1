import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GroundPosition } from '../../astronomy/geodesy';
import { type MapRegion, type MapSize, toWorldPoint, wrapWorldX } from '../../rendering/mapRegion';

import {
  computeFrame,
  constrainCamera,
  DEFAULT_ZOOM,
  type MapCamera,
  zoomCamera,
} from './mapCamera';

const GLIDE = { duration: 650, easing: Easing.out(Easing.cubic) };
/** A fling carries on for as far as its release velocity goes in this time. */
const FLING_DURATION_SEC = 0.22;
const MIN_PAN_DISTANCE = 4;
/** The height, as a share of the viewport, of the middle of the map that no panel covers. */
const FOCUS_HEIGHT_SHARE = 0.35;

export interface MapControls {
  gesture: ComposedGesture;
  /** Glides to a position. `selectZoom` maps the present zoom to the new one. */
  flyTo(position: GroundPosition, selectZoom?: (zoom: number) => number): void;
  zoomBy(zoomChange: number): void;
}

function createFocusedCamera(position: GroundPosition, zoom: number, viewport: MapSize): MapCamera {
  const { x, y } = toWorldPoint(position);
  const offsetY = (0.5 - FOCUS_HEIGHT_SHARE) * viewport.height;
  const constrainedZoom = constrainCamera({ x, y, zoom }, viewport).zoom;
  return constrainCamera({ x, y: y + offsetY / 2 ** constrainedZoom, zoom }, viewport);
}

function createControls(
  camera: SharedValue<MapCamera>,
  hasPinched: SharedValue<boolean>,
  viewport: MapSize,
): MapControls {
  const glideTo = (target: MapCamera) => {
    'worklet';
    camera.set(withTiming({ ...target }, GLIDE));
  };
  const computePannedCamera = (deltaX: number, deltaY: number) => {
    'worklet';
    const { x, y, zoom } = camera.get();
    return constrainCamera(
      { x: x - deltaX / 2 ** zoom, y: y - deltaY / 2 ** zoom, zoom },
      viewport,
    );
  };

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(({ changeX, changeY }) => camera.set(computePannedCamera(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      // After a pinch the velocity is that of one spreading finger, not of the map.
      if (!isCompleted || hasPinched.get()) return;
      glideTo(computePannedCamera(velocityX * FLING_DURATION_SEC, velocityY * FLING_DURATION_SEC));
    });
  const pinch = Gesture.Pinch()
    .onStart(() => hasPinched.set(true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(
        zoomCamera(camera.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, viewport),
      ),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => glideTo(zoomCamera(camera.get(), 1, { x, y }, viewport)));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
    flyTo(position, selectZoom = (zoom) => zoom) {
      const { x, zoom } = camera.get();
      const target = createFocusedCamera(position, selectZoom(zoom), viewport);
      glideTo({ ...target, x: wrapWorldX(target.x, x) });
    },
    zoomBy(zoomChange) {
      const focus = { x: viewport.width / 2, y: viewport.height * FOCUS_HEIGHT_SHARE };
      glideTo(zoomCamera(camera.get(), zoomChange, focus, viewport));
    },
  };
}

/** The camera, which lives on the UI thread, and the frame that React should draw for it. */
export function useMapCamera(
  start: GroundPosition,
  viewport: MapSize,
): { camera: SharedValue<MapCamera>; frame: MapRegion; controls: MapControls } {
  const [initialCamera] = useState(() => createFocusedCamera(start, DEFAULT_ZOOM, viewport));
  const camera = useSharedValue(initialCamera);
  const hasPinched = useSharedValue(false);
  const [frame, setFrame] = useState(() => computeFrame(initialCamera, viewport));

  useAnimatedReaction(
    () => computeFrame(camera.get(), viewport),
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous)) scheduleOnRN(setFrame, next);
    },
    [viewport],
  );

  const controls = useMemo(
    () => createControls(camera, hasPinched, viewport),
    [camera, hasPinched, viewport],
  );
  return { camera, frame, controls };
}
