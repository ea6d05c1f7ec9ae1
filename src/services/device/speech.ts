import type { Speech } from '../speech';

export function createDeviceSpeech(): Speech {
  return {};
}
