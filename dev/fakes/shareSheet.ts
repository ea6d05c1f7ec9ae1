import type { ShareSheet } from '../../src/services/shareSheet';

import { downloadUri } from './download';

/** A shared file becomes a download, and shared text a console line. */
export function createFakeShareSheet(): ShareSheet {
  return {
    shareFile: async (uri) => downloadUri(uri),
    shareText: async (message) => console.info(`Shared text: ${message}`),
  };
}
