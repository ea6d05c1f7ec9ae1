import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database';

import * as store from './relayStore';
import {
  type Snapshot,
  type UpstreamClient,
  UpstreamError,
  type UpstreamPolicy,
} from './upstreamClient';

/** Below the phone's 15 s timeout, so that a slow source yields the stale copy and not an error. */
const DEFAULT_MAX_WAIT_MS = 8000;
const LEASE_POLL_INTERVAL_MS = 100;
const LEASE_MARGIN_MS = 5000;

export interface RelayQuery<Data, Parameter> {
  key: string;
  client: UpstreamClient<Data, Parameter>;
  parameter: Parameter;
  /** The entry is deleted this long after its last fetch attempt. Default: never. */
  retentionMs?: number;
}

export interface RelayResult<Data> extends Snapshot<Data> {
  isStale: boolean;
}

export interface RelayDependencies {
  database: Database;
  clock: Clock;
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
  maxWaitMs?: number;
}

/** A read-through cache in PostgreSQL that lets one fetch per key through, over all instances. */
export class Relay {
  private readonly pendingReads = new Map<string, Promise<RelayResult<unknown> | null>>();
  private readonly pendingRefreshes = new Set<Promise<void>>();
  private readonly shutdown = new AbortController();

  constructor(private readonly dependencies: RelayDependencies) {
    // Every queued fetch listens for the shutdown.
    setMaxListeners(0, this.shutdown.signal);
  }

  /** Resolves to fresh data if it can be had in time, else to the last valid copy, else to null. */
  read<Data, Parameter>(query: RelayQuery<Data, Parameter>): Promise<RelayResult<Data> | null> {
    let pendingRead = this.pendingReads.get(query.key);
    if (!pendingRead) {
      pendingRead = this.readThrough(query).finally(() => this.pendingReads.delete(query.key));
      this.pendingReads.set(query.key, pendingRead);
    }
    return pendingRead as Promise<RelayResult<Data> | null>;
  }

  /** Aborts the running fetches and waits until they have released their leases. */
  async close(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.pendingRefreshes);
  }

  private async readThrough<Data, Parameter>(
    query: RelayQuery<Data, Parameter>,
  ): Promise<RelayResult<Data> | null> {
    const { database, clock, maxWaitMs = DEFAULT_MAX_WAIT_MS } = this.dependencies;
    const deadlineMs = performance.now() + maxWaitMs;

    let entry = await store.findEntry(database, query.key);
    if (!entry || entry.nextAttemptMs <= clock.getTimeMs()) {
      await this.startRefresh(query);
      entry = await store.findEntry(database, query.key);
    }
    while (entry && entry.leaseEndMs > clock.getTimeMs() && performance.now() < deadlineMs) {
      await delay(LEASE_POLL_INTERVAL_MS);
      entry = await store.findEntry(database, query.key);
    }

    if (!entry?.snapshot) return null;
    return {
      ...(entry.snapshot as Snapshot<Data>),
      isStale: entry.expiresAtMs <= clock.getTimeMs(),
    };
  }

  /** Resolves once some instance holds the lease. The fetch may outlive the request. */
  private async startRefresh<Data, Parameter>(query: RelayQuery<Data, Parameter>): Promise<void> {
    const { database, clock, log } = this.dependencies;
    const { spacingMs, queueLimit, timeoutMs, retryDelayMs } = query.client.policy;
    const nowMs = clock.getTimeMs();
    const leaseEndMs = nowMs + spacingMs * queueLimit + timeoutMs + LEASE_MARGIN_MS;
    const lease = {
      leaseEndMs,
      // Stored before the fetch, so that the retry delay also holds after a crash.
      nextAttemptMs: Math.max(leaseEndMs, nowMs + retryDelayMs),
      deleteAtMs: query.retentionMs ? nowMs + query.retentionMs : null,
    };
    const entry = await store.leaseEntry(database, query.key, lease, nowMs);
    if (!entry) return;

    const refresh = this.refreshEntry(query, entry.snapshot as Snapshot<Data> | null)
      .catch((error: unknown) => log.error({ err: error }, 'relay refresh failed'))
      .finally(() => this.pendingRefreshes.delete(refresh));
    this.pendingRefreshes.add(refresh);
  }

  private async refreshEntry<Data, Parameter>(
    { key, client, parameter }: RelayQuery<Data, Parameter>,
    previous: Snapshot<Data> | null,
  ): Promise<void> {
    const { database, clock } = this.dependencies;
    const { policy } = client;
    try {
      if (!(await this.waitForSlot(policy))) {
        return await store.releaseEntry(database, key, { nextAttemptMs: clock.getTimeMs() });
      }
      const signal = AbortSignal.any([AbortSignal.timeout(policy.timeoutMs), this.shutdown.signal]);
      const context = { nowMs: clock.getTimeMs(), previous, signal };
      const snapshot = await client.fetchSnapshot(context, parameter);
      const expiresAtMs = clock.getTimeMs() + (snapshot.ttlMs ?? policy.ttlMs);
      await store.releaseEntry(database, key, {
        snapshot,
        expiresAtMs,
        nextAttemptMs: expiresAtMs,
      });
    } catch (error) {
      await this.recordFailure(policy, error as Error);
      const nextAttemptMs = clock.getTimeMs() + policy.retryDelayMs;
      await store.releaseEntry(database, key, { nextAttemptMs });
    }
  }

  /** Resolves to false if the queue is full, or the service is blocked when the slot arrives. */
  private async waitForSlot(policy: UpstreamPolicy): Promise<boolean> {
    const { database, clock } = this.dependencies;
    const slotMs = await store.reserveSlot(database, policy, clock.getTimeMs());
    if (slotMs === null) return false;

    const { signal } = this.shutdown;
    await delay(Math.max(0, slotMs - clock.getTimeMs()), undefined, { signal });
    return !(await store.isServiceBlocked(database, policy.service, clock.getTimeMs()));
  }

  private async recordFailure({ service }: UpstreamPolicy, error: Error): Promise<void> {
    const { database, clock, log } = this.dependencies;
    // The messages of other errors can quote the URL or the reply.
    const reason = error instanceof UpstreamError ? error.message : error.name;
    const backOffMs = error instanceof UpstreamError ? error.backOffMs : 0;

    if (backOffMs === Infinity) {
      log.error({ service, reason }, 'upstream service suspended until an operator resumes it');
    } else {
      log.warn({ service, reason, backOffMs }, 'upstream fetch failed');
    }
    if (backOffMs > 0) await store.blockService(database, service, clock.getTimeMs() + backOffMs);
  }
}
