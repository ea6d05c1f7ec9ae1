import type { Haptics } from '../../src/services/haptics';

export function createFakeHaptics(): Haptics {
  return { play: (kind) => console.debug(`Haptic: ${kind}`) };
}
