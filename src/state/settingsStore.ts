import { create } from 'zustand';

import { readSettings, type Settings, writeSettings } from '../storage/settingsRepository';
import type { Storage } from '../storage/storage';

export const DEFAULT_SETTINGS: Settings = {
  liveOn: false,
  language: null,
  nightVision: false,
  sounds: false,
  speak: false,
  units: 'metric',
  skyDarkness: null,
  invisibleLayer: false,
  planesLayer: true,
  satellitesLayer: true,
  planetHostsLayer: true,
  manualTownId: null,
  lastSite: null,
  lastWidgetUpdate: null,
};

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Takes effect at once; `persistSettings` stores it. */
export function updateSettings(patch: Partial<Settings>): void {
  useSettings.setState(patch);
}

export async function loadSettings(storage: Storage): Promise<void> {
  useSettings.setState({ ...DEFAULT_SETTINGS, ...(await readSettings(storage)) });
}

/** Writes each later change to `storage`. Returns the unsubscriber. */
export function persistSettings(storage: Storage, onWriteError: () => void): () => void {
  return useSettings.subscribe((settings, previousSettings) => {
    const changedEntries = Object.entries(settings).filter(
      ([key, value]) => value !== previousSettings[key as keyof Settings],
    );
    writeSettings(storage, Object.fromEntries(changedEntries)).catch(onWriteError);
  });
}
