import PQueue from 'p-queue';

import type { Brightness } from '../services/brightness';

const NIGHT_VISION_MAX_LEVEL = 0.3;

/** Returns a function that applies or lifts the night-vision cap. It never raises the level. */
export function createBrightnessCap(brightness: Brightness): (isCapped: boolean) => Promise<void> {
  // Rapid toggles must not read the capped level as the one to restore.
  const queue = new PQueue({ concurrency: 1 });
  let levelToRestore: number | null = null;

  return (isCapped) =>
    queue.add(async () => {
      if (isCapped) {
        const level = await brightness.getLevel();
        if (level === null || level <= NIGHT_VISION_MAX_LEVEL) return;
        levelToRestore ??= level;
        await brightness.setLevel(NIGHT_VISION_MAX_LEVEL);
      } else if (levelToRestore !== null) {
        await brightness.restoreLevel(levelToRestore);
        levelToRestore = null;
      }
    });
}
