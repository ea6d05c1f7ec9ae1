/** What the app asks of the operating system and its own build. */
export interface System {
  appVersion: string;
  /** Where to get the app, if the build names a page. */
  storeUrl: string | null;
  /** The phone's preferred language as a BCP 47 tag. */
  getLanguageTag(): string;
  /** The phone's IANA time zone, if it reports one. */
  getTimeZone(): string | null;
  createUuid(): string;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  hideSplashScreen(): void;
}
