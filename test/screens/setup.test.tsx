import { fireEvent, screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { listProfiles } from '../../src/core/profiles/profileStorage';
import {
  enterText,
  navigateBack,
  openRoute,
  pressControl,
  pressControlTwice,
  renderApp,
} from '../support/renderApp';
import {
  openDemoProfileForm,
  openNewProfileForm,
  fillProfileForm,
} from '../support/screens/profileForm';

describe('list', () => {
  test('explains what a profile is when there is none', async () => {
    await renderApp();
    await openRoute('/setup');
    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  });

  test('shows a new profile after Save', async () => {
    await openNewProfileForm();
    await fillProfileForm();
    await pressControl('Save');
    expect(screen).toHavePathname('/setup');
    expect(screen.getByRole('button', { name: /Head office/ })).toBeOnTheScreen();
  });

  test('opens the annotations of a map', async () => {
    await renderApp({ prepareData: addDemoProfile });
    await openRoute('/setup');
    await pressControl(/Sample room/);
    expect(screen.getByRole('button', { name: 'Import file' })).toBeOnTheScreen();
  });
});

describe('form', () => {
  test.each([
    ['MultiSet', ['Client ID', 'Client secret']],
    ['Immersal', ['Developer token']],
    ['GeoPose', []],
  ])('shows only the credentials of %s', async (provider, expectedLabels) => {
    await openNewProfileForm();
    await pressControl(provider, 'radio');
    const labels = ['Client ID', 'Client secret', 'Developer token'];
    expect(labels.filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels);
  });

  test('prefills the endpoint of the chosen provider', async () => {
    await openNewProfileForm();
    await pressControl('Immersal', 'radio');
    expect(screen.getByLabelText('Endpoint')).toHaveDisplayValue('https://api.immersal.com');
  });

  test('does not carry a secret over to another provider', async () => {
    await openDemoProfileForm();
    await pressControl('Immersal', 'radio');
    expect(screen.getByLabelText('Developer token')).toHaveDisplayValue('');
  });

  test('restores a typed secret when its provider is chosen again', async () => {
    await openNewProfileForm();
    await enterText('Client secret', 'typed');
    await pressControl('GeoPose', 'radio');
    await pressControl('MultiSet', 'radio');
    expect(screen.getByLabelText('Client secret')).toHaveDisplayValue('typed');
  });

  test('masks the secret until the user reveals it', async () => {
    await openDemoProfileForm();
    expect(screen.getByLabelText('Client secret')).toHaveProp('secureTextEntry', true);
    await pressControl('Show secret');
    expect(screen.getByLabelText('Client secret')).toHaveProp('secureTextEntry', false);
  });

  test.each([
    ['Profile name', ' ', 'Profile name is required.'],
    ['Endpoint', 'http://service.invalid', 'Enter an address that starts with https://'],
    ['Map ID', '', 'Map ID is required.'],
  ])('shows an error instead of saving an invalid %s', async (label, text, expectedMessage) => {
    const { toolkit } = await openNewProfileForm();
    await fillProfileForm({ [label]: text });
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listProfiles(toolkit)).toEqual([]);
  });

  test('says beside Save what remains to be corrected', async () => {
    await openNewProfileForm();
    await pressControl('Save');
    await fillProfileForm({ 'Map ID': '' });
    expect(screen.getByText('Not saved. Map ID is required.')).toBeOnTheScreen();
  });

  test('saves one profile for a double tap', async () => {
    const { toolkit } = await openNewProfileForm();
    await fillProfileForm();
    await pressControlTwice('Save');
    expect(await listProfiles(toolkit)).toHaveLength(1);
  });

  async function saveWithLockedKeychain() {
    const { services } = await openNewProfileForm();
    jest.spyOn(services.secretStore, 'setSecret').mockRejectedValue(new Error('Keychain locked'));
    await fillProfileForm();
    await pressControl('Save');
  }

  test('shows the error of a failed save', async () => {
    await saveWithLockedKeychain();
    expect(screen.getByText(/Keychain locked/)).toBeOnTheScreen();
  });

  test('keeps the typed text after a failed save', async () => {
    await saveWithLockedKeychain();
    expect(screen.getByLabelText('Profile name')).toHaveDisplayValue('Head office');
  });

  test('asks before back navigation discards changes', async () => {
    await openDemoProfileForm();
    await enterText('Profile name', 'Renamed');
    await navigateBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a confirmation when nothing has changed', async () => {
    await openDemoProfileForm();
    await navigateBack();
    expect(screen).toHavePathname('/setup');
  });

  test('shows the saved values when it is opened again', async () => {
    await openDemoProfileForm();
    await enterText('Client ID', 'other-client');
    await pressControl('Save');
    await pressControl(/^Demo/);
    expect(screen.getByLabelText('Client ID')).toHaveDisplayValue('other-client');
  });
});

describe('map list', () => {
  async function addSecondMap() {
    await pressControl('Add map');
    fireEvent.changeText(screen.getAllByLabelText('Map ID')[1], 'MAP_ROOF');
  }

  test('adds a map and keeps the existing one unchanged', async () => {
    const { toolkit } = await openDemoProfileForm();
    const [{ maps }] = await listProfiles(toolkit);
    await addSecondMap();
    await pressControl('Save');
    expect((await listProfiles(toolkit))[0].maps).toMatchObject([maps[0], { mapId: 'MAP_ROOF' }]);
  });

  test('removes a map after confirmation', async () => {
    const { toolkit } = await openDemoProfileForm();
    await addSecondMap();
    await pressControl('Remove map 1');
    await pressControl('Remove');
    await pressControl('Save');
    expect((await listProfiles(toolkit))[0].maps).toMatchObject([
      { mapId: 'MAP_ROOF', annotationsUrl: null },
    ]);
  });
});

test.each([
  ['deletes', 'Delete', 0],
  ['keeps', 'Cancel', 1],
])('%s the profile when the answer is %s', async (_name, answer, expectedCount) => {
  const { toolkit } = await openDemoProfileForm();
  await pressControl('Delete profile');
  await pressControl(answer);
  expect(await listProfiles(toolkit)).toHaveLength(expectedCount);
});

test('returns to the list after deleting a profile with unsaved changes', async () => {
  await openDemoProfileForm();
  await enterText('Profile name', 'Renamed');
  await pressControl('Delete profile');
  await pressControl('Delete');
  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});
