import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ComponentType, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { Toolkit } from '../core/Toolkit';
import { createQueryClient } from './data/createQueryClient';

/** What an entry point gives to the screens. */
export interface AppRuntime {
  toolkit: Toolkit;
  /** Draws the camera image, cropped to cover the view, and the meshes. */
  ArPreview: ComponentType<ViewProps>;
}

const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function AppRuntimeProvider(props: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(props.runtime.toolkit.logger));
  return (
    <AppRuntimeContext value={props.runtime}>
      <QueryClientProvider client={queryClient}>{props.children}</QueryClientProvider>
    </AppRuntimeContext>
  );
}

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside an AppRuntimeProvider');
  return runtime;
}

export function useToolkit(): Toolkit {
  return useAppRuntime().toolkit;
}
