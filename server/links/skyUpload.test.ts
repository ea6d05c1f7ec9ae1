import { randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';
import sharp from 'sharp';

import { getOutcome, postSky, readRows } from '../../test/server/linkRequests';
import { setUpTestServers } from '../../test/server/testServer';
import { buildSkyForm, createPosterImage, SKY_PAYLOAD } from '../../test/sharingSamples';

const { createServer, getTemporaryDatabase } = setUpTestServers();

async function expectRefusal(response, statusCode, cause) {
  expect(response.statusCode).toBe(statusCode);
  expect(response.json().message).toMatch(cause);
  expect(await readRows(getTemporaryDatabase(), 'links')).toEqual([]);
}

function postBody(payload, headers = {}) {
  return createServer().inject({
    method: 'POST',
    url: '/skies',
    headers: { 'idempotency-key': randomUUID(), ...headers },
    payload,
  });
}

async function readStoredPoster() {
  const [{ jpeg }] = await readRows(getTemporaryDatabase(), 'posters');
  return jpeg;
}

const truncate = (bytes) => bytes.subarray(0, bytes.length * 0.6);

test.each([
  ['a missing title', { title: undefined }, /payload\.title/],
  ['a blank recipient', { recipientLabel: '  ' }, /payload\.recipientLabel/],
  ['coordinates', { lat: 41.01, lon: 28.97 }, /"lat", "lon"/],
  ['a message of 281 characters', { message: 'a'.repeat(281) }, /at most 280/],
  ['a NUL character', { message: 'a\0b' }, /control characters/],
  ['an unpaired surrogate', { message: 'a\uD83Db' }, /payload\.message/],
  ['a line break in a name', { senderName: 'a\nb' }, /single line/],
  ['a time without a zone', { skyTime: '2027-01-15T19:00:00' }, /payload\.skyTime/],
  ['a time before 1900', { skyTime: '1850-01-15T19:00:00Z' }, /1900 to 2100/],
  ['an unsupported language', { language: 'de' }, /payload\.language/],
  ['an unknown town', { recipientTownId: 1 }, /GeoNames id 1\./],
  ['an unknown object', { objectId: 'vulcan' }, /vulcan/],
])('refuses a payload with %s', async (_name, fields, cause) => {
  await expectRefusal(await postSky(createServer(), { fields }), 400, cause);
});

test('counts a joined emoji as one character of the message', async () => {
  const response = await postSky(createServer(), { fields: { message: '👨‍👩‍👧‍👦'.repeat(280) } });
  expect(response.statusCode).toBe(201);
});

test.each([
  ['text', async () => Buffer.from('not an image'), 415, /JPEG or PNG/],
  ['empty', async () => Buffer.alloc(0), 415, /JPEG or PNG/],
  ['a WebP image', () => createPosterImage().webp().toBuffer(), 415, /JPEG or PNG/],
  [
    'a truncated JPEG',
    () => createPosterImage().jpeg().toBuffer().then(truncate),
    400,
    /truncated/,
  ],
  ['a truncated PNG', () => createPosterImage().png().toBuffer().then(truncate), 400, /truncated/],
  [
    'one pixel short',
    () => createPosterImage({ height: 1919 }).jpeg().toBuffer(),
    400,
    /received 1080x1919/,
  ],
  ['over 8 MB', async () => randomBytes(8 * 1024 * 1024 + 1), 413, /at most 8388608 bytes/],
])('refuses a poster that is %s', async (_name, createPoster, statusCode, cause) => {
  await expectRefusal(
    await postSky(createServer(), { poster: await createPoster() }),
    statusCode,
    cause,
  );
});

test.each(['', 'retry-1', '00000000-0000-0000-0000-000000000000'])(
  'refuses the idempotency key "%s"',
  async (key) => {
    await expectRefusal(await postSky(createServer(), { key }), 400, /Idempotency-Key/);
  },
);

test.each(['payload', 'poster'])('refuses a form without its %s', async (partName) => {
  const form = buildSkyForm(SKY_PAYLOAD, Buffer.from('poster'));
  form.delete(partName);
  await expectRefusal(await postBody(form), 400, /one payload field and one poster file/);
});

test('refuses a form with an extra field', async () => {
  const form = buildSkyForm(SKY_PAYLOAD, await createPosterImage().jpeg().toBuffer());
  form.append('lat', '41.01');
  await expectRefusal(await postBody(form), 400, /one payload field and one poster file/);
});

test('refuses a payload that is not JSON', async () => {
  const form = buildSkyForm(SKY_PAYLOAD, Buffer.from('poster'));
  form.set('payload', '{');
  await expectRefusal(await postBody(form), 400, /not valid JSON/);
});

test('refuses a JSON body', async () => {
  await expectRefusal(await postBody(SKY_PAYLOAD), 400, /multipart/);
});

test('refuses a multipart body that ends inside the file', async () => {
  const body = '--b\r\nContent-Disposition: form-data; name="poster"; filename="a.jpg"\r\n\r\nabc';
  await expectRefusal(
    await postBody(body, { 'content-type': 'multipart/form-data; boundary=b' }),
    400,
    /multipart/,
  );
});

test('never answers a damaged multipart body with a server error', async () => {
  const request = new Response(buildSkyForm(SKY_PAYLOAD, Buffer.from([0xff, 0xd8, 0xff, 0])));
  const contentType = request.headers.get('content-type');
  const body = Buffer.from(await request.arrayBuffer());
  const server = createServer({ environment: { RATE_LIMIT_PER_MINUTE: '1000' } });
  const damage = fc.tuple(fc.nat(body.length), fc.nat(20), fc.uint8Array());
  const property = fc.asyncProperty(damage, async ([offset, removedCount, insertedBytes]) => {
    const { statusCode } = await server.inject({
      method: 'POST',
      url: '/skies',
      headers: { 'idempotency-key': randomUUID(), 'content-type': contentType },
      payload: Buffer.concat([
        body.subarray(0, offset),
        insertedBytes,
        body.subarray(offset + removedCount),
      ]),
    });
    expect([400, 415]).toContain(statusCode);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('stores a PNG poster as a JPEG of the same size', async () => {
  await postSky(createServer(), { poster: await createPosterImage().png().toBuffer() });
  expect(await sharp(await readStoredPoster()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  });
});

test('removes metadata and trailing bytes from a poster', async () => {
  const image = await createPosterImage()
    .withExif({ IFD0: { Artist: 'PRIVATE' } })
    .jpeg()
    .toBuffer();
  await postSky(createServer(), { poster: Buffer.concat([image, Buffer.from('PRIVATE')]) });
  expect((await readStoredPoster()).includes('PRIVATE')).toBe(false);
});

test('refuses a changed poster under a used key', async () => {
  const server = createServer();
  const key = randomUUID();
  await postSky(server, { key });
  const poster = await createPosterImage({ background: 'red' }).jpeg().toBuffer();
  expect(getOutcome(await postSky(server, { key, poster }))).toEqual([409, 'key_reused']);
});
