import { delay } from 'es-toolkit';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { vec3 } from 'gl-matrix';
import { Platform } from 'react-native';

import { writeAttitudeOrientation } from '../../orientation/deviceAttitude';
import { createOrientation } from '../../orientation/viewOrientation';

import { createDeviceOrientationSensor } from './orientationSensor';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return {
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
  };
});

/** The rear camera faces north, and the device's right edge is up. */
const TOP_EDGE_LEFT = {
  android: { alpha: Math.PI / 2, beta: 0, gamma: -Math.PI / 2, timestamp: 1 },
  ios: { alpha: 0, beta: 0, gamma: -Math.PI / 2, timestamp: 1 },
};
/** In that pose's device axes: 40 µT down and 25 µT north. */
const FIELD = { x: -40, y: 0, z: -25, timestamp: 1 };

/** Resolves to the screen's upward axis and the magnetic field, both in East-North-Up. */
async function measurePose(platform, orientation) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = { onAttitude: jest.fn(), onMagneticField: jest.fn() };
  createDeviceOrientationSensor().subscribe(listener);
  await delay(0);
  DeviceMotion.addListener.mock.lastCall[0]({ rotation: TOP_EDGE_LEFT[platform], orientation });
  Magnetometer.addListener.mock.lastCall[0](FIELD);

  const [attitude] = listener.onAttitude.mock.lastCall;
  const rotation = writeAttitudeOrientation(createOrientation(), attitude, platform);
  const rotateToWorld = (vector) => vec3.transformQuat([], vector, rotation);
  return {
    screenUp: rotateToWorld([0, 1, 0]),
    field: rotateToWorld(listener.onMagneticField.mock.lastCall[0]),
  };
}

const matchVector = (vector) => vector.map((component) => expect.closeTo(component));

test('a rotated Android screen is upright', async () => {
  expect((await measurePose('android', 90)).screenUp).toEqual(matchVector([0, 0, 1]));
});

test('the magnetic field points north and down under a rotated Android screen', async () => {
  expect((await measurePose('android', 90)).field).toEqual(matchVector([0, 25, -40]));
});

test('the screen of an iPhone on its side rolls with it', async () => {
  expect((await measurePose('ios', -90)).screenUp).toEqual(matchVector([-1, 0, 0]));
});
