import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { LaunchScreen } from './screens/root/LaunchScreen';
import { AppRuntimeProvider, type AppRuntime } from './ui/AppRuntime';
import { FONT_ASSETS } from './ui/theme';

const MAX_SPLASH_DURATION_MS = 2000;

const routeContext = require.context('./app');

export function createRootComponent(createRuntime: () => Promise<AppRuntime>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  // Android mounts the root again when it recreates the activity. A second runtime would run crash
  // recovery on a recording that the first is still saving.
  let runtimePromise: Promise<AppRuntime> | null = null;
  function getRuntime(): Promise<AppRuntime> {
    runtimePromise ??= createRuntime().catch((error) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  return function Root(): ReactNode {
    const [runtime, setRuntime] = useState<AppRuntime | null>(null);
    const [error, setError] = useState<Error | null>(null);
    const [isSplashVisible, setIsSplashVisible] = useState(true);

    // Clearing `error` runs this effect again, which retries the launch.
    useEffect(() => {
      if (error) return;
      const timer = setTimeout(hideSplashScreen, MAX_SPLASH_DURATION_MS);
      Promise.all([getRuntime(), loadFonts(FONT_ASSETS)])
        .then(([createdRuntime]) => setRuntime(createdRuntime))
        .catch(setError)
        .finally(hideSplashScreen);

      function hideSplashScreen(): void {
        clearTimeout(timer);
        setIsSplashVisible(false);
        SplashScreen.hide();
      }
    }, [error]);

    if (!runtime && isSplashVisible) return null;
    if (!runtime) return <LaunchScreen error={error} onRetry={() => setError(null)} />;
    return (
      <AppRuntimeProvider runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppRuntimeProvider>
    );
  };
}
