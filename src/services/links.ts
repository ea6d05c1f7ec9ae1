/** The prefix of the app's own URLs, as declared in app.config.ts. */
export const APP_URL_PREFIX = 'starthread://';

export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that open the running app. Returns the unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens a web address in the browser. */
  openUrl(url: string): Promise<void>;
}
