import { quat } from 'gl-matrix';

export type SensorPlatform = 'ios' | 'android';

/** DeviceMotion's rotation: intrinsic z-x-y angles in radians, against magnetic north. */
export interface DeviceAttitude {
  alpha: number;
  beta: number;
  gamma: number;
}

/** With all angles zero the top edge points west on iOS and north on Android. */
const YAW_OFFSET_RAD: Record<SensorPlatform, number> = { ios: Math.PI / 2, android: 0 };

/** Writes the rotation from device axes to magnetic East-North-Up. */
export function writeAttitudeOrientation(
  out: quat,
  { alpha, beta, gamma }: DeviceAttitude,
  platform: SensorPlatform,
): quat {
  quat.identity(out);
  quat.rotateZ(out, out, alpha + YAW_OFFSET_RAD[platform]);
  quat.rotateX(out, out, beta);
  return quat.rotateY(out, out, gamma);
}
