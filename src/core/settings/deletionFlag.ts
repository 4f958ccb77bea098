import type { SqlExecutor } from '../database/Database';

/**
 * Keeps the next launch from resuming a deletion of all data. Call it before storing an item or a
 * session too, because a full disk can have left the flag set.
 */
export function clearDeletionFlag(database: SqlExecutor): Promise<void> {
  return database.execute('UPDATE installation SET isDeletingData = 0 WHERE isDeletingData');
}
