import { openMemoryStorage } from '../../test/memoryDatabase';

import {
  addSighting,
  deleteSighting,
  findFirstSighting,
  listSightedObjects,
  listSightingNights,
  listSightings,
  listSightingYears,
  updateSighting,
} from './sightingRepository';

async function storeSightings(entries) {
  const storage = await openMemoryStorage();
  for (const [objectId, time] of entries) {
    await addSighting(storage, {
      id: `${objectId}-${time}`,
      objectId,
      timeMs: Date.parse(time),
      photonsPerSecond: null,
      townName: 'Auckland',
      timeZone: 'Pacific/Auckland',
    });
  }
  return storage;
}

test('sightings on both sides of local midnight belong to one night', async () => {
  const storage = await storeSightings([
    ['mars', '2026-12-31T23:00+13:00'],
    ['moon', '2027-01-01T02:00+13:00'],
  ]);
  expect(await listSightingNights(storage, 2026)).toEqual([
    {
      nightDate: '2026-12-31',
      firstTimeMs: Date.parse('2026-12-31T10:00Z'),
      lastTimeMs: Date.parse('2026-12-31T13:00Z'),
    },
  ]);
});

test('an object found twice in a night counts that night once', async () => {
  const storage = await storeSightings([
    ['mars', '2027-03-01T21:00+13:00'],
    ['mars', '2027-03-01T23:00+13:00'],
    ['mars', '2027-03-02T21:00+13:00'],
  ]);
  expect(await listSightedObjects(storage, 2027)).toMatchObject([
    { objectId: 'mars', nightCount: 2 },
  ]);
});

test('the first sighting of a year ignores earlier years', async () => {
  const storage = await storeSightings([
    ['mars', '2026-03-01T21:00+13:00'],
    ['mars', '2027-03-09T21:00+13:00'],
    ['mars', '2027-03-02T21:00+13:00'],
  ]);
  expect(await findFirstSighting(storage, 2027, 'mars')).toMatchObject({ nightDate: '2027-03-02' });
});

test('deleting the only sighting of a night removes it from the summaries', async () => {
  const storage = await storeSightings([['mars', '2027-03-01T21:00+13:00']]);
  await deleteSighting(storage, 'mars-2027-03-01T21:00+13:00');
  expect([
    await listSightingNights(storage, 2027),
    await listSightedObjects(storage, 2027),
  ]).toEqual([[], []]);
});

test('a sighting moved to another year leaves the summary of its old year', async () => {
  const storage = await storeSightings([['mars', '2027-03-01T21:00+13:00']]);
  const [sighting] = await listSightings(storage, 2027, 1);
  const timeMs = Date.parse('2026-03-01T21:00+13:00');
  await updateSighting(storage, sighting, { timeMs, townName: 'Auckland' });
  expect(await listSightingYears(storage)).toEqual([2026]);
});
