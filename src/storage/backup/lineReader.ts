import type { FileStore } from '../../services/files';

const CHUNK_BYTES = 32_768;

export interface LineReader {
  /** Returns the next line that is not blank, cut at `maxLength`, or null at the end of the file. */
  readLine(maxLength: number): Promise<string | null>;
}

/** Streams a UTF-8 file. It may start with a byte-order mark, and lines end in LF, CRLF or CR. */
export function createLineReader(store: FileStore, path: string): LineReader {
  const decoder = new TextDecoder();
  let offset = 0;
  let isAtEnd = false;
  let completeLines: string[] = [];
  let partialLine = '';

  async function readChunk(): Promise<void> {
    // Reads are synchronous on a phone, so only a timer lets the interface respond between them.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const bytes = await store.readBytes(path, { offset, length: CHUNK_BYTES });
    offset += bytes.length;
    isAtEnd = bytes.length === 0;
    const pieces = decoder.decode(bytes, { stream: !isAtEnd }).split(/[\r\n]/);
    pieces[0] = partialLine + pieces[0];
    partialLine = isAtEnd ? '' : (pieces.pop() ?? '');
    completeLines = pieces.filter((line) => line.trim() !== '');
  }

  return {
    async readLine(maxLength) {
      while (completeLines.length === 0 && !isAtEnd) {
        if (partialLine.length > maxLength) return partialLine.slice(0, maxLength);
        await readChunk();
      }
      return completeLines.shift() ?? null;
    },
  };
}
