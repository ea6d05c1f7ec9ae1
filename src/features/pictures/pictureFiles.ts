import { partition } from 'es-toolkit';
import PQueue from 'p-queue';
import { z } from 'zod';

import { type FileStore, getFileUri } from '../../services/files';

/** Beyond this count, the oldest persistent pictures are deleted. */
export const MAX_PERSISTENT_PICTURE_COUNT = 300;

const SESSION_DIRECTORY = 'pictures/session';
const PERSISTENT_DIRECTORY = 'pictures/persistent';
const INDEX_PATH = `${PERSISTENT_DIRECTORY}/index.json`;

/** `paths` is oldest first. */
const indexSchema = z.object({ appVersion: z.string(), paths: z.array(z.string()) });

export interface PictureFile {
  /** A file name that holds everything on which the pixels depend. */
  key: string;
  format: string;
  /** Kept between launches. Other pictures are deleted at the next launch. */
  isPersistent: boolean;
}

/** The rendered pictures in the cache directory. */
export interface PictureFiles {
  /** The URI of a file that this launch has already found. */
  findKnownUri(picture: PictureFile): string | undefined;
  findUri(picture: PictureFile): Promise<string | null>;
  /** Moves the file at `sourceUri` into the cache, and resolves to its new URI. */
  addFile(picture: PictureFile, sourceUri: string): Promise<string>;
  deleteFile(picture: PictureFile): Promise<void>;
  /** Deletes every persistent picture whose key starts with `keyPrefix`. */
  deletePersistentFiles(keyPrefix: string): Promise<void>;
}

function getPath({ key, format, isPersistent }: PictureFile): string {
  return `${isPersistent ? PERSISTENT_DIRECTORY : SESSION_DIRECTORY}/${key}.${format}`;
}

/** Null if the index is missing or damaged. */
async function readIndex(cache: FileStore): Promise<z.infer<typeof indexSchema> | null> {
  try {
    const text = new TextDecoder().decode(await cache.readBytes(INDEX_PATH));
    return indexSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Starts by deleting the last launch's session pictures and any other app version's pictures. */
export function openPictureFiles(cache: FileStore, appVersion: string): PictureFiles {
  const queue = new PQueue({ concurrency: 1 });
  const urisByPath = new Map<string, string>();
  let persistentPaths: string[] = [];

  async function deleteOutdatedFiles(): Promise<void> {
    const index = await readIndex(cache);
    if (index?.appVersion === appVersion) persistentPaths = index.paths;
    else await cache.deleteDirectory(PERSISTENT_DIRECTORY);
    await cache.deleteDirectory(SESSION_DIRECTORY);
  }

  async function findUri(path: string): Promise<string | null> {
    const uri = urisByPath.get(path) ?? (await cache.findUri(path));
    if (uri !== null) urisByPath.set(path, uri);
    return uri;
  }

  function deleteFile(path: string): Promise<void> {
    urisByPath.delete(path);
    return cache.deleteFile(path);
  }

  async function updateIndex(keptPaths: string[], deletedPaths: string[]): Promise<void> {
    for (const path of deletedPaths) await deleteFile(path);
    persistentPaths = keptPaths;
    await cache.writeFile(INDEX_PATH, JSON.stringify({ appVersion, paths: keptPaths }));
  }

  function addToIndex(path: string): Promise<void> {
    const paths = [...persistentPaths.filter((other) => other !== path), path];
    return updateIndex(
      paths.slice(-MAX_PERSISTENT_PICTURE_COUNT),
      paths.slice(0, -MAX_PERSISTENT_PICTURE_COUNT),
    );
  }

  // Files that survive a failed clean-up only take space until the system empties the cache.
  queue.add(deleteOutdatedFiles).catch(() => undefined);

  return {
    findKnownUri: (picture) => urisByPath.get(getPath(picture)),
    findUri: (picture) => queue.add(() => findUri(getPath(picture))),
    addFile: (picture, sourceUri) =>
      queue.add(async () => {
        const path = getPath(picture);
        // The index is written first, so that an interruption leaves no unlisted file.
        if (picture.isPersistent) await addToIndex(path);
        await cache.moveFrom(sourceUri, path);
        const uri = await getFileUri(cache, path);
        urisByPath.set(path, uri);
        return uri;
      }),
    deleteFile: (picture) => queue.add(() => deleteFile(getPath(picture))),
    deletePersistentFiles: (keyPrefix) =>
      queue.add(() => {
        const [deletedPaths, keptPaths] = partition(persistentPaths, (path) =>
          path.startsWith(`${PERSISTENT_DIRECTORY}/${keyPrefix}`),
        );
        return updateIndex(keptPaths, deletedPaths);
      }),
  };
}
