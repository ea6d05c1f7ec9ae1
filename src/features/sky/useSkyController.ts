import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useLanguage } from '../../i18n';
import { computeGeomagneticField } from '../../orientation/geomagneticField';
import { createOrientationTracker } from '../../orientation/orientationTracker';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { useSkyStore } from '../../state/skyStore';

import { createSkyController, type SkyController } from './skyController';
import { useTextScale } from './useTextScale';

const NO_LIVE_OBJECTS = { movingObjects: [], planetHostIds: [] };

/** Creates the controller and keeps its scene in step with the stores. */
export function useSkyController(isVisible: boolean, isOverCamera: boolean): SkyController {
  const { clock, orientationSensor } = useServices();
  const site = useSite();
  const language = useLanguage();
  const textScale = useTextScale();
  const isMotionReduced = useReducedMotion();
  const isNightVision = useSettings((settings) => settings.nightVision);
  const showsInvisibleLayer = useSettings((settings) => settings.invisibleLayer);

  const [controller] = useState(() => {
    const field = computeGeomagneticField(site, clock.getTimeMs());
    const tracker = createOrientationTracker(orientationSensor.platform, field);
    return createSkyController({ clock, tracker, observer: site, isMotionReduced });
  });

  useEffect(() => {
    controller.tracker.setGeomagneticField(computeGeomagneticField(site, clock.getTimeMs()));
  }, [controller, site, clock]);

  useEffect(() => {
    controller.updateScene({
      language,
      textScale,
      isNightVision,
      showsInvisibleLayer,
      isOverCamera,
    });
  }, [controller, language, textScale, isNightVision, showsInvisibleLayer, isOverCamera]);

  useEffect(() => {
    function copyObjectsToScene(): void {
      const { timeTravel, centeredObjectId, selectedObjectId, guideTargetId } =
        useSkyStore.getState();
      const { movingObjects, planetHostIds } = timeTravel
        ? NO_LIVE_OBJECTS
        : useLiveObjectsStore.getState();
      controller.updateScene({
        observer: timeTravel?.site ?? site,
        // The renderer clears the sky behind the ring’s name, which a sheet or the guide hides.
        centeredObjectId:
          selectedObjectId === null && guideTargetId === null ? centeredObjectId : null,
        selectedObjectId,
        guideTargetId,
        movingObjects,
        planetHostIds,
      });
    }
    copyObjectsToScene();
    const unsubscribers = [useSkyStore, useLiveObjectsStore].map((store) =>
      store.subscribe(copyObjectsToScene),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [controller, site]);

  useEffect(() => {
    controller.setFixedTime(useSkyStore.getState().timeTravel?.timeMs ?? null);
    return useSkyStore.subscribe(({ timeTravel }, previous) => {
      if (timeTravel !== previous.timeTravel) controller.setFixedTime(timeTravel?.timeMs ?? null);
    });
  }, [controller]);

  useEffect(() => {
    controller.setIsRunning(isVisible);
    return () => controller.setIsRunning(false);
  }, [controller, isVisible]);

  return controller;
}
