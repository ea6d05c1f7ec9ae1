import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '../../src/astronomy/units';
import { getOutcome, postMoment } from '../../test/server/linkRequests';
import { setUpTestServers } from '../../test/server/testServer';

const { createServer, clock } = setUpTestServers();

describe('moment time', () => {
  const postMomentIn = (offsetMs) =>
    postMoment(createServer(), {
      fields: { startsAt: new Date(clock.timeMs + offsetMs).toISOString() },
    });

  test('may have started while its upload was pending', async () => {
    expect((await postMomentIn(-14 * MINUTE_MS)).statusCode).toBe(201);
  });

  test('is refused once the moment has ended', async () => {
    expect(getOutcome(await postMomentIn(-15 * MINUTE_MS))).toEqual([400, 'moment_passed']);
  });

  test('is refused more than a year ahead', async () => {
    expect(getOutcome(await postMomentIn(367 * DAY_MS))).toEqual([400, 'moment_too_far']);
  });

  test('is not checked again on a replay', async () => {
    const server = createServer();
    const key = randomUUID();
    await postMoment(server, { key });
    clock.timeMs += DAY_MS;
    expect((await postMoment(server, { key })).statusCode).toBe(201);
  });
});
