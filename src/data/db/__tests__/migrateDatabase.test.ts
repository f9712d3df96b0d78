import { createTestDevice } from '../../../../test/createTestDevice';
import { Database } from '../Database';
import { migrateDatabase } from '../migrateDatabase';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT)';
const INSERT_ITEM = "INSERT INTO items VALUES ('first')";

async function openEmptyDatabase() {
  const { databaseDriver, keyStore } = createTestDevice();
  return new Database(await databaseDriver.openDatabase(await keyStore.createKey()));
}

function queryRows(database: Database, statement: string) {
  return database.runRead((sql) => sql.queryRows(statement));
}

it('applies each migration once', async () => {
  const database = await openEmptyDatabase();

  await migrateDatabase(database, [CREATE_ITEMS]);
  await migrateDatabase(database, [CREATE_ITEMS, INSERT_ITEM]);
  await migrateDatabase(database, [CREATE_ITEMS, INSERT_ITEM]);

  expect(await queryRows(database, 'SELECT name FROM items')).toEqual([{ name: 'first' }]);
});

it('stays at the previous version when a migration fails midway', async () => {
  const database = await openEmptyDatabase();

  await expect(migrateDatabase(database, [CREATE_ITEMS, `${INSERT_ITEM}; NOT SQL`])).rejects.toThrow(
    'syntax error',
  );

  expect(await queryRows(database, 'PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  expect(await queryRows(database, 'SELECT name FROM items')).toEqual([]);
});
