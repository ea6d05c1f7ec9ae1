import type { Page } from '@playwright/test';

/** One screen or state. The scenes of a file run in order, each in a fresh install. */
export interface Scene {
  /** The picture's file name. */
  name: string;
  /** A page of the server, which has no night vision. */
  isWebPage?: boolean;
  /** The preview's query parameters. */
  parameters?: Record<string, string | number>;
  /**
   * Drives the app from launch to the state. `capture` takes a further picture on the way, which is
   * much quicker than another scene.
   */
  prepare(page: Page, capture: (name: string) => Promise<void>): Promise<void>;
}
