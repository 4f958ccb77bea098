import { createTestServices } from '../createTestServices';
import { advanceTime, enterText, pressControl, renderApp } from '../renderApp';

export async function openRecord(services = createTestServices()) {
  const app = await renderApp({ services });
  await pressControl('Record');
  return app;
}

/** Ends with the Save sheet open. */
export async function recordForDuration(durationS: number) {
  const stopTimeMs = Date.now() + durationS * 1000;
  await pressControl('Start');
  await advanceTime(stopTimeMs - Date.now());
  await pressControl('Stop');
}

export async function saveWithName(name: string) {
  await enterText('Name', name);
  await pressControl('Save');
}
