import { randomUUID } from 'node:crypto';

import { createSkyApi } from '../src/api/skyApiClient';
import { DAY_MS } from '../src/astronomy/units';
import { createFakeSkyApi } from '../test/fakeSkyApi';
import { setUpTestServers } from '../test/server/testServer';
import {
  convertToBlob,
  createPosterImage,
  MOMENT_PAYLOAD,
  SKY_PAYLOAD,
} from '../test/sharingSamples';

const { createServer, clock } = setUpTestServers();

const LOOPBACK = { host: '127.0.0.1', port: 0 };

const realBackend = {
  name: 'the real server',
  connect: async () => createSkyApi(await createServer().listen(LOOPBACK)),
  async connectSlow() {
    const server = createServer();
    server.addHook('onSend', (request, _reply, payload, done) => {
      request.raw.socket.once('close', () => done(null, payload));
    });
    return createSkyApi(await server.listen(LOOPBACK), 300);
  },
  async connectOffline() {
    const server = createServer();
    server.server.on('connection', (socket) => socket.destroy());
    return createSkyApi(await server.listen(LOOPBACK));
  },
};

const connectFake = (mode) => async () =>
  Object.assign(createFakeSkyApi(clock.getTimeMs), { mode });

const fakeBackend = {
  name: 'the fake',
  connect: connectFake('ok'),
  connectSlow: connectFake('slow'),
  connectOffline: connectFake('offline'),
};

let poster;
beforeAll(async () => {
  poster = convertToBlob(await createPosterImage().jpeg().toBuffer());
});

describe.each([realBackend, fakeBackend])('SkyApi on $name', (backend) => {
  test('returns a sky link that lasts 30 days', async () => {
    const api = await backend.connect();
    const created = await api.createSky(randomUUID(), SKY_PAYLOAD, poster);
    expect(created).toEqual({
      id: expect.stringMatching(/^[\w-]{22}$/),
      link: `https://sky.example.com/s/${created.id}`,
      expiresAt: '2027-02-14T19:00:00.000Z',
    });
  });

  test('returns the same link when an upload is repeated', async () => {
    const api = await backend.connect();
    const key = randomUUID();
    const created = await api.createSky(key, SKY_PAYLOAD, poster);
    expect(await api.createSky(key, SKY_PAYLOAD, poster)).toEqual(created);
  });

  test('refuses a changed payload under a used key', async () => {
    const api = await backend.connect();
    const key = randomUUID();
    await api.createSky(key, SKY_PAYLOAD, poster);
    await expect(
      api.createSky(key, { ...SKY_PAYLOAD, message: 'Other' }, poster),
    ).rejects.toMatchObject({ status: 409, code: 'key_reused' });
  });

  test('refuses an invalid payload as not retryable', async () => {
    const api = await backend.connect();
    await expect(
      api.createSky(randomUUID(), { ...SKY_PAYLOAD, recipientLabel: ' ' }, poster),
    ).rejects.toMatchObject({ status: 400, isRetryable: false });
  });

  test('refuses an upload that arrives after its withdrawal', async () => {
    const api = await backend.connect();
    const key = randomUUID();
    await api.withdrawSky(key);
    await expect(api.createSky(key, SKY_PAYLOAD, poster)).rejects.toMatchObject({
      status: 410,
      code: 'withdrawn',
    });
  });

  test('returns a moment to the second phone', async () => {
    const api = await backend.connect();
    const { id } = await api.createMoment(randomUUID(), MOMENT_PAYLOAD);
    expect(await api.getMoment(id)).toEqual({
      ...MOMENT_PAYLOAD,
      id,
      link: `https://sky.example.com/m/${id}`,
      expiresAt: '2027-02-14T20:00:00.000Z',
    });
  });

  test('reports a withdrawn moment', async () => {
    const api = await backend.connect();
    const key = randomUUID();
    const { id } = await api.createMoment(key, MOMENT_PAYLOAD);
    await api.withdrawMoment(key);
    await expect(api.getMoment(id)).rejects.toMatchObject({ status: 410, code: 'withdrawn' });
  });

  test('reports an expired moment', async () => {
    const api = await backend.connect();
    const { id } = await api.createMoment(randomUUID(), MOMENT_PAYLOAD);
    clock.timeMs = Date.parse(MOMENT_PAYLOAD.startsAt) + 30 * DAY_MS;
    await expect(api.getMoment(id)).rejects.toMatchObject({ status: 410, code: 'expired' });
  });

  test('reports an unknown moment', async () => {
    const api = await backend.connect();
    await expect(api.getMoment('A'.repeat(22))).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  test('rejects a slow reply as a retryable timeout', async () => {
    const api = await backend.connectSlow();
    await expect(api.createMoment(randomUUID(), MOMENT_PAYLOAD)).rejects.toMatchObject({
      code: 'timeout',
      isRetryable: true,
    });
  });

  test('rejects a lost connection as retryable', async () => {
    const api = await backend.connectOffline();
    await expect(api.createMoment(randomUUID(), MOMENT_PAYLOAD)).rejects.toMatchObject({
      code: 'network_error',
      isRetryable: true,
    });
  });
});
