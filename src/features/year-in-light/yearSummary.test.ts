import { openMemoryStorage } from '../../../test/memoryDatabase';
import { createSampleRow } from '../../../test/sampleRecords';
import { HOUR_MS } from '../../astronomy/units';
import { meteorSessions } from '../../storage/schema/meteorSessions';
import { meteors } from '../../storage/schema/meteors';
import { addSighting } from '../../storage/sightingRepository';

import { describeLightAge, describeYear } from './describeYear';
import { readLatestYear, readYearSummary } from './yearSummary';

async function storeSightings(entries) {
  const storage = await openMemoryStorage();
  for (const [objectId, time] of entries) {
    await addSighting(storage, {
      id: objectId + time,
      objectId,
      timeMs: Date.parse(`${time}+03:00`),
      photonsPerSecond: null,
      townName: 'Kaş',
      timeZone: 'Europe/Istanbul',
    });
  }
  return storage;
}

const readSummary = async (entries) => readYearSummary(await storeSightings(entries), 2026);

test('a year with no records has the first-day text', async () => {
  const summary = await readSummary([]);
  expect(summary).toMatchObject({ nights: [], objectCount: 0, favorite: null, farthest: null });
  expect(describeYear(summary, 'en')).toMatch(/^Each night you/);
});

test('records of other years are not counted', async () => {
  const summary = await readSummary([
    ['mars', '2024-05-01T22:00'],
    ['moon', '2026-05-01T22:00'],
  ]);
  expect(summary).toMatchObject({ objectCount: 1, nights: [{ nightDate: '2026-05-01' }] });
});

test('the years that a wrong clock recorded are listed, and none between them', async () => {
  const { recordedYears } = await readSummary([
    ['mars', '1970-01-02T22:00'],
    ['moon', '2099-05-01T22:00'],
  ]);
  expect(recordedYears).toEqual([1970, 2099]);
});

test.each([
  [2025, 2025],
  [2026, 2026],
  [2027, 2026],
])('with a sighting in 2026, the latest year as of %d is %d', async (currentYear, expected) => {
  const storage = await storeSightings([['moon', '2026-05-01T22:00']]);
  expect(await readLatestYear(storage, currentYear)).toMatchObject({ year: expected });
});

test('a meteor session and a sighting on one night make one night', async () => {
  const storage = await storeSightings([['saturn', '2026-08-12T22:00']]);
  const startedAtMs = Date.parse('2026-08-13T00:00+03:00');
  await storage.write(async (queries) => {
    await queries.insert(meteorSessions).values({
      ...createSampleRow(meteorSessions),
      startedAtMs,
      endedAtMs: startedAtMs + HOUR_MS,
    });
    await queries
      .insert(meteors)
      .values(['a', 'b'].map((id) => ({ ...createSampleRow(meteors), id })));
  });
  expect(await readYearSummary(storage, 2026)).toMatchObject({
    meteorCount: 2,
    nights: [{ nightDate: '2026-08-12', durationMs: 3 * HOUR_MS }],
  });
});

test('a meteor session that ends before its start has no negative duration', async () => {
  const storage = await openMemoryStorage();
  const startedAtMs = Date.parse('2026-08-12T22:00+03:00');
  await storage.write((queries) =>
    queries.insert(meteorSessions).values({
      ...createSampleRow(meteorSessions),
      startedAtMs,
      endedAtMs: startedAtMs - HOUR_MS,
    }),
  );
  expect(await readYearSummary(storage, 2026)).toMatchObject({ nights: [{ durationMs: 0 }] });
});

test('the favourite is the object found on the most nights, not the most times', async () => {
  const { favorite } = await readSummary([
    ['mars', '2026-05-01T21:00'],
    ['mars', '2026-05-01T22:00'],
    ['mars', '2026-05-01T23:00'],
    ['saturn', '2026-05-02T22:00'],
    ['saturn', '2026-05-03T22:00'],
  ]);
  expect(favorite).toMatchObject({ object: { id: 'saturn' }, nightCount: 2 });
});

test('the oldest light ignores targets that no eye can see', async () => {
  const { farthest } = await readSummary([
    ['sagittarius-a-star', '2026-08-01T22:00'],
    ['satellite-25544', '2026-08-01T22:05'],
    ['hip-91262', '2026-08-01T22:10'],
    ['saturn', '2026-08-01T22:20'],
  ]);
  expect(describeLightAge(farthest.distance, 'en')).toBe('25 years');
});

test('with only planets found, the oldest light is given in hours and minutes', async () => {
  const { farthest } = await readSummary([
    ['moon', '2026-10-04T22:00'],
    ['saturn', '2026-10-04T22:20'],
  ]);
  expect(describeLightAge(farthest.distance, 'en')).toBe('1 h 10 min');
});

test('the description names the busiest month and the longest night', async () => {
  const summary = await readSummary([
    ['moon', '2026-03-01T22:00'],
    ['moon', '2026-08-02T22:00'],
    ['moon', '2026-08-12T22:00'],
    ['saturn', '2026-08-13T01:00'],
  ]);
  expect(describeYear(summary, 'en')).toBe(
    'August was yours. Your longest night was 12\u00A0August: 3\u00A0h from first look to last.',
  );
});
