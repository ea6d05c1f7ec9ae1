/** Starts a browser download, named as the file store's URI names it, else as a JPEG. */
export function downloadUri(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = uri.split('#/')[1] ?? 'starthread.jpg';
  link.click();
}
