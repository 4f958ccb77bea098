import { UserFacingError } from '../errors';
import { Database, type SqlExecutor } from './Database';
import { MIGRATIONS } from './migrations';

/** Configures `connection` and applies the migrations that it lacks, each in one transaction. */
export async function openDatabase(connection: SqlExecutor): Promise<Database> {
  const database = new Database(connection);
  await database.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new UserFacingError('Your data was saved by a newer version. Update the app to open it.');
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${MIGRATIONS[version - 1]} PRAGMA user_version = ${version};`),
    );
  }
  return database;
}
