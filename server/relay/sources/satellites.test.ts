import { DAY_MS, HOUR_MS } from '../../../src/astronomy/units';
import { setUpRelayTests } from '../../../test/server/relayTestServer';

const {
  clock,
  createInstance,
  getTemporaryDatabase,
  getUpstreamUrls,
  logLines,
  readLive,
  requestLive,
  setReply,
} = setUpRelayTests();

const createRow = (NORAD_CAT_ID, EPOCH = '2027-01-15T02:00:00.500000') => ({
  OBJECT_NAME: 'TEST',
  OBJECT_ID: '2001-001A',
  NORAD_CAT_ID,
  EPOCH,
  MEAN_MOTION: 15.5,
  ECCENTRICITY: 0.001,
  INCLINATION: 51,
  RA_OF_ASC_NODE: 10,
  ARG_OF_PERICENTER: 20,
  MEAN_ANOMALY: 30,
  BSTAR: 0.0001,
});

beforeEach(() => {
  setReply('GROUP=stations&FORMAT=JSON', { body: [createRow(25544), createRow(49044)] });
  setReply('GROUP=visual&FORMAT=JSON', {
    body: [createRow(25544, '2027-01-14T00:00:00'), createRow(100123)],
  });
});

function replaceReplies(reply) {
  setReply('GROUP=stations&FORMAT=JSON', reply);
  setReply('GROUP=visual&FORMAT=JSON', reply);
}

test('lists each satellite once, without station modules and with six-digit ids', async () => {
  const { satellites } = (await readLive('satellites')).data;

  expect(satellites.map(({ noradId }) => noradId)).toEqual([25544, 100123]);
});

test('keeps the newer elements and reads their epoch as UTC', async () => {
  const [station] = (await readLive('satellites')).data.satellites;

  expect(station.epochMs).toBe(Date.parse('2027-01-15T02:00:00.500Z'));
});

test('serves one group as stale when the other is missing', async () => {
  setReply('GROUP=visual&FORMAT=JSON', { body: 'No GP data found' });

  expect(await readLive('satellites')).toMatchObject({
    isStale: true,
    data: { satellites: [{ noradId: 25544 }] },
  });
});

test('does not download again after a restart', async () => {
  await requestLive('satellites');
  clock.timeMs += 11 * HOUR_MS;

  await createInstance().inject('/live/satellites');

  expect(getUpstreamUrls()).toHaveLength(2);
});

test.each([200, 403])('treats "not updated" with status %d as a confirmation', async (status) => {
  const first = await readLive('satellites');
  clock.timeMs += DAY_MS;
  replaceReplies({ status, body: 'GP data has not updated since your last download.' });

  expect(await readLive('satellites')).toEqual(first);
});

test.each([
  ['status 403', { status: 403, body: 'Forbidden' }],
  ['status 500', { status: 500 }],
  ['an invalid query', { body: 'Invalid query: GROUP' }],
])('stops and tells the operator after %s', async (_name, reply) => {
  replaceReplies(reply);
  await requestLive('satellites');
  const requestCount = getUpstreamUrls().length;
  clock.timeMs += 30 * DAY_MS;

  await requestLive('satellites');

  expect(getUpstreamUrls()).toHaveLength(requestCount);
  expect(logLines.join()).toContain('suspended until an operator resumes it');
});

test('asks again two hours after "no data", even with status 404', async () => {
  replaceReplies({ status: 404, body: 'No GP data found' });
  await requestLive('satellites');
  clock.timeMs += 2 * HOUR_MS;

  await requestLive('satellites');

  expect(getUpstreamUrls()).toHaveLength(4);
});

test('resumes once the operator deletes the queue', async () => {
  replaceReplies({ status: 403 });
  await requestLive('satellites');
  replaceReplies({ body: [createRow(25544)] });
  clock.timeMs += 2 * HOUR_MS;

  await getTemporaryDatabase().database.$client.query(
    "delete from relay_queues where service = 'satellites'",
  );

  expect((await requestLive('satellites')).statusCode).toBe(200);
});
