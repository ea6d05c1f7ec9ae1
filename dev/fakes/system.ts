import { version } from '../../package.json';
import type { System } from '../../src/services/system';
import { readQueryParameter, usePreviewState } from '../previewState';

export function createFakeSystem(): System {
  return {
    appVersion: version,
    storeUrl: 'https://starthread.example',
    getLanguageTag: () => readQueryParameter('language') ?? navigator.language,
    getTimeZone: () => readQueryParameter('timeZone'),
    createUuid: () => crypto.randomUUID(),
    // Stands for a user who grants the permissions in the system settings.
    openSettings: async () => usePreviewState.setState({ location: 'granted', camera: 'granted' }),
    keepScreenAwake: () => () => undefined,
    hideSplashScreen: () => undefined,
  };
}
