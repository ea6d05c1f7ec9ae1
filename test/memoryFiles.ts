import { sumBy } from 'es-toolkit';

import type { Files, FileStore } from '../src/services/files';

export interface MemoryFiles extends Files {
  /** Every file, by URI (`memory://documents/posters/a.jpg`). A test may add a source file here. */
  contents: Map<string, Buffer>;
  /** A write beyond this much more data stores the part that fits and rejects, as on a full disk. */
  setFreeSpace(byteCount: number): void;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Buffer>();
  let capacityBytes = Infinity;
  const countUsedBytes = () => sumBy([...contents.values()], ({ length }) => length);

  function getContent(uri: string) {
    const content = contents.get(uri);
    if (!content) throw new Error(`File not found: ${uri}`);
    return content;
  }

  function createStore(rootName: string): FileStore {
    const toUri = (path: string) => `memory://${rootName}/${path}`;

    async function write(path: string, content: Buffer) {
      contents.delete(toUri(path));
      const freeBytes = capacityBytes - countUsedBytes();
      contents.set(toUri(path), content.subarray(0, Math.min(freeBytes, content.length)));
      if (content.length > freeBytes) throw new Error(`No space left to write ${path}`);
    }

    return {
      findUri: async (path) => (contents.has(toUri(path)) ? toUri(path) : null),
      readBytes: async (path, range) =>
        getContent(toUri(path)).subarray(range?.offset, range && range.offset + range.length),
      readBase64: async (path) => getContent(toUri(path)).toString('base64'),
      getUploadFile: async (path, type) =>
        new Blob([new Uint8Array(getContent(toUri(path)))], { type }),
      writeFile: (path, content) => write(path, Buffer.from(content)),
      writeBase64: (path, content) => write(path, Buffer.from(content, 'base64')),
      appendToFile: (path, content) =>
        write(
          path,
          Buffer.concat([contents.get(toUri(path)) ?? Buffer.alloc(0), Buffer.from(content)]),
        ),
      copyFrom: async (sourceUri, path) => write(path, getContent(sourceUri)),
      async moveFrom(sourceUri, path) {
        await write(path, getContent(sourceUri));
        contents.delete(sourceUri);
      },
      deleteFile: async (path) => void contents.delete(toUri(path)),
      async deleteDirectory(path) {
        for (const uri of contents.keys()) {
          if (uri.startsWith(`${toUri(path)}/`)) contents.delete(uri);
        }
      },
    };
  }

  return {
    contents,
    setFreeSpace(byteCount) {
      capacityBytes = countUsedBytes() + byteCount;
    },
    documents: createStore('documents'),
    cache: createStore('cache'),
    getFreeSpaceBytes: async () => 8e9,
  };
}
