import 'react-native-get-random-values';

import { Directory, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { expo as appConfig } from '../../app.json';
import { loadFileUtilitiesModule, type FileUtilitiesModule } from '../../modules/field-ar';
import { createLocalizationService } from '../core/localization/providers/registry';
import { createHttpsLogSink } from '../core/logging/HttpsLogSink';
import type { Services } from '../core/Services';
import type { ArDevice } from '../core/tracking/ArDevice';
import { appLifecycle } from './appLifecycle';
import { DeviceFileSystem } from './DeviceFileSystem';
import { getDeviceInfo } from './deviceInfo';
import { DeviceSecretStore } from './DeviceSecretStore';
import { filePicker } from './filePicker';
import { createImageTranscoder } from './imageTranscoder';
import { createLocationProvider } from './locationProvider';
import { startNetworkMonitor } from './networkMonitor';
import { shareSheet } from './shareSheet';
import { openSqlConnection } from './sqlConnection';
import { deleteTemporaryFiles } from './temporaryFiles';
import { createUncaughtErrorHook } from './uncaughtErrors';

const KEEP_AWAKE_TAG = 'camera';

/** The phone's services. Each call opens the database. */
export async function createProductionServices(arDevice: ArDevice): Promise<Services> {
  const fileUtilities = loadFileUtilitiesModule();
  const dataUri = await createPrivateDirectory('data', fileUtilities);
  const databaseUri = await createPrivateDirectory('database', fileUtilities);
  const cacheFiles = new DeviceFileSystem(new Directory(Paths.cache, 'data').uri, fileUtilities);
  await cacheFiles.createDirectory('');
  const logServerUrl = process.env.EXPO_PUBLIC_LOG_SERVER_URL;

  return {
    appInfo: { name: appConfig.name, version: appConfig.version },
    deviceInfo: getDeviceInfo(),
    isSimulated: false,

    files: new DeviceFileSystem(dataUri, fileUtilities),
    cacheFiles,
    deleteTemporaryFiles,
    sqlConnection: await openSqlConnection('toolkit.db', databaseUri),
    secretStore: new DeviceSecretStore(SecureStore),
    computeCrc32: (bytes) => fileUtilities.computeCrc32(bytes),

    arDevice,
    imageTranscoder: createImageTranscoder(ImageManipulator, cacheFiles),
    locationProvider: createLocationProvider(Location),

    network: await startNetworkMonitor(Network, appLifecycle),
    createLocalizationService,
    logSink: logServerUrl ? createHttpsLogSink(logServerUrl) : null,

    appLifecycle,
    shareSheet,
    filePicker,
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    playWarningHaptic: () => notificationAsync(NotificationFeedbackType.Warning),
    openAppSettings: () => Linking.openSettings(),
    setUncaughtErrorHandler: createUncaughtErrorHook(ErrorUtils),
  };
}

/** Returns the URI of a permanent directory that the operating system does not back up. */
async function createPrivateDirectory(
  name: string,
  fileUtilities: FileUtilitiesModule,
): Promise<string> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  await fileUtilities.excludeFromBackup(directory.uri);
  return directory.uri;
}
