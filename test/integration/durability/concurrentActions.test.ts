import * as fc from 'fast-check';

import { UserFacingError } from '../../../src/core/errors';
import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { openRecorder, RECORD_OPTIONS, startRecorder } from '../../support/recording/openRecorder';
import { createPendingPromise } from '../recording/stubs';
import { listItemPaths } from './itemPaths';

async function saveItem() {
  const app = await openRecorder();
  return { ...app, item: await app.recordItem() };
}

/** An item whose share sheet is open. */
async function startExport() {
  const app = await saveItem();
  app.services.shareSheet.shareFile = createPendingPromise;
  void app.library.exportItem(app.item.id);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

const callTwice = (action) => Promise.all([action(), action()]);

describe('a double tap', () => {
  test('on Start creates one item', async () => {
    const { recorder, listItems } = await openRecorder();
    await callTwice(() => recorder.start(RECORD_OPTIONS));
    expect(await listItems()).toHaveLength(1);
  });

  test('on Stop saves once', async () => {
    const { recorder } = await startRecorder(1);
    const savedItems = [];
    recorder.events.on('saved', (item) => savedItems.push(item));
    const results = await callTwice(() => recorder.stop());
    expect(savedItems).toHaveLength(1);
    expect(results).toEqual([savedItems[0], savedItems[0]]);
  });

  test('on Save adds no suffix', async () => {
    const { library, item, listItems } = await saveItem();
    await callTwice(() => library.renameItem(item.id, 'hall a'));
    expect(await listItems()).toMatchObject([{ name: 'hall a' }]);
  });

  test('on Export opens one share sheet', async () => {
    const { services, library, item } = await saveItem();
    await callTwice(() => library.exportItem(item.id));
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('on Delete subtracts the storage once', async () => {
    const { library, item } = await saveItem();
    await callTwice(() => library.deleteItems([item.id]));
    expect(await library.getUsedBytes()).toBe(0);
  });
});

describe('backgrounding', () => {
  test('during Start leaves no item', async () => {
    const { services, recorder, listItems } = await openRecorder();
    const startup = recorder.start(RECORD_OPTIONS);
    services.appLifecycle.setValue('background');
    await expect(startup).rejects.toThrow('Nothing was recorded');
    expect(await listItems()).toEqual([]);
  });

  test('just after Stop does not make the item partial', async () => {
    const { services, recorder } = await startRecorder(1);
    const result = recorder.stop();
    services.appLifecycle.setValue('background');
    expect(await result).toMatchObject({ state: 'saved', stopReason: 'user' });
  });

  test('just before Stop gives Stop the partial item', async () => {
    const { services, recorder } = await startRecorder(1);
    services.appLifecycle.setValue('background');
    expect(await recorder.stop()).toMatchObject({ state: 'saved', stopReason: 'background' });
  });
});

describe('an item that is being recorded', () => {
  test.each([
    ['deleted', (library, id) => library.deleteItems([id]), 'in use'],
    ['deleted with all others', (library) => library.deleteAllItems(), 'in use'],
    ['renamed', (library, id) => library.renameItem(id, 'hall a'), 'isn’t saved yet'],
    ['exported', (library, id) => library.exportItem(id), 'Stop the recording'],
  ])('cannot be %s', async (_, runAction, expectedMessage) => {
    const { library, recorder, listItems } = await startRecorder(1);
    const [{ id }] = await listItems();
    await expect(runAction(library, id)).rejects.toThrow(expectedMessage);
    expect(await recorder.stop()).toMatchObject({ state: 'saved', durationS: 1 });
  });
});

describe('an item that is being exported', () => {
  test('cannot be renamed', async () => {
    const { library, item } = await startExport();
    await expect(library.renameItem(item.id, 'hall a')).rejects.toThrow('being exported');
  });

  test('prevents the deletion of the whole selection', async () => {
    const { library, item, recordItem } = await startExport();
    const otherItem = await recordItem();
    await expect(library.deleteItems([otherItem.id, item.id])).rejects.toThrow('in use');
    expect(await library.countItems()).toBe(2);
  });
});

test('any sequence of overlapping actions leaves one valid archive for each item', () => {
  const actions = {
    start: ({ recorder }) => recorder.start(RECORD_OPTIONS),
    stop: ({ recorder }) => recorder.stop(),
    save: ({ library }, id) => library.renameItem(id, 'hall a'),
    export: ({ library }, id) => library.exportItem(id),
    delete: ({ library }, id) => library.deleteItems([id]),
    background: async ({ services }) => services.appLifecycle.setValue('background'),
    foreground: async ({ services }) => services.appLifecycle.setValue('active'),
  };
  const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    // How far the action gets before the next one. With null it ends, and frames arrive.
    microtaskCount: fc.option(fc.nat(300), { freq: 3 }),
  });
  const walk = createWalk(5);

  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const app = await startRecorder(0.2, createTestServices(walk));
      const unexpectedErrors = [];
      for (const { actionName, microtaskCount } of steps) {
        const [newestItem] = await app.listItems();
        actions[actionName](app, newestItem?.id ?? 'deleted-item').catch((error) => {
          if (!(error instanceof UserFacingError)) unexpectedErrors.push(error);
        });
        if (microtaskCount === null) await jest.advanceTimersByTimeAsync(100);
        for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
      }
      await app.recorder.stop();
      await jest.advanceTimersByTimeAsync(0);

      const items = await app.listItems();
      const paths = listItemPaths(app.services.files);
      expect(unexpectedErrors).toEqual([]);
      expect(paths.sort()).toEqual(items.map((item) => item.filePath).sort());
      for (const item of items) {
        expect(item.state).toMatch(/^(saved|exported)$/);
        expect((await app.readItemArchive(item)).manifest.id).toBe(item.id);
      }
    }),
  );
});
