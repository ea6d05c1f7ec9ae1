import { randomUUID } from 'node:crypto';

import { computeObjectPosition } from '../../src/astronomy/objectPosition';
import { resolveLocalTime } from '../../src/astronomy/timeZones';
import { DAY_MS } from '../../src/astronomy/units';
import { getSkyObject } from '../../src/catalog/objects';
import { getTown } from '../../src/catalog/towns';
import { deleteLink, postMoment, postSky } from '../../test/server/linkRequests';
import { extractText } from '../../test/server/pageText';
import { setUpTestServers } from '../../test/server/testServer';
import { TOWN_IDS } from '../../test/sharingSamples';

const { createServer, clock } = setUpTestServers();

const MARKUP = '"><script>alert(1)</script>';

async function openSky(fields = {}, query = '', headers = {}) {
  const server = createServer();
  const { id } = (await postSky(server, { fields })).json();
  return server.inject({ url: `/s/${id}${query}`, headers });
}

const readSkyText = async (...parameters) => extractText((await openSky(...parameters)).body);

test('shows the sender, the recipient, the message and the expiry', async () => {
  expect(await readSkyText()).toMatch(
    /Elif sent you a sky.*For Deniz.*Go and say hello for me.*14 Feb 2027/,
  );
});

test('names the poster as the link preview image', async () => {
  const server = createServer();
  const { id, link } = (await postSky(server)).json();
  expect((await server.inject(`/s/${id}`)).body).toContain(
    `property="og:image" content="${link}/poster.jpg"`,
  );
});

test('forbids indexing, caching and every other origin', async () => {
  const { headers } = await openSky();
  expect(headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
  expect(headers['content-security-policy']).toMatch(
    /^default-src 'none'(;[\w-]+ '(self|none)')+$/,
  );
});

test.each(['title', 'message', 'senderName', 'recipientLabel'])(
  'keeps markup in %s as text',
  async (field) => {
    const { body } = await openSky({ [field]: MARKUP });
    expect(body).toContain('&quot;&gt;&lt;script&gt;');
    expect(body).not.toContain('<script');
  },
);

test('keeps markup in the typed town as text', async () => {
  const { body } = await openSky({}, `?town=${encodeURIComponent(MARKUP)}`);
  expect(body).toContain('value="&quot;&gt;&lt;script&gt;');
  expect(body).not.toContain('<script');
});

test.each([
  ['tr-TR', 'en', 'tr'],
  ['de-DE,tr;q=0.8,en;q=0.5', 'en', 'tr'],
  ['en-US,tr;q=0.8', 'tr', 'en'],
  ['de', 'tr', 'en'],
  ['', 'tr', 'tr'],
])(
  'answers Accept-Language "%s" for a sender in %s with %s',
  async (header, language, expectedLanguage) => {
    const { body } = await openSky({ language }, '', { 'accept-language': header });
    expect(body).toContain(`<html lang="${expectedLanguage}">`);
  },
);

describe('guidance', () => {
  test('gives the position from the typed town at the local time that it states', async () => {
    const [, hour, minute, azimuthDeg, altitudeDeg] = /(\d\d):(\d\d) · (\d+)° · (\d+)° high/
      .exec(await readSkyText({ objectId: 'saturn' }, '?town=berlin'))
      .map(Number);
    const berlin = getTown(TOWN_IDS.berlin);
    const { timeMs } = resolveLocalTime(
      { year: 2027, month: 1, day: 15, hour, minute },
      berlin.timeZone,
    );
    const position = computeObjectPosition(getSkyObject('saturn'), timeMs, berlin);
    expect([azimuthDeg, altitudeDeg]).toEqual([
      Math.round(position.azimuthDeg),
      Math.round(position.altitudeDeg),
    ]);
  });

  test('starts with the town that the sender chose', async () => {
    expect(await readSkyText({ recipientTownId: TOWN_IDS.auckland })).toMatch(
      /Jupiter · Tonight Look north/,
    );
  });

  test('says that Polaris never rises in Auckland, and offers its best sight', async () => {
    expect(await readSkyText({ objectId: 'hip-11767' }, '?town=Auckland')).toMatch(
      /Polaris never rises in Auckland.*Your best sight tonight Look/,
    );
  });

  test.each([undefined, 'satellite-25544', 'aircraft-4baa8f', 'sun', 'shower-PER'])(
    'gives the best sight for the object %s',
    async (objectId) => {
      expect(await readSkyText({ objectId }, '?town=Berlin')).toContain('Your best sight tonight');
    },
  );

  test('says when the night does not get dark', async () => {
    clock.timeMs = Date.parse('2027-06-21T12:00:00Z');
    expect(await readSkyText({}, '?town=Tromso')).toContain('It does not get dark in Tromsø');
  });

  test('says when an object is too faint for the eye', async () => {
    expect(await readSkyText({ objectId: 'hubble-deep-field' }, '?town=Berlin')).toContain(
      'too faint',
    );
  });

  test('explains a town that it does not know', async () => {
    expect(await readSkyText({}, '?town=Qqqxyzzy')).toContain('We could not find “Qqqxyzzy”');
  });

  test('finds a town despite a typo', async () => {
    expect((await openSky({}, '?town=Aukland')).body).toContain('value="Auckland, New Zealand"');
  });

  test('offers the other towns of the same name', async () => {
    expect(await readSkyText({}, '?town=Paris')).toContain('Paris, Texas');
  });

  test.each([
    '?town=a&town=b',
    '?townId=x',
    '?townId=1',
    '?town=%00',
    '?town=%E0%A4%A',
    `?town=${'a'.repeat(5000)}`,
  ])('still shows the sky for a malformed query (%#)', async (query) => {
    expect((await openSky({}, query)).statusCode).toBe(200);
  });
});

describe('a link that cannot be shown', () => {
  const describeResponse = ({ statusCode, body }) => `${statusCode} ${extractText(body)}`;

  test('has an expired page after 30 days', async () => {
    const server = createServer();
    const { id } = (await postSky(server)).json();
    clock.timeMs += 30 * DAY_MS;
    expect(describeResponse(await server.inject(`/s/${id}`))).toMatch(/^410 Link expired/);
  });

  test.each(['', '/poster.jpg'])('has a withdrawn page at "%s"', async (suffix) => {
    const server = createServer();
    const key = randomUUID();
    const { id } = (await postSky(server, { key })).json();
    await deleteLink(server, '/skies', key);
    expect(describeResponse(await server.inject(`/s/${id}${suffix}`))).toMatch(
      /^410 Link withdrawn/,
    );
  });

  test.each([`/s/${'A'.repeat(22)}`, '/s/short', '/s/', '/s/a/b', '/s/%00'])(
    'has an unknown page at %s',
    async (url) => {
      expect(describeResponse(await createServer().inject(url))).toMatch(/^404 Link not found/);
    },
  );

  test('does not show a moment as a sky', async () => {
    const server = createServer();
    const { id } = (await postMoment(server)).json();
    expect((await server.inject(`/s/${id}`)).statusCode).toBe(404);
  });
});
