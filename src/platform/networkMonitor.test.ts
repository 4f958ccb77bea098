import { createNanoEvents } from 'nanoevents';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { startNetworkMonitor } from './networkMonitor';

function createNetwork(initialState) {
  const events = createNanoEvents();
  return {
    getNetworkStateAsync: async () => initialState,
    addNetworkStateListener: (listener) => events.on('state', listener),
    emitState: (state) => events.emit('state', state),
  };
}

function startMonitor(network, appLifecycle = createFakeDeviceServices().appLifecycle) {
  return startNetworkMonitor(network, appLifecycle);
}

test('is offline when the app launches without a connection', async () => {
  const monitor = await startMonitor(createNetwork({ isConnected: false }));
  expect(monitor.isOnline()).toBe(false);
});

test('is online on a network that does not reach the internet', async () => {
  const network = createNetwork({ isConnected: true, isInternetReachable: false });
  expect((await startMonitor(network)).isOnline()).toBe(true);
});

test('prefers a change during launch to the initial state', async () => {
  const network = createNetwork({ isConnected: false });
  const monitorPromise = startMonitor(network);
  network.emitState({ isConnected: true });
  expect((await monitorPromise).isOnline()).toBe(true);
});

test('notifies a listener only when the connection changes', async () => {
  const network = createNetwork({ isConnected: true });
  const notifications = [];
  (await startMonitor(network)).addListener((isOnline) => notifications.push(isOnline));
  for (const isConnected of [true, false, false, true]) network.emitState({ isConnected });
  expect(notifications).toEqual([false, true]);
});

test('reads the state again when the app returns to the foreground', async () => {
  const network = createNetwork({ isConnected: true });
  const { appLifecycle } = createFakeDeviceServices();
  const monitor = await startMonitor(network, appLifecycle);
  network.emitState({ isConnected: false });
  const notification = new Promise((resolve) => monitor.addListener(resolve));
  appLifecycle.setValue('active');
  expect(await notification).toBe(true);
});
