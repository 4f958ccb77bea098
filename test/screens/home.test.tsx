import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { RecordSession } from '../../src/core/recording/RecordSession';
import { openToolkit } from '../../src/core/Toolkit';
import { createTestServices } from '../support/createTestServices';
import { navigateBack, pressControl, renderApp } from '../support/renderApp';

async function relaunchDuringRecording() {
  jest.useFakeTimers();
  const { files, sqlConnection } = createTestServices();
  const toolkit = await openToolkit({ ...createTestServices(), files, sqlConnection });
  await toolkit.arSession.open('720p');
  await new RecordSession(toolkit).start();
  await jest.advanceTimersByTimeAsync(1000);
  return renderApp({ services: { ...createTestServices(), files, sqlConnection } });
}

test('marks a simulated installation', async () => {
  await renderApp();
  expect(screen.getByText('Simulated')).toBeOnTheScreen();
});

test('leads from the credentials banner to Setup', async () => {
  await renderApp();
  await pressControl('Set up');
  expect(screen).toHavePathname('/setup');
});

test('enables Verify if a profile has passed its test', async () => {
  await renderApp({ prepareData: addDemoProfile });
  expect(screen.queryByText('Credentials missing')).toBeNull();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeEnabled();
});

test('shows the ARCore disclosure on a phone with ARCore', async () => {
  const deviceInfo = { model: 'Pixel', os: 'Android 16', tracker: 'arcore' };
  await renderApp({ services: { ...createTestServices(), deviceInfo } });
  expect(screen.getByText('Google Play Services for AR')).toBeOnTheScreen();
});

test('shows a banner for a recording that the launch has recovered', async () => {
  await relaunchDuringRecording();
  expect(screen.getByText('Recording recovered')).toBeOnTheScreen();
});

test('leads from the recovery banner to the recording', async () => {
  await relaunchDuringRecording();
  await pressControl('Open');
  expect(screen.getByText('Recovered after the app closed unexpectedly')).toBeOnTheScreen();
});

test('removes the recovery banner after the recording has been opened', async () => {
  await relaunchDuringRecording();
  await pressControl('Open');
  await navigateBack();
  expect(screen.queryByText('Recording recovered')).toBeNull();
});

test.each([
  [499e6, 1],
  [500e6, 0],
])('with %d free bytes, shows %d storage warnings', async (freeBytes, expectedCount) => {
  const services = createTestServices();
  services.files.freeBytes = freeBytes;
  await renderApp({ services });
  expect(screen.queryAllByText('Not enough storage to record')).toHaveLength(expectedCount);
});
