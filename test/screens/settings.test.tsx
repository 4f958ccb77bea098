import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { listProfiles } from '../../src/core/profiles/profileStorage';
import { createTestServices } from '../support/createTestServices';
import { createServicesWithLogSink, getEventNames } from '../support/logging/openTestLog';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const CONFIRMATION_LABEL = 'Type “DELETE” to confirm';
const BATCH_DELAY_MS = 15_000;

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

function addLargeItem({ library }) {
  return library.createDump({ entries: [{ name: 'data', bytes: new Uint8Array(2_500_000) }] });
}

async function confirmDeletion() {
  await pressControl('Delete all my data');
  await enterText(CONFIRMATION_LABEL, 'delete ');
  await pressControl('Delete all');
}

async function uploadLogEntry() {
  const app = await openSettings({ services: createServicesWithLogSink() });
  await pressControl(/Upload diagnostics/, 'switch');
  app.toolkit.logger.logEvent('saved');
  await advanceTime(BATCH_DELAY_MS);
  return app;
}

test('shows the used and the free storage', async () => {
  await openSettings({ prepareData: addLargeItem });
  expect(screen.getByLabelText('Used: 2.5 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free: 32.00 GB')).toBeOnTheScreen();
});

test('shows the version', async () => {
  const { services } = await openSettings();
  expect(screen.getByLabelText(`Version: ${services.appInfo.version}`)).toBeOnTheScreen();
});

test('leads to Setup', async () => {
  await openSettings();
  await pressControl(/Setup/);
  expect(screen).toHavePathname('/setup');
});

test('stores the resolution', async () => {
  const { toolkit } = await openSettings();
  await pressControl('1080p', 'radio');
  expect(screen.getByRole('radio', { name: '1080p' })).toBeChecked();
  expect(toolkit.settings.values.resolution).toBe('1080p');
});

test('shows a setting that could not be stored as unchanged, with the error', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.sqlConnection, 'execute').mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('1080p', 'radio');
  expect(screen.getByRole('radio', { name: '720p' })).toBeChecked();
  expect(screen.getByText(/Disk full/)).toBeOnTheScreen();
});

describe('location tagging', () => {
  async function refuseLocationPermission() {
    const { services } = await openSettings();
    services.locationProvider.isPermissionGranted = false;
    await pressControl(/Location tagging/, 'switch');
    return services;
  }

  test('turns on when the permission is granted', async () => {
    await openSettings();
    await pressControl(/Location tagging/, 'switch');
    expect(screen.getByRole('switch', { name: /Location tagging/ })).toBeChecked();
  });

  test('stays off and says why when the permission is refused', async () => {
    await refuseLocationPermission();
    expect(screen.getByRole('switch', { name: /Location tagging/ })).not.toBeChecked();
    expect(screen.getByText('No location access')).toBeOnTheScreen();
  });

  test('offers the system settings after a refusal', async () => {
    const services = await refuseLocationPermission();
    await pressControl('Open settings');
    expect(services.openAppSettings).toHaveBeenCalled();
  });
});

describe('the upload switch', () => {
  test('starts the upload', async () => {
    const { services } = await uploadLogEntry();
    expect(getEventNames(services.logSink.entries)).toEqual(['saved']);
  });

  test('is disabled with an explanation in a build without a log server', async () => {
    await openSettings();
    expect(screen.getByRole('switch', { name: /has no log server/ })).toBeDisabled();
  });
});

describe('Delete all my data', () => {
  test('is disabled until the word is typed', async () => {
    await openSettings();
    await pressControl('Delete all my data');
    await enterText(CONFIRMATION_LABEL, 'DEL');
    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  test('keeps the data when it is canceled', async () => {
    const { toolkit } = await openSettings({ prepareData: addDemoProfile });
    await pressControl('Delete all my data');
    await enterText(CONFIRMATION_LABEL, 'DELETE');
    await pressControl('Cancel');
    expect(await listProfiles(toolkit)).toHaveLength(1);
  });

  test('frees the storage', async () => {
    await openSettings({ prepareData: addLargeItem });
    await confirmDeletion();
    expect(screen.getByLabelText('Used: 0 kB')).toBeOnTheScreen();
  });

  test('confirms the deletion', async () => {
    await openSettings();
    await confirmDeletion();
    expect(screen.getByText('Your data was deleted from this phone')).toBeOnTheScreen();
  });

  test('shows a failure instead of success', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.secretStore, 'deleteAllSecrets').mockRejectedValue(new Error('Locked'));
    await confirmDeletion();
    expect(screen.getByText(/Locked/)).toBeOnTheScreen();
    expect(screen.queryByText(/was deleted/)).toBeNull();
  });

  test('says that uploaded logs remain until the server has deleted them', async () => {
    const { services } = await uploadLogEntry();
    services.network.setValue(false);
    await confirmDeletion();
    expect(screen.getByText('Uploaded logs aren’t deleted yet')).toBeOnTheScreen();
    services.network.setValue(true);
    await advanceTime(2000);
    expect(screen.queryByText('Uploaded logs aren’t deleted yet')).toBeNull();
  });
});

test.each([
  ['arcore', 2],
  ['arkit', 0],
])('on %s shows %i links of the ARCore disclosure', async (tracker, expectedLinkCount) => {
  const services = createTestServices();
  services.deviceInfo.tracker = tracker;
  await openSettings({ services });
  expect(screen.queryAllByRole('link', { name: /^Google/ })).toHaveLength(expectedLinkCount);
});
