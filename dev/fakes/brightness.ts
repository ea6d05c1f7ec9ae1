import type { Brightness } from '../../src/services/brightness';

export function createFakeBrightness(initialLevel = 1): Brightness {
  let currentLevel = initialLevel;
  const setLevel = async (level: number) => {
    currentLevel = level;
  };
  return { getLevel: async () => currentLevel, setLevel, restoreLevel: setLevel };
}
