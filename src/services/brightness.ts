export interface Brightness {
  /** The screen's level, from 0 to 1. Null under Android's adaptive brightness, which hides it. */
  getLevel(): Promise<number | null>;
  setLevel(level: number): Promise<void>;
  /** Undoes `setLevel`, given the level from before it. */
  restoreLevel(previousLevel: number): Promise<void>;
}
