import fc from 'fast-check';

import * as requests from '../../src/api/liveRequests';
import { createReplySchema } from '../../src/api/liveSchemas';
import { HOUR_MS } from '../../src/astronomy/units';
import { ISTANBUL } from '../../test/observers';
import { setUpRelayTests } from '../../test/server/relayTestServer';

const {
  clock,
  logLines,
  createServer,
  getTemporaryDatabase,
  getUpstream,
  getUpstreamUrls,
  requestLive,
  setReply,
} = setUpRelayTests();

async function listEntryKeys() {
  const { rows } = await getTemporaryDatabase().database.$client.query(
    'select key from relay_entries',
  );
  return rows.map(({ key }) => key);
}

test.each([
  requests.createWeatherRequest(ISTANBUL),
  requests.createPlanesRequest(ISTANBUL),
  requests.createPlanesRequest({ latitudeDeg: -90, longitudeDeg: 180 }),
  requests.createFlightRequest('1a2b3c'),
  requests.createRouteRequest('THY7QX'),
  requests.SATELLITES_REQUEST,
  requests.KP_REQUEST,
  requests.DEEP_SPACE_NETWORK_REQUEST,
  requests.SUN_REQUEST,
  requests.NOVA_REQUEST,
  requests.PLANET_HOSTS_REQUEST,
])("$path answers in the phone's schema", async ({ path, schema }) => {
  const response = await createServer().inject(path);

  expect(createReplySchema(schema).parse(response.json()).isStale).toBe(false);
});

test('serves the Sun picture as a JPEG', async () => {
  const response = await createServer().inject('/live/sun/image');

  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(response.rawPayload.subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
});

test.each([
  'weather?lat=41.011&lon=28.98',
  'weather?lat=41.01',
  'weather?lat=4e1&lon=28.98',
  'weather?lat=90.01&lon=0',
  'weather?lat=41.01&lon=28.98&elevation=40',
  'planes?lat=41.0&lon=28.98',
  'planes?lat=41,0&lon=29.0',
  'flights/4bb1c',
  'flights/..%2Fall',
  'routes/thy%20',
])('refuses %s without asking a source', async (path) => {
  expect((await requestLive(path)).statusCode).toBe(400);
  expect(getUpstreamUrls()).toEqual([]);
});

test('no query sends a source a position with more than two decimals', async () => {
  const coordinates = fc.oneof(
    fc.integer({ min: -99_999, max: 99_999 }).map((value) => String(value / 1000)),
    fc.string({ unit: fc.constantFrom(...'0123456789.-e, ') }),
  );
  const latitudes = fc.sample(coordinates, { seed: 1, numRuns: 100 });

  await Promise.all(latitudes.map((latitude) => requestLive(`weather?lat=${latitude}&lon=29`)));

  const sentLatitudes = getUpstreamUrls().map((url) => /lat=([^&]*)/.exec(url)[1]);
  expect(sentLatitudes.join(' ')).toMatch(/^(-?\d{1,2}(\.\d\d?)?( |$))+$/);
});

test('answers 503 when a source fails and nothing is stored', async () => {
  const response = await requestLive('kp');

  expect([response.statusCode, response.json().code]).toEqual([503, 'source_unavailable']);
});

test('names the app and the operator to the source', async () => {
  await requestLive('kp');

  expect(getUpstream().requests[0].headers['user-agent']).toMatch(
    /^Starthread\/[\d.]+ \(operator@example\.com\)$/,
  );
});

test('logs no position when a fetch fails', async () => {
  setReply('/weatherapi', { body: 'No forecast for 41.01' });

  await requestLive('weather?lat=41.01&lon=28.98');

  expect(logLines.join()).toContain('upstream fetch failed');
  expect(logLines.join()).not.toMatch(/41\.01|28\.98/);
});

test('deletes only the entries keyed by a position within three hours', async () => {
  const server = createServer();
  for (const path of [
    'weather?lat=41.01&lon=28.98',
    'planes?lat=41.0&lon=29.0',
    'flights/1a2b3c',
    'kp',
  ]) {
    await server.inject(`/live/${path}`);
  }
  clock.timeMs += 2.75 * HOUR_MS;

  await createServer().ready();

  expect(await listEntryKeys()).toEqual(['kp']);
});
