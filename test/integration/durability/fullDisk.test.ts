import { listAllItems } from '../../support/recording/libraryItems';
import { launchApp, startRecorder } from '../../support/recording/openRecorder';
import { createFaultyServices } from './createFaultyServices';

test('an item that was saved at 200 MB free exports without another file', async () => {
  const { services, library, advanceTo, listItems } = await startRecorder(1);
  services.files.freeBytes = 200e6;
  await advanceTo(2);
  const paths = services.files.listFilePaths();
  await library.exportItem((await listItems())[0].id);
  expect(await listItems()).toMatchObject([{ stopReason: 'low_storage', state: 'exported' }]);
  expect([...services.files.listFilePaths(), ...services.cacheFiles.listFilePaths()]).toEqual(
    paths,
  );
});

describe('a disk that fills during a recording', () => {
  async function fillDiskAtTwoSeconds() {
    const services = createFaultyServices();
    const app = await startRecorder(2, services);
    const failure = new Promise<Error>((resolve) => app.recorder.events.on('failed', resolve));
    services.files.scheduleFault('enospc', 0);
    await app.advanceTo(3);
    return { ...app, services, error: await failure };
  }

  test('tells the user that the data is kept', async () => {
    expect((await fillDiskAtTwoSeconds()).error.message).toMatch('its data is kept');
  });

  test('does not prevent a launch', async () => {
    const { services } = await fillDiskAtTwoSeconds();
    expect(await listAllItems(await launchApp(services))).toHaveLength(1);
  });

  test('leaves an item that Export saves once there is space', async () => {
    const { services, library, listItems } = await fillDiskAtTwoSeconds();
    services.files.clearFault();
    await library.exportItem((await listItems())[0].id);
    expect(await listItems()).toMatchObject([
      {
        name: expect.stringMatching(/ partial$/),
        state: 'exported',
        durationS: expect.closeTo(2, 1),
      },
    ]);
  });
});

test('a recording whose save fails after Stop is not partial when it is retried', async () => {
  const { services, library, recorder, listItems } = await startRecorder(2);
  jest.spyOn(services.files, 'truncateFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await recorder.stop();
  const [{ id, name, state }] = await listItems();
  await library.exportItem(id);
  expect(state).toBe('failed');
  expect(await library.getItem(id)).toMatchObject({ name, stopReason: 'user', durationS: 2 });
});

describe('on a full disk, a saved item', () => {
  async function saveAndFillDisk() {
    const services = createFaultyServices();
    const { library, recorder } = await startRecorder(1, services);
    const item = await recorder.stop();
    services.files.scheduleFault('enospc', 0);
    return { services, library, item };
  }

  test('exports', async () => {
    const { services, library, item } = await saveAndFillDisk();
    await library.exportItem(item.id);
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('can be deleted', async () => {
    const { services, library, item } = await saveAndFillDisk();
    const deletePath = services.files.deletePath.bind(services.files);
    services.files.deletePath = (path) => deletePath(path).then(() => services.files.clearFault());
    await library.deleteItems([item.id]);
    expect(await library.countItems()).toBe(0);
  });
});
