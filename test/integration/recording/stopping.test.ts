import { computeReservedBytes } from '../../../src/core/recording/limits';
import { createTestServices } from '../../support/createTestServices';
import { createFrame, createWalk } from '../../support/createWalk';
import { openRecorder, RECORD_OPTIONS, startRecorder } from '../../support/recording/openRecorder';
import { createStubExtension } from './stubs';

const DEFAULT_NAME = 'Recording 2027-01-07 14-05-09';
const PARTIAL_ITEM = { state: 'saved', name: `${DEFAULT_NAME} partial` };

describe('Start and Stop', () => {
  test('Start inserts the item before the first frame', async () => {
    const { recorder, listItems } = await openRecorder();
    await recorder.start(RECORD_OPTIONS);
    expect(await listItems()).toMatchObject([{ state: 'recording', durationS: 0 }]);
  });

  test('Start leaves no item if the camera permission is denied', async () => {
    const services = createTestServices();
    services.arDevice.cameraPermission = 'denied';
    const { recorder, listItems } = await openRecorder(services);
    await expect(recorder.start(RECORD_OPTIONS)).rejects.toThrow('the camera isn’t running');
    expect(await listItems()).toEqual([]);
    expect(await services.files.listDirectory('items')).toEqual([]);
  });

  test('Stop saves the item under its default name', async () => {
    const { recorder, listItems } = await startRecorder(30);
    await recorder.stop();
    expect(await listItems()).toMatchObject([
      { name: DEFAULT_NAME, state: 'saved', stopReason: 'user', durationS: 30 },
    ]);
  });

  test('the item is in the state saving during finalization', async () => {
    const { recordItem, listItems } = await openRecorder();
    let items;
    const finish = async () => {
      items = await listItems();
      return { entries: [] };
    };
    const extension = createStubExtension(finish);
    await recordItem(1, { ...RECORD_OPTIONS, extension });
    expect(items).toMatchObject([{ state: 'saving' }]);
  });

  test('Stop leaves the archive as the only file, at a relative path', async () => {
    const { services, recordItem } = await openRecorder();
    const { id, filePath } = await recordItem();
    expect(filePath).toBe(`items/${id}/${DEFAULT_NAME}.zip`);
    expect(services.files.listFilePaths().filter((path) => path.includes(id))).toEqual([filePath]);
  });

  test('Stop before the first frame leaves no item and reports that', async () => {
    const { recorder, listItems } = await openRecorder();
    const failure = new Promise((resolve) => recorder.events.on('failed', resolve));
    await recorder.start(RECORD_OPTIONS);
    await recorder.stop();
    expect(await failure).toMatchObject({ message: expect.stringMatching(/^Nothing was saved/) });
    expect(await listItems()).toEqual([]);
  });

  test('the size shown while recording is within 5 % of the saved size', async () => {
    const { recorder } = await startRecorder(10);
    const { sizeBytes } = recorder.getSnapshot();
    expect(sizeBytes / (await recorder.stop()).sizeBytes).toBeCloseTo(1, 1);
  });
});

describe('the app state', () => {
  test('background saves a partial item', async () => {
    const { services, advanceTo, listItems } = await startRecorder(2);
    services.appLifecycle.setValue('background');
    await advanceTo(3);
    expect(await listItems()).toMatchObject([
      { ...PARTIAL_ITEM, stopReason: 'background', durationS: 2 },
    ]);
  });

  test('inactive does not stop the recording', async () => {
    const { services, recorder, advanceTo } = await startRecorder(2);
    services.appLifecycle.setValue('inactive');
    await advanceTo(3);
    expect(recorder.getSnapshot()).toMatchObject({ status: 'recording', durationS: 3 });
  });
});

test.each(['interruption', 'error'] as const)(
  'a camera %s saves a partial item',
  async (reason) => {
    const { services, recorder } = await startRecorder(2);
    const savedItem = new Promise((resolve) => recorder.events.on('saved', resolve));
    services.arDevice.interruptSession({ reason, errorCode: null });
    expect(await savedItem).toMatchObject({ ...PARTIAL_ITEM, stopReason: reason, durationS: 2 });
  },
);

describe('storage', () => {
  test('refuses to start below 500 MB free', async () => {
    const { services, recorder, listItems } = await openRecorder();
    services.files.freeBytes = 500e6 - 1;
    await expect(recorder.start(RECORD_OPTIONS)).rejects.toThrow(/needs 500 MB.* has 499 MB/);
    expect(await listItems()).toEqual([]);
  });

  test('starts at 500 MB free', async () => {
    const { services, recordItem } = await openRecorder();
    services.files.freeBytes = 500e6;
    expect(await recordItem()).toMatchObject({ stopReason: 'user' });
  });

  test('continues above 200 MB free', async () => {
    const { services, recorder, advanceTo } = await startRecorder(1);
    services.files.freeBytes = 200e6 + 1;
    await advanceTo(3);
    expect(recorder.getSnapshot().status).toBe('recording');
  });

  test('saves a partial item within a second of reaching 200 MB free', async () => {
    const { services, advanceTo, listItems } = await startRecorder(1);
    services.files.freeBytes = 200e6;
    await advanceTo(2);
    expect(await listItems()).toMatchObject([{ ...PARTIAL_ITEM, stopReason: 'low_storage' }]);
  });

  test('reserves more than 200 MB for a finalization that needs it', () => {
    expect(computeReservedBytes(300e6)).toBeGreaterThan(300e6);
  });

  test('estimates the minutes until 200 MB are free from the data rate', async () => {
    const readImage = async () => new Uint8Array(100_000);
    const services = createTestServices({ ...createWalk(5), readImage });
    const bytesPerMinute = 100_000 * 30 * 60;
    services.files.freeBytes = 200e6 + 10.5 * bytesPerMinute;
    const { recorder } = await startRecorder(3, services);
    expect(recorder.getSnapshot().remainingMinutes).toBe(10);
  });
});

test('saves a partial item at 2 hours', async () => {
  const frames = [0, 7199, 7200, 7202].map((timeS) => createFrame(timeS));
  const { listItems } = await startRecorder(7203, createTestServices({ ...createWalk(1), frames }));
  expect(await listItems()).toMatchObject([
    { ...PARTIAL_ITEM, stopReason: 'duration_limit', durationS: 7200 },
  ]);
});
