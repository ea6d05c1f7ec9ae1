import type { PhotoLibrary } from '../../src/services/photoLibrary';

import { downloadUri } from './download';

/** A saved image becomes a download. The query parameter `photos=denied` denies the permission. */
export function createFakePhotoLibrary(): PhotoLibrary {
  const isDenied = new URLSearchParams(window.location.search).get('photos') === 'denied';

  return {
    async saveImage(uri) {
      if (isDenied) return 'denied';
      downloadUri(uri);
      return 'saved';
    },
  };
}
