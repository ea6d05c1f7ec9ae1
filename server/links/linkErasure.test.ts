import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { DAY_MS } from '../../src/astronomy/units';
import {
  deleteLink,
  getOutcome,
  postMoment,
  postSky,
  readRows,
} from '../../test/server/linkRequests';
import { setUpTestServers } from '../../test/server/testServer';

import { eraseExpiredData } from './linkErasure';

const { createServer, clock, getTemporaryDatabase } = setUpTestServers();

const runSweep = () => eraseExpiredData(getTemporaryDatabase().database, clock.timeMs);

async function expectContentErased() {
  expect(await readRows(getTemporaryDatabase(), 'links')).toMatchObject([
    { content: null, request_hash: null },
  ]);
  expect(await readRows(getTemporaryDatabase(), 'posters')).toEqual([]);
}

function runRemoveCommand(argument) {
  const env = { ...process.env, DATABASE_URL: getTemporaryDatabase().url };
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/removeLink.ts', argument],
    { env },
  );
}

test('withdrawal erases the text and the poster', async () => {
  const server = createServer();
  const key = randomUUID();
  await postSky(server, { key });
  expect((await deleteLink(server, '/skies', key)).statusCode).toBe(204);
  await expectContentErased();
});

test('withdrawal with another key leaves the link', async () => {
  const server = createServer();
  const { id } = (await postMoment(server)).json();
  await deleteLink(server, '/moments', randomUUID());
  expect((await server.inject(`/moments/${id}`)).statusCode).toBe(200);
});

test('the idempotency key is not stored', async () => {
  const key = randomUUID();
  await postMoment(createServer(), { key });
  expect(JSON.stringify(await readRows(getTemporaryDatabase(), 'links'))).not.toContain(key);
});

test('the sweep keeps a sky until its 30 days end', async () => {
  await postSky(createServer());
  clock.timeMs += 30 * DAY_MS - 1;
  await runSweep();
  expect(await readRows(getTemporaryDatabase(), 'posters')).toHaveLength(1);
});

test('a listening server erases expired content by itself', async () => {
  await postSky(createServer());
  clock.timeMs += 30 * DAY_MS;
  const server = createServer();
  await server.listen({ host: '127.0.0.1', port: 0 });
  await server.close();
  await expectContentErased();
});

test('an erased link still answers that it expired', async () => {
  const server = createServer();
  const { id } = (await postMoment(server)).json();
  clock.timeMs += 31 * DAY_MS;
  await runSweep();
  expect(getOutcome(await server.inject(`/moments/${id}`))).toEqual([410, 'expired']);
});

test('the sweep erases more links than fit in one batch', async () => {
  await getTemporaryDatabase().database.$client.query(
    `insert into links (id, kind, key_hash, content, expires_at)
     select n, 'sky', n, '{}', '2027-01-01' from generate_series(1, 450) n`,
  );
  await runSweep();
  expect((await readRows(getTemporaryDatabase(), 'links')).filter((row) => row.content)).toEqual(
    [],
  );
});

test('the sweep deletes the client hashes of earlier days', async () => {
  await postMoment(createServer());
  clock.timeMs += DAY_MS;
  await runSweep();
  expect(await readRows(getTemporaryDatabase(), 'upload_counts')).toEqual([]);
});

test('the operator command erases a reported link', async () => {
  const { link } = (await postSky(createServer())).json();
  await runRemoveCommand(`${link}?town=Berlin`);
  await expectContentErased();
});

test('the operator command fails for an unknown link', async () => {
  await expect(runRemoveCommand('A'.repeat(22))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No stored content'),
  });
});
