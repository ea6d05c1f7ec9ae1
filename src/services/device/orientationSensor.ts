import { noop } from 'es-toolkit';
import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { vec3 } from 'gl-matrix';
import { AppState, Platform } from 'react-native';

import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import type { OrientationSensor } from '../orientationSensor';

const MAGNETOMETER_INTERVAL_MS = 200;

/**
 * Once DeviceMotion has had a listener, Android restarts five sensors at their fastest rate on
 * each return to the app, even if no listener is left. Removing a last listener stops them.
 */
function stopUnobservedSensors(): void {
  DeviceMotion.addListener(noop).remove();
}

// Orientation needs no permission. DeviceMotion's permission calls concern the pedometer.
export function createDeviceOrientationSensor(): OrientationSensor {
  const isIos = Platform.OS === 'ios';
  // On iOS the calibrated module reports whether device motion exists, not the compass.
  const compass = isIos ? MagnetometerUncalibrated : Magnetometer;
  if (!isIos) {
    AppState.addEventListener('change', (state) => state === 'active' && stopUnobservedSensors());
  }

  return {
    platform: isIos ? 'ios' : 'android',
    subscribe(listener) {
      const subscriptions: { remove(): void }[] = [];
      let isSubscribed = true;
      let screenRotationRad = 0;

      void compass.isAvailableAsync().then((hasCompass) => {
        if (!hasCompass || !isSubscribed) return;
        // Android's strict interval comparison skips display frames at 16 ms.
        DeviceMotion.setUpdateInterval(isIos ? 16 : 10);
        Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
        subscriptions.push(
          DeviceMotion.addListener(({ rotation, orientation }) => {
            // Android's first events can lack the rotation, despite its type.
            if (!rotation) return;
            // On iOS `orientation` is how the phone is held, while the screen stays in portrait.
            if (!isIos) screenRotationRad = orientation * RADIANS_PER_DEGREE;
            listener.onAttitude({ ...rotation, screenRotationRad }, rotation.timestamp * 1000);
          }),
          Magnetometer.addListener(({ x, y, z, timestamp }) => {
            const field = vec3.rotateZ([0, 0, 0], [x, y, z], [0, 0, 0], screenRotationRad);
            listener.onMagneticField(field, timestamp * 1000);
          }),
        );
      });

      return () => {
        isSubscribed = false;
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
