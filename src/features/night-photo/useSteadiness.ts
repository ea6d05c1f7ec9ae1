import type { quat } from 'gl-matrix';
import { useEffect, useState } from 'react';

import { writeAttitudeOrientation } from '../../orientation/deviceAttitude';
import { createOrientation } from '../../orientation/viewOrientation';
import { useServices } from '../../state/servicesContext';

import { classifySteadiness, type Steadiness } from './steadiness';

const WINDOW_MS = 800;

/** Reads the sensor directly, because the sky's orientation filter exists to hide a tremor. */
export function useSteadiness(isEnabled: boolean): Steadiness {
  const { orientationSensor } = useServices();
  const [steadiness, setSteadiness] = useState<Steadiness>('unknown');

  useEffect(() => {
    if (!isEnabled) return undefined;
    const orientations: quat[] = [];
    const unsubscribe = orientationSensor.subscribe({
      onAttitude(attitude) {
        orientations.push(
          writeAttitudeOrientation(createOrientation(), attitude, orientationSensor.platform),
        );
      },
      onMagneticField: () => undefined,
    });
    const timer = setInterval(() => {
      setSteadiness(classifySteadiness(orientations));
      // The last sample also starts the next window, so that no movement falls between two.
      orientations.splice(0, orientations.length - 1);
    }, WINDOW_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [orientationSensor, isEnabled]);

  return steadiness;
}
