import { quat, vec3 } from 'gl-matrix';

import { toDirection } from '../../src/astronomy/directions';
import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';
import {
  type DeviceAttitude,
  writeAttitudeOrientation,
} from '../../src/orientation/deviceAttitude';
import { computeGeomagneticField } from '../../src/orientation/geomagneticField';
import { createOrientation } from '../../src/orientation/viewOrientation';
import type { OrientationSensor } from '../../src/services/orientationSensor';
import { useSiteStore } from '../../src/state/siteStore';
import { usePreviewState } from '../previewState';

const ATTITUDE_INTERVAL_MS = 1000 / 60;
const MAGNETOMETER_INTERVAL_MS = 200;

/** An upright Android phone that points where the preview state says, against magnetic north. */
export function createFakeOrientationSensor(): OrientationSensor {
  return {
    platform: 'android',
    subscribe(listener) {
      const { clockOffsetMs, latitudeDeg, longitudeDeg } = usePreviewState.getState();
      // The simulated phone stands wherever the app's site is, which may be a chosen town.
      const position = useSiteStore.getState().site ?? { latitudeDeg, longitudeDeg, elevationM: 0 };
      const field = computeGeomagneticField(position, Date.now() + clockOffsetMs);

      function readAttitude(): DeviceAttitude {
        const { azimuthDeg, altitudeDeg, panRateDegPerSec } = usePreviewState.getState();
        const trueAzimuthDeg = azimuthDeg + (panRateDegPerSec * performance.now()) / 1000;
        const yaw = (field.declinationDeg - trueAzimuthDeg) * RADIANS_PER_DEGREE;
        const pitch = (90 + altitudeDeg) * RADIANS_PER_DEGREE;
        // The platform keeps beta within ±90°, and turns the other two angles over instead.
        return altitudeDeg > 0
          ? { alpha: yaw + Math.PI, beta: Math.PI - pitch, gamma: Math.PI }
          : { alpha: yaw, beta: pitch, gamma: 0 };
      }

      function readMagneticField(): vec3 {
        const isDisturbed = usePreviewState.getState().sensors === 'disturbed';
        const direction = toDirection({ azimuthDeg: 0, altitudeDeg: -field.inclinationDeg });
        const orientation = writeAttitudeOrientation(
          createOrientation(),
          readAttitude(),
          'android',
        );
        vec3.transformQuat(direction, direction, quat.conjugate(orientation, orientation));
        return vec3.scale(direction, direction, field.intensityMicrotesla * (isDisturbed ? 2 : 1));
      }

      const emitEvery = (intervalMs: number, emit: (timestampMs: number) => void) =>
        setInterval(() => {
          if (usePreviewState.getState().sensors !== 'absent') emit(performance.now());
        }, intervalMs);
      const timers = [
        emitEvery(ATTITUDE_INTERVAL_MS, (timestampMs) =>
          listener.onAttitude(readAttitude(), timestampMs),
        ),
        emitEvery(MAGNETOMETER_INTERVAL_MS, (timestampMs) =>
          listener.onMagneticField(readMagneticField(), timestampMs),
        ),
      ];
      return () => timers.forEach(clearInterval);
    },
  };
}
