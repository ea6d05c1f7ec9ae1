import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { z } from 'zod';

import type { System } from '../system';

const buildConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ backendUrl: z.string(), storeUrl: z.string().optional() }),
});

/** The values that app.config.ts took from the environment at build time. */
export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  return buildConfigSchema.parse(Constants.expoConfig);
}

export function createDeviceSystem(): System {
  const { version, extra } = readBuildConfig();
  return {
    appVersion: version,
    storeUrl: extra.storeUrl ?? null,
    getLanguageTag: () => getLocales()[0].languageTag,
    getTimeZone: () => getCalendars()[0].timeZone,
    createUuid: randomUUID,
    openSettings: () => Linking.openSettings(),
    keepScreenAwake() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
