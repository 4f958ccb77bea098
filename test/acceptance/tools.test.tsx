import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { listItemNames } from '../support/recording/libraryItems';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { openRecord, recordForDuration, saveWithName } from '../support/screens/recordFlow';

test('Library lists a 30 s recording with its duration and size', async () => {
  await openRecord();
  await recordForDuration(30);
  await saveWithName('hall a');

  await pressControl('Back');
  await pressControl(/^Library/);
  expect(screen.getByRole('button', { name: /^hall a/ })).toHaveTextContent(/0:30 · [1-9]\d* kB/);
});

test('a second recording with the same name gets the suffix (2)', async () => {
  const { toolkit } = await openRecord();
  await recordForDuration(1);
  await saveWithName('hall a');
  await recordForDuration(1);
  await saveWithName('hall a');

  expect(screen.getByText('Saved as “hall a (2)”')).toBeOnTheScreen();
  expect(await listItemNames(toolkit)).toEqual(['hall a (2)', 'hall a']);
});

test('Capture gives feedback during a walk and a summary after it', async () => {
  const { services } = await renderApp();
  await pressControl('Capture');
  await pressControl('Start');
  await advanceTime(8000);
  expect([...services.arDevice.meshes.keys()]).toEqual(
    expect.arrayContaining([expect.stringMatching(/frustum/), expect.stringMatching(/trajectory/)]),
  );
  const coverageMeter = screen.getByRole('progressbar', { name: 'Coverage' });
  expect(coverageMeter.props['aria-valuenow']).toBeGreaterThan(0);

  await pressControl('Stop');
  expect(screen).toHaveSegments(['capture', '[itemId]']);
  expect(screen.getByLabelText('Quality: Good')).toBeOnTheScreen();
});

test('without the camera permission, Record explains why and creates no file', async () => {
  const services = createTestServices();
  services.arDevice.cameraPermission = 'denied';
  await openRecord(services);

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  expect(await services.files.listDirectory('items')).toEqual([]);
});
