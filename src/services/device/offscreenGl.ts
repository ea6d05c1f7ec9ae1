import type { OffscreenGl } from '../offscreenGl';

export function createDeviceOffscreenGl(): OffscreenGl {
  return {};
}
