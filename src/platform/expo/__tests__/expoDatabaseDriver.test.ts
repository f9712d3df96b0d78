import './nativeTestSetup';

import { openDatabaseAsync } from 'expo-sqlite';

import { excludeFromBackup } from '../../../../modules/device-privacy';
import { DatabaseUnreadableError, EncryptionUnavailableError, StorageFullError } from '../../errors';
import { expoDatabaseDriver } from '../expoDatabaseDriver';
import { disk, Paths, PRIVATE_URI, writeText } from './fileSystemMock';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const KEY = 'ab'.repeat(32);
const DATABASE_URI = `${PRIVATE_URI}/database/mastlight.db`;

const memoryDatabase = { getFirstAsync: jest.fn(), closeAsync: jest.fn() };
const fileDatabase = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  getFirstAsync: jest.fn(),
  closeAsync: jest.fn(),
};

function createSqliteError(resultCode: number): Error {
  return new Error(`Call to function has been rejected.\n→ Caused by: Error code ${resultCode}: failure`);
}

beforeEach(() => {
  memoryDatabase.getFirstAsync.mockResolvedValue({ cipher_version: '4.7.0 community' });
  (openDatabaseAsync as jest.Mock).mockResolvedValueOnce(memoryDatabase).mockResolvedValueOnce(fileDatabase);
});

describe('openDatabase', () => {
  it('opens its own connection in the private directory', async () => {
    await expoDatabaseDriver.openDatabase(KEY);

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'mastlight.db',
      { useNewConnection: true },
      `${PRIVATE_URI}/database`,
    );
  });

  it('excludes the directory from backups before it opens the file', async () => {
    await expoDatabaseDriver.openDatabase(KEY);

    expect(jest.mocked(excludeFromBackup).mock.invocationCallOrder[0]).toBeLessThan(
      jest.mocked(openDatabaseAsync).mock.invocationCallOrder[1]!,
    );
  });

  it('applies key as a raw key', async () => {
    await expoDatabaseDriver.openDatabase(KEY);

    expect(fileDatabase.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'${KEY}'"`]]);
  });

  it('opens no file in a build without SQLCipher', async () => {
    memoryDatabase.getFirstAsync.mockResolvedValue(null);

    await expect(expoDatabaseDriver.openDatabase(KEY)).rejects.toThrow(EncryptionUnavailableError);
    expect(jest.mocked(openDatabaseAsync).mock.calls.map(([name]) => name)).toEqual([':memory:']);
  });

  it('keeps a malformed key out of SQL', async () => {
    await expect(expoDatabaseDriver.openDatabase(`"; --`)).rejects.toThrow(DatabaseUnreadableError);
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it.each([26, 11])('reports result code %i as unreadable', async (resultCode) => {
    fileDatabase.getFirstAsync.mockRejectedValue(createSqliteError(resultCode));

    await expect(expoDatabaseDriver.openDatabase(KEY)).rejects.toThrow(DatabaseUnreadableError);
  });

  it.each([5, 10, 14, 266])('passes on the transient result code %i', async (resultCode) => {
    const error = createSqliteError(resultCode);
    fileDatabase.getFirstAsync.mockRejectedValue(error);

    await expect(expoDatabaseDriver.openDatabase(KEY)).rejects.toBe(error);
  });

  it('closes the connection when the first read fails', async () => {
    fileDatabase.getFirstAsync.mockRejectedValue(createSqliteError(26));

    await expect(expoDatabaseDriver.openDatabase(KEY)).rejects.toThrow();
    expect(fileDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  it('binds parameters to a query', async () => {
    fileDatabase.getAllAsync.mockResolvedValue([]);
    const connection = await expoDatabaseDriver.openDatabase(KEY);

    await connection.queryRows('SELECT ?, ?', ['a', null]);

    expect(fileDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
  });

  it('maps SQLITE_FULL to StorageFullError', async () => {
    const connection = await expoDatabaseDriver.openDatabase(KEY);
    fileDatabase.runAsync.mockRejectedValue(createSqliteError(13));

    await expect(connection.runStatement('DELETE FROM notes')).rejects.toThrow(StorageFullError);
  });

  it('maps an I/O error on a full disk to StorageFullError', async () => {
    const connection = await expoDatabaseDriver.openDatabase(KEY);
    Paths.availableDiskSpace = 0;
    fileDatabase.execAsync.mockRejectedValue(createSqliteError(4874));

    await expect(connection.executeScript('COMMIT')).rejects.toThrow(StorageFullError);
  });
});

describe('hasDatabase', () => {
  it('is true for a file with content', async () => {
    writeText(DATABASE_URI, 'pages');

    expect(await expoDatabaseDriver.hasDatabase()).toBe(true);
  });

  it('is false for an empty file', async () => {
    writeText(DATABASE_URI, '');

    expect(await expoDatabaseDriver.hasDatabase()).toBe(false);
  });

  it('creates nothing', async () => {
    await expoDatabaseDriver.hasDatabase();

    expect(disk.directories).not.toContain(PRIVATE_URI);
  });
});

describe('deleteDatabase', () => {
  it('deletes the write-ahead log and shared memory with the database', async () => {
    ['', '-wal', '-shm'].forEach((suffix) => writeText(DATABASE_URI + suffix, 'pages'));

    await expoDatabaseDriver.deleteDatabase();

    expect(disk.files.size).toBe(0);
  });
});
