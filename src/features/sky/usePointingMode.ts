import { useEffect } from 'react';

import { startOrientationTracking } from '../../state/orientationTracking';
import { useServices } from '../../state/servicesContext';
import { useSkyStore } from '../../state/skyStore';

import type { SkyController } from './skyController';
import { closePanel, useSkyViewStore } from './skyViewStore';

/** Hands the view back to the sensors, if the phone has them. */
export function followSensors(): void {
  if (useSkyViewStore.getState().sensorStatus === 'unavailable') return;
  useSkyStore.setState({ isFollowingSensors: true });
}

/** Decides what points the view: the sensors, the user's finger or the selected object. */
export function usePointingMode(
  controller: SkyController,
  isVisible: boolean,
  isOverCamera: boolean,
): void {
  const { orientationSensor } = useServices();
  const hasSensors = useSkyViewStore((view) => view.sensorStatus === 'available');
  const isFollowingSensors = useSkyStore((sky) => sky.isFollowingSensors);
  const selectedObjectId = useSkyStore((sky) => sky.selectedObjectId);
  const viewCommand = useSkyStore((sky) => sky.viewCommand);
  // The phone is lowered to read the sheet, so the view stays on its object meanwhile.
  const heldObjectId = isOverCamera ? null : selectedObjectId;

  useEffect(() => {
    if (!isVisible) return undefined;
    return startOrientationTracking(orientationSensor, controller.tracker, {
      onOrientation: controller.handleSensorSample,
      onAvailabilityChange: applySensorAvailability,
      onCompassDisturbanceChange: (isCompassDisturbed) =>
        useSkyViewStore.setState({ isCompassDisturbed }),
    });
  }, [controller, orientationSensor, isVisible]);

  useEffect(() => controller.holdObject(heldObjectId), [controller, heldObjectId]);

  // The view may have been dragged while night vision suspended the camera.
  useEffect(() => {
    if (isOverCamera) followSensors();
  }, [isOverCamera]);

  useEffect(() => {
    if (isFollowingSensors && hasSensors && heldObjectId === null) {
      controller.holdObject(null);
      controller.pointing.followSensors();
    } else if (controller.pointing.isFollowingSensors()) {
      controller.pointing.hold();
    }
    controller.requestFrame();
  }, [controller, isFollowingSensors, hasSensors, heldObjectId]);

  useEffect(() => {
    if (viewCommand?.kind === 'lookAt') {
      closePanel();
      useSkyViewStore.setState({ isCameraOn: false });
      useSkyStore.setState({ viewCommand: null, isFollowingSensors: false });
      controller.holdObject(viewCommand.objectId);
      controller.setZoom(viewCommand.zoom, 'eased');
    } else if (viewCommand?.kind === 'alignOn') {
      useSkyViewStore.setState({ aligningObjectId: viewCommand.objectId });
      useSkyStore.setState({
        viewCommand: null,
        selectedObjectId: null,
        guideTargetId: null,
        timeTravel: null,
      });
      followSensors();
    }
  }, [controller, viewCommand]);

  useEffect(
    () =>
      useSkyStore.subscribe((sky, previous) => {
        const didReturnToNow = sky.timeTravel === null && previous.timeTravel !== null;
        const didStartGuidance =
          sky.guideTargetId !== null && sky.guideTargetId !== previous.guideTargetId;
        if (didStartGuidance) closePanel();
        if (!didReturnToNow && !didStartGuidance) return;
        followSensors();
        if (sky.selectedObjectId !== null) return;
        controller.holdObject(null);
        controller.setZoom(1, 'eased');
      }),
    [controller],
  );
}

function applySensorAvailability(isAvailable: boolean): void {
  const wasUnavailable = useSkyViewStore.getState().sensorStatus === 'unavailable';
  if (isAvailable) {
    useSkyViewStore.setState({ sensorStatus: 'available' });
    if (wasUnavailable) followSensors();
  } else {
    useSkyViewStore.setState({
      sensorStatus: 'unavailable',
      isCameraOn: false,
      aligningObjectId: null,
    });
    useSkyStore.setState({ isFollowingSensors: false });
  }
}
