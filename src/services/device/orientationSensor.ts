import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import type { OrientationSensor } from '../orientationSensor';

const MAGNETOMETER_INTERVAL_MS = 200;

// Orientation needs no permission. DeviceMotion's permission calls concern the pedometer.
export function createDeviceOrientationSensor(): OrientationSensor {
  const isIos = Platform.OS === 'ios';
  // On iOS the calibrated module reports whether device motion exists, not the compass.
  const compass = isIos ? MagnetometerUncalibrated : Magnetometer;

  return {
    platform: isIos ? 'ios' : 'android',
    subscribe(listener) {
      const subscriptions: { remove(): void }[] = [];
      let isSubscribed = true;

      void compass.isAvailableAsync().then((hasCompass) => {
        if (!hasCompass || !isSubscribed) return;
        // Android's strict interval comparison skips display frames at 16 ms.
        DeviceMotion.setUpdateInterval(isIos ? 16 : 10);
        Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
        subscriptions.push(
          DeviceMotion.addListener(({ rotation }) => {
            // Android's first events can lack the rotation, despite its type.
            if (rotation) listener.onAttitude(rotation, rotation.timestamp * 1000);
          }),
          Magnetometer.addListener(({ x, y, z, timestamp }) =>
            listener.onMagneticField([x, y, z], timestamp * 1000),
          ),
        );
      });

      return () => {
        isSubscribed = false;
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
