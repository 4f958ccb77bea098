import { createNanoEvents } from 'nanoevents';

import appConfig from '../../app.json';
import type { FilePicker, PickedFile } from '../../src/core/files/FilePicker';
import type { SharedFile, ShareSheet } from '../../src/core/files/ShareSheet';
import type { GeoLocation, LocationProvider } from '../../src/core/library/LocationProvider';
import type { NetworkMonitor } from '../../src/core/network/NetworkMonitor';
import type { Services } from '../../src/core/Services';
import type { Unsubscribe } from '../../src/core/subscription';
import type { AppLifecycleState } from '../../src/core/tracking/AppLifecycle';
import { MemorySecretStore } from './MemorySecretStore';

class FakeObservable<Value> {
  private readonly events = createNanoEvents<{ change(value: Value): void }>();

  constructor(protected value: Value) {}

  setValue(value: Value): void {
    this.value = value;
    this.events.emit('change', value);
  }

  addListener(listener: (value: Value) => void): Unsubscribe {
    return this.events.on('change', listener);
  }
}

class FakeNetworkMonitor extends FakeObservable<boolean> implements NetworkMonitor {
  isOnline(): boolean {
    return this.value;
  }
}

class FakeLocationProvider implements LocationProvider {
  isPermissionGranted = true;
  location: GeoLocation = { lat: 47.3769, lng: 8.5417 };

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async getLocation(): Promise<GeoLocation | null> {
    return this.isPermissionGranted ? this.location : null;
  }
}

class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  /** While it is set, sharing fails with it. */
  error: Error | null = null;

  async shareFile(file: SharedFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedFiles.push(file);
  }
}

class FakeFilePicker implements FilePicker {
  /** The content of the file that the user picks. Null cancels the picker. */
  fileBytes: Uint8Array | null = null;

  async pickFile(): Promise<PickedFile | null> {
    const { fileBytes } = this;
    return fileBytes && { sizeBytes: fileBytes.length, readBytes: async () => fileBytes };
  }
}

export interface FakeDeviceServices extends Pick<
  Services,
  | 'appInfo'
  | 'deviceInfo'
  | 'isSimulated'
  | 'deleteTemporaryFiles'
  | 'setKeepAwake'
  | 'playWarningHaptic'
  | 'openAppSettings'
  | 'setUncaughtErrorHandler'
> {
  secretStore: MemorySecretStore;
  network: FakeNetworkMonitor;
  appLifecycle: FakeObservable<AppLifecycleState>;
  locationProvider: FakeLocationProvider;
  shareSheet: FakeShareSheet;
  filePicker: FakeFilePicker;
}

/** The fakes that the browser preview, the `simulate` command and tests have in common. */
export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    appInfo: { name: appConfig.expo.name, version: appConfig.expo.version },
    deviceInfo: { model: 'Simulated phone', os: 'Simulated OS', tracker: 'replay' },
    isSimulated: true,
    secretStore: new MemorySecretStore(),
    network: new FakeNetworkMonitor(true),
    appLifecycle: new FakeObservable<AppLifecycleState>('active'),
    locationProvider: new FakeLocationProvider(),
    shareSheet: new FakeShareSheet(),
    filePicker: new FakeFilePicker(),
    async deleteTemporaryFiles() {},
    async setKeepAwake() {},
    async playWarningHaptic() {},
    async openAppSettings() {},
    setUncaughtErrorHandler() {},
  };
}
