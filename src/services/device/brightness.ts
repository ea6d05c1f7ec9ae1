import {
  BrightnessMode,
  getBrightnessAsync,
  getSystemBrightnessModeAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '../brightness';

export function createDeviceBrightness(): Brightness {
  return {
    async getLevel() {
      // In automatic mode the library reports a bias setting, typically 0.5 even on a dim screen.
      const mode = await getSystemBrightnessModeAsync();
      return mode === BrightnessMode.AUTOMATIC ? null : getBrightnessAsync();
    },
    setLevel: setBrightnessAsync,
    // Android overrides the level of this window only; iOS changes the system's.
    restoreLevel: (previousLevel) =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousLevel),
  };
}
