import type { BurstCamera } from '../burstCamera';

export function createDeviceBurstCamera(): BurstCamera {
  return {};
}
