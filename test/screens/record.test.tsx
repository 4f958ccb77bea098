import { act, screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { createWalk } from '../support/createWalk';
import { listAllItems } from '../support/recording/libraryItems';
import { advanceTime, navigateBack, pressControl } from '../support/renderApp';
import { openRecord } from '../support/screens/recordFlow';

async function startRecording(services = createTestServices()) {
  const app = await openRecord(services);
  await pressControl('Start');
  await advanceTime(3000);
  return app;
}

describe('live figures', () => {
  test.each([
    'Tracking: Normal',
    'Recording: 0:03',
    /^Frames: 9\d$/,
    'Image rate: 30 fps',
    'Dropped: 0',
    /^File size: \d\d kB$/,
  ])('shows %s after three seconds', async (label) => {
    await startRecording();
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each(['Image rate: 10 fps', /^Dropped: 6\d$/])(
    'shows %s if the camera delivers every third image',
    async (label) => {
      const walk = createWalk(10);
      const readImage = async (timestampUs) =>
        timestampUs % 100_000 === 0 ? walk.readImage(timestampUs) : null;
      await startRecording(createTestServices({ ...walk, readImage }));
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  test('warns when storage lasts less than three minutes', async () => {
    const { services } = await startRecording();
    services.files.freeBytes = 201.2e6;
    await advanceTime(1500);
    expect(screen.getByLabelText('Storage left: 1 min')).toBeOnTheScreen();
    expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
  });

  test('warns when the phone is too hot', async () => {
    const services = createTestServices();
    services.arDevice.thermalState = 'serious';
    await startRecording(services);
    expect(screen.getByText(/^Phone too hot/)).toBeOnTheScreen();
  });
});

describe('stops that the user did not request', () => {
  test.each([
    ['Stopped because storage was almost full', ({ files }) => (files.freeBytes = 200e6)],
    [
      'Stopped when the app went to the background',
      ({ appLifecycle }) => appLifecycle.setValue('background'),
    ],
    [
      'Stopped when the camera was interrupted',
      ({ arDevice }) => arDevice.interruptSession({ reason: 'interruption' }),
    ],
  ])('opens the Save sheet of a partial item with "%s"', async (notice, causeStop) => {
    const { services } = await startRecording();
    await act(async () => causeStop(services));
    await advanceTime(1500);
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(/ partial$/);
  });

  test('restarts an interrupted camera when the Save sheet closes', async () => {
    const { services } = await startRecording();
    await act(async () => services.arDevice.interruptSession({ reason: 'interruption' }));
    await advanceTime(500);
    await pressControl('Close');
    expect(services.arDevice.isRunning).toBe(true);
  });
});

describe('back navigation', () => {
  test('continues the recording if the user declines', async () => {
    const { toolkit } = await startRecording();
    await navigateBack();
    await pressControl('Keep recording');
    expect(screen).toHavePathname('/record');
    expect(await listAllItems(toolkit)).toMatchObject([{ state: 'recording' }]);
  });

  test('saves the recording if the user confirms', async () => {
    const { toolkit } = await startRecording();
    await navigateBack();
    await pressControl('Stop and save');
    expect(await listAllItems(toolkit)).toMatchObject([{ state: 'saved', stopReason: 'user' }]);
  });

  test('releases the camera', async () => {
    const { services } = await openRecord();
    expect(services.arDevice.isRunning).toBe(true);
    await navigateBack();
    expect(services.arDevice.isRunning).toBe(false);
  });

  test('ends the keep-awake state that the tool started', async () => {
    const { services } = await openRecord();
    await navigateBack();
    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('unmet requirements', () => {
  test('refuses to start with less than 500 MB free', async () => {
    const { services, toolkit } = await openRecord();
    services.files.freeBytes = 499e6;
    await pressControl('Start');
    expect(screen.getByText(/Recording needs 500 MB free/)).toBeOnTheScreen();
    expect(await listAllItems(toolkit)).toEqual([]);
  });

  test('explains that the phone does not support AR', async () => {
    const services = createTestServices();
    services.arDevice.availability = 'unsupported';
    await openRecord(services);
    expect(screen.getByText('This phone doesn’t support AR')).toBeOnTheScreen();
  });

  test('starts the camera after ARCore has been installed', async () => {
    const services = createTestServices();
    services.arDevice.availability = 'install_required';
    await openRecord(services);
    await pressControl('Install');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('starts the camera after the permission has been granted in the system settings', async () => {
    const services = createTestServices();
    services.arDevice.cameraPermission = 'denied';
    services.openAppSettings.mockImplementation(async () => {
      services.appLifecycle.setValue('background');
      services.arDevice.cameraPermission = 'granted';
      services.appLifecycle.setValue('active');
    });
    await openRecord(services);
    await pressControl('Open settings');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});
