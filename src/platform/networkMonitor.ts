import type * as Network from 'expo-network';
import { createNanoEvents } from 'nanoevents';

import type { NetworkMonitor } from '../core/localization/NetworkMonitor';

/**
 * Online means connected to any network. Android's internet reachability check is ignored,
 * because it fails on a site network that reaches only the localization service.
 */
export async function startNetworkMonitor(network: typeof Network): Promise<NetworkMonitor> {
  const events = createNanoEvents<{ change(isOnline: boolean): void }>();
  let isOnline: boolean | undefined;

  network.addNetworkStateListener(({ isConnected = true }) => {
    // Android also reports every change of signal strength.
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    events.emit('change', isOnline);
  });
  const initialState = await network.getNetworkStateAsync();
  isOnline ??= initialState.isConnected;

  return {
    isOnline: () => isOnline ?? true,
    addListener: (listener) => events.on('change', listener),
  };
}
