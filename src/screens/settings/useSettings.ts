import { useCallback, useSyncExternalStore } from 'react';

import type { Settings } from '../../core/settings/SettingsStore';
import { useToolkit } from '../../ui/AppRuntime';

export function useSettings(): Settings {
  const { settings } = useToolkit();
  const subscribe = useCallback(
    (onChange: () => void) => settings.events.on('change', onChange),
    [settings],
  );
  return useSyncExternalStore(subscribe, () => settings.values);
}
