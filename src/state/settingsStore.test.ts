import { openMemoryStorage } from '../../test/memoryDatabase';

import {
  DEFAULT_SETTINGS,
  loadSettings,
  persistSettings,
  updateSettings,
  useSettings,
} from './settingsStore';

test('starts with live data off', async () => {
  await loadSettings(await openMemoryStorage());
  expect(useSettings.getState().liveOn).toBe(false);
});

test('loads a changed setting after a restart', async () => {
  const storage = await openMemoryStorage();
  const stopPersisting = persistSettings(storage, jest.fn());
  updateSettings({ nightVision: true });
  stopPersisting();
  useSettings.setState(DEFAULT_SETTINGS);

  await loadSettings(storage);

  expect(useSettings.getState().nightVision).toBe(true);
});

test('reports a setting that could not be written', async () => {
  const storage = await openMemoryStorage();
  jest.spyOn(storage, 'write').mockRejectedValue(new Error('disk full'));

  const writeError = new Promise((resolve) => {
    const stopPersisting = persistSettings(storage, resolve);
    updateSettings({ units: 'imperial' });
    stopPersisting();
  });

  await expect(writeError).resolves.toEqual(new Error('disk full'));
});
