import { openMemoryStorage } from '../../test/memoryDatabase';
import { ISTANBUL, TROMSO } from '../../test/observers';
import {
  createPlanesRequest,
  KP_REQUEST,
  NOVA_REQUEST,
  SATELLITES_REQUEST,
} from '../api/liveRequests';
import { DAY_MS, MINUTE_MS } from '../astronomy/units';
import { liveCache } from '../storage/schema/liveCache';

import { getLiveGuard } from './liveGuard';
import { updateSettings } from './settingsStore';

const OBSERVED_AT = '2027-01-15T18:00:00.000Z';
const REPLY = { observedAt: OBSERVED_AT, isStale: false, credit: 'Test', data: { intervals: [] } };

const clock = { timeMs: 0, getTimeMs: () => clock.timeMs };
let storage;
let fetchLive;
let guard;

/** Another guard on the same database, as after a restart. */
const restartGuard = (overrides = {}) =>
  getLiveGuard({ ...storage, ...overrides }, { skyApi: { fetchLive }, clock });
const listCacheKeys = async () =>
  (await storage.read((queries) => queries.select().from(liveCache))).map(({ key }) => key);

/** Starts a load, and resolves once its request is open. */
function startHeldLoad() {
  return new Promise((resolveStart) => {
    fetchLive.mockImplementationOnce(
      (_request, signal) => new Promise((sendReply) => resolveStart({ load, signal, sendReply })),
    );
    const load = guard.load(KP_REQUEST);
  });
}

beforeEach(async () => {
  clock.timeMs = Date.parse('2027-01-15T19:00:00Z');
  storage = await openMemoryStorage();
  fetchLive = jest.fn(async () => REPLY);
  guard = getLiveGuard(storage, { skyApi: { fetchLive }, clock });
  updateSettings({ liveOn: true });
});

test.each(['load', 'retry'])('%s makes no request while live is off', async (method) => {
  updateSettings({ liveOn: false });

  expect(await guard[method](KP_REQUEST)).toEqual({ status: 'off' });
  expect(fetchLive).not.toHaveBeenCalled();
});

test('returns the data with its time and credit', async () => {
  expect(await guard.load(KP_REQUEST)).toEqual({
    status: 'fresh',
    data: REPLY.data,
    observedAtMs: Date.parse(OBSERVED_AT),
    credit: 'Test',
  });
});

test('concurrent loads share one request', async () => {
  await Promise.all([guard.load(KP_REQUEST), guard.load(KP_REQUEST)]);

  expect(fetchLive).toHaveBeenCalledTimes(1);
});

test.each([
  [15 * MINUTE_MS - 1, 1],
  [15 * MINUTE_MS, 2],
  [-MINUTE_MS, 2],
])(
  'after a restart %d ms later, Kp has been requested %d times',
  async (elapsedMs, expectedCount) => {
    await guard.load(KP_REQUEST);
    clock.timeMs += elapsedMs;

    await restartGuard().load(KP_REQUEST);

    expect(fetchLive).toHaveBeenCalledTimes(expectedCount);
  },
);

test('returns the cached data as stale when a refresh fails', async () => {
  await guard.load(KP_REQUEST);
  clock.timeMs += DAY_MS;
  fetchLive.mockRejectedValue(new Error('offline'));

  expect(await restartGuard().load(KP_REQUEST)).toMatchObject({
    status: 'stale',
    data: REPLY.data,
  });
});

test('is unavailable when the request fails and nothing is cached', async () => {
  fetchLive.mockRejectedValue(new Error('offline'));

  expect(await guard.load(KP_REQUEST)).toEqual({ status: 'unavailable' });
});

test("the relay's stale copy is stale, and is requested again before the TTL", async () => {
  fetchLive.mockResolvedValue({ ...REPLY, isStale: true });
  expect((await guard.load(SATELLITES_REQUEST)).status).toBe('stale');
  clock.timeMs += 5 * MINUTE_MS;

  await guard.load(SATELLITES_REQUEST);

  expect(fetchLive).toHaveBeenCalledTimes(2);
});

test.each([
  ['load', 29_999, 'unavailable'],
  ['load', 30_000, 'fresh'],
  ['retry', 0, 'fresh'],
])('%s %d ms after a failure is %s', async (method, elapsedMs, expected) => {
  fetchLive.mockRejectedValueOnce(new Error('offline'));
  await guard.load(KP_REQUEST);
  clock.timeMs += elapsedMs;

  expect((await guard[method](KP_REQUEST)).status).toBe(expected);
});

test('switching live off aborts an open request', async () => {
  const { signal } = await startHeldLoad();

  updateSettings({ liveOn: false });

  expect(signal.aborted).toBe(true);
});

test('discards a reply that arrives after live was switched off', async () => {
  const { load, sendReply } = await startHeldLoad();
  updateSettings({ liveOn: false });

  sendReply(REPLY);

  expect(await load).toEqual({ status: 'off' });
  expect([guard.entries.getState(), await listCacheKeys()]).toEqual([{}, []]);
});

test('makes no request if live is switched off while the cache is being read', async () => {
  const load = guard.load(KP_REQUEST);
  updateSettings({ liveOn: false });

  await load;

  expect(fetchLive).not.toHaveBeenCalled();
});

test('switching live off erases the cache', async () => {
  await guard.load(createPlanesRequest(ISTANBUL));

  updateSettings({ liveOn: false });

  expect(await listCacheKeys()).toEqual([]);
});

test('the cache holds only the latest position', async () => {
  await guard.load(createPlanesRequest(ISTANBUL));

  await guard.load(createPlanesRequest(TROMSO));

  expect(await listCacheKeys()).toEqual(['/live/planes?lat=69.7&lon=19.0']);
});

test('deletes a row a week after its TTL', async () => {
  await guard.load(KP_REQUEST);
  clock.timeMs += 8 * DAY_MS;

  await guard.load(NOVA_REQUEST);

  expect(await listCacheKeys()).toEqual([NOVA_REQUEST.path]);
});

test('replaces a cached payload that no longer fits the schema', async () => {
  const row = { key: KP_REQUEST.path, payload: { kp: 3 }, fetchedAtMs: clock.timeMs, ttlSec: 900 };
  await storage.write((queries) => queries.insert(liveCache).values(row));

  expect((await guard.load(KP_REQUEST)).data).toEqual(REPLY.data);
});

test('still returns the data when the cache cannot be written', async () => {
  const failingGuard = restartGuard({ write: () => Promise.reject(new Error('disk full')) });

  expect((await failingGuard.load(KP_REQUEST)).status).toBe('fresh');
});
