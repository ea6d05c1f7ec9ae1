import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteRange, Files, FileStore } from '../files';

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const availableLength = Math.min(length, file.size - offset);
  if (availableLength <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(availableLength);
  } finally {
    handle.close();
  }
}

/** On a full disk, iOS's `write` with `append` raises an Objective-C exception that nothing catches. */
function appendContent(file: File, content: string | Uint8Array): void {
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

function createFileStore(root: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async findUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
    async readBytes(path, range) {
      const file = new File(root, path);
      return range ? readRange(file, range) : file.bytes();
    },
    readBase64: async (path) => new File(root, path).base64(),
    async getUploadFile(path, mimeType) {
      const { exists, uri, name } = new File(root, path);
      if (!exists) throw new Error(`File not found: ${path}`);
      return { uri, name, type: mimeType };
    },
    writeFile: async (path, content) => prepareDestination(path).write(content),
    writeBase64: async (path, content) =>
      prepareDestination(path).write(content, { encoding: 'base64' }),
    appendToFile: async (path, content) => appendContent(prepareDestination(path), content),
    copyFrom: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFrom: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    },
  };
}

export function createDeviceFiles(): Files {
  return {
    documents: createFileStore(Paths.document),
    cache: createFileStore(Paths.cache),
    getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  };
}
