import type * as Network from 'expo-network';
import { createNanoEvents } from 'nanoevents';

import type { NetworkMonitor } from '../core/network/NetworkMonitor';
import type { AppLifecycle } from '../core/tracking/AppLifecycle';

/**
 * Online means connected to any network. Android's internet reachability check is ignored,
 * because it fails on a site network that reaches only the localization service.
 */
export async function startNetworkMonitor(
  network: typeof Network,
  appLifecycle: AppLifecycle,
): Promise<NetworkMonitor> {
  const events = createNanoEvents<{ change(isOnline: boolean): void }>();
  let isOnline: boolean | undefined;

  function updateState({ isConnected = true }: Network.NetworkState): void {
    // Android also reports every change of signal strength.
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    events.emit('change', isOnline);
  }

  network.addNetworkStateListener(updateState);
  // Android reports no network to an app that it blocks in the background, and expo-network sends
  // no event when the block ends.
  appLifecycle.addListener((state) => {
    if (state === 'active') void network.getNetworkStateAsync().then(updateState);
  });
  const initialState = await network.getNetworkStateAsync();
  isOnline ??= initialState.isConnected;

  return {
    isOnline: () => isOnline ?? true,
    addListener: (listener) => events.on('change', listener),
  };
}
