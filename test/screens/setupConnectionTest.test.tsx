import { fireEvent, screen } from 'expo-router/testing-library';

import { FAKE_APP_SECRET, FakeLocalizationService } from '../../dev/fakes/FakeLocalizationService';
import { createUnauthorizedError } from '../../src/core/localization/LocalizationService';
import { RequestError } from '../../src/core/network/RequestError';
import { listProfiles } from '../../src/core/profiles/profileStorage';
import type { Toolkit } from '../../src/core/Toolkit';
import { enterText, pressControl } from '../support/renderApp';
import {
  fillProfileForm,
  openDemoProfileForm,
  openNewProfileForm,
} from '../support/screens/profileForm';

async function getStoredResult(toolkit: Toolkit) {
  return (await listProfiles(toolkit))[0].lastTestResult;
}

async function testWithError(error: Error, buttonName = 'Test connection') {
  jest.spyOn(FakeLocalizationService.prototype, 'getToken').mockRejectedValueOnce(error);
  await pressControl(buttonName);
}

test('shows OK and the time of the test', async () => {
  await openNewProfileForm();
  await fillProfileForm();
  jest.setSystemTime(new Date(2040, 0, 7, 14, 5));
  await pressControl('Test connection');
  expect(screen.getByRole('alert', { name: /^OK/ })).toHaveTextContent(
    /Last tested 7 Jan 2040, 14:05/,
  );
});

test.each([
  ['ok', FAKE_APP_SECRET],
  ['ok', ` ${FAKE_APP_SECRET}\n`],
  ['failed', 'wrong'],
])('saves the result %s for the secret %j', async (expectedResult, secret) => {
  const { toolkit } = await openNewProfileForm();
  await fillProfileForm({ 'Client secret': secret });
  await pressControl('Test connection');
  await pressControl('Save');
  expect(await getStoredResult(toolkit)).toBe(expectedResult);
});

test('needs neither a profile name nor a map', async () => {
  await openNewProfileForm();
  await fillProfileForm({ 'Profile name': '', 'Map ID': '' });
  await pressControl('Test connection');
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

test('names a missing credential until it is entered', async () => {
  await openNewProfileForm();
  await pressControl('Test connection');
  await enterText('Client ID', 'client');
  expect(screen.getByText(/is required/)).toHaveTextContent('Client secret is required.');
});

test('clears OK when a tested value is edited', async () => {
  await openDemoProfileForm();
  expect(screen.getByText('OK')).toBeOnTheScreen();
  await enterText('Client secret', 'other');
  expect(screen.getByText('Not tested')).toBeOnTheScreen();
});

test('does not apply a result to a secret that was typed during the test', async () => {
  const { toolkit } = await openNewProfileForm();
  await fillProfileForm();
  fireEvent.press(screen.getByRole('button', { name: 'Test connection' }));
  await enterText('Client secret', 'other');
  await pressControl('Save');
  expect(await getStoredResult(toolkit)).toBe('untested');
});

test('stores the result for unedited values without Save', async () => {
  const { toolkit } = await openDemoProfileForm();
  await testWithError(createUnauthorizedError());
  expect(await getStoredResult(toolkit)).toBe('failed');
});

test('does not mark the stored profile failed for an unsaved secret', async () => {
  const { toolkit } = await openDemoProfileForm();
  await enterText('Client secret', 'wrong');
  await pressControl('Test connection');
  expect(await getStoredResult(toolkit)).toBe('ok');
});

test('shows a network error', async () => {
  await openDemoProfileForm();
  await testWithError(new RequestError('network', 'No connection.'));
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
});

test('keeps the stored result after a network error', async () => {
  const { toolkit } = await openDemoProfileForm();
  await testWithError(new RequestError('network', 'No connection.'));
  expect(await getStoredResult(toolkit)).toBe('ok');
});

test('clears a network error when the endpoint is edited', async () => {
  await openDemoProfileForm();
  await testWithError(new RequestError('network', 'No connection.'));
  await enterText('Endpoint', 'https://other.invalid');
  expect(screen.queryByText('No connection.')).toBeNull();
});

describe('a profile that was saved without a test', () => {
  async function saveUntestedProfile(secret = FAKE_APP_SECRET) {
    const app = await openNewProfileForm();
    await fillProfileForm({ 'Client secret': secret });
    await pressControl('Save');
    return app;
  }

  test('can be tested from the list', async () => {
    const { toolkit } = await saveUntestedProfile();
    await pressControl('Test now');
    expect(await getStoredResult(toolkit)).toBe('ok');
  });

  test('leads back to its form after a rejection', async () => {
    await saveUntestedProfile('wrong');
    await pressControl('Test now');
    await pressControl('Edit');
    expect(screen.getByLabelText('Client secret')).toHaveDisplayValue('wrong');
  });

  test('shows a network error in the list', async () => {
    await saveUntestedProfile();
    await testWithError(new RequestError('network', 'No connection.'), 'Test now');
    expect(screen.getByText('No connection.')).toBeOnTheScreen();
  });
});
