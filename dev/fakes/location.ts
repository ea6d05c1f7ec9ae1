import type { LocationProvider } from '../../src/services/location';

export function createFakeLocation(): LocationProvider {
  return {};
}
