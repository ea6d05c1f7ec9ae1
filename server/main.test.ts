import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { createSkyApi } from '../src/api/skyApiClient';
import { readRows } from '../test/server/linkRequests';
import { startServerProcess } from '../test/server/serverProcess';
import { createEmptyDatabase } from '../test/server/temporaryDatabase';
import {
  convertToBlob,
  createPosterImage,
  MOMENT_PAYLOAD,
  SKY_PAYLOAD,
} from '../test/sharingSamples';

let temporaryDatabase;
let poster;
const processes = [];

async function startInstance() {
  const instance = await startServerProcess(temporaryDatabase.url);
  processes.push(instance);
  return instance;
}

beforeEach(async () => {
  temporaryDatabase = await createEmptyDatabase();
  poster = convertToBlob(await createPosterImage().jpeg().toBuffer());
});

afterEach(async () => {
  await Promise.all(processes.splice(0).map((instance) => instance.stop('SIGKILL')));
  await temporaryDatabase.drop();
});

test('twenty concurrent uploads with one key across two instances make one link', async () => {
  const apis = (await Promise.all([startInstance(), startInstance()])).map(({ url }) =>
    createSkyApi(url, 60_000),
  );
  const key = randomUUID();
  const created = await Promise.all(
    Array.from({ length: 20 }, (_, index) => apis[index % 2].createSky(key, SKY_PAYLOAD, poster)),
  );

  expect(created).toEqual(Array(20).fill(created[0]));
  expect(await readRows(temporaryDatabase, 'links')).toHaveLength(1);
});

test('a created link survives killing the server', async () => {
  const killedInstance = await startInstance();
  const { id } = await createSkyApi(killedInstance.url).createSky(
    randomUUID(),
    SKY_PAYLOAD,
    poster,
  );
  await killedInstance.stop('SIGKILL');

  const { url } = await startInstance();
  expect(await (await fetch(`${url}/s/${id}`)).text()).toContain(SKY_PAYLOAD.message);
  expect((await fetch(`${url}/s/${id}/poster.jpg`)).status).toBe(200);
});

test('SIGTERM lets a request in flight finish before the server exits', async () => {
  const instance = await startInstance();
  const upload = request(`${instance.url}/moments`, {
    method: 'POST',
    agent: false,
    headers: {
      expect: '100-continue',
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    },
  });
  await once(upload, 'continue');

  const exitCode = instance.stop('SIGTERM');
  while (
    await fetch(`${instance.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    )
  );
  const startsAt = new Date().toISOString();
  upload.end(JSON.stringify({ ...MOMENT_PAYLOAD, startsAt }));

  const [response] = await once(upload, 'response');
  response.resume();
  expect([response.statusCode, await exitCode]).toEqual([201, 0]);
});
