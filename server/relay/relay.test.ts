import { setUpTestServers } from '../../test/server/testServer';

import { Relay } from './relay';
import { UpstreamError } from './upstreamClient';

const { clock, getTemporaryDatabase } = setUpTestServers();
const POLICY = {
  service: 'test',
  ttlMs: 60_000,
  timeoutMs: 5000,
  spacingMs: 1,
  queueLimit: 100,
  retryDelayMs: 10_000,
};
const relays = [];
const log = { warn: jest.fn(), error: jest.fn() };

afterEach(() => Promise.all(relays.splice(0).map((relay) => relay.close())));

function createRelay(maxWaitMs = 30_000) {
  const relay = new Relay({ database: getTemporaryDatabase().database, clock, log, maxWaitMs });
  relays.push(relay);
  return relay;
}

const createSnapshot = (data) => ({ observedAtMs: clock.timeMs, credit: 'Test', data });

function createQuery(policy = {}) {
  const fetchSnapshot = jest.fn(async () => createSnapshot('first'));
  const client = { policy: { ...POLICY, ...policy }, fetchSnapshot };
  return { query: { key: 'key', client, parameter: null }, fetchSnapshot };
}

const waitForAbort = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

test('serves a stored reply until it expires', async () => {
  const { query, fetchSnapshot } = createQuery();
  await createRelay().read(query);
  clock.timeMs += POLICY.ttlMs - 1;

  expect(await createRelay().read(query)).toMatchObject({ data: 'first', isStale: false });
  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test('fetches again once the reply has expired', async () => {
  const { query, fetchSnapshot } = createQuery();
  await createRelay().read(query);
  clock.timeMs += POLICY.ttlMs;
  fetchSnapshot.mockResolvedValue(createSnapshot('second'));

  expect(await createRelay().read(query)).toMatchObject({ data: 'second', isStale: false });
});

test('merges concurrent requests on several instances into one fetch', async () => {
  const { query, fetchSnapshot } = createQuery();
  const instances = [createRelay(), createRelay(), createRelay()];

  const results = await Promise.all(
    instances.flatMap((relay) => [relay.read(query), relay.read(query)]),
  );

  expect(results.map((result) => result.data)).toEqual(Array(6).fill('first'));
  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test('serves the last valid reply as stale when the source fails', async () => {
  const { query, fetchSnapshot } = createQuery();
  await createRelay().read(query);
  clock.timeMs += POLICY.ttlMs;
  fetchSnapshot.mockRejectedValue(new UpstreamError('status 500'));

  expect(await createRelay().read(query)).toMatchObject({ data: 'first', isStale: true });
});

test('serves the last valid reply as stale when the source is slow', async () => {
  const { query, fetchSnapshot } = createQuery();
  await createRelay().read(query);
  clock.timeMs += POLICY.ttlMs;
  fetchSnapshot.mockImplementation(waitForAbort);

  expect(await createRelay(50).read(query)).toMatchObject({ data: 'first', isStale: true });
});

test('stores a reply that arrives after its request was answered', async () => {
  const { query, fetchSnapshot } = createQuery();
  let resolveFetch;
  fetchSnapshot.mockReturnValue(new Promise((resolve) => (resolveFetch = resolve)));
  expect(await createRelay(50).read(query)).toBeNull();

  resolveFetch(createSnapshot('late'));

  expect(await createRelay().read(query)).toMatchObject({ data: 'late' });
});

test('aborts a fetch at the timeout', async () => {
  const { query, fetchSnapshot } = createQuery({ timeoutMs: 50 });
  fetchSnapshot.mockImplementation(waitForAbort);

  expect(await createRelay().read(query)).toBeNull();
  expect(log.warn).toHaveBeenLastCalledWith(
    expect.objectContaining({ reason: 'TimeoutError' }),
    expect.anything(),
  );
});

test.each([
  [POLICY.retryDelayMs - 1, 1],
  [POLICY.retryDelayMs, 2],
])(
  '%d ms after a failure, the source has been asked %d times',
  async (elapsedMs, expectedCount) => {
    const { query, fetchSnapshot } = createQuery();
    fetchSnapshot.mockRejectedValue(new UpstreamError('status 500'));
    await createRelay().read(query);
    clock.timeMs += elapsedMs;

    await createRelay().read(query);

    expect(fetchSnapshot).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a back-off holds for every key of the service', async () => {
  const { query, fetchSnapshot } = createQuery();
  fetchSnapshot.mockRejectedValue(new UpstreamError('status 429', 60_000));
  await createRelay().read(query);

  await createRelay().read({ ...query, key: 'other' });

  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test('a back-off cancels the fetches that are already queued', async () => {
  const { query, fetchSnapshot } = createQuery({ spacingMs: 2000 });
  fetchSnapshot.mockRejectedValue(new UpstreamError('status 429', 60_000));

  await Promise.all(['a', 'b'].map((key) => createRelay().read({ ...query, key })));

  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test('spaces the fetches of one service across instances', async () => {
  const { query } = createQuery({ spacingMs: 300 });
  const startMs = performance.now();

  await Promise.all(['a', 'b', 'c'].map((key) => createRelay().read({ ...query, key })));

  expect(performance.now() - startMs).toBeGreaterThanOrEqual(600);
});

test('refuses the fetches that exceed the queue limit', async () => {
  const { query, fetchSnapshot } = createQuery({ spacingMs: 10, queueLimit: 2 });
  const relay = createRelay();

  const results = await Promise.all([...'abcdefgh'].map((key) => relay.read({ ...query, key })));

  expect(fetchSnapshot).toHaveBeenCalledTimes(3);
  expect(results.filter((result) => result === null)).toHaveLength(5);
});

test('takes over the entry of an instance that stopped responding', async () => {
  const { query, fetchSnapshot } = createQuery();
  fetchSnapshot.mockImplementationOnce(waitForAbort);
  await createRelay(300).read(query);
  clock.timeMs += 60_000;

  expect(await createRelay().read(query)).toMatchObject({ data: 'first' });
});
