import { quat } from 'gl-matrix';

export type SensorPlatform = 'ios' | 'android';

/** DeviceMotion's rotation: intrinsic z-x-y angles in radians, against magnetic north. */
export interface DeviceAttitude {
  alpha: number;
  beta: number;
  gamma: number;
  /** Counter-clockwise from the device's natural orientation, which is landscape on many tablets. */
  screenRotationRad?: number;
}

/** With all angles zero the top edge points west on iOS and north on Android. */
const YAW_OFFSET_RAD: Record<SensorPlatform, number> = { ios: Math.PI / 2, android: 0 };

/** Writes the rotation from the screen's axes to magnetic East-North-Up. */
export function writeAttitudeOrientation(
  out: quat,
  { alpha, beta, gamma, screenRotationRad = 0 }: DeviceAttitude,
  platform: SensorPlatform,
): quat {
  quat.identity(out);
  quat.rotateZ(out, out, alpha + YAW_OFFSET_RAD[platform]);
  quat.rotateX(out, out, beta);
  quat.rotateY(out, out, gamma);
  return quat.rotateZ(out, out, -screenRotationRad);
}
