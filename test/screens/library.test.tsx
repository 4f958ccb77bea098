import { fireEvent, screen } from 'expo-router/testing-library';

import { addCapture, addRecording, listItemNames } from '../support/recording/libraryItems';
import {
  advanceTime,
  enterText,
  navigateBack,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function addSampleItems(toolkit) {
  await addCapture(toolkit, 'item floor');
  for (const name of ['item hall', 'item Straße', 'item roof']) await addRecording(toolkit, name);
}

async function addTwoPagesOfItems(toolkit) {
  for (let index = 0; index < 35; index++) await addRecording(toolkit, `item ${index}`, 0.1);
}

async function openLibrary(prepareData = addSampleItems) {
  const app = await renderApp({ prepareData });
  await pressControl(/^Library/);
  return app;
}

function listVisibleNames() {
  return screen.queryAllByText(/^item /).map((text) => text.props.children);
}

async function selectItems(...names: RegExp[]) {
  await pressControl('Select items');
  for (const name of names) await pressControl(name, 'checkbox');
}

test('lists the newest item first', async () => {
  await openLibrary();
  expect(listVisibleNames()).toEqual(['item roof', 'item Straße', 'item hall']);
});

test('filters by tab', async () => {
  await openLibrary();
  await pressControl('Captures', 'tab');
  expect(listVisibleNames()).toEqual(['item floor']);
});

test('opens on the tab of the newest item', async () => {
  await openLibrary((toolkit) => addCapture(toolkit, 'item floor'));
  expect(screen.getByRole('tab', { name: 'Captures' })).toBeSelected();
});

test('shows an upright thumbnail', async () => {
  await openLibrary((toolkit) => addRecording(toolkit, 'item hall'));
  expect(screen.getByTestId('thumbnail')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

test('loads more items at the end of the list', async () => {
  await openLibrary(addTwoPagesOfItems);
  expect(screen.getByTestId('item-list').props.data).toHaveLength(30);
  fireEvent(screen.getByTestId('item-list'), 'endReached');
  await advanceTime(300);
  expect(screen.getByTestId('item-list').props.data).toHaveLength(35);
});

describe('search', () => {
  test('ignores letter case and surrounding spaces', async () => {
    await openLibrary();
    await enterText('Search by name', ' STRASSE ');
    expect(listVisibleNames()).toEqual(['item Straße']);
  });

  test('treats an SQL wildcard as text', async () => {
    await openLibrary();
    await enterText('Search by name', '%');
    expect(screen.getByText('No name in this tab contains “%”.')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('deletes several items at once', async () => {
    await openLibrary();
    await selectItems(/^item hall/, /^item roof/);
    await pressControl('Delete 2 items');
    await pressControl('Delete');
    expect(listVisibleNames()).toEqual(['item Straße']);
  });

  test.each([
    [0, /^None of them has been exported/],
    [1, /^2 of them haven’t been exported/],
  ])('warns if only %d of 3 items have been exported', async (exportedCount, expectedText) => {
    await openLibrary(async (toolkit) => {
      for (let index = 0; index < 3; index++) {
        const { id } = await addRecording(toolkit, `item ${index}`);
        if (index < exportedCount) await toolkit.library.exportItem(id);
      }
    });
    await selectItems();
    await pressControl('Select all');
    await pressControl('Delete 3 items');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers only the loaded items of a longer list', async () => {
    await openLibrary(addTwoPagesOfItems);
    await selectItems();
    await pressControl('Select first 30');
    expect(screen.getByRole('button', { name: 'Delete 30 items' })).toBeEnabled();
  });

  test('does not delete a selected item that the search hides', async () => {
    const { toolkit } = await openLibrary();
    await selectItems(/^item hall/, /^item roof/);
    await enterText('Search by name', 'roof');
    await pressControl('Delete 1 item');
    await pressControl('Delete');
    expect(await listItemNames(toolkit)).toEqual(['item Straße', 'item hall', 'item floor']);
  });

  test('unchecks an item on the second press', async () => {
    await openLibrary();
    await selectItems(/^item hall/, /^item hall/);
    expect(screen.getByRole('checkbox', { name: /^item hall/ })).not.toBeChecked();
  });

  test('keeps the items that were checked under different search texts', async () => {
    await openLibrary();
    await selectItems(/^item hall/);
    await enterText('Search by name', 'roof');
    await pressControl(/^item roof/, 'checkbox');
    await pressControl('Clear search');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('adds the results of a search to the checked items', async () => {
    await openLibrary();
    await selectItems(/^item hall/);
    await enterText('Search by name', 'roof');
    await pressControl('Select all');
    await pressControl('Clear search');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('does not delete a checked item that loads while the dialog is open', async () => {
    const { toolkit } = await openLibrary(addTwoPagesOfItems);
    await enterText('Search by name', 'item 0');
    await selectItems(/^item 0/);
    await pressControl('Clear search');
    await pressControl(/^item 34/, 'checkbox');
    await pressControl('Delete 1 item');
    fireEvent(screen.getByTestId('item-list', { includeHiddenElements: true }), 'endReached');
    await advanceTime(300);
    await pressControl('Delete');
    expect(await listItemNames(toolkit)).toHaveLength(34);
  });

  test('ends on back navigation without leaving Library', async () => {
    await openLibrary();
    await selectItems(/^item hall/);
    await navigateBack();
    expect(screen).toHavePathname('/library');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
