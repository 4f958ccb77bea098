import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { createTestServices } from '../support/createTestServices';
import { openRoute, pressControl, renderApp } from '../support/renderApp';

async function openPicker(changeData = async (_toolkit) => {}, services = createTestServices()) {
  const app = await renderApp({
    services,
    prepareData: async (toolkit) => {
      await addDemoProfile(toolkit);
      await changeData(toolkit);
    },
  });
  await openRoute('/verify');
  return app;
}

const acceptImageUpload = ({ settings }) => settings.setValue('hasAcceptedImageUpload', true);

test('says where camera images go before the first session', async () => {
  await openPicker();
  await pressControl(/Sample room/);
  expect(screen.getByText(/sends camera images to https:\/\/demo\.invalid/)).toBeOnTheScreen();
});

test('does not start if the user declines to send images', async () => {
  await openPicker();
  await pressControl(/Sample room/);
  await pressControl('Cancel');
  expect(screen).toHavePathname('/verify');
});

test('stores that the user has accepted to send images', async () => {
  const { toolkit } = await openPicker();
  await pressControl(/Sample room/);
  await pressControl('Continue');
  expect(toolkit.settings.values.hasAcceptedImageUpload).toBe(true);
});

test('starts later sessions with one tap', async () => {
  await openPicker(acceptImageUpload);
  await pressControl(/Sample room/);
  expect(screen).toHavePathname('/verify/live');
});

test.each([
  ['Not tested yet', "UPDATE profiles SET lastTestResult = 'untested'"],
  ['Credentials rejected', "UPDATE profiles SET lastTestResult = 'failed'"],
  ['No maps yet', 'DELETE FROM mapRefs'],
])('shows "%s" instead of the maps', async (explanation, statement) => {
  await openPicker(({ database }) => database.execute(statement));
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByText('Sample room')).toBeNull();
});

test('leads from an unusable profile to its form', async () => {
  await openPicker(({ database }) => database.execute('DELETE FROM mapRefs'));
  await pressControl('Open Setup');
  expect(screen.getByLabelText('Profile name')).toHaveDisplayValue('Demo');
});

test('explains a link to a map that does not exist', async () => {
  await openPicker(acceptImageUpload);
  await openRoute('/verify/live?mapRefId=deleted');
  expect(screen.getByText('Verify couldn’t start')).toBeOnTheScreen();
});

test('returns to the picker without a report if the camera never ran', async () => {
  const services = createTestServices();
  services.arDevice.cameraPermission = 'denied';
  await openPicker(acceptImageUpload, services);
  await pressControl(/Sample room/);
  await pressControl('Back');
  expect(screen).toHavePathname('/verify');
});

test('leads to the past sessions', async () => {
  await openPicker();
  await pressControl('Past sessions');
  expect(screen).toHavePathname('/sessions');
});
