import type { RecordingOptions } from '../../../src/core/recording/ActiveRecording';
import { Recorder } from '../../../src/core/recording/Recorder';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices, type TestServices } from '../createTestServices';
import { listAllItems } from './libraryItems';
import { readArchive } from './readArchive';

export const RECORD_OPTIONS: RecordingOptions = { type: 'sim_recording', imageMode: 'every_frame' };

/** Launches the app under fake timers. The timers of an earlier launch end, as in a crash. */
export function launchApp(services: TestServices) {
  // The ZIP reader of the tests needs these two.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllTimers();
  jest.setSystemTime(new Date(2027, 0, 7, 14, 5, 9));
  return openToolkit(services);
}

/** Launches the app without screens and opens the camera, whose first frame is at time 0. */
export async function openRecorder<Services extends TestServices>(
  services: Services = createTestServices() as Services,
) {
  const toolkit = await launchApp(services);
  const openedAtMs = Date.now();
  await toolkit.arSession.open('720p');
  const recorder = new Recorder(toolkit);
  return {
    services,
    toolkit,
    recorder,
    library: toolkit.library,
    openedAtMs,
    advanceTo: (timeS: number) =>
      jest.advanceTimersByTimeAsync(openedAtMs + Math.round(timeS * 1000) - Date.now()),
    listItems: () => listAllItems(toolkit),
    readItemArchive: (item) => readArchive(services.files.getBytes(item.filePath)),
    async recordItem(durationS = 1, options = RECORD_OPTIONS) {
      await recorder.start(options);
      await jest.advanceTimersByTimeAsync(durationS * 1000);
      return recorder.stop();
    },
  };
}

/** A recording that has been running from time 0 for `durationS`. */
export async function startRecorder(durationS: number, services?: TestServices) {
  const app = await openRecorder(services);
  await app.recorder.start(RECORD_OPTIONS);
  await app.advanceTo(durationS);
  return app;
}
