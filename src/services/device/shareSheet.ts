import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '../shareSheet';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
  'image/jpeg': 'public.jpeg',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareFile: (uri, mimeType) =>
      shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
