import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import type { ReplaySource } from '../../../dev/replay/ReplaySource';
import { openToolkit } from '../../../src/core/Toolkit';
import { Verifier } from '../../../src/core/verify/Verifier';
import { createTestServices } from '../createTestServices';
import {
  ScriptedLocalizationService,
  type ResponseScript,
} from '../localization/ScriptedLocalizationService';

interface Options {
  source?: ReplaySource;
  script?: ResponseScript;
  isOnline?: boolean;
}

/** Starts Verify and the camera without screens, under fake timers. Times count from this call. */
export async function startVerifier({ source, script, isOnline = true }: Options = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const service = new ScriptedLocalizationService(script);
  const services = { ...createTestServices(source), createLocalizationService: () => service };
  services.network.setValue(isOnline);
  const toolkit = await openToolkit(services);
  const profile = await addDemoProfile(toolkit);
  const verifier = await Verifier.create(toolkit, profile.maps[0].id);
  const startedAtMs = Date.now();
  verifier.start();
  await toolkit.arSession.open('720p');
  return {
    verifier,
    toolkit,
    services,
    service,
    advanceTo: (timeS: number) =>
      jest.advanceTimersByTimeAsync(startedAtMs + timeS * 1000 - Date.now()),
    getState: () => verifier.getSnapshot().localizationState,
    /** Rounded down, because a request starts one or two frames after it is due. */
    listRequestTimesS: () =>
      service.requestTimesMs.map((timeMs) => Math.floor((timeMs - startedAtMs) / 1000)),
    restartCamera: () => {
      services.appLifecycle.setValue('background');
      services.appLifecycle.setValue('active');
    },
  };
}
