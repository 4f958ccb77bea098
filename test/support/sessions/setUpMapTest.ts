import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import { MapTest } from '../../../src/core/mapTest/MapTest';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../createTestServices';
import { createWalk } from '../createWalk';
import { ScriptedLocalizationService } from '../localization/ScriptedLocalizationService';
import { addRecording } from '../recording/libraryItems';

/** Longer than any test of a short recording, with every back-off. */
const MAX_TEST_DURATION_MS = 120_000;

/** An installation with the demo profile and a recording of `source`, under fake timers. */
export async function setUpMapTest(source = createWalk(11), addItem = addRecording) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const service = new ScriptedLocalizationService();
  const services = { ...createTestServices(source), createLocalizationService: () => service };
  const toolkit = await openToolkit(services);
  const mapRefId = (await addDemoProfile(toolkit)).maps[0].id;
  const item = await addItem(toolkit, 'Walk', source.frames.at(-1).timestampUs / 1e6 + 0.1);

  /** `results` has `localized`, `not_found` or an error code per request. Later ones get a fix. */
  function setResults(results: string[]) {
    service.requestTimesMs.length = 0;
    service.script = (index) => ({ result: results[index] });
  }

  function startTest(results: string[] = []) {
    setResults(results);
    const mapTest = new MapTest(toolkit, item.id);
    const completion = mapTest.run(mapRefId);
    async function waitForSessionId() {
      await Promise.all([completion, jest.advanceTimersByTimeAsync(MAX_TEST_DURATION_MS)]);
      return completion;
    }
    return { mapTest, waitForSessionId };
  }

  const runTest = (results?: string[]) => startTest(results).waitForSessionId();
  return { toolkit, services, service, item, setResults, startTest, runTest };
}
