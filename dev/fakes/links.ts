import type { Links } from '../../src/services/links';
import { readQueryParameter } from '../previewState';

declare global {
  interface Window {
    /** Acts as if the system had opened the running app with `url`. */
    openAppUrl(url: string): void;
  }
}

/** The `link` query parameter is the URL that launched the app. */
export function createFakeLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  window.openAppUrl = (url) => listeners.forEach((listener) => listener(url));
  return {
    getInitialUrl: async () => readQueryParameter('link'),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
