import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlExecutor } from '../../platform/DatabaseDriver';

export type SqlOperation<Value> = (sql: SqlExecutor) => Promise<Value>;

/**
 * Serialises access to the one keyed connection, so that no query joins another caller's transaction.
 * An operation must use the `sql` that it is given: calling the `Database` again from inside deadlocks.
 */
export class Database {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  /** No write happens while `operation` runs, so its queries see one snapshot. */
  runRead<Value>(operation: SqlOperation<Value>): Promise<Value> {
    return this.mutex.runExclusive(() => operation(this.connection));
  }

  /** Resolves once the commit is on disk. Rolls back when `operation` or the commit fails. */
  runTransaction<Value>(operation: SqlOperation<Value>): Promise<Value> {
    return this.mutex.runExclusive(async () => {
      await this.connection.executeScript('BEGIN IMMEDIATE');
      try {
        const value = await operation(this.connection);
        await this.connection.executeScript('COMMIT');
        return value;
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
        await this.connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
