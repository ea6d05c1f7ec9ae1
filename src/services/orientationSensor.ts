import type { ReadonlyVec3 } from 'gl-matrix';

import type { DeviceAttitude, SensorPlatform } from '../orientation/deviceAttitude';

export interface OrientationListener {
  /** `timestampMs` is on a monotonic clock. */
  onAttitude(attitude: DeviceAttitude, timestampMs: number): void;
  /** The calibrated magnetic field in the screen's axes, in microtesla. */
  onMagneticField(field: ReadonlyVec3, timestampMs: number): void;
}

export interface OrientationSensor {
  platform: SensorPlatform;
  /** Returns the unsubscriber. A phone without a compass never calls the listener. */
  subscribe(listener: OrientationListener): () => void;
}
