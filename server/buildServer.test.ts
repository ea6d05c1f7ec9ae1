import { randomUUID } from 'node:crypto';

import { getOutcome, postMoment, postSky } from '../test/server/linkRequests';
import { runAdminStatement } from '../test/server/temporaryDatabase';
import { setUpTestServers } from '../test/server/testServer';

const { createServer, logLines, getTemporaryDatabase } = setUpTestServers();

async function runWithDatabaseDown(run) {
  const { name } = getTemporaryDatabase();
  await runAdminStatement(`alter database ${name} allow_connections false`);
  await runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  try {
    return await run();
  } finally {
    await runAdminStatement(`alter database ${name} allow_connections true`);
  }
}

test('reports health when the database answers', async () => {
  expect((await createServer().inject('/health')).statusCode).toBe(200);
});

test('answers an unknown route with a code and a message', async () => {
  const response = await createServer().inject({ method: 'POST', url: '/unknown' });
  expect([response.statusCode, response.json()]).toEqual([
    404,
    { code: 'not_found', message: 'No such route.' },
  ]);
});

test('answers malformed JSON with 400', async () => {
  const headers = { 'content-type': 'application/json' };
  const response = await createServer().inject({
    method: 'POST',
    url: '/moments',
    headers,
    payload: '{',
  });
  expect(getOutcome(response)).toEqual([400, 'bad_request']);
});

describe('with the database down', () => {
  test.each([
    ['the health check', (server) => server.inject('/health')],
    ['an upload', postSky],
    [
      'a withdrawal',
      (server) =>
        server.inject({
          method: 'DELETE',
          url: '/skies',
          headers: { 'idempotency-key': randomUUID() },
        }),
    ],
  ])('answers %s with 503', async (_name, sendRequest) => {
    const response = await runWithDatabaseDown(() => sendRequest(createServer()));
    expect(getOutcome(response)).toEqual([503, 'database_unavailable']);
  });

  test('recovers when the database returns', async () => {
    const server = createServer();
    await postMoment(server);
    await runWithDatabaseDown(() => postMoment(server));
    expect((await postMoment(server)).statusCode).toBe(201);
  });
});

describe('rate limit', () => {
  async function requestFromTwoForwardedAddresses(environment) {
    const server = createServer({ environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment } });
    await server.inject({ url: '/moments/unknown', headers: { 'x-forwarded-for': '192.0.2.1' } });
    return server.inject({ url: '/moments/unknown', headers: { 'x-forwarded-for': '192.0.2.2' } });
  }

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    expect(getOutcome(await requestFromTwoForwardedAddresses({}))).toEqual([
      429,
      'too_many_requests',
    ]);
  });

  test('still serves stylesheets to a limited client', async () => {
    const server = createServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await server.inject('/s/unknown');
    expect((await server.inject('/static/base.css')).statusCode).toBe(200);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    expect((await requestFromTwoForwardedAddresses({ TRUST_PROXY: '127.0.0.1' })).statusCode).toBe(
      404,
    );
  });
});

test('logs route patterns but no id, address, town or text', async () => {
  const server = createServer();
  const { id } = (await postSky(server, { remoteAddress: '192.0.2.7' })).json();
  await server.inject(`/s/${id}?town=Berlin`);
  await server.inject(`/unknown/${id}`);
  await runWithDatabaseDown(() => server.inject(`/s/${id}`));

  const log = logLines.join('');
  expect(log).toContain('"route":"/s/:id"');
  expect(log).toContain('database_unavailable');
  expect(log).not.toMatch(new RegExp(`${id}|192\\.0\\.2\\.7|Berlin|Deniz|Elif`));
});
