import { useCallback, useSyncExternalStore } from 'react';

import type { ArSessionState } from '../../core/tracking/ArSession';
import { useToolkit } from '../AppRuntime';

export function useArSessionState(): ArSessionState {
  const { arSession } = useToolkit();
  const subscribe = useCallback(
    (onChange: () => void) => arSession.events.on('stateChange', onChange),
    [arSession],
  );
  return useSyncExternalStore(subscribe, () => arSession.state);
}
