import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs statements that have no parameters and return no rows. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement that returns no rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs one statement and returns its rows, keyed by column name. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Serializes the use of one SQLite connection, so that no statement joins another's transaction. */
export class Database implements SqlExecutor {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlExecutor) {}

  executeScript(sql: string): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.executeScript(sql));
  }

  execute(sql: string, parameters?: SqlValue[]): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.execute(sql, parameters));
  }

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.query<Row>(sql, parameters));
  }

  /** `runStatements` must use its argument; a call to this database would deadlock. */
  runTransaction<Result>(
    runStatements: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await runStatements(this.connection);
        await this.connection.executeScript('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
        await Promise.allSettled([this.connection.executeScript('ROLLBACK')]);
        throw error;
      }
    });
  }
}
