import type { Speech } from '../../src/services/speech';

export function createFakeSpeech(): Speech {
  return {};
}
