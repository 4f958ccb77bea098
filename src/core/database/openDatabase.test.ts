import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';
import { openDatabase } from './openDatabase';

const INSERT_SQL = "INSERT INTO settings (name, valueJson) VALUES (?, '1')";
const SELECT_SQL = 'SELECT name FROM settings';

async function insertAndFail(transaction) {
  await transaction.execute(INSERT_SQL, ['rolled back']);
  throw new Error('statement failed');
}

test('keeps the rows of a database that is already migrated', async () => {
  const connection = openNodeSqlConnection(':memory:');
  await (await openDatabase(connection)).execute(INSERT_SQL, ['stored']);
  const database = await openDatabase(connection);
  expect(await database.query(SELECT_SQL)).toEqual([{ name: 'stored' }]);
});

test('refuses a database of a newer version', async () => {
  const connection = openNodeSqlConnection(':memory:');
  await connection.executeScript('PRAGMA user_version = 999');
  await expect(openDatabase(connection)).rejects.toThrow('newer version');
});

test('rolls back a transaction that fails', async () => {
  const database = await openDatabase(openNodeSqlConnection(':memory:'));
  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('statement failed');
  expect(await database.query(SELECT_SQL)).toEqual([]);
});

test('keeps a concurrent statement out of a transaction', async () => {
  const database = await openDatabase(openNodeSqlConnection(':memory:'));
  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.execute(INSERT_SQL, ['concurrent']),
  ]);
  expect(await database.query(SELECT_SQL)).toEqual([{ name: 'concurrent' }]);
});
