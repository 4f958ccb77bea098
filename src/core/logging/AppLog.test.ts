import fc from 'fast-check';
import * as v from 'valibot';

import {
  getEventNames,
  openTestLog,
  readLogEntries,
} from '../../../test/support/logging/openTestLog';
import { decodeUtf8 } from '../text/utf8';
import { LogEntrySchema } from './LogEntry';

const CURRENT_PATH = 'logs/current.jsonl';

async function getLoggedEntry(writeEntry) {
  const { logger } = await openTestLog();
  writeEntry(logger);
  return (await readLogEntries(logger)).at(-1);
}

async function getErrorFields(error) {
  return (await getLoggedEntry((logger) => logger.logError('export_failed', error))).fields;
}

describe('an entry', () => {
  test('holds the event, its fields, the app version and the device', async () => {
    const entry = await getLoggedEntry((logger) => logger.logEvent('saved', { sizeBytes: 12 }));
    expect(entry).toEqual({
      id: expect.any(String),
      loggedAt: expect.any(String),
      level: 'info',
      eventName: 'saved',
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      deviceModel: 'Simulated phone',
      os: 'Simulated OS',
      fields: { sizeBytes: 12 },
    });
  });

  test.each([
    ['a field outside the allow-list', { appSecret: 'secret' }],
    ['a name in an ID field', { itemId: 'lobby' }],
    ['a URL in a code field', { errorCode: 'https://example.com/token' }],
    ['a number that is not finite', { latencyMs: Infinity }],
  ])('omits %s', async (_description, fields) => {
    const entry = await getLoggedEntry((logger) =>
      logger.logEvent('saved', { count: 1, ...fields }),
    );
    expect(entry.fields).toEqual({ count: 1 });
  });
});

describe('an error', () => {
  test('is logged with its name and code', async () => {
    const error = Object.assign(new RangeError('The disk is full'), { code: 'ENOSPC' });
    expect(await getErrorFields(error)).toMatchObject({
      errorName: 'RangeError',
      errorCode: 'ENOSPC',
    });
  });

  test.each([
    ['in its message', new Error('Rejected hunter2')],
    ['in a line of its message that looks like a frame', new Error('\n    at hunter2 (a.js:1:2)')],
    ['in its cause', new Error('Request failed', { cause: new Error('hunter2') })],
    ['that was thrown as a string', 'hunter2'],
    ['in a thrown object', { name: 'hunter2', message: 'hunter2' }],
  ])('is logged without a secret %s', async (_description, error) => {
    expect(JSON.stringify(await getErrorFields(error))).not.toContain('hunter2');
  });

  test.each([
    ['Hermes', 'at saveItem (address at /var/1F/main.jsbundle:1:84321)', 'saveItem@1:84321'],
    ['V8', 'at async Library.open (/home/ana/Library.ts:12:7)', 'Library.open@12:7'],
    ['nameless V8', 'at /home/ana lopez/main.ts:3:9', '@3:9'],
  ])('keeps the name and position of a %s frame', async (_engine, line, expectedFrame) => {
    const error = Object.assign(new Error('Failed'), { stack: `Error: Failed\n    ${line}` });
    expect((await getErrorFields(error)).stackFrames).toEqual([expectedFrame]);
  });

  test('keeps the innermost 12 frames of a deep stack', async () => {
    const stack = `Error\n    at inner (a.js:1:1)${'\n    at outer (a.js:2:2)'.repeat(50)}`;
    const { stackFrames } = await getErrorFields(Object.assign(new Error(), { stack }));
    expect(stackFrames).toEqual(['inner@1:1', ...Array(11).fill('outer@2:2')]);
  });

  test('of any type gives an entry that the server accepts unchanged', async () => {
    const { logger } = await openTestLog();
    const thrownValues = fc.anything({ withNullPrototype: true, withBigInt: true });
    const errorLikeValues = fc.dictionary(
      fc.constantFrom('name', 'message', 'stack', 'code'),
      thrownValues,
    );
    await fc.assert(
      fc.asyncProperty(fc.oneof(thrownValues, errorLikeValues), async (error) => {
        logger.logError('failed', error);
        const entry = (await readLogEntries(logger)).at(-1);
        expect(v.parse(LogEntrySchema, entry)).toEqual(entry);
      }),
    );
  });

  test('that is uncaught is in the file before the app ends', async () => {
    const { files, setUncaughtErrorHandler } = await openTestLog();
    const [handleUncaughtError] = setUncaughtErrorHandler.mock.lastCall;
    await handleUncaughtError(new TypeError());
    expect(decodeUtf8(files.getBytes(CURRENT_PATH))).toContain('uncaught_error');
  });
});

describe('the log files', () => {
  async function writeThreeMegabytes(logger) {
    for (let count = 1; count <= 15_000; count++) {
      logger.logEvent('counted', { count });
      if (count % 100 === 0) await logger.flush();
    }
  }

  test('are two of at most 1 MB each', async () => {
    const { logger, files } = await openTestLog();
    await writeThreeMegabytes(logger);
    const sizesBytes = files.listFilePaths().map((path) => files.getBytes(path).length);
    expect(sizesBytes).toHaveLength(2);
    expect(Math.max(...sizesBytes)).toBeLessThanOrEqual(1_000_000);
  });

  test('hold the newest entries in order after a rotation', async () => {
    const { logger } = await openTestLog();
    await writeThreeMegabytes(logger);
    const counts = (await readLogEntries(logger)).map((entry) => entry.fields.count).reverse();
    expect(counts.length).toBeGreaterThan(4000);
    expect(counts).toEqual(counts.map((_count, index) => 15_000 - index));
  });

  test('continue after a relaunch without the line that a power loss truncated', async () => {
    const firstLaunch = await openTestLog();
    firstLaunch.logger.logEvent('truncated');
    await firstLaunch.logger.flush();
    const { files } = firstLaunch;
    await files.truncateFile(CURRENT_PATH, (await files.getFileSize(CURRENT_PATH)) - 10);

    const { logger } = await openTestLog(firstLaunch);

    expect(getEventNames(await readLogEntries(logger))).toEqual(['app_started', 'app_started']);
  });

  test('receive an entry once, after a full disk interrupted its write', async () => {
    const { logger, files } = await openTestLog();
    await logger.flush();
    const file = await files.openForAppend(CURRENT_PATH);
    const openForAppend = jest.spyOn(files, 'openForAppend').mockResolvedValue({
      async append(bytes) {
        await file.append(bytes.subarray(0, 20));
        throw new Error('ENOSPC');
      },
      async close() {},
    });
    logger.logEvent('disk_full');
    await expect(logger.flush()).rejects.toThrow('ENOSPC');

    openForAppend.mockRestore();

    expect(getEventNames(await readLogEntries(logger))).toEqual(['app_started', 'disk_full']);
  });
});
