import type { OffscreenGl } from '../../src/services/offscreenGl';

export function createFakeOffscreenGl(): OffscreenGl {
  return {};
}
