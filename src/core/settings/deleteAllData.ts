import { deleteAllSessions } from '../sessions/sessionStorage';
import type { Toolkit } from '../Toolkit';
import { clearDeletionFlag } from './deletionFlag';

export const CONFIRMATION_WORD = 'DELETE';

/** Ignores letter case, spaces and the full-width letters of East Asian keyboards. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.normalize('NFKC').replace(/\s/g, '').toUpperCase() === CONFIRMATION_WORD;
}

/** Resets the app to a fresh installation. It does not wait for the log server. */
export async function deleteAllData(toolkit: Toolkit): Promise<void> {
  // A full disk refuses this write, which must not prevent the deletion that frees the disk.
  await toolkit.database
    .execute('UPDATE installation SET isDeletingData = 1')
    .catch((error) => toolkit.logger.logError('deletion_flag_failed', error));
  try {
    await deleteStoredData(toolkit);
  } finally {
    // Also after a failure. Otherwise the next launch would delete what the user records next.
    await clearDeletionFlag(toolkit.database);
  }
}

/** Runs at launch, and completes a deletion that a crash interrupted. */
export async function resumeDataDeletion(toolkit: Toolkit): Promise<void> {
  const [{ isDeletingData }] = await toolkit.database.query<{ isDeletingData: number }>(
    'SELECT isDeletingData FROM installation',
  );
  if (!isDeletingData) return;
  await deleteAllData(toolkit).catch((error) => toolkit.logger.logError('deletion_failed', error));
}

/** Every step is safe to repeat. */
async function deleteStoredData(toolkit: Toolkit): Promise<void> {
  const { database, cacheFiles, logger } = toolkit;
  await toolkit.library.deleteAllItems();

  // The default settings stop the upload, so that no token is created after the next step.
  await toolkit.settings.restoreDefaults();
  await logger.deleteUploads();

  await database.execute('DELETE FROM profiles');
  await toolkit.secretStore.deleteAllSecrets();
  await deleteAllSessions(toolkit);
  for (const name of await cacheFiles.listDirectory('')) await cacheFiles.deletePath(name);
  await toolkit.deleteTemporaryFiles();
  await logger.deleteFiles();

  // The write-ahead log holds earlier versions of each page, including the deleted rows.
  await database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
