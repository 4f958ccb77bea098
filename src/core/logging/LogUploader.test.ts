import {
  createServicesWithLogSink,
  getEventNames,
  openTestLog,
  readLogEntries,
} from '../../../test/support/logging/openTestLog';

const BATCH_DELAY_MS = 15_000;
const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openUploadingLog() {
  const app = await openTestLog();
  await app.settings.setValue('uploadOptIn', true);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

async function logAndWait(logger, eventName, entryCount = 1) {
  for (let count = 1; count <= entryCount; count++) logger.logEvent(eventName, { count });
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);
}

/** Makes the server store the next batch only after `delayMs`. */
function delayNextUpload(logSink, delayMs) {
  jest.spyOn(logSink, 'sendEntries').mockImplementationOnce(async (token, entries) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return logSink.sendEntries(token, entries);
  });
}

describe('consent', () => {
  test('nothing is sent by default', async () => {
    const { logger, logSink } = await openTestLog();
    await logAndWait(logger, 'saved');
    expect(logSink.batches).toEqual([]);
  });

  test('only entries written after the opt-in are sent', async () => {
    const { logger, logSink, settings } = await openTestLog();
    logger.logEvent('before');
    await settings.setValue('uploadOptIn', true);
    await logAndWait(logger, 'after');
    expect(getEventNames(logSink.entries)).toEqual(['after']);
  });

  test('an opt-out drops the unsent entries', async () => {
    const { logger, logSink, settings } = await openUploadingLog();
    logger.logEvent('before');
    await settings.setValue('uploadOptIn', false);
    await settings.setValue('uploadOptIn', true);
    await logAndWait(logger, 'after');
    expect(getEventNames(logSink.entries)).toEqual(['after']);
  });

  test('an opt-out during an upload cancels the remaining batches', async () => {
    const { logger, logSink, settings } = await openUploadingLog();
    delayNextUpload(logSink, 1000);
    await logAndWait(logger, 'saved', 250);
    await settings.setValue('uploadOptIn', false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(logSink.entries).toHaveLength(100);
  });

  test('a build without a log server queues nothing', async () => {
    const { logger, settings, database } = await openTestLog(createServicesWithLogSink(null));
    await settings.setValue('uploadOptIn', true);
    await logAndWait(logger, 'saved');
    expect(await database.query('SELECT * FROM pendingLogEntries')).toEqual([]);
  });
});

describe('upload', () => {
  test('sends batches of at most 100 entries', async () => {
    const { logger, logSink } = await openUploadingLog();
    await logAndWait(logger, 'saved', 250);
    expect(logSink.batches.map((batch) => batch.entries.length)).toEqual([100, 100, 50]);
  });

  test('leaves no timer when everything is sent', async () => {
    const { logger } = await openUploadingLog();
    await logAndWait(logger, 'saved');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('has no timer while the phone is offline', async () => {
    const { logger, network } = await openUploadingLog();
    network.setValue(false);
    logger.logEvent('saved');
    await logger.flush();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('resumes when the connection returns', async () => {
    const { logger, logSink, network } = await openUploadingLog();
    network.setValue(false);
    await logAndWait(logger, 'saved');
    expect(logSink.entries).toEqual([]);
    network.setValue(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getEventNames(logSink.entries)).toEqual(['saved']);
  });

  test('retries until the server is reachable, without sending its own failures', async () => {
    const { logger, logSink } = await openUploadingLog();
    logSink.error = new Error('Unreachable');
    await logAndWait(logger, 'saved');
    logSink.error = null;
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getEventNames(logSink.entries)).toEqual(['saved']);
  });

  test('doubles the retry delay up to 15 minutes, even while entries arrive', async () => {
    const { logger, logSink } = await openUploadingLog();
    const timesS = [];
    logSink.sendEntries = async () => {
      timesS.push(Date.now() / 1000);
      throw new Error('Unreachable');
    };
    while (timesS.length < 8) await logAndWait(logger, 'saved');
    const delaysS = timesS.slice(1).map((timeS, index) => Math.round(timeS - timesS[index]));
    expect(delaysS).toEqual([30, 60, 120, 240, 480, 900, 900]);
  });

  test('continues after a relaunch with the same token', async () => {
    const app = await openUploadingLog();
    await logAndWait(app.logger, 'sent');
    app.logger.logEvent('queued');
    await app.logger.flush();
    app.logger.close();

    await openTestLog(app);
    await jest.advanceTimersByTimeAsync(0);

    const [firstBatch, secondBatch] = app.logSink.batches;
    expect(secondBatch.entries[0].eventName).toBe('queued');
    expect(secondBatch.installationToken).toBe(firstBatch.installationToken);
  });

  test.each([
    ['keeps an entry for 7 days', WEEK_MS - HOUR_MS, ['saved']],
    ['drops an entry after 7 days', WEEK_MS, []],
  ])('%s', async (_title, offlineTimeMs, expectedEventNames) => {
    const { logger, logSink, network } = await openUploadingLog();
    network.setValue(false);
    await logAndWait(logger, 'saved');
    await jest.advanceTimersByTimeAsync(offlineTimeMs);
    network.setValue(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getEventNames(logSink.entries)).toEqual(expectedEventNames);
  });

  test('keeps only the newest 5,000 unsent entries', async () => {
    const { logger, logSink } = await openUploadingLog();
    await logAndWait(logger, 'saved', 5010);
    expect(logSink.entries).toHaveLength(5000);
    expect(logSink.entries[0].fields.count).toBe(11);
  });

  test('continues with the next batch when the server refuses one', async () => {
    const { logger, logSink } = await openUploadingLog();
    jest.spyOn(logSink, 'sendEntries').mockResolvedValueOnce('refused');
    await logAndWait(logger, 'saved', 101);
    expect(logSink.entries).toMatchObject([{ fields: { count: 101 } }]);
  });

  test('records a refused batch in the log file', async () => {
    const { logger, logSink } = await openUploadingLog();
    jest.spyOn(logSink, 'sendEntries').mockResolvedValueOnce('refused');
    await logAndWait(logger, 'saved');
    expect(getEventNames(await readLogEntries(logger))).toContain('log_batch_refused');
  });
});

describe('deletion', () => {
  test('follows the upload that is in flight', async () => {
    const { logger, logSink } = await openUploadingLog();
    delayNextUpload(logSink, 1000);
    await logAndWait(logger, 'saved');
    await logger.deleteUploads();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(logSink.entries).toEqual([]);
  });

  test('keeps an entry that is logged before the upload in flight ends', async () => {
    const { logger, logSink } = await openUploadingLog();
    delayNextUpload(logSink, 1000);
    await logAndWait(logger, 'before');
    await logger.deleteUploads();
    await logAndWait(logger, 'after');
    expect(getEventNames(logSink.entries)).toEqual(['after']);
  });

  test('is pending until the server confirms it', async () => {
    const { logger, logSink } = await openUploadingLog();
    await logAndWait(logger, 'saved');
    logSink.error = new Error('Unreachable');
    await logger.deleteUploads();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await logger.isServerDeletionPending()).toBe(true);
    logSink.error = null;
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await logger.isServerDeletionPending()).toBe(false);
  });

  test('gives later uploads a new token', async () => {
    const { logger, logSink } = await openUploadingLog();
    await logAndWait(logger, 'before');
    const [{ installationToken: retiredToken }] = logSink.batches;
    await logger.deleteUploads();
    await logAndWait(logger, 'after');
    expect(logSink.batches[0].installationToken).not.toBe(retiredToken);
  });

  test('does not contact the server if nothing was ever uploaded', async () => {
    const { logger, logSink } = await openTestLog();
    const deleteEntries = jest.spyOn(logSink, 'deleteEntries');
    await logger.deleteUploads();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(deleteEntries).not.toHaveBeenCalled();
  });
});
