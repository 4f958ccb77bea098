import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Modal, Platform } from 'react-native';

import { enterText, navigateBack, openRoute, pressControl } from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';

const SYSTEM_CLOSE_EVENT = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';

async function openCheckpointDialog() {
  await openVerify();
  await pressControl('Test here');
}

afterEach(() => jest.restoreAllMocks());

test('the system’s back action cancels a dialog', async () => {
  await openCheckpointDialog();
  fireEvent(screen.getByText('Start test'), SYSTEM_CLOSE_EVENT);
  expect(screen.queryByText('Start test')).toBeNull();
});

test('a dialog is a native modal only on Android', async () => {
  await openCheckpointDialog();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('opening a dialog closes the keyboard', async () => {
  await openVerify();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Test here');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a dialog does not cover a sheet that opens over its screen', async () => {
  await openCheckpointDialog();
  await openRoute('/diagnostics');
  expect(screen.queryByText('Start test', { includeHiddenElements: true })).toBeNull();
});

test('a dialog returns with its typed text when the sheet closes', async () => {
  await openCheckpointDialog();
  await enterText('Name', 'Lobby');
  await openRoute('/diagnostics');
  await navigateBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lobby');
});
