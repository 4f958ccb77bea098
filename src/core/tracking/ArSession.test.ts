import { createTestServices } from '../../../test/support/createTestServices';
import { openToolkit } from '../Toolkit';

jest.useFakeTimers();

async function createSession() {
  const services = createTestServices();
  const { arSession } = await openToolkit(services);
  const stopReasons = [];
  arSession.events.on('stop', (reason) => stopReasons.push(reason));
  async function setAppState(state) {
    services.appLifecycle.setValue(state);
    await jest.advanceTimersByTimeAsync(100);
  }
  return { arSession, arDevice: services.arDevice, stopReasons, setAppState };
}

test('asks for the camera permission and starts', async () => {
  const { arSession, arDevice } = await createSession();
  arDevice.cameraPermission = 'undetermined';
  await arSession.open('720p');
  expect(arDevice.isRunning).toBe(true);
});

test.each([
  ['unsupported', 'ERR_AR_UNSUPPORTED'],
  ['install_required', 'ERR_AR_INSTALL_REQUIRED'],
  ['unknown', 'availability_unknown'],
])('reports the availability %s as %s', async (availability, failure) => {
  const { arSession, arDevice } = await createSession();
  arDevice.availability = availability;
  await arSession.open('720p');
  expect(arSession.state).toEqual({ status: 'failed', failure });
});

test('starts after the AR services are installed', async () => {
  const { arSession, arDevice } = await createSession();
  arDevice.availability = 'install_required';
  await arSession.open('720p');
  await arSession.installArServices();
  expect(arDevice.isRunning).toBe(true);
});

test('reports the error code of a failed start', async () => {
  const { arSession, arDevice } = await createSession();
  arDevice.startSession = () => Promise.reject({ code: 'ERR_CAMERA_UNAVAILABLE' });
  await arSession.open('720p');
  expect(arSession.state).toEqual({ status: 'failed', failure: 'ERR_CAMERA_UNAVAILABLE' });
});

test('starts when the user returns from granting the permission in the settings', async () => {
  const { arSession, arDevice, setAppState } = await createSession();
  arDevice.cameraPermission = 'denied';
  await arSession.open('720p');
  await setAppState('background');
  arDevice.cameraPermission = 'granted';
  await setAppState('active');
  expect(arDevice.isRunning).toBe(true);
});

test('starts although Android reports the permission dialog as background', async () => {
  const { arSession, arDevice, setAppState } = await createSession();
  arDevice.cameraPermission = 'undetermined';
  arDevice.requestCameraPermission = async () => {
    await setAppState('background');
    arDevice.cameraPermission = 'granted';
    await setAppState('active');
    return true;
  };
  await arSession.open('720p');
  await jest.advanceTimersByTimeAsync(100);
  expect(arDevice.isRunning).toBe(true);
});

test('releases the camera in the background', async () => {
  const { arSession, arDevice, setAppState } = await createSession();
  await arSession.open('720p');
  await setAppState('background');
  expect(arDevice.isRunning).toBe(false);
});

test('keeps running while the app is inactive', async () => {
  const { arSession, arDevice, setAppState } = await createSession();
  await arSession.open('720p');
  await setAppState('inactive');
  expect(arDevice.isRunning).toBe(true);
});

test('emits one stop when both the device and the app report the background', async () => {
  const { arSession, arDevice, stopReasons, setAppState } = await createSession();
  await arSession.open('720p');
  arDevice.interruptSession({ reason: 'background', errorCode: null });
  await setAppState('background');
  expect(stopReasons).toEqual(['background']);
});

test('releases the camera when the tool closes during the start', async () => {
  const { arSession, arDevice } = await createSession();
  await Promise.all([arSession.open('720p'), arSession.close()]);
  expect(arDevice.isRunning).toBe(false);
});

test('does not start in the foreground after the tool has closed', async () => {
  const { arSession, arDevice, setAppState } = await createSession();
  await arSession.open('720p');
  await arSession.close();
  await setAppState('active');
  expect(arDevice.isRunning).toBe(false);
});
