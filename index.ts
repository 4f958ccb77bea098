import { registerRootComponent } from 'expo';

import { openToolkit } from './src/core/Toolkit';
import { createRootComponent } from './src/createRootComponent';
import { createProductionServices } from './src/platform/createProductionServices';
import { loadNativeAr } from './src/platform/nativeAr';
import type { AppRuntime } from './src/ui/AppRuntime';

async function createRuntime(): Promise<AppRuntime> {
  const nativeAr = loadNativeAr();
  if (!nativeAr) throw new Error('This build lacks the FieldAr module; Expo Go cannot run the app');
  const services = await createProductionServices(nativeAr.arDevice);
  return { toolkit: await openToolkit(services), ArPreview: nativeAr.ArPreview };
}

registerRootComponent(createRootComponent(createRuntime));
