import type { OrientationSensor } from '../../src/services/orientationSensor';

export function createFakeOrientationSensor(): OrientationSensor {
  return { platform: 'android', subscribe: () => () => undefined };
}
