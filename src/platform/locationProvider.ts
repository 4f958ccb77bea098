import type * as Location from 'expo-location';

import type { LocationProvider } from '../core/library/LocationProvider';

export function createLocationProvider(location: typeof Location): LocationProvider {
  return {
    async requestPermission() {
      return (await location.requestForegroundPermissionsAsync()).granted;
    },
    async getLocation() {
      const { granted } = await location.getForegroundPermissionsAsync();
      if (!granted || !(await location.hasServicesEnabledAsync())) return null;
      const { coords } = await location.getCurrentPositionAsync({
        accuracy: location.Accuracy.High,
        // Android would pause the activity for the dialog, which stops a running recording.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
