import { DAY_MS, MINUTE_MS } from '../src/astronomy/units';
import { writeBackup } from '../src/storage/backup/writeBackup';
import { getNightDate } from '../src/storage/nightDate';
import { andromedaMessages } from '../src/storage/schema/andromedaMessages';
import { savedNights, type SavedNight } from '../src/storage/schema/savedNights';
import { sightings, type Sighting } from '../src/storage/schema/sightings';

import { openMemoryStorage } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { createSampleRow } from './sampleRecords';

/** An instant at which every sample record lies in the past of the current year. */
export const SAMPLE_NOW = '2026-12-28T19:00:00Z';

const NIGHTS = [
  { title: 'Deniz was born', occasion: 'birth', timeMs: Date.parse('1990-08-29T18:40Z') },
  { title: 'Our wedding', occasion: 'wedding', timeMs: Date.parse('2018-06-09T20:00Z') },
  { title: 'For Dede', occasion: 'goodbye', timeMs: Date.parse('2023-02-25T18:00Z') },
] as const;
const OBJECT_IDS = [
  'saturn',
  'moon',
  'dso-M31',
  'jupiter',
  'hip-91262',
  'saturn',
  'dso-M45',
  'constellation-Ori',
  'hip-32349',
];
const FIRST_EVENING_MS = Date.parse('2026-01-01T18:00Z');

function createNight(index: number): SavedNight {
  const night = NIGHTS[index % NIGHTS.length]!;
  return {
    ...createSampleRow(savedNights),
    ...night,
    id: `night-${index}`,
    timeMs: night.timeMs - Math.floor(index / NIGHTS.length) * 17 * DAY_MS,
    createdAtMs: FIRST_EVENING_MS - index,
  };
}

/** Sightings come three to a night, scattered over 2026 by the golden ratio. */
function createSighting(index: number): Sighting {
  const dayIndex = Math.floor(360 * ((Math.floor(index / 3) * 0.618034) % 1) ** 0.8);
  const timeMs = FIRST_EVENING_MS + dayIndex * DAY_MS + ((index * index * 37) % 211) * MINUTE_MS;
  const timeZone = 'Europe/Istanbul';
  return {
    id: `sighting-${index}`,
    objectId: OBJECT_IDS[index % OBJECT_IDS.length]!,
    timeMs,
    photonsPerSecond: 1000,
    townName: 'Kaş',
    timeZone,
    nightDate: getNightDate(timeMs, timeZone),
  };
}

/** The content of a backup file with one Andromeda message and the given counts of records. */
export async function createSampleBackup(nightCount: number, sightingCount: number) {
  const storage = await openMemoryStorage();
  await storage.write(async (queries) => {
    await queries.insert(andromedaMessages).values({
      id: 'message',
      text: 'We were here, together.',
      sentAtMs: Date.parse('2026-08-17T20:00Z'),
    });
    for (let index = 0; index < nightCount; index++)
      await queries.insert(savedNights).values(createNight(index));
    for (let index = 0; index < sightingCount; index++)
      await queries.insert(sightings).values(createSighting(index));
  });
  const files = createMemoryFiles();
  await writeBackup(storage, files, 'backup.txt');
  return Buffer.from(await files.cache.readBytes('backup.txt'));
}
