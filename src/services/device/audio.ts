import type { Audio } from '../audio';

export function createDeviceAudio(): Audio {
  return {};
}
