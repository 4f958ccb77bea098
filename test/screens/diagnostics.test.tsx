import { screen } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

import { listAllItems } from '../support/recording/libraryItems';
import {
  enterText,
  openRoute,
  pressControl,
  pressControlTwice,
  renderApp,
} from '../support/renderApp';

async function openDiagnostics(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/Diagnostic dump/);
  return app;
}

async function createDump(reason = 'Labels drift') {
  await enterText('Reason', reason);
  await pressControl('Create dump');
}

test('lists what a dump contains', async () => {
  await openDiagnostics();
  for (const content of [/App logs/, /Request history/, /error counts/, /Device info/]) {
    expect(screen.getByText(content)).toBeOnTheScreen();
  }
});

test('lists the location while tagging is on', async () => {
  await openDiagnostics({
    prepareData: ({ settings }) => settings.setValue('locationTagging', true),
  });
  expect(screen.getByText(/Your location/)).toBeOnTheScreen();
});

test('saves a dump with the typed reason and ticket', async () => {
  const { toolkit, services } = await openDiagnostics();
  await enterText('Support ticket', ' SUP-17 ');
  await createDump('Labels drift');
  const [{ filePath }] = await listAllItems(toolkit);
  const reasonJson = strFromU8(unzipSync(services.files.getBytes(filePath))['reason.json']);
  expect(JSON.parse(reasonJson)).toEqual({ reason: 'Labels drift', ticketReference: 'SUP-17' });
});

test.each([
  ['a blank reason', '  ', /Say what went wrong/],
  ['a reason that is too long', 'x'.repeat(2001), /at most 2000 characters/],
])('refuses %s', async (_description, reason, expectedMessage) => {
  const { toolkit } = await openDiagnostics();
  await createDump(reason);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await listAllItems(toolkit)).toEqual([]);
});

test('saves one dump after a double tap', async () => {
  const { toolkit } = await openDiagnostics();
  await enterText('Reason', 'Labels drift');
  await pressControlTwice('Create dump');
  expect(await listAllItems(toolkit)).toMatchObject([{ type: 'diagnostic_dump' }]);
});

test('keeps the typed reason when saving fails', async () => {
  const { services } = await openDiagnostics();
  jest.spyOn(services.files, 'openForAppend').mockRejectedValue(new Error('Disk full'));
  await createDump('Labels drift');
  expect(screen.getByText(/Disk full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Labels drift');
});

test('asks before it discards a typed reason', async () => {
  await openDiagnostics();
  await enterText('Reason', 'Labels drift');
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes without a confirmation after saving', async () => {
  await openDiagnostics();
  await createDump();
  await pressControl('Done');
  expect(screen).toHavePathname('/settings');
});

test('exports the saved dump', async () => {
  const { toolkit } = await openDiagnostics();
  await createDump();
  await pressControl('Export');
  expect(await listAllItems(toolkit)).toMatchObject([{ state: 'exported' }]);
});

test('offers no export while the camera runs', async () => {
  await openDiagnostics({ prepareData: ({ arSession }) => arSession.open('720p') });
  await createDump();
  expect(screen.getByText('Dump saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('links the dump to the session that it was opened from', async () => {
  const { toolkit } = await renderApp();
  await openRoute('/diagnostics?sessionId=session-1');
  await createDump();
  expect(await listAllItems(toolkit)).toMatchObject([{ sessionId: 'session-1' }]);
});
