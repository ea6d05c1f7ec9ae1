import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationProvider, PositionFix } from '../location';

function toPositionFix({ coords }: Location.LocationObject): PositionFix {
  return {
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    // Both platforms report 0 for a fix without altitude.
    elevationM: coords.altitude || null,
  };
}

export function createDeviceLocation(): LocationProvider {
  return {
    hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

    async getCurrentPosition() {
      const position = await Location.getCurrentPositionAsync({
        // Android uses satellites only at high accuracy, and a dark site may have no network.
        // iOS would hold a fix back while it tries for 10 m, which it seldom reaches indoors.
        accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      });
      return toPositionFix(position);
    },

    async getLastKnownPosition() {
      const position = await Location.getLastKnownPositionAsync();
      return position && toPositionFix(position);
    },

    async lookUpPlaceName({ latitudeDeg, longitudeDeg }) {
      const [address] = await Location.reverseGeocodeAsync({
        latitude: latitudeDeg,
        longitude: longitudeDeg,
      });
      return address?.city || address?.subregion || address?.region || null;
    },
  };
}
