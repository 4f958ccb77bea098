import { listProfiles } from '../src/core/profiles/profileStorage';
import type { Services } from '../src/core/Services';
import { openToolkit, type Toolkit } from '../src/core/Toolkit';
import { createProductionServices } from '../src/platform/createProductionServices';
import { loadNativeAr } from '../src/platform/nativeAr';
import type { AppRuntime } from '../src/ui/AppRuntime';
import { createBrowserServices } from './browser/createBrowserServices';
import { ReplayPreview } from './browser/ReplayPreview';
import { addDemoProfile } from './fakes/addDemoProfile';
import { createFakeBackends } from './fakes/createFakeBackends';

/** Uses the real camera and storage if the build contains the AR module, and else the sample. */
export async function createDevRuntime(): Promise<AppRuntime> {
  const nativeAr = loadNativeAr();
  if (nativeAr) {
    const phoneServices = await createProductionServices(nativeAr.arDevice);
    const toolkit = await openDemoToolkit({ ...phoneServices, ...createFakeBackends() });
    return { toolkit, ArPreview: nativeAr.ArPreview };
  }
  const services = await createBrowserServices();
  return {
    toolkit: await openDemoToolkit(services),
    ArPreview: (props) => <ReplayPreview device={services.arDevice} {...props} />,
  };
}

async function openDemoToolkit(services: Services): Promise<Toolkit> {
  const toolkit = await openToolkit(services);
  if ((await listProfiles(toolkit)).length === 0) await addDemoProfile(toolkit);
  return toolkit;
}
