import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { LaunchFailure } from './screens/root/LaunchFailure';
import { AppRuntimeProvider, type AppRuntime } from './ui/AppRuntime';
import { FONT_ASSETS } from './ui/theme';

const routeContext = require.context('./app');

/** The splash screen stays until `createRuntime` has settled. */
export function createRootComponent(createRuntime: () => Promise<AppRuntime>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function Root(): ReactNode {
    const [runtime, setRuntime] = useState<AppRuntime | null>(null);
    const [error, setError] = useState<Error | null>(null);

    useEffect(() => {
      if (error) return;
      Promise.all([createRuntime(), loadFonts(FONT_ASSETS)])
        .then(([createdRuntime]) => setRuntime(createdRuntime))
        .catch(setError)
        .finally(SplashScreen.hide);
    }, [error]);

    if (error) return <LaunchFailure error={error} onRetry={() => setError(null)} />;
    if (!runtime) return null;
    return (
      <AppRuntimeProvider runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppRuntimeProvider>
    );
  };
}
