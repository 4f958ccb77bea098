import { createTestServices } from '../../test/support/createTestServices';
import { launchApp } from '../../test/support/recording/openRecorder';
import { TimeSlice } from './TimeSlice';

let appLifecycle;

beforeEach(async () => {
  const services = createTestServices();
  await launchApp(services);
  appLifecycle = services.appLifecycle;
});

/** Starts a task that has worked for `durationMs` when it offers to yield. No timer fires. */
function startTask(durationMs) {
  const timeSlice = new TimeSlice();
  jest.setSystemTime(Date.now() + durationMs);
  return timeSlice.yieldIfExpired();
}

function getTaskState(task) {
  const nextMacrotask = new Promise((resolve) => setImmediate(resolve, 'waiting'));
  return Promise.race([task.then(() => 'running'), nextMacrotask]);
}

test('does not yield within the slice', async () => {
  expect(await getTaskState(startTask(15))).toBe('running');
});

test('yields after the slice', async () => {
  expect(await getTaskState(startTask(16))).toBe('waiting');
});

test('yields if the clock is set back', async () => {
  expect(await getTaskState(startTask(-60_000))).toBe('waiting');
});

test('resumes with the next timer', async () => {
  const task = startTask(16);
  jest.advanceTimersByTime(0);
  expect(await getTaskState(task)).toBe('running');
});

test('does not yield in the background', async () => {
  appLifecycle.setValue('background');
  expect(await getTaskState(startTask(16))).toBe('running');
});

test('resumes without a timer when the app enters the background', async () => {
  const task = startTask(16);
  appLifecycle.setValue('background');
  expect(await getTaskState(task)).toBe('running');
});

test('yields again in the foreground', async () => {
  appLifecycle.setValue('background');
  appLifecycle.setValue('active');
  expect(await getTaskState(startTask(16))).toBe('waiting');
});
