import { openMemoryStorage } from '../../test/memoryDatabase';

import { readSettings, writeSettings } from './settingsRepository';

test('a new database has no stored settings', async () => {
  expect(await readSettings(await openMemoryStorage())).toEqual({});
});

test('a patch changes only the settings that it names', async () => {
  const storage = await openMemoryStorage();
  await writeSettings(storage, { language: 'tr', sounds: true });
  await writeSettings(storage, { language: null });
  expect(await readSettings(storage)).toEqual({ language: null, sounds: true });
});

test('an invalid stored value is omitted and the valid ones are kept', async () => {
  const storage = await openMemoryStorage();
  await writeSettings(storage, { units: 'furlongs', liveOn: true });
  expect(await readSettings(storage)).toEqual({ liveOn: true });
});
