import { desc, eq } from 'drizzle-orm';

import type { FileStore } from '../services/files';

import { posters, type Poster } from './schema/posters';
import { sharedSkies } from './schema/sharedSkies';
import type { Storage } from './storage';

/** Moves the image at `imageUri` into `documents` and stores its poster. A failure keeps neither. */
export async function addPoster(
  storage: Storage,
  documents: FileStore,
  fields: Omit<Poster, 'imagePath'>,
  imageUri: string,
): Promise<Poster> {
  const poster = { ...fields, imagePath: `posters/${fields.id}.jpg` };
  await documents.moveFrom(imageUri, poster.imagePath);
  try {
    await storage.write((queries) => queries.insert(posters).values(poster));
  } catch (error) {
    await documents.deleteFile(poster.imagePath);
    throw error;
  }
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

/** A poster that a shared sky refers to is kept, because that sky's upload and list row need it. */
export async function deletePoster(
  storage: Storage,
  documents: FileStore,
  poster: Poster,
): Promise<'deleted' | 'referenced'> {
  const outcome = await storage.write(async (queries) => {
    const referenceCount = await queries.$count(sharedSkies, eq(sharedSkies.posterId, poster.id));
    if (referenceCount > 0) return 'referenced';
    await queries.delete(posters).where(eq(posters.id, poster.id));
    return 'deleted';
  });
  if (outcome === 'deleted') await documents.deleteFile(poster.imagePath);
  return outcome;
}
