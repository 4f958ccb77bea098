import type { SqlExecutor } from './database/Database';
import type { FilePicker } from './files/FilePicker';
import type { FileSystem } from './files/FileSystem';
import type { ShareSheet } from './files/ShareSheet';
import type { LocationProvider } from './library/LocationProvider';
import type { ImageTranscoder } from './localization/ImageTranscoder';
import type { LocalizationService, ServiceConnection } from './localization/LocalizationService';
import type { LogSink } from './logging/LogSink';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { SecretStore } from './profiles/SecretStore';
import type { AppLifecycle } from './tracking/AppLifecycle';
import type { ArDevice } from './tracking/ArDevice';

/** Everything that the app needs from its surroundings. An entry point passes it in. */
export interface Services {
  appInfo: { name: string; version: string };
  /** `tracker` is `arkit` or `arcore` on a phone. */
  deviceInfo: { model: string; os: string; tracker: string };
  /** Whether the AR device or the localization service is a fake. */
  isSimulated: boolean;

  /** The data directory: permanent, and excluded from backups. */
  files: FileSystem;
  /** The cache directory, which the operating system may empty. */
  cacheFiles: FileSystem;
  /** Deletes the copies of user data that libraries and the system keep outside `cacheFiles`. */
  deleteTemporaryFiles(): Promise<void>;
  sqlConnection: SqlExecutor;
  secretStore: SecretStore;
  /** Returns an unsigned value. */
  computeCrc32(bytes: Uint8Array): number;

  arDevice: ArDevice;
  imageTranscoder: ImageTranscoder;
  locationProvider: LocationProvider;

  network: NetworkMonitor;
  createLocalizationService(connection: ServiceConnection): LocalizationService;
  /** Null if the build has no log server address. */
  logSink: LogSink | null;

  appLifecycle: AppLifecycle;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  playWarningHaptic(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** A fatal error ends the app after the promise that `handler` returns has settled. */
  setUncaughtErrorHandler(handler: (error: unknown) => Promise<void>): void;
}
