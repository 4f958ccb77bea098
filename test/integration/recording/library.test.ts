import { ITEM_TYPES } from '../../../src/core/library/Item';
import { openRecorder } from '../../support/recording/openRecorder';
import { readZipEntries } from '../../support/recording/readArchive';

/** A library with one recording for each of `names`, oldest first. */
async function openLibrary(...names) {
  const app = await openRecorder();
  const items = [];
  for (const name of names) {
    items.push(await app.library.renameItem((await app.recordItem()).id, name));
  }
  const listNames = async (query) =>
    (await app.library.listItems({ types: ITEM_TYPES, limit: 10, offset: 0, ...query })).map(
      (item) => item.name,
    );
  const getState = async () => (await app.library.getItem(items[0].id)).state;
  return { ...app, items, item: items[0], listNames, getState };
}

describe('rename', () => {
  test.each([
    ['hall a', 'hall a', 'hall a (2)'],
    ['hall a', ' HALL A ', 'HALL A (2)'],
    ['Зал', 'зал', 'зал (2)'],
    ['caf\u00e9', 'cafe\u0301', 'caf\u00e9 (2)'],
  ])('after "%s", stores "%s" as "%s"', async (firstName, secondName, expectedName) => {
    const { items } = await openLibrary(firstName, secondName);
    expect(items[1].name).toBe(expectedName);
  });

  test('accepts the name of an item of another type', async () => {
    const { library } = await openLibrary('hall a');
    const dump = await library.createDump({ entries: [] });
    expect((await library.renameItem(dump.id, 'hall a')).name).toBe('hall a');
  });

  test('changes only the letter case without a suffix', async () => {
    const { services, library, item } = await openLibrary('hall a');
    await library.renameItem(item.id, 'Hall A');
    expect(await services.files.listDirectory(`items/${item.id}`)).toEqual(['Hall A.zip']);
  });

  test('leaves the bytes of the archive unchanged', async () => {
    const { services, library, item } = await openLibrary('hall a');
    const bytes = await services.files.readFile(item.filePath);
    const { filePath } = await library.renameItem(item.id, 'hall b');
    expect(await services.files.readFile(filePath)).toEqual(bytes);
  });

  test('refuses an invalid name and keeps the item', async () => {
    const { library, item } = await openLibrary('hall a');
    await expect(library.renameItem(item.id, '../hall')).rejects.toThrow('Remove “.”');
    expect(await library.getItem(item.id)).toEqual(item);
  });

  test('shortens the file name of 64 four-byte letters to 255 bytes', async () => {
    const { item } = await openLibrary('𠮷'.repeat(64));
    expect(item.filePath).toBe(`items/${item.id}/${'𠮷'.repeat(62)}.zip`);
  });
});

describe('list', () => {
  test('is newest first, in pages', async () => {
    const { listNames } = await openLibrary('b', 'c', 'a');
    expect(await listNames({ limit: 2, offset: 1 })).toEqual(['c', 'b']);
  });

  test('filters by type', async () => {
    const { library, listNames } = await openLibrary('hall a');
    await library.createDump({ entries: [] });
    expect(await listNames({ types: ['sim_recording'] })).toEqual(['hall a']);
  });

  test.each([
    [' STRASSE ', ['Straße 1']],
    ['_', ['hall_a']],
    ['%', []],
    ['東京\u3000駅', ['東京 駅']],
  ])('searches for "%s"', async (searchText, expectedNames) => {
    const { listNames } = await openLibrary('Straße 1', 'hall_a', '東京\u3000駅');
    expect(await listNames({ searchText })).toEqual(expectedNames);
  });
});

describe('export', () => {
  test('shares the archive itself, under the name of the item', async () => {
    const { services, library, item } = await openLibrary('hall a');
    await library.exportItem(item.id);
    expect(services.shareSheet.sharedFiles).toEqual([
      {
        uri: `memory:///items/${item.id}/hall a.zip`,
        fileName: 'hall a.zip',
        mimeType: 'application/zip',
      },
    ]);
  });

  test('passes through exporting to exported', async () => {
    const { services, library, item, getState } = await openLibrary('hall a');
    const states = [await getState()];
    services.shareSheet.shareFile = async () => void states.push(await getState());
    await library.exportItem(item.id);
    expect([...states, await getState()]).toEqual(['saved', 'exporting', 'exported']);
  });

  test('can be repeated', async () => {
    const { services, library, item } = await openLibrary('hall a');
    await library.exportItem(item.id);
    await library.exportItem(item.id);
    expect(services.shareSheet.sharedFiles).toHaveLength(2);
  });

  test('marks the item as failed if the share sheet fails', async () => {
    const { services, library, item, getState } = await openLibrary('hall a');
    services.shareSheet.error = new Error('No share target');
    await expect(library.exportItem(item.id)).rejects.toThrow('No share target');
    expect(await getState()).toBe('failed');
  });

  test('can be retried after a failure', async () => {
    const { services, library, item, getState } = await openLibrary('hall a');
    services.shareSheet.error = new Error('No share target');
    await Promise.allSettled([library.exportItem(item.id)]);
    services.shareSheet.error = null;
    await library.exportItem(item.id);
    expect(await getState()).toBe('exported');
  });

  test('reports a missing file', async () => {
    const { services, library, item } = await openLibrary('hall a');
    await services.files.deletePath(item.filePath);
    await expect(library.exportItem(item.id)).rejects.toThrow('file is missing');
  });
});

describe('delete', () => {
  test('removes the record and the files', async () => {
    const { services, library, items, listNames } = await openLibrary('a', 'b', 'c');
    await library.deleteItems([items[0].id, items[2].id]);
    expect(await listNames({})).toEqual(['b']);
    expect(await services.files.listDirectory('items')).toEqual([items[1].id]);
  });

  test('reduces the used storage', async () => {
    const { services, library, items } = await openLibrary('a', 'b');
    await library.deleteItems([items[0].id]);
    expect(await library.getUsedBytes()).toBe(await services.files.getFileSize(items[1].filePath));
  });

  test('of all items also removes files that have no record', async () => {
    const { services, library } = await openLibrary('a');
    await services.files.createDirectory('items/orphan');
    await services.files.writeFile('items/orphan/hall.zip', Uint8Array.of(1));
    await library.deleteAllItems();
    expect(await services.files.listDirectory('items')).toEqual([]);
  });
});

test('a dump has its entries', async () => {
  const { services, library } = await openLibrary();
  const dump = await library.createDump({ entries: [{ name: 'a.txt', bytes: Uint8Array.of(65) }] });
  const entries = await readZipEntries(services.files.getBytes(dump.filePath));
  expect(entries.get('a.txt').toString()).toBe('A');
});

test('a dump has a manifest', async () => {
  const { services, library } = await openLibrary();
  const dump = await library.createDump({ entries: [] });
  const entries = await readZipEntries(services.files.getBytes(dump.filePath));
  expect(JSON.parse(entries.get('manifest.json').toString())).toEqual({
    formatVersion: 1,
    id: dump.id,
    type: 'diagnostic_dump',
    startedAt: dump.createdAt,
    simulated: true,
    app: services.appInfo,
    device: services.deviceInfo,
    location: null,
  });
});
