import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  return {};
}
