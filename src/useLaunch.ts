import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { waitUntilActive } from './services/appState';
import type { Services } from './services/services';
import { loadStoredState } from './state/storedState';
import { NewerDatabaseError } from './storage/migrate';
import type { Storage } from './storage/storage';
import { fontFiles } from './theme/fonts';

type Launch =
  | { status: 'loading' }
  | { status: 'ready'; storage: Storage }
  | { status: 'failed'; isDatabaseNewer: boolean; retry: () => void };

/** Loads the fonts, the database and the settings behind the splash screen. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    async function start(): Promise<void> {
      // iOS mounts the app for a background task too. The screens would then ask for a position
      // and create a GL context, for which the system terminates a background app.
      await waitUntilActive(services.appState);
      try {
        const [storage] = await Promise.all([loadStoredState(services), loadFonts(fontFiles)]);
        setLaunch({ status: 'ready', storage });
      } catch (error) {
        const isDatabaseNewer = error instanceof NewerDatabaseError;
        setLaunch({ status: 'failed', isDatabaseNewer, retry: () => void start() });
      }
    }
    void start();
  }, [services]);

  const isLoading = launch.status === 'loading';
  useEffect(() => {
    if (!isLoading) services.system.hideSplashScreen();
  }, [isLoading, services]);

  return launch;
}
