import type { LocationProvider } from '../src/services/location';

export const KADIKOY_FIX = { latitudeDeg: 40.99123, longitudeDeg: 29.02746, elevationM: 25 };

/** A location service that grants permission and has a fix, with any method overridden. */
export function createLocationProvider(overrides: Partial<LocationProvider> = {}) {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    getCurrentPosition: jest.fn(async () => KADIKOY_FIX),
    getLastKnownPosition: jest.fn(async () => null),
    lookUpPlaceName: jest.fn(async () => 'Kadıköy'),
    ...overrides,
  };
}
