import type { Connectivity } from '../../src/services/connectivity';

export function createFakeConnectivity(): Connectivity {
  return {};
}
