import { i18n } from '../i18n';
import type { DatabaseConnection } from '../services/database';
import type { Services } from '../services/services';
import { openStorage, type Storage } from '../storage/storage';
import { resolveLanguage } from '../text/language';

import { loadSettings, useSettings } from './settingsStore';

type LaunchServices = Pick<Services, 'database' | 'system'>;

const storageByDatabase = new WeakMap<DatabaseConnection, Promise<Storage>>();

async function openStorageAndSettings({ database, system }: LaunchServices): Promise<Storage> {
  function applyLanguage(): void {
    const language = useSettings.getState().language ?? resolveLanguage(system.getLanguageTag());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  applyLanguage();
  const storage = await openStorage(database);
  useSettings.subscribe(applyLanguage);
  await loadSettings(storage);
  return storage;
}

/**
 * Opens the storage and applies the stored settings, once. The app and its background work share
 * the result, because two write queues on one connection would roll each other back.
 */
export function loadStoredState(services: LaunchServices): Promise<Storage> {
  const { database } = services;
  const storage =
    storageByDatabase.get(database) ??
    openStorageAndSettings(services).catch((error: unknown) => {
      storageByDatabase.delete(database);
      throw error;
    });
  storageByDatabase.set(database, storage);
  return storage;
}
