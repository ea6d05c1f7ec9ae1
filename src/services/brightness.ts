export interface Brightness {
  /** The screen's level, from 0 to 1. */
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
  /** Undoes `setLevel`, given the level from before it. */
  restoreLevel(previousLevel: number): Promise<void>;
}
