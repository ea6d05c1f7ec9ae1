import { and, eq, sql } from 'drizzle-orm';

import {
  type CreatedLink,
  linkIdSchema,
  type MomentPayload,
  type SkyPayload,
} from '../../src/api/sharingSchemas';
import type { Clock } from '../clock';
import type { ServerConfig } from '../config';
import { type Database, type Queries, runTransaction } from '../database';
import { HttpError } from '../errors';
import { type LinkKind, links, posters } from '../schema/links';

import { hashText } from './hashes';
import { buildLinkPath, generateLinkId } from './linkAddresses';
import { assertWithinStorageCap, consumeUploadQuota } from './uploadLimits';

type LinkRow = typeof links.$inferSelect;

interface LinkContents {
  sky: SkyPayload;
  moment: MomentPayload;
}

export interface StoredLink<Content> extends CreatedLink {
  content: Content;
}

interface LinkRequest {
  kind: LinkKind;
  idempotencyKey: string;
  /** Identifies the request body, to tell a replay from a reused key. */
  requestHash: string;
  clientAddress: string;
}

interface NewLink {
  content: LinkContents[LinkKind];
  expiresAtMs: number;
  posterJpeg?: Buffer;
}

/** Reads throw HttpError 404 for an unknown id and 410 for an expired or withdrawn link. */
export interface LinkStore {
  /** `prepareLink` is not called for a replay, which therefore succeeds whatever the time or quota. */
  createLink(request: LinkRequest, prepareLink: () => Promise<NewLink>): Promise<CreatedLink>;
  readLink<Kind extends LinkKind>(kind: Kind, id: string): Promise<StoredLink<LinkContents[Kind]>>;
  readPoster(id: string): Promise<Buffer>;
}

export function createLinkStore(config: ServerConfig, database: Database, clock: Clock): LinkStore {
  const selectLinkById = database
    .select()
    .from(links)
    .where(eq(links.id, sql.placeholder('id')))
    .prepare('select_link_by_id');

  function describeLink({ id, kind, expiresAt }: LinkRow): CreatedLink {
    return {
      id,
      link: config.publicUrl + buildLinkPath(kind, id),
      expiresAt: expiresAt.toISOString(),
    };
  }

  function assertAvailable(row: LinkRow): void {
    if (row.withdrawnAt) throw new HttpError(410, 'withdrawn', 'The link was withdrawn.');
    if (!row.content || row.expiresAt.getTime() <= clock.getTimeMs()) {
      throw new HttpError(410, 'expired', 'The link has expired.');
    }
  }

  async function findReplayedLink(
    queries: Queries,
    request: LinkRequest,
  ): Promise<LinkRow | undefined> {
    const [row] = await queries
      .select()
      .from(links)
      .where(
        and(eq(links.kind, request.kind), eq(links.keyHash, hashText(request.idempotencyKey))),
      );
    if (!row) return undefined;
    assertAvailable(row);
    if (row.requestHash !== request.requestHash) {
      throw new HttpError(409, 'key_reused', 'Idempotency-Key was used with a different body.');
    }
    return row;
  }

  async function insertLink(
    queries: Queries,
    request: LinkRequest,
    { content, expiresAtMs, posterJpeg }: NewLink,
  ): Promise<LinkRow> {
    // With a concurrent request under the same key, this waits for its transaction to end.
    const [row] = await queries
      .insert(links)
      .values({
        id: generateLinkId(),
        kind: request.kind,
        keyHash: hashText(request.idempotencyKey),
        requestHash: request.requestHash,
        content,
        byteCount: Buffer.byteLength(JSON.stringify(content)) + (posterJpeg?.length ?? 0),
        expiresAt: new Date(expiresAtMs),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) {
      const concurrentRow = await findReplayedLink(queries, request);
      if (!concurrentRow)
        throw new Error('The row that conflicted with the insert no longer exists');
      return concurrentRow;
    }
    await consumeUploadQuota(
      queries,
      request.clientAddress,
      config.dailyUploadQuota,
      clock.getTimeMs(),
    );
    if (posterJpeg) await queries.insert(posters).values({ linkId: row.id, jpeg: posterJpeg });
    await assertWithinStorageCap(queries, config.storageCapBytes);
    return row;
  }

  async function readRow(kind: LinkKind, id: string): Promise<LinkRow> {
    const [row] = linkIdSchema.safeParse(id).success ? await selectLinkById.execute({ id }) : [];
    if (row?.kind !== kind) throw new HttpError(404, 'not_found', 'No such link.');
    assertAvailable(row);
    return row;
  }

  return {
    async createLink(request, prepareLink) {
      const replayedRow = await findReplayedLink(database, request);
      if (replayedRow) return describeLink(replayedRow);
      const newLink = await prepareLink();
      return describeLink(
        await runTransaction(database, (queries) => insertLink(queries, request, newLink)),
      );
    },

    async readLink<Kind extends LinkKind>(kind: Kind, id: string) {
      const row = await readRow(kind, id);
      return { ...describeLink(row), content: row.content as LinkContents[Kind] };
    },

    async readPoster(id) {
      await readRow('sky', id);
      const [poster] = await database.select().from(posters).where(eq(posters.linkId, id));
      if (!poster) throw new HttpError(410, 'withdrawn', 'The link was withdrawn.');
      return poster.jpeg;
    },
  };
}
