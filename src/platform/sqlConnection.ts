import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../core/database/Database';

export async function openSqlConnection(
  fileName: string,
  directory?: string,
): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(fileName, {}, directory);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
