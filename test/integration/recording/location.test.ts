import { openRecorder } from '../../support/recording/openRecorder';
import { createPendingPromise } from './stubs';

const LOCATION = { lat: 47.3769, lng: 8.5417 };

/** The location arrives when the test calls `deliverLocation`. */
async function openWithTagging() {
  const app = await openRecorder();
  await app.toolkit.settings.setValue('locationTagging', true);
  let resolveLocation;
  const pendingLocation = new Promise((resolve) => (resolveLocation = resolve));
  app.services.locationProvider.getLocation = () => pendingLocation;
  const deliverLocation = (location) => {
    resolveLocation(location);
    return jest.advanceTimersByTimeAsync(0);
  };
  return { ...app, deliverLocation };
}

test('neither reads nor writes a location by default', async () => {
  const { services, recordItem, readItemArchive } = await openRecorder();
  const getLocation = jest.spyOn(services.locationProvider, 'getLocation');
  const item = await recordItem();
  expect(getLocation).not.toHaveBeenCalled();
  expect([item.location, (await readItemArchive(item)).manifest.location]).toEqual([null, null]);
});

test('writes the location to the item and the manifest', async () => {
  const { deliverLocation, recordItem, readItemArchive } = await openWithTagging();
  await deliverLocation(LOCATION);
  const item = await recordItem();
  expect(item.location).toEqual(LOCATION);
  expect((await readItemArchive(item)).manifest.location).toEqual(LOCATION);
});

test('does not ask for the permission at Start', async () => {
  const { services, recordItem } = await openWithTagging();
  const requestPermission = jest.spyOn(services.locationProvider, 'requestPermission');
  await recordItem();
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['the permission is refused', async () => null],
  ['the provider fails', () => Promise.reject(new Error('Location services are off'))],
  ['the location never arrives', createPendingPromise],
])('saves without a location if %s', async (_, getLocation) => {
  const { services, recordItem } = await openWithTagging();
  services.locationProvider.getLocation = getLocation;
  expect(await recordItem()).toMatchObject({ state: 'saved', location: null });
});

describe('a location that arrives after the save', () => {
  test('is added to the item', async () => {
    const { library, deliverLocation, recordItem } = await openWithTagging();
    const { id } = await recordItem();
    await deliverLocation(LOCATION);
    expect((await library.getItem(id)).location).toEqual(LOCATION);
  });

  test('is discarded if tagging has been turned off', async () => {
    const { toolkit, library, deliverLocation, recordItem } = await openWithTagging();
    const { id } = await recordItem();
    await toolkit.settings.setValue('locationTagging', false);
    await deliverLocation(LOCATION);
    expect((await library.getItem(id)).location).toBeNull();
  });

  test('is discarded more than 5 minutes after Start', async () => {
    const { library, advanceTo, deliverLocation, recordItem } = await openWithTagging();
    const { id } = await recordItem();
    await advanceTo(301);
    await deliverLocation(LOCATION);
    expect((await library.getItem(id)).location).toBeNull();
  });
});
