import { HOUR_MS, MINUTE_MS } from '../../../src/astronomy/units';
import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { clock, getUpstream, getUpstreamUrls, readLive, requestLive, setReply } = setUpRelayTests();
const PATH = 'weather?lat=41.01&lon=-8.50';
const LAST_MODIFIED = 'Fri, 15 Jan 2027 18:20:00 GMT';
const FORECAST = {
  properties: {
    meta: { updated_at: '2027-01-15T18:20:00Z' },
    timeseries: [
      {
        time: '2027-01-15T19:00:00Z',
        data: { instant: { details: { cloud_area_fraction: 25 } }, next_1_hours: {} },
      },
      { time: '2027-01-15T20:00:00Z', data: { instant: { details: { air_temperature: 3 } } } },
    ],
  },
};

test.each([200, 203])('converts the percentages of a %d reply to fractions', async (status) => {
  setReply('compact?lat=41.01&lon=-8.5', { status, body: FORECAST });

  expect(await readLive(PATH)).toEqual({
    observedAt: '2027-01-15T18:20:00.000Z',
    isStale: false,
    credit: 'MET Norway, CC BY 4.0',
    data: { samples: [{ timeMs: Date.parse('2027-01-15T19:00:00Z'), cloudFraction: 0.25 }] },
  });
});

test('does not ask again before Expires', async () => {
  setReply('compact', {
    body: FORECAST,
    headers: { Expires: new Date(clock.timeMs + HOUR_MS).toUTCString() },
  });
  await requestLive(PATH);
  clock.timeMs += 59 * MINUTE_MS;

  await requestLive(PATH);

  expect(getUpstreamUrls()).toHaveLength(1);
});

test('renews the stored forecast with a conditional request', async () => {
  setReply('compact', { body: FORECAST, headers: { 'Last-Modified': LAST_MODIFIED } });
  const first = await readLive(PATH);
  clock.timeMs += HOUR_MS;
  setReply('compact', { status: 304 });

  expect(await readLive(PATH)).toEqual(first);
  expect(getUpstream().requests.map(({ headers }) => headers['if-modified-since'])).toEqual([
    undefined,
    LAST_MODIFIED,
  ]);
});

test.each([
  ['an HTML page', { body: '<html>Bad request</html>' }],
  ['an empty body', { body: '' }],
  ['an empty series', { body: { properties: { ...FORECAST.properties, timeseries: [] } } }],
  ['status 422', { status: 422 }],
  ['status 503', { status: 503 }],
])('keeps the stored forecast after %s', async (_name, reply) => {
  setReply('compact', { body: FORECAST });
  const first = await readLive(PATH);
  clock.timeMs += HOUR_MS;
  setReply('compact', reply);

  expect(await readLive(PATH)).toEqual({ ...first, isStale: true });
});

test.each([
  ['403', { status: 403 }, 60],
  ['429', { status: 429 }, 1],
  ['429 with Retry-After in seconds', { status: 429, headers: { 'Retry-After': '600' } }, 10],
  [
    '503 with Retry-After as a date',
    { status: 503, headers: { 'Retry-After': 'Fri, 15 Jan 2027 19:20:00 GMT' } },
    20,
  ],
])('backs off for all positions after %s', async (_name, reply, backOffMinutes) => {
  setReply('compact', reply);
  await requestLive(PATH);

  clock.timeMs += backOffMinutes * MINUTE_MS - 1;
  await requestLive('weather?lat=1&lon=1');
  clock.timeMs += 1;
  await requestLive('weather?lat=2&lon=2');

  expect(getUpstreamUrls().map((url) => url.split('?')[1])).toEqual([
    'lat=41.01&lon=-8.5',
    'lat=2&lon=2',
  ]);
});
