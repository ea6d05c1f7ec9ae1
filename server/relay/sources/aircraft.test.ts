import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { clock, getUpstreamUrls, readLive, requestLive, setReply } = setUpRelayTests();
const PATH = 'planes?lat=41.2&lon=28.7';
const AIRLINER = {
  hex: '4bb1c7',
  type: 'adsb_icao',
  flight: 'THY7QX  ',
  t: 'A21N',
  alt_baro: 30000,
  alt_geom: 31000,
  gs: 450,
  track: 300,
  baro_rate: -600,
  lat: 41.3,
  lon: 28.4,
  seen_pos: 2.5,
};

async function readAircraft(...rows) {
  setReply('/v2/point/41/29/110', { body: { now: clock.timeMs, ac: rows } });
  return (await readLive(PATH)).data.aircraft;
}

test('converts a report to metric units and the time of its position', async () => {
  expect(await readAircraft(AIRLINER)).toEqual([
    {
      hex: '4bb1c7',
      callsign: 'THY7QX',
      model: 'A21N',
      timeMs: clock.timeMs - 2500,
      latitudeDeg: 41.3,
      longitudeDeg: 28.4,
      altitudeM: 9449,
      groundSpeedMPerSec: 232,
      trackDeg: 300,
      climbRateMPerSec: -3,
    },
  ]);
});

test('reports omitted values as null', async () => {
  const [report] = await readAircraft({
    hex: '4bb1c7',
    type: 'mlat',
    lat: 41,
    lon: 29,
    alt_baro: 1000,
  });

  expect(report).toMatchObject({
    callsign: null,
    model: null,
    groundSpeedMPerSec: null,
    trackDeg: null,
    altitudeM: 305,
  });
});

test.each([
  ['is on the ground', { alt_baro: 'ground' }],
  ['is a ground transmitter', { type: 'adsb_icao_nt' }],
  ['has no position', { lat: undefined }],
  ['has no altitude', { alt_baro: undefined, alt_geom: undefined }],
  ['has no ICAO address', { hex: '~2a0001' }],
  ['is over 150 km away', { lat: 42.7 }],
])('leaves out an aircraft that %s', async (_name, difference) => {
  expect(await readAircraft({ ...AIRLINER, hex: '000001', ...difference }, AIRLINER)).toHaveLength(
    1,
  );
});

test.each([
  ['a blank callsign', { flight: '@@@@@@@@' }],
  ['a privacy programme', { dbFlags: 8 }],
])('names no callsign for %s', async (_name, difference) => {
  expect((await readAircraft({ ...AIRLINER, ...difference }))[0].callsign).toBeNull();
});

test('keeps the nearest 200 aircraft', async () => {
  const rows = Array.from({ length: 250 }, (_, index) => ({
    ...AIRLINER,
    hex: String(100249 - index),
    lat: 42.2 - index * 0.004,
  }));

  const aircraft = await readAircraft(...rows);

  expect([aircraft.length, aircraft[0].hex]).toEqual([200, '100000']);
});

test('an empty sky is a valid reply', async () => {
  expect(await readAircraft()).toEqual([]);
});

test('serves one whole-degree cell from one fetch', async () => {
  await readAircraft(AIRLINER);

  await requestLive('planes?lat=40.6&lon=29.4');

  expect(getUpstreamUrls()).toEqual(['/v2/point/41/29/110']);
});

test('finds a flight by its address', async () => {
  setReply('/v2/hex/4bb1c7', { body: { now: clock.timeMs, ac: [AIRLINER] } });

  expect((await readLive('flights/4bb1c7')).data.aircraft.callsign).toBe('THY7QX');
});

test('a flight with only a last position is no longer followed', async () => {
  const row = {
    hex: '4bb1c7',
    type: 'adsb_icao',
    alt_baro: 900,
    lastPosition: { lat: 41, lon: 29 },
  };
  setReply('/v2/hex/4bb1c7', { body: { now: clock.timeMs, ac: [row] } });

  expect((await readLive('flights/4bb1c7')).data.aircraft).toBeNull();
});
