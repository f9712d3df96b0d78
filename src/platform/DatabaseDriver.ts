export type SqlValue = string | number | null;

/** Runs SQL on one connection. A write that exhausts the disk rejects with `StorageFullError`. */
export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(statement: string, parameters?: readonly SqlValue[]): Promise<void>;
  queryRows<Row>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** True when a database file with content exists. Creates nothing. */
  hasDatabase(): Promise<boolean>;
  /**
   * Opens or creates the database with `key` (64 hexadecimal digits) and proves that it is readable.
   * Rejects with `EncryptionUnavailableError` or `DatabaseUnreadableError`, leaving the file unchanged.
   */
  openDatabase(key: string): Promise<SqlConnection>;
  /** Deletes the closed database with its write-ahead log and shared-memory files. */
  deleteDatabase(): Promise<void>;
}
