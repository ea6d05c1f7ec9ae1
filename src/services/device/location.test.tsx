import * as Location from 'expo-location';

import { createDeviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

describe('createDeviceLocation', () => {
  it.each([
    [840, 840],
    [0, null],
    [null, null],
  ])('reads the altitude %p as the elevation %p', async (altitude, elevationM) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 39.9, longitude: 32.8, altitude },
    });
    expect(await createDeviceLocation().getCurrentPosition()).toEqual({
      latitudeDeg: 39.9,
      longitudeDeg: 32.8,
      elevationM,
    });
  });

  it.each([
    [[{ city: 'Kaş', subregion: 'Kaş', region: 'Antalya' }], 'Kaş'],
    [[{ city: null, subregion: null, region: 'Antalya' }], 'Antalya'],
    [[], null],
  ])('names the geocoder result %j as %p', async (addresses, expectedName) => {
    Location.reverseGeocodeAsync.mockResolvedValue(addresses);
    expect(
      await createDeviceLocation().lookUpPlaceName({ latitudeDeg: 36.2, longitudeDeg: 29.64 }),
    ).toBe(expectedName);
  });
});
