import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import { addAnnotation } from '../../../src/core/annotations/annotationStorage';
import { deleteAllData } from '../../../src/core/settings/deleteAllData';
import { openToolkit } from '../../../src/core/Toolkit';
import { createServicesWithLogSink } from '../../support/logging/openTestLog';
import { storeSession } from '../../support/sessions/storedSessions';
import { openDatabaseFile } from './openDatabaseFile';

const UPLOAD_TIME_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** An installation with every kind of data, including sent and unsent log entries. */
async function openUsedToolkit(overrides = {}) {
  const toolkit = await openToolkit({ ...createServicesWithLogSink(), ...overrides });
  await toolkit.settings.setValue('uploadOptIn', true);
  const profile = await addDemoProfile(toolkit);
  await addAnnotation(toolkit, profile.maps[0].id, 'Vault door', [0, 0, 0, 0, 0, 0, 1]);
  await storeSession(toolkit);
  const item = await toolkit.library.createDump({ entries: [] });
  await toolkit.library.renameItem(item.id, 'Bank lobby');
  await toolkit.cacheFiles.createDirectory('images');
  await toolkit.cacheFiles.writeFile('images/1.jpg', Uint8Array.of(1));
  toolkit.logger.logEvent('uploaded_event');
  await jest.advanceTimersByTimeAsync(UPLOAD_TIME_MS);
  toolkit.logger.logEvent('queued_event');
  await toolkit.logger.flush();
  return toolkit;
}

async function listTablesWithRows({ database }) {
  const tables = await database.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const tableNames = [];
  for (const { name } of tables) {
    if ((await database.query(`SELECT 1 FROM ${name}`)).length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function expectFreshTables(toolkit) {
  const freshToolkit = await openToolkit(createServicesWithLogSink());
  expect(await listTablesWithRows(toolkit)).toEqual(await listTablesWithRows(freshToolkit));
}

async function relaunchApp(toolkit) {
  toolkit.logger.close();
  const relaunchedToolkit = await openToolkit(toolkit);
  await jest.advanceTimersByTimeAsync(UPLOAD_TIME_MS);
  return relaunchedToolkit;
}

describe('deleting all data', () => {
  test('empties every table that is empty in a fresh installation', async () => {
    const toolkit = await openUsedToolkit();
    await deleteAllData(toolkit);
    await expectFreshTables(toolkit);
  });

  test.each(['files', 'cacheFiles'])('leaves nothing in %s', async (fileSystemName) => {
    const toolkit = await openUsedToolkit();
    await deleteAllData(toolkit);
    expect(toolkit[fileSystemName].listFilePaths()).toEqual([]);
  });

  test('deletes the temporary files of libraries and the system', async () => {
    const toolkit = await openUsedToolkit({ deleteTemporaryFiles: jest.fn() });
    await deleteAllData(toolkit);
    expect(toolkit.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('leaves no secret', async () => {
    const toolkit = await openUsedToolkit();
    await deleteAllData(toolkit);
    await jest.advanceTimersByTimeAsync(UPLOAD_TIME_MS);
    expect(toolkit.secretStore.secrets.size).toBe(0);
  });

  test.each(['Vault door', 'Bank lobby', 'Sample room', 'demo-client', 'queued_event'])(
    'removes %j from the bytes of the database files',
    async (text) => {
      const { sqlConnection, readDatabaseBytes } = openDatabaseFile();
      const toolkit = await openUsedToolkit({ sqlConnection });
      expect(readDatabaseBytes().includes(text)).toBe(true);
      await deleteAllData(toolkit);
      expect(readDatabaseBytes().includes(text)).toBe(false);
    },
  );

  test('deletes the entries on the log server', async () => {
    const toolkit = await openUsedToolkit();
    expect(toolkit.logSink.entries).not.toEqual([]);
    await deleteAllData(toolkit);
    await jest.advanceTimersByTimeAsync(UPLOAD_TIME_MS);
    expect(toolkit.logSink.entries).toEqual([]);
  });

  test('twice while offline deletes the server’s entries at a later launch', async () => {
    const toolkit = await openUsedToolkit();
    toolkit.network.setValue(false);
    await deleteAllData(toolkit);
    await deleteAllData(toolkit);
    toolkit.logger.close();
    toolkit.network.setValue(true);
    expect(toolkit.logSink.entries).not.toEqual([]);

    await relaunchApp(toolkit);

    expect(toolkit.logSink.entries).toEqual([]);
  });

  test('succeeds on a disk that is full until the items are gone', async () => {
    const toolkit = await openUsedToolkit();
    const { execute } = toolkit.sqlConnection;
    toolkit.sqlConnection.execute = async (sql, parameters) => {
      if ((await toolkit.files.listDirectory('items')).length > 0) throw new Error('SQLITE_FULL');
      return execute(sql, parameters);
    };
    await deleteAllData(toolkit);
    await expectFreshTables(toolkit);
  });

  test.each([
    ['files', 'deletePath'],
    ['secretStore', 'getSecret'],
    ['secretStore', 'deleteSecret'],
    ['secretStore', 'deleteAllSecrets'],
    ['cacheFiles', 'deletePath'],
  ])('is completed by the launch after a crash in %s.%s', async (serviceName, methodName) => {
    const toolkit = await openUsedToolkit();
    jest.spyOn(toolkit[serviceName], methodName).mockReturnValueOnce(new Promise(() => {}));
    deleteAllData(toolkit);
    await jest.advanceTimersByTimeAsync(0);
    expect(toolkit.cacheFiles.listFilePaths()).not.toEqual([]);

    const relaunchedToolkit = await relaunchApp(toolkit);

    await expectFreshTables(relaunchedToolkit);
    expect(toolkit.cacheFiles.listFilePaths()).toEqual([]);
    expect(toolkit.logSink.entries).toEqual([]);
  });

  test('is not repeated by the launch after a failure that the user saw', async () => {
    const toolkit = await openUsedToolkit();
    jest.spyOn(toolkit.secretStore, 'deleteAllSecrets').mockRejectedValueOnce(new Error('Locked'));
    await expect(deleteAllData(toolkit)).rejects.toThrow('Locked');
    await toolkit.library.createDump({ entries: [] });

    const { library } = await relaunchApp(toolkit);

    expect(await library.countItems()).toBe(1);
  });

  test.each([
    ['items', (toolkit) => toolkit.library.createDump({ entries: [] })],
    ['sessions', (toolkit) => storeSession(toolkit)],
  ])('keeps the %s created after a database failure interrupted it', async (tableName, addRow) => {
    const toolkit = await openUsedToolkit();
    const execute = jest.spyOn(toolkit.sqlConnection, 'execute');
    jest.spyOn(toolkit.secretStore, 'deleteAllSecrets').mockImplementationOnce(async () => {
      execute.mockRejectedValue(new Error('SQLITE_FULL'));
    });
    await expect(deleteAllData(toolkit)).rejects.toThrow('SQLITE_FULL');
    execute.mockRestore();
    await addRow(toolkit);

    expect(await listTablesWithRows(await relaunchApp(toolkit))).toContain(tableName);
  });
});

describe('secrets in the keychain', () => {
  test('are cleared by the first launch after a reinstall', async () => {
    const { secretStore } = await openUsedToolkit();
    await openToolkit({ ...createServicesWithLogSink(), secretStore });
    expect(secretStore.secrets.size).toBe(0);
  });

  test('are kept by later launches', async () => {
    const toolkit = await openUsedToolkit();
    const expectedSecrets = new Map(toolkit.secretStore.secrets);
    await relaunchApp(toolkit);
    expect(toolkit.secretStore.secrets).toEqual(expectedSecrets);
  });
});
