import { File } from 'expo-file-system';

import type { FilePicker } from '../filePicker';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No type filter: mail and cloud providers relabel a file's MIME type.
      const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return result?.uri ?? null;
    },
  };
}
