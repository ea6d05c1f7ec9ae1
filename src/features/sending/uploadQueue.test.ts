import { randomUUID } from 'node:crypto';

import { createSharingPhone } from '../../../test/sharingPhone';
import { ApiError } from '../../api/apiError';
import { DAY_MS } from '../../astronomy/units';
import {
  deleteDelivery,
  getDeliveryState,
  listPendingWithdrawals,
  queueDelivery,
} from '../../storage/deliveryRepository';
import { deletePerson, savePerson } from '../../storage/personRepository';
import { sharedSkies } from '../../storage/schema/sharedSkies';
import { findMoment } from '../../storage/sharedMomentRepository';
import { findSharedSky } from '../../storage/sharedSkyRepository';

import { createUploadQueue } from './uploadQueue';

let phone;
let queue;
let sky;
let stopQueue;

beforeEach(async () => {
  phone = await createSharingPhone();
  queue = createUploadQueue(phone);
  sky = await phone.addSkyDraft();
});

afterEach(() => {
  stopQueue?.();
  jest.useRealTimers();
});

async function sendRecord(reference, mode = 'ok') {
  phone.skyApi.mode = mode;
  await queueDelivery(phone.storage, reference, randomUUID());
  await queue.upload(reference);
  phone.skyApi.mode = 'ok';
}

const readSky = () => findSharedSky(phone.storage, sky.id);

function waitUntilSent() {
  return new Promise((resolve) => {
    phone.storage.subscribe([sharedSkies], async () => {
      if ((await readSky()).deliveryState === 'sent') resolve();
    });
  });
}

test('stores the link of a sent sky', async () => {
  await sendRecord(sky);
  const [{ link }] = phone.skyApi.skies.values();
  expect(await readSky()).toMatchObject({
    deliveryState: 'sent',
    link: link.link,
    sharedAtMs: null,
  });
});

test('acceptance check 9: a sky sent offline is pending, and reconnecting sends it', async () => {
  phone.connectivity.setOnline(false);
  stopQueue = queue.start();
  await sendRecord(sky);
  expect((await readSky()).deliveryState).toBe('pending');

  const sent = waitUntilSent();
  phone.connectivity.setOnline(true);
  await sent;
  expect(phone.skyApi.skies.size).toBe(1);
});

test('makes no request when nothing is pending', async () => {
  await queue.flush();
  expect(phone.skyApi.requestCount).toBe(0);
});

test.each([
  [408, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
  [503, 'pending'],
  [400, 'failed'],
  [413, 'failed'],
])('status %i leaves the sky %s', async (status, expectedState) => {
  phone.skyApi.createSky = () => Promise.reject(new ApiError('code', 'message', status));
  await sendRecord(sky);
  expect((await readSky()).deliveryState).toBe(expectedState);
});

test('a reply that is not ours leaves the sky pending', async () => {
  phone.skyApi.createSky = () => Promise.reject(new TypeError('Unexpected HTML'));
  await sendRecord(sky);
  expect((await readSky()).deliveryState).toBe('pending');
});

test('a retry after a lost reply makes no second link', async () => {
  await sendRecord(sky, 'slow');
  await queue.flush();
  expect([(await readSky()).deliveryState, phone.skyApi.skies.size]).toEqual(['sent', 1]);
});

test('the next launch finishes an upload that was killed in flight', async () => {
  await queueDelivery(phone.storage, sky, randomUUID());
  await new Promise((resolve) => {
    const createSky = (...parameters) =>
      phone.skyApi
        .createSky(...parameters)
        .then(resolve)
        .then(() => new Promise(() => {}));
    void createUploadQueue({ ...phone, skyApi: { createSky } }).upload(sky);
  });

  const sent = waitUntilSent();
  stopQueue = queue.start();
  await sent;
  expect(phone.skyApi.skies.size).toBe(1);
});

test('retries by itself while the server stays unreachable', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  stopQueue = queue.start();
  await queue.flush();
  await sendRecord(sky, 'offline');
  await jest.advanceTimersByTimeAsync(15_000);
  expect((await readSky()).deliveryState).toBe('sent');
});

test('concurrent triggers share one request', async () => {
  await queueDelivery(phone.storage, sky, randomUUID());
  await Promise.all([queue.upload(sky), queue.flush(), queue.upload(sky)]);
  expect(phone.skyApi.requestCount).toBe(1);
});

test('a flush does not repeat a failed sky', async () => {
  await sendRecord(sky, 'refuse');
  await queue.flush();
  expect(phone.skyApi.requestCount).toBe(1);
});

test('a missing poster fails its sky', async () => {
  await phone.files.documents.deleteFile(phone.poster.imagePath);
  await sendRecord(sky);
  expect(await readSky()).toMatchObject({ deliveryState: 'failed', failureCode: 'poster_missing' });
});

test('a failed sky does not block the records after it', async () => {
  const moment = await phone.addMomentDraft();
  await phone.files.documents.deleteFile(phone.poster.imagePath);
  await queueDelivery(phone.storage, sky, randomUUID());
  await queueDelivery(phone.storage, moment, randomUUID());
  await queue.flush();
  expect((await findMoment(phone.storage, moment.id)).deliveryState).toBe('sent');
});

test('retries by itself when a full disk could not store the link', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  stopQueue = queue.start();
  await queue.flush();
  await queueDelivery(phone.storage, sky, randomUUID());
  jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await queue.upload(sky).catch(() => undefined);

  await jest.advanceTimersByTimeAsync(15_000);
  expect((await readSky()).deliveryState).toBe('sent');
});

test('an expired sky that is sent again unchanged gets a new link', async () => {
  await sendRecord(sky);
  phone.clock.timeMs += 30 * DAY_MS;
  await sendRecord(await phone.addSkyDraft({ id: sky.id }));
  expect(getDeliveryState(await readSky(), phone.clock.timeMs)).toBe('sent');
});

test('a sent sky reads expired after 30 days', async () => {
  await sendRecord(sky);
  expect(getDeliveryState(await readSky(), phone.clock.timeMs + 30 * DAY_MS)).toBe('expired');
});

test('renaming a person does not change the retry of their moment', async () => {
  const moment = await phone.addMomentDraft();
  await sendRecord(moment, 'slow');
  await savePerson(phone.storage, { ...phone.person, label: 'Inês Silva' });
  await queue.flush();
  expect((await findMoment(phone.storage, moment.id)).deliveryState).toBe('sent');
});

describe('withdrawal', () => {
  test('erases a link whose reply was lost', async () => {
    await sendRecord(sky, 'slow');
    await deleteDelivery(phone.storage, sky);
    await queue.flush();
    expect(phone.skyApi.skies.size).toBe(0);
  });

  test('stays queued until the server confirms it', async () => {
    await sendRecord(sky);
    await deleteDelivery(phone.storage, sky);
    phone.skyApi.mode = 'offline';
    await queue.flush();
    expect(await listPendingWithdrawals(phone.storage)).toHaveLength(1);

    phone.skyApi.mode = 'ok';
    await queue.flush();
    expect(await listPendingWithdrawals(phone.storage)).toEqual([]);
  });

  test('is not requested for a draft that never left the phone', async () => {
    await deleteDelivery(phone.storage, sky);
    await queue.flush();
    expect(phone.skyApi.requestCount).toBe(0);
  });

  test('replaces the earlier link when a sky is edited and sent again', async () => {
    await sendRecord(sky, 'slow');
    await phone.addSkyDraft({ id: sky.id, message: 'Changed' });
    await sendRecord(sky);
    await queue.flush();
    expect([...phone.skyApi.skies.values()].map(({ payload }) => payload.message)).toEqual([
      'Changed',
    ]);
  });

  test('covers the moments of a deleted person', async () => {
    await sendRecord(await phone.addMomentDraft());
    await deletePerson(phone.storage, phone.person.id);
    await queue.flush();
    expect(phone.skyApi.moments.size).toBe(0);
  });
});
