import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { createUncaughtErrorHook } from './uncaughtErrors';

function createApp() {
  const steps = [];
  let globalHandler = (error, isFatal) => steps.push(isFatal ? 'terminated' : 'continued');
  const setHandler = createUncaughtErrorHook({
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  });
  async function throwFatalError() {
    globalHandler(new Error('Fatal'), true);
    await waitForPendingTasks();
  }
  return { steps, setHandler, throwFatalError };
}

test('terminates the app only after the handler has finished', async () => {
  const { steps, setHandler, throwFatalError } = createApp();
  setHandler((error) => Promise.resolve().then(() => steps.push(`logged ${error.message}`)));
  await throwFatalError();
  expect(steps).toEqual(['logged Fatal', 'terminated']);
});

test('terminates the app when the handler rejects', async () => {
  const { steps, setHandler, throwFatalError } = createApp();
  setHandler(() => Promise.reject(new Error('The disk is full')));
  await throwFatalError();
  expect(steps).toEqual(['terminated']);
});
