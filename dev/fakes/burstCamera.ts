import type { BurstCamera } from '../../src/services/burstCamera';

export function createFakeBurstCamera(): BurstCamera {
  return {};
}
