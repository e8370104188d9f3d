import * as Location from 'expo-location';

import type { LocationFix, LocationService } from './types';

/** Keeps a fix of unknown accuracy from being recorded as a site's position. */
const UNKNOWN_ACCURACY_METERS = 10_000;

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // An unknown accuracy is negative on iOS and zero on Android. The server refuses a negative one.
  const accuracy = coords.accuracy ?? 0;
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_METERS,
    timestamp,
  };
}

export const location: LocationService = {
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },

  async getCurrentFix() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return toFix(position);
  },
};
