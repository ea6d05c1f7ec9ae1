import type { LocationProvider } from '../location';

export function createDeviceLocation(): LocationProvider {
  return {};
}
