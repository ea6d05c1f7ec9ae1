import { desc, eq, type SQL } from 'drizzle-orm';

import { deleteDeliveries, type Delivery, DRAFT_DELIVERY } from './deliveryRepository';
import { type Poster, posters } from './schema/posters';
import { sharedSkies, type SharedSky } from './schema/sharedSkies';
import type { Storage } from './storage';

export interface SharedSkyWithPoster extends SharedSky {
  poster: Poster;
}

/**
 * Stores `fields` as a draft. It replaces a sky with the same id and withdraws the link that one
 * may have created. An unchanged draft keeps its idempotency key.
 */
export function saveSkyDraft(
  storage: Storage,
  fields: Omit<SharedSky, keyof Delivery>,
): Promise<void> {
  const hasId = eq(sharedSkies.id, fields.id);
  return storage.write(async (queries) => {
    const storedSky = await queries.select().from(sharedSkies).where(hasId).get();
    const isUnchangedDraft =
      storedSky?.deliveryState === 'draft' &&
      storedSky.recipientLabel === fields.recipientLabel &&
      storedSky.recipientTownId === fields.recipientTownId &&
      storedSky.message === fields.message;
    if (isUnchangedDraft) return;
    await deleteDeliveries(queries, 'sky', hasId);
    await queries.insert(sharedSkies).values({ ...fields, ...DRAFT_DELIVERY });
  });
}

async function selectSkies(
  storage: Storage,
  limit: number,
  condition?: SQL,
): Promise<SharedSkyWithPoster[]> {
  const rows = await storage.read((queries) =>
    queries
      .select({ sky: sharedSkies, poster: posters })
      .from(sharedSkies)
      .innerJoin(posters, eq(sharedSkies.posterId, posters.id))
      .where(condition)
      .orderBy(desc(sharedSkies.createdAtMs))
      .limit(limit),
  );
  return rows.map(({ sky, poster }) => ({ ...sky, poster }));
}

/** The `limit` most recent skies, newest first. */
export function listSharedSkies(storage: Storage, limit: number): Promise<SharedSkyWithPoster[]> {
  return selectSkies(storage, limit);
}

export async function findSharedSky(
  storage: Storage,
  id: string,
): Promise<SharedSkyWithPoster | null> {
  const [sky] = await selectSkies(storage, 1, eq(sharedSkies.id, id));
  return sky ?? null;
}
