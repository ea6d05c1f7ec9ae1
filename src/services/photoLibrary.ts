export interface PhotoLibrary {
  /** Asks for write-only access if needed, then adds the image file at `uri`. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}
