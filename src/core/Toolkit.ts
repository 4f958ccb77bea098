import type { Database } from './database/Database';
import { openDatabase } from './database/openDatabase';
import type { Logger } from './logging/Logger';
import type { Services } from './Services';
import { SettingsStore } from './settings/SettingsStore';
import { ArSession } from './tracking/ArSession';

/** The services, and the objects that live as long as the app. */
export interface Toolkit extends Services {
  database: Database;
  settings: SettingsStore;
  logger: Logger;
  arSession: ArSession;
}

/** Runs at launch: opens the stored data and recovers what a crash interrupted. */
export async function openToolkit(services: Services): Promise<Toolkit> {
  const database = await openDatabase(services.sqlConnection);
  const settings = await SettingsStore.load(database);
  const logger: Logger = { logEvent: () => undefined, logError: console.error };
  const arSession = new ArSession(services.arDevice, services.appLifecycle, logger);
  return { ...services, database, settings, logger, arSession };
}
