import type { Links } from '../links';

export function createDeviceLinks(): Links {
  return {};
}
