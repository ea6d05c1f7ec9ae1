import PQueue from 'p-queue';

import type { Files, FileStore } from '../../src/services/files';
import { usePreviewState } from '../previewState';

function resolveMissingToNull(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in the browser's origin-private file system, so they survive a reload. */
function createFakeFileStore(rootName: string): FileStore {
  // A file exists, empty, from the start of its write. The queue keeps readers from seeing that.
  const queue = new PQueue({ concurrency: 1 });

  async function openParent(path: string, create: boolean) {
    const directoryNames = [rootName, ...path.split('/')];
    const name = directoryNames.pop()!;
    let directory = await navigator.storage.getDirectory();
    for (const directoryName of directoryNames) {
      directory = await directory.getDirectoryHandle(directoryName, { create });
    }
    return { directory, name };
  }

  async function openHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
    const { directory, name } = await openParent(path, create);
    return directory.getFileHandle(name, { create });
  }

  const openFile = (path: string) =>
    queue.add(async () => (await openHandle(path, false)).getFile());

  async function write(path: string, content: string | Uint8Array | Blob, append = false) {
    await queue.add(async () => {
      const handle = await openHandle(path, true);
      const stream = await handle.createWritable({ keepExistingData: append });
      if (append) await stream.seek((await handle.getFile()).size);
      await stream.write(content as FileSystemWriteChunkType);
      await stream.close();
    });
  }

  async function copyFrom(sourceUri: string, path: string) {
    await write(path, await (await fetch(sourceUri)).blob());
  }

  async function deleteEntry(path: string) {
    await openParent(path, false)
      .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
      .catch(resolveMissingToNull);
  }

  return {
    async findUri(path) {
      const file = await openFile(path).catch(resolveMissingToNull);
      // As in a file URI, the name comes last; a browser ignores the fragment when it loads a blob.
      return file && `${URL.createObjectURL(file)}#/${file.name}`;
    },
    async readBytes(path, range) {
      const file = await openFile(path);
      const part = range ? file.slice(range.offset, range.offset + range.length) : file;
      return new Uint8Array(await part.arrayBuffer());
    },
    async readBase64(path) {
      const dataUrl = await readAsDataUrl(await openFile(path));
      return dataUrl.slice(dataUrl.indexOf(',') + 1);
    },
    getUploadFile: async (path, type) => new Blob([await openFile(path)], { type }),
    writeFile: (path, content) => write(path, content),
    writeBase64: (path, content) => copyFrom(`data:;base64,${content}`, path),
    appendToFile: (path, content) => write(path, content, true),
    copyFrom,
    moveFrom: copyFrom,
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
  };
}

export function createFakeFiles(): Files {
  return {
    documents: createFakeFileStore('documents'),
    cache: createFakeFileStore('cache'),
    getFreeSpaceBytes: async () => usePreviewState.getState().freeSpaceBytes,
  };
}
