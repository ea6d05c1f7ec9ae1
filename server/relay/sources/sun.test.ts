import sharp from 'sharp';

import { HOUR_MS } from '../../../src/astronomy/units';
import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { clock, getUpstreamUrls, readLive, requestLive, setReply } = setUpRelayTests();
const createFrame = (time) => ({
  url: `/images/animations/suvi/primary/304/or_suvi-l2-ci304_g19_s20270115T${time}Z_e20270115T235900Z_v1-0-2.png`,
});

function createImage(sigma) {
  const noise = { type: 'gaussian', mean: 128, sigma };
  return sharp({ create: { width: 400, height: 400, channels: 3, background: 'black', noise } });
}

beforeEach(async () => {
  setReply('getClosestImage', { body: { id: 42, date: '2027-01-15 18:22:45' } });
  setReply('downloadImage/?id=42', { body: await createImage(30).jpeg().toBuffer() });
  setReply('suvi-primary-304.json', { body: [createFrame('184400')] });
  setReply('T184400Z', { body: await createImage(30).png().toBuffer() });
});

test('dates the picture by its observation, read as UTC', async () => {
  expect(await readLive('sun')).toMatchObject({
    observedAt: '2027-01-15T18:22:45.000Z',
    data: { instrument: 'SDO AIA' },
  });
});

test('downloads an unchanged picture once', async () => {
  await requestLive('sun');
  clock.timeMs += HOUR_MS;

  await requestLive('sun');

  expect(getUpstreamUrls().filter((url) => url.includes('downloadImage'))).toHaveLength(1);
});

test.each([
  [
    'is over six hours behind',
    'getClosestImage',
    { body: { id: '42', date: '2027-01-15 12:00:00' } },
  ],
  ['fails', 'getClosestImage', { status: 500 }],
  ['sends a page instead of a picture', 'downloadImage/?id=42', { body: '<html>Error</html>' }],
])('uses SUVI when Helioviewer %s', async (_name, urlPart, reply) => {
  setReply(urlPart, reply);

  expect(await readLive('sun')).toMatchObject({
    observedAt: '2027-01-15T18:44:00.000Z',
    credit: 'NOAA GOES SUVI',
  });
});

test('backs off from Helioviewer after it throttles, while SUVI keeps answering', async () => {
  setReply('getClosestImage', { status: 429, headers: { 'Retry-After': '7200' } });
  await requestLive('sun');
  clock.timeMs += HOUR_MS;

  expect((await readLive('sun')).isStale).toBe(false);
  expect(getUpstreamUrls().filter((url) => url.includes('getClosestImage'))).toHaveLength(1);
});

test('keeps an old Helioviewer picture when SUVI fails too', async () => {
  setReply('getClosestImage', { body: { id: '42', date: '2027-01-12 12:00:00' } });
  setReply('suvi-primary-304.json', { body: [] });

  expect((await readLive('sun')).observedAt).toBe('2027-01-12T12:00:00.000Z');
});

test('skips a black SUVI frame', async () => {
  setReply('getClosestImage', { status: 500 });
  setReply('suvi-primary-304.json', {
    body: [createFrame('184400'), ...Array(7).fill(createFrame('185600'))],
  });
  setReply('T185600Z', { body: await createImage(0).png().toBuffer() });

  expect((await readLive('sun')).observedAt).toBe('2027-01-15T18:44:00.000Z');
});

test('does not fetch a frame outside the SUVI directory', async () => {
  setReply('getClosestImage', { status: 500 });
  setReply('suvi-primary-304.json', {
    body: [{ url: '/images/animations/suvi/../../private_s20270115T184400Z.png' }],
  });

  await requestLive('sun');

  expect(getUpstreamUrls().join()).not.toContain('private');
});
