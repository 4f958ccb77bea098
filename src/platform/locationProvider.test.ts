import { createLocationProvider } from './locationProvider';

function createLocationModule({ isGranted = true, areServicesEnabled = true } = {}) {
  return {
    dialogCount: 0,
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: async () => ({ granted: isGranted }),
    hasServicesEnabledAsync: async () => areServicesEnabled,
    async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
      if (mayShowUserSettingsDialog) this.dialogCount++;
      return { coords: { latitude: 52.5, longitude: 13.4 } };
    },
  };
}

test('returns the latitude and longitude', async () => {
  const provider = createLocationProvider(createLocationModule());
  expect(await provider.getLocation()).toEqual({ lat: 52.5, lng: 13.4 });
});

test('returns null without the permission', async () => {
  const provider = createLocationProvider(createLocationModule({ isGranted: false }));
  expect(await provider.getLocation()).toBeNull();
});

test('returns null while location services are off', async () => {
  const provider = createLocationProvider(createLocationModule({ areServicesEnabled: false }));
  expect(await provider.getLocation()).toBeNull();
});

test('opens no settings dialog, which would stop a recording on Android', async () => {
  const locationModule = createLocationModule();
  await createLocationProvider(locationModule).getLocation();
  expect(locationModule.dialogCount).toBe(0);
});
