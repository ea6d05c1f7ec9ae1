import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { computeSkyFrame } from '../../astronomy/frames';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useLanguage } from '../../i18n';
import { computeGeomagneticField } from '../../orientation/geomagneticField';
import { createOrientationTracker } from '../../orientation/orientationTracker';
import { startOrientationTracking } from '../../state/orientationTracking';
import { useServices } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';

import { createGalaxyController, type GalaxyController } from './galaxyController';

/** Creates the controller for the user's sky at this moment, and feeds it from the sensors. */
export function useGalaxyController(): { controller: GalaxyController; hasSensors: boolean } {
  const { clock, orientationSensor } = useServices();
  const site = useSite();
  const language = useLanguage();
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const [hasSensors, setHasSensors] = useState(false);

  const [controller] = useState(() => {
    const timeMs = clock.getTimeMs();
    const field = computeGeomagneticField(site, timeMs);
    const tracker = createOrientationTracker(orientationSensor.platform, field);
    return createGalaxyController(
      tracker,
      computeSkyFrame(timeMs, site).j2000ToEnu,
      isMotionReduced,
    );
  });

  useEffect(() => controller.loop.updateScene({ language }), [controller, language]);

  useEffect(() => {
    if (!isVisible) return undefined;
    return startOrientationTracking(orientationSensor, controller.tracker, {
      onOrientation: controller.handleSensorSample,
      onAvailabilityChange(isAvailable) {
        setHasSensors(isAvailable);
        if (!isAvailable) controller.setIsFollowingSensors(false);
      },
    });
  }, [controller, orientationSensor, isVisible]);

  return { controller, hasSensors };
}
