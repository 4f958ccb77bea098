import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { listAllItems } from '../../support/recording/libraryItems';
import {
  launchApp,
  openRecorder,
  RECORD_OPTIONS,
  startRecorder,
} from '../../support/recording/openRecorder';
import { readZipEntries } from '../../support/recording/readArchive';
import { createPendingPromise, createStubExtension } from '../recording/stubs';
import { createFaultyServices } from './createFaultyServices';
import { listItemPaths } from './itemPaths';
import { SHORT_WALK, TOOL_SCRIPTS } from './toolScripts';

async function relaunchApp(services) {
  const { library } = await launchApp(services);
  const itemPaths = listItemPaths(services.files);
  return { library, itemPaths, items: await listAllItems({ library }) };
}

describe('an interrupted recording', () => {
  test('becomes a partial item that lacks at most 100 ms', async () => {
    const { services } = await startRecorder(3.09);
    expect((await relaunchApp(services)).items).toMatchObject([
      {
        name: 'Recording 2027-01-07 14-05-09 partial',
        state: 'saved',
        stopReason: 'recovered',
        durationS: expect.closeTo(3, 1),
      },
    ]);
  });

  test('lacks at most the 2 s since the last sync after a power loss', async () => {
    const services = createFaultyServices();
    const { advanceTo } = await startRecorder(20.1, services);
    services.files.scheduleFault('power_loss', 0);
    await advanceTo(21);
    services.files.clearFault();
    expect((await relaunchApp(services)).items[0].durationS).toBeGreaterThan(19.9);
  });

  test('becomes a partial item if it was being saved', async () => {
    const { services, recorder, advanceTo } = await openRecorder();
    const extension = createStubExtension(createPendingPromise);
    await recorder.start({ ...RECORD_OPTIONS, extension });
    await advanceTo(1);
    void recorder.stop();
    await advanceTo(2);
    expect((await relaunchApp(services)).items).toMatchObject([
      { name: expect.stringMatching(/ partial$/), state: 'saved', durationS: 1 },
    ]);
  });

  test('keeps its location', async () => {
    const { services, toolkit, recorder, advanceTo, readItemArchive } = await openRecorder();
    await toolkit.settings.setValue('locationTagging', true);
    await recorder.start(RECORD_OPTIONS);
    await advanceTo(1);
    const { manifest } = await readItemArchive((await relaunchApp(services)).items[0]);
    expect(manifest.location).toEqual(services.locationProvider.location);
  });

  test('is listed as recovered by the launch that recovers it', async () => {
    const { services } = await startRecorder(1);
    const { library, items } = await relaunchApp(services);
    expect(await library.listRecoveredItems()).toEqual([items[0]]);
  });

  test('is not listed as recovered again after an interrupted export', async () => {
    const { services } = await startRecorder(1);
    const { library, items } = await relaunchApp(services);
    services.shareSheet.shareFile = createPendingPromise;
    void library.exportItem(items[0].id);
    await jest.advanceTimersByTimeAsync(0);
    const nextLaunch = await relaunchApp(services);
    expect(await nextLaunch.library.listRecoveredItems()).toEqual([]);
  });

  test.each(Object.keys(TOOL_SCRIPTS))('of %s gets the entries that Stop writes', async (name) => {
    const readEntries = async (saveItem) => {
      const app = await openRecorder(createTestServices(SHORT_WALK));
      const recorder = await TOOL_SCRIPTS[name](app);
      await recorder.waitForWrites();
      const { entries, manifest } = await app.readItemArchive(await saveItem(app, recorder));
      const commonFields = { ...manifest, id: null, stopReason: null };
      return { ...Object.fromEntries(entries), 'manifest.json': commonFields };
    };
    const stoppedEntries = await readEntries((_, recorder) => recorder.stop());
    const recoveredEntries = await readEntries(
      async ({ services }) => (await relaunchApp(services)).items[0],
    );
    expect(recoveredEntries).toEqual(stoppedEntries);
  });
});

describe.each([
  ['a missing journal', (files, directory) => files.deletePath(`${directory}/gyroscope`)],
  ['an empty frame journal', (files, directory) => files.truncateFile(`${directory}/frames`, 0)],
  ['a damaged header', (files, directory) => files.getBytes(`${directory}/header`).fill(0, 0, 9)],
])('a recording of 45 s with %s', (_, damageJournals) => {
  const walk = createWalk(45);
  const frames = walk.frames.filter((_, index) => index % 30 === 0);

  async function createDamagedRecording() {
    const { services, listItems } = await startRecorder(
      45,
      createTestServices({ ...walk, frames }),
    );
    const [item] = await listItems();
    await damageJournals(services.files, `items/${item.id}/journals`);
    return { services, item };
  }

  test('becomes failed and keeps its images', async () => {
    const { services, item } = await createDamagedRecording();
    const bytes = await services.files.readFile(item.filePath);
    expect((await relaunchApp(services)).items).toMatchObject([{ state: 'failed' }]);
    expect(await services.files.readFile(item.filePath)).toEqual(bytes);
  });

  test('does not block the recovery of a later recording', async () => {
    const { services } = await createDamagedRecording();
    await startRecorder(2, services);
    const states = (await relaunchApp(services)).items.map((item) => item.state);
    expect(states.sort()).toEqual(['failed', 'saved']);
  });

  test('is exported unfinished, with an error that says so', async () => {
    const { services, item } = await createDamagedRecording();
    const { library } = await relaunchApp(services);
    await expect(library.exportItem(item.id)).rejects.toThrow('unfinished ZIP file');
    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: `${item.name}.zip` }]);
    expect((await library.getItem(item.id)).state).toBe('failed');
  });
});

describe('a crash at each write', () => {
  /** The distinct contents of the library after a relaunch. Every archive must be intact. */
  async function listOutcomes(runOperation) {
    const outcomes = new Set();
    for (let writeIndex = 0, hasFailed = true; hasFailed; writeIndex++) {
      const services = createFaultyServices(SHORT_WALK);
      const { library, recordItem } = await openRecorder(services);
      const { id } = await library.renameItem((await recordItem()).id, 'hall a');
      services.files.scheduleFault('torn_write', writeIndex);
      await Promise.allSettled([runOperation(library, id)]);
      hasFailed = services.files.hasFailed;
      services.files.clearFault();

      const { items, itemPaths } = await relaunchApp(services);
      expect(itemPaths.sort()).toEqual(items.map((item) => item.filePath).sort());
      for (const path of itemPaths) await readZipEntries(services.files.getBytes(path));
      outcomes.add(items.map(({ name, state }) => `${name}: ${state}`).join(', '));
    }
    return [...outcomes];
  }

  test.each(['hall b', 'HALL A'])('of a rename to "%s" leaves one of the names', async (name) => {
    const outcomes = await listOutcomes((library, id) => library.renameItem(id, name));
    expect(outcomes).toEqual(['hall a: saved', `${name}: saved`]);
  });

  test('of a deletion leaves the whole item or nothing', async () => {
    const outcomes = await listOutcomes((library, id) => library.deleteItems([id]));
    expect(outcomes).toEqual(['hall a: saved', '']);
  });

  test('of an export never leaves the state exporting', async () => {
    const outcomes = await listOutcomes((library, id) => library.exportItem(id));
    expect(outcomes).toEqual(['hall a: saved', 'hall a: exported']);
  });

  test('of a dump leaves a whole dump or none', async () => {
    const outcomes = await listOutcomes((library) => library.createDump({ entries: [] }));
    expect(outcomes).toEqual(['hall a: saved', 'Dump 2027-01-07 14-05-10: saved, hall a: saved']);
  });
});
