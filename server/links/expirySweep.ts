import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../../src/astronomy/units';
import type { Clock } from '../clock';
import type { Database } from '../database';

import { eraseExpiredData } from './linkErasure';

/** Erases expired data once the server listens and then every minute, until it closes. */
export function scheduleExpirySweep(
  server: FastifyInstance,
  database: Database,
  clock: Clock,
): void {
  let timer: NodeJS.Timeout | undefined;
  let lastSweep = Promise.resolve();

  function queueSweep(): void {
    lastSweep = lastSweep
      .then(() => eraseExpiredData(database, clock.getTimeMs()))
      .catch((error: unknown) => server.log.error({ err: error }, 'expiry_sweep_failed'));
  }

  server.addHook('onListen', async () => {
    queueSweep();
    timer = setInterval(queueSweep, MINUTE_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await lastSweep;
  });
}
