import SqliteDatabase from 'libsql';

import type { SqlExecutor, SqlValue } from '../../src/core/database/Database';

/** `path` may be `:memory:`. */
export function openNodeSqlConnection(path: string): SqlExecutor {
  const connection = new SqliteDatabase(path);
  return {
    async executeScript(sql) {
      connection.exec(sql);
    },
    async execute(sql, parameters = []) {
      connection.prepare(sql).run(parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      return connection.prepare(sql).all(parameters) as Row[];
    },
  };
}
