import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '../shareSheet';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
  'image/jpeg': 'public.jpeg',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

export function createDeviceShareSheet(): ShareSheet {
  let pendingShare: Promise<unknown> | null = null;

  /** A double tap joins the open sheet: Android rejects a second one, and iOS may never settle it. */
  async function openSheet(share: () => Promise<unknown>): Promise<void> {
    pendingShare ??= share().finally(() => {
      pendingShare = null;
    });
    await pendingShare;
  }

  return {
    shareFile: (uri, mimeType) =>
      openSheet(() => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] })),
    shareText: (message) => openSheet(() => Share.share({ message })),
  };
}
