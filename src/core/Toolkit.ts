import type { Database } from './database/Database';
import { openDatabase } from './database/openDatabase';
import { Library } from './library/Library';
import { AppLog } from './logging/AppLog';
import { Thumbnails } from './playback/Thumbnails';
import type { Services } from './Services';
import { clearSecretsAfterReinstall } from './settings/clearSecretsAfterReinstall';
import { resumeDataDeletion } from './settings/deleteAllData';
import { SettingsStore } from './settings/SettingsStore';
import { TimeSlice } from './TimeSlice';
import { ArSession } from './tracking/ArSession';

/** The services, and the objects that live as long as the app. */
export interface Toolkit extends Services {
  database: Database;
  settings: SettingsStore;
  logger: AppLog;
  library: Library;
  thumbnails: Thumbnails;
  arSession: ArSession;
}

/** Runs at launch: opens the stored data and recovers what a crash interrupted. */
export async function openToolkit(services: Services): Promise<Toolkit> {
  TimeSlice.observeAppLifecycle(services.appLifecycle);
  const database = await openDatabase(services.sqlConnection);
  await clearSecretsAfterReinstall({ ...services, database });
  const settings = await SettingsStore.load(database);
  const logger = await AppLog.open({ ...services, database, settings });
  const library = await Library.open({ ...services, database, settings, logger });
  const thumbnails = new Thumbnails(services);
  const arSession = new ArSession(services.arDevice, services.appLifecycle, logger);
  const toolkit = { ...services, database, settings, logger, library, thumbnails, arSession };
  await resumeDataDeletion(toolkit);
  return toolkit;
}
