export interface ByteRange {
  offset: number;
  length: number;
}

/** A file part of a multipart request. React Native streams it from `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** Files under one root, addressed by relative path. Writes create missing parent directories. */
export interface FileStore {
  /** Returns a URI for an image, upload or share sheet, or null if there is no such file. */
  findUri(path: string): Promise<string | null>;
  /** Reads the file, or `range` of it. The result is shorter than `range` at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  getUploadFile(path: string, mimeType: string): Promise<UploadFile>;
  /** Creates or replaces a file. A string is written as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  writeBase64(path: string, content: string): Promise<void>;
  /** Appends to a file, creating it if it is missing. */
  appendToFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Copies the file at `sourceUri` to `path`, replacing any file there. */
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Like `copyFrom`, but the source, which must be the app's own, is removed. */
  moveFrom(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
}

export interface Files {
  /** Kept until deleted. Store paths, not URIs: the root moves when iOS updates the app. */
  documents: FileStore;
  /** The system may empty it while the app is closed. */
  cache: FileStore;
  getFreeSpaceBytes(): Promise<number>;
}

/** Like `findUri`, for a file that must exist. */
export async function getFileUri(store: FileStore, path: string): Promise<string> {
  const uri = await store.findUri(path);
  if (uri === null) throw new Error(`File not found: ${path}`);
  return uri;
}
