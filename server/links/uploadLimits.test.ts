import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { DAY_MS } from '../../src/astronomy/units';
import {
  deleteLink,
  getOutcome,
  postMoment,
  postSky,
  readRows,
} from '../../test/server/linkRequests';
import { setUpTestServers } from '../../test/server/testServer';

const { createServer, clock, getTemporaryDatabase } = setUpTestServers();

const createLimitedServer = (environment = {}) =>
  createServer({ environment: { DAILY_UPLOAD_QUOTA: '1', ...environment } });

describe('daily quota', () => {
  test('is shared by concurrent requests to two instances', async () => {
    const servers = [1, 2].map(() => createLimitedServer({ DAILY_UPLOAD_QUOTA: '3' }));
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => postMoment(servers[index % 2])),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      201, 201, 201, 429, 429, 429, 429, 429,
    ]);
    expect(await readRows(getTemporaryDatabase(), 'links')).toHaveLength(3);
  });

  test('starts again on the next day', async () => {
    const server = createLimitedServer();
    await postSky(server);
    clock.timeMs += DAY_MS;
    expect((await postSky(server)).statusCode).toBe(201);
  });

  test('does not apply to a replay', async () => {
    const server = createLimitedServer();
    const key = randomUUID();
    await postMoment(server, { key });
    expect((await postMoment(server, { key })).statusCode).toBe(201);
  });

  test('is separate for each client', async () => {
    const server = createLimitedServer();
    await postMoment(server, { remoteAddress: '192.0.2.1' });
    expect((await postMoment(server, { remoteAddress: '192.0.2.2' })).statusCode).toBe(201);
  });

  test('treats one IPv6 /64 as one client', async () => {
    const server = createLimitedServer();
    await postMoment(server, { remoteAddress: '2001:db8::1' });
    expect(getOutcome(await postMoment(server, { remoteAddress: '2001:db8::2' }))).toEqual([
      429,
      'quota_exceeded',
    ]);
  });
});

describe('storage cap', () => {
  let poster;
  beforeAll(async () => {
    const raw = { width: 1080, height: 1920, channels: 1 };
    poster = await sharp(randomBytes(1080 * 1920), { raw })
      .png()
      .toBuffer();
  });

  test('refuses the upload that would exceed it', async () => {
    const server = createServer({ environment: { STORAGE_CAP_MB: '2' } });
    await postSky(server, { poster });
    expect(getOutcome(await postSky(server, { poster }))).toEqual([503, 'storage_full']);
    expect(await readRows(getTemporaryDatabase(), 'posters')).toHaveLength(1);
  });

  test('regains the space of a withdrawn link', async () => {
    const server = createServer({ environment: { STORAGE_CAP_MB: '2' } });
    const key = randomUUID();
    await postSky(server, { key, poster });
    await deleteLink(server, '/skies', key);
    expect((await postSky(server, { poster })).statusCode).toBe(201);
  });
});
