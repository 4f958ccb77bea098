import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { createWalk } from '../support/createWalk';
import { listItemNames } from '../support/recording/libraryItems';
import { advanceTime, enterText, pressControl, pressControlTwice } from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';
import { openRecord, recordForDuration, saveWithName } from '../support/screens/recordFlow';

const DEFAULT_NAME_PATTERN = /^Recording \d{4}-\d\d-\d\d \d\d-\d\d-\d\d$/;

async function openSaveSheet(source = createWalk(10)) {
  const app = await openRecord(createTestServices(source));
  await recordForDuration(3);
  return app;
}

test('prefills the name with the type and the time', async () => {
  await openSaveSheet();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(DEFAULT_NAME_PATTERN);
});

test('stores the name trimmed and in NFC', async () => {
  const { toolkit } = await openSaveSheet();
  await saveWithName('  Cafe\u0301 東館 ');
  expect(await listItemNames(toolkit)).toEqual(['Caf\u00e9 東館']);
});

test('returns to the tool, also if Save is pressed twice', async () => {
  await openSaveSheet();
  await enterText('Name', 'hall a');
  await pressControlTwice('Save');
  expect(screen).toHavePathname('/record');
});

test('names a forbidden character', async () => {
  await openSaveSheet();
  await saveWithName('hall/a');
  expect(screen.getByText(/Remove “\/”/)).toBeOnTheScreen();
});

test('keeps an invalid name in the field', async () => {
  await openSaveSheet();
  await saveWithName('hall/a');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('hall/a');
});

test('keeps the item under its default name if the sheet is closed', async () => {
  const { toolkit } = await openSaveSheet();
  await pressControl('Close');
  expect(screen).toHavePathname('/record');
  expect(await listItemNames(toolkit)).toEqual([expect.stringMatching(DEFAULT_NAME_PATTERN)]);
});

test('asks before closing drops a typed name', async () => {
  await openSaveSheet();
  await enterText('Name', 'hall a');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('hall a');
});

test('keeps the item if Discard is canceled', async () => {
  const { toolkit } = await openSaveSheet();
  await pressControl('Discard');
  await pressControl('Cancel');
  expect(await listItemNames(toolkit)).toHaveLength(1);
});

test('deletes the item if Discard is confirmed', async () => {
  const { toolkit } = await openSaveSheet();
  await pressControl('Discard');
  await pressControl('Delete');
  expect(await listItemNames(toolkit)).toEqual([]);
});

test('closes after Discard although the name was edited', async () => {
  await openSaveSheet();
  await enterText('Name', 'hall a');
  await pressControl('Discard');
  await pressControl('Delete');
  expect(screen).toHavePathname('/record');
});

test('confirms that no stream has a gap', async () => {
  await openSaveSheet();
  expect(screen.getByText('No gaps in frames, images or IMU data')).toBeOnTheScreen();
});

test('reports the stream, length and time of a gap', async () => {
  const walk = createWalk(10);
  const gyroscope = walk.gyroscope.filter(
    ({ timestampUs }) => timestampUs <= 1.2e6 || timestampUs >= 2e6,
  );
  await openSaveSheet({ ...walk, gyroscope });
  expect(screen.getByText('Gyroscope: 0.8 s at 0:01')).toBeOnTheScreen();
});

describe('the confirmation in the tool', () => {
  test('names the saved item', async () => {
    await openSaveSheet();
    await advanceTime(5000);
    await saveWithName('hall a');
    expect(screen.getByRole('alert', { name: /^Saved in the Library/ })).toHaveTextContent(
      /hall a/,
    );
  });

  test('is shown in Verify too', async () => {
    await openVerify();
    await pressControl('Start diagnostic recording');
    await pressControl(/^Stop/);
    await saveWithName('fault');
    expect(screen.getByText('Saved in the Library')).toBeOnTheScreen();
  });

  test('disappears after 4 s', async () => {
    await openSaveSheet();
    await saveWithName('hall a');
    await advanceTime(4000);
    expect(screen.queryByText('Saved in the Library')).toBeNull();
  });

  test('is not shown for a discarded item', async () => {
    await openSaveSheet();
    await pressControl('Discard');
    await pressControl('Delete');
    expect(screen.queryByText('Saved in the Library')).toBeNull();
  });
});
