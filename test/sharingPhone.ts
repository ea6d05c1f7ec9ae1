import { randomUUID } from 'node:crypto';

import { getTown } from '../src/catalog/towns';
import type { Connectivity } from '../src/services/connectivity';
import { DRAFT_DELIVERY } from '../src/storage/deliveryRepository';
import { savePerson } from '../src/storage/personRepository';
import { people } from '../src/storage/schema/people';
import { posters } from '../src/storage/schema/posters';
import type { SharedMoment } from '../src/storage/schema/sharedMoments';
import { addMoment } from '../src/storage/sharedMomentRepository';
import { saveSkyDraft } from '../src/storage/sharedSkyRepository';

import { createFakeSkyApi } from './fakeSkyApi';
import { openMemoryStorage } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { createSampleRow } from './sampleRecords';
import { TOWN_IDS } from './sharingSamples';

function createSwitchableConnectivity() {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity: Connectivity = {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  function setOnline(value: boolean) {
    isOnline = value;
    listeners.forEach((listener) => listener(value));
  }
  return { ...connectivity, setOnline };
}

/** The storage and services that sending needs, with one poster and one person stored. */
export async function createSharingPhone() {
  const storage = await openMemoryStorage();
  const files = createMemoryFiles();
  const clock = { timeMs: Date.parse('2027-01-15T19:00:00Z'), getTimeMs: () => clock.timeMs };
  const poster = { ...createSampleRow(posters), savedNightId: null, userName: 'Elif' };
  const lisbon = getTown(TOWN_IDS.lisbon)!;
  const person = {
    ...createSampleRow(people),
    label: 'Inês',
    townId: lisbon.id,
    townName: lisbon.name,
    timeZone: lisbon.timeZone,
  };
  await storage.write((queries) => queries.insert(posters).values(poster));
  await files.documents.writeFile(poster.imagePath, 'poster');
  await savePerson(storage, person);

  async function addSkyDraft({ id = randomUUID() as string, message = 'Hello' } = {}) {
    await saveSkyDraft(storage, {
      id,
      posterId: poster.id,
      recipientLabel: 'Deniz',
      recipientTownId: null,
      message,
      createdAtMs: clock.timeMs,
    });
    return { kind: 'sky', id } as const;
  }

  async function addMomentDraft(fields: Partial<SharedMoment> = {}) {
    const id = randomUUID();
    await addMoment(storage, {
      ...DRAFT_DELIVERY,
      id,
      personId: person.id,
      personLabel: person.label,
      personTownId: person.townId,
      townId: TOWN_IDS.istanbul,
      startsAtMs: Date.parse('2027-01-15T20:00:00Z'),
      objectId: 'moon',
      senderName: 'Elif',
      language: 'en',
      isReceived: false,
      createdAtMs: clock.timeMs,
      ...fields,
    });
    return { kind: 'moment', id } as const;
  }

  return {
    storage,
    files,
    clock,
    connectivity: createSwitchableConnectivity(),
    skyApi: createFakeSkyApi(clock.getTimeMs),
    system: { createUuid: randomUUID },
    poster,
    person,
    addSkyDraft,
    addMomentDraft,
  };
}
