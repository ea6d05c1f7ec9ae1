export type SharedFileType = 'image/jpeg' | 'text/csv' | 'text/plain';

/** Neither call reports whether the user completed or cancelled the share. */
export interface ShareSheet {
  shareFile(uri: string, mimeType: SharedFileType): Promise<void>;
  /** Shares text. A link goes inside `message`, because Android drops a separate URL. */
  shareText(message: string): Promise<void>;
}
