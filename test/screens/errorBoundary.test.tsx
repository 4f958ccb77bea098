import { screen } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

import { advanceTime, openRoute, pressControl, renderApp } from '../support/renderApp';

const EXPORT_LABEL = 'Export a diagnostic dump';

// React prints the errors that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Settings throws a TypeError while it formats a free size that is not a number. */
async function openFailingScreen() {
  const app = await renderApp();
  const getFreeBytes = jest.spyOn(app.services.files, 'getFreeBytes').mockResolvedValue(Symbol());
  await pressControl('Settings');
  getFreeBytes.mockRestore();
  return app;
}

test('shares a dump whose log has the error', async () => {
  const { services } = await openFailingScreen();
  await pressControl(EXPORT_LABEL);
  const [{ uri }] = services.shareSheet.sharedFiles;
  const entries = unzipSync(services.files.getBytes(uri.replace('memory:///', '')));
  expect(strFromU8(entries['logs/current.jsonl'])).toMatch(/render_failed.*TypeError.*formatBytes/);
});

test('shows a failed export', async () => {
  const { services } = await openFailingScreen();
  services.shareSheet.error = new Error('No receiver');
  await pressControl(EXPORT_LABEL);
  expect(screen.getByText(/No receiver/)).toBeOnTheScreen();
});

test('reuses the dump for a second export', async () => {
  const { toolkit } = await openFailingScreen();
  await pressControl(EXPORT_LABEL);
  await pressControl(EXPORT_LABEL);
  expect(await toolkit.library.countItems()).toBe(1);
});

test('returns to Home after Try again', async () => {
  await openFailingScreen();
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('saves the recording that was running', async () => {
  const { toolkit } = await renderApp();
  await openRoute('/record');
  await pressControl(/^Start/);
  await advanceTime(1000);
  jest.spyOn(toolkit.library, 'getUsedBytes').mockResolvedValue(Symbol());

  await openRoute('/settings');
  await advanceTime(1000);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  const items = await toolkit.library.listItems({ types: ['sim_recording'], limit: 10, offset: 0 });
  expect(items).toMatchObject([{ state: 'saved', name: expect.stringMatching(/ partial$/) }]);
});
