import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '../brightness';

export function createDeviceBrightness(): Brightness {
  return {
    getLevel: getBrightnessAsync,
    setLevel: setBrightnessAsync,
    // Android overrides the level of this window only; iOS changes the system's.
    restoreLevel: (previousLevel) =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousLevel),
  };
}
