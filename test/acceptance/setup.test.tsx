import { screen } from 'expo-router/testing-library';

import { listProfiles } from '../../src/core/profiles/profileStorage';
import { navigateBack, pressControl, renderApp } from '../support/renderApp';
import { fillProfileForm, openNewProfileForm } from '../support/screens/profileForm';

test('a fresh installation offers every tool except Verify', async () => {
  await renderApp();
  expect(screen.getByText('Credentials missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();

  await pressControl('Record');
  expect(screen).toHavePathname('/record');
  await pressControl('Back');
  await pressControl('Capture');
  expect(screen).toHavePathname('/capture');
});

test('valid credentials pass the connection test', async () => {
  const { toolkit } = await openNewProfileForm();
  await fillProfileForm();
  const startedAtMs = Date.now();
  await pressControl('Test connection');
  expect(screen.getByRole('alert', { name: /^OK/ })).toBeOnTheScreen();

  await pressControl('Save');
  const [profile] = await listProfiles(toolkit);
  expect(profile.lastTestResult).toBe('ok');
  expect(Date.parse(profile.lastTestedAt)).toBeGreaterThanOrEqual(startedAtMs);
});

test('a wrong secret marks the profile as failed and leaves Verify disabled', async () => {
  const { toolkit } = await openNewProfileForm();
  await fillProfileForm({ 'Client secret': 'wrong' });
  await pressControl('Test connection');
  expect(screen.getByText('The service rejected these credentials.')).toBeOnTheScreen();

  await pressControl('Save');
  await navigateBack();
  expect(await listProfiles(toolkit)).toMatchObject([{ lastTestResult: 'failed' }]);
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});
