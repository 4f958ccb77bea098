import { AppState } from 'react-native';

import type { AppLifecycle } from '../core/tracking/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};
