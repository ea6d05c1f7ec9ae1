import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { readLive, requestLive, setReply } = setUpRelayTests();
const createRow = (time_tag, kp, observed) => ({ time_tag, kp, observed, noaa_scale: null });

test('dates the reply by the last measured interval, not by an estimate', async () => {
  setReply('k-index-forecast', {
    body: [
      createRow('2027-01-15T15:00:00', 3.33, 'observed'),
      createRow('2027-01-15T21:00:00', 4.67, 'estimated'),
    ],
  });

  expect(await readLive('kp')).toMatchObject({
    observedAt: '2027-01-15T18:00:00.000Z',
    data: {
      intervals: [
        { startMs: Date.parse('2027-01-15T15:00:00Z'), kp: 3.33, kind: 'observed' },
        { startMs: Date.parse('2027-01-15T21:00:00Z'), kp: 4.67, kind: 'estimated' },
      ],
    },
  });
});

test.each([
  ['an empty array', []],
  ['invalid JSON', '[{"time_tag":'],
  [
    'the retired array form',
    [
      ['time_tag', 'kp'],
      ['2027-01-15 15:00:00', '3.33'],
    ],
  ],
  ['observations older than 12 hours', [createRow('2027-01-15T06:00:00', 2, 'observed')]],
])('treats %s as unavailable', async (_name, body) => {
  setReply('k-index-forecast', { body });

  expect((await requestLive('kp')).statusCode).toBe(503);
});
