import type { DatabaseDriver, SqlConnection, SqlValue } from '../../src/platform/DatabaseDriver';
import {
  DatabaseUnreadableError,
  EncryptionUnavailableError,
  StorageFullError,
} from '../../src/platform/errors';
import type { FailureName } from './scenarioNames';

const SLOW_READ_MS = 8000;
const NEWER_SCHEMA_VERSION = 999;
/** The reads that start-up waits for. They keep working, so that the screens behind it can be reached. */
const STARTUP_READ_PATTERN = /^PRAGMA|FROM (settings|pendingFiles)\b/;

function simulateQueryFailures(connection: SqlConnection, failures: Set<FailureName>): SqlConnection {
  return {
    ...connection,
    async runStatement(statement, parameters) {
      if (failures.has('full-disk')) throw new StorageFullError('Simulated by the full-disk scenario');
      await connection.runStatement(statement, parameters);
    },
    async queryRows<Row>(statement: string, parameters?: readonly SqlValue[]) {
      if (failures.has('newer-database') && statement === 'PRAGMA user_version') {
        return connection.queryRows<Row>('SELECT ? AS user_version', [NEWER_SCHEMA_VERSION]);
      }
      if (!STARTUP_READ_PATTERN.test(statement)) {
        if (failures.has('failing-reads')) throw new Error('Simulated by the failing-reads scenario');
        if (failures.has('slow-reads')) await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      }
      return connection.queryRows<Row>(statement, parameters);
    },
  };
}

export function simulateDatabaseFailures(driver: DatabaseDriver, failures: Set<FailureName>): DatabaseDriver {
  return {
    ...driver,
    async openDatabase(key) {
      if (failures.has('no-sqlcipher'))
        throw new EncryptionUnavailableError('Simulated by the no-sqlcipher scenario');
      if (failures.has('corrupt-database')) {
        throw new DatabaseUnreadableError('Simulated by the corrupt-database scenario');
      }
      return simulateQueryFailures(await driver.openDatabase(key), failures);
    },
    async deleteDatabase() {
      await driver.deleteDatabase();
      // These failures belong to the deleted file, so starting over ends them.
      failures.delete('corrupt-database');
      failures.delete('newer-database');
      failures.delete('lost-key');
    },
  };
}
