import { desc, eq } from 'drizzle-orm';

import type { FileStore } from '../services/files';

import { posters, type Poster } from './schema/posters';
import { sharedSkies } from './schema/sharedSkies';
import type { Queries, Storage } from './storage';

/** A poster that a shared sky refers to is kept, because that sky's upload and list row need it. */
async function deleteUnreferencedRow(queries: Queries, id: string): Promise<boolean> {
  const referenceCount = await queries.$count(sharedSkies, eq(sharedSkies.posterId, id));
  if (referenceCount > 0) return false;
  await queries.delete(posters).where(eq(posters.id, id));
  return true;
}

/**
 * Moves the image at `imageUri` into `documents` and stores its poster, in place of `previousPoster`
 * unless a shared sky refers to that. A failure changes nothing.
 */
export async function savePoster(
  storage: Storage,
  documents: FileStore,
  fields: Omit<Poster, 'imagePath'>,
  imageUri: string,
  previousPoster?: Poster,
): Promise<Poster> {
  const poster = { ...fields, imagePath: `posters/${fields.id}.jpg` };
  let isPreviousDeleted = false;
  try {
    await documents.moveFrom(imageUri, poster.imagePath);
    await storage.write(async (queries) => {
      await queries.insert(posters).values(poster);
      if (previousPoster)
        isPreviousDeleted = await deleteUnreferencedRow(queries, previousPoster.id);
    });
  } catch (error) {
    await documents.deleteFile(poster.imagePath);
    throw error;
  }
  if (previousPoster && isPreviousDeleted) await documents.deleteFile(previousPoster.imagePath);
  return poster;
}

export async function findPoster(storage: Storage, id: string): Promise<Poster | null> {
  const poster = await storage.read((queries) =>
    queries.select().from(posters).where(eq(posters.id, id)).get(),
  );
  return poster ?? null;
}

/** The `limit` most recent posters, newest first. */
export function listPosters(storage: Storage, limit: number): Promise<Poster[]> {
  return storage.read((queries) =>
    queries.select().from(posters).orderBy(desc(posters.createdAtMs)).limit(limit),
  );
}

export async function deletePoster(
  storage: Storage,
  documents: FileStore,
  poster: Poster,
): Promise<'deleted' | 'referenced'> {
  const isDeleted = await storage.write((queries) => deleteUnreferencedRow(queries, poster.id));
  if (!isDeleted) return 'referenced';
  await documents.deleteFile(poster.imagePath);
  return 'deleted';
}
