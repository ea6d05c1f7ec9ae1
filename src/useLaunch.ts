import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { i18n } from './i18n';
import type { Services } from './services/services';
import { loadSettings, useSettings } from './state/settingsStore';
import { NewerDatabaseError } from './storage/migrate';
import { openStorage, type Storage } from './storage/storage';
import { resolveLanguage } from './text/language';
import { fontFiles } from './theme/fonts';

type Launch =
  | { status: 'loading' }
  | { status: 'ready'; storage: Storage }
  | { status: 'failed'; isDatabaseNewer: boolean; retry: () => void };

/** Loads the fonts, the database and the settings behind the splash screen. */
export function useLaunch({ database, system }: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    function applyLanguage(): void {
      const language = useSettings.getState().language ?? resolveLanguage(system.getLanguageTag());
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    return useSettings.subscribe(applyLanguage);
  }, [system]);

  useEffect(() => {
    async function start(): Promise<void> {
      try {
        const [storage] = await Promise.all([openStorage(database), loadFonts(fontFiles)]);
        await loadSettings(storage);
        setLaunch({ status: 'ready', storage });
      } catch (error) {
        const isDatabaseNewer = error instanceof NewerDatabaseError;
        setLaunch({ status: 'failed', isDatabaseNewer, retry: () => void start() });
      }
    }
    void start();
  }, [database]);

  const isLoading = launch.status === 'loading';
  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [isLoading, system]);

  return launch;
}
