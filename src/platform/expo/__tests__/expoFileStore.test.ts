import './nativeTestSetup';

import { excludeFromBackup } from '../../../../modules/device-privacy';
import { StorageFullError } from '../../errors';
import { expoFileStore } from '../expoFileStore';
import { disk, File, FileHandle, FILES_URI, Paths, PRIVATE_URI, readText, writeText } from './fileSystemMock';

describe('expoFileStore', () => {
  it('excludes the private directory from backups when it writes', async () => {
    await expoFileStore.writeBase64('a.txt', 'aGk=');

    expect(excludeFromBackup).toHaveBeenCalledWith(PRIVATE_URI);
  });

  it('writes nothing when the backup exclusion fails', async () => {
    jest.mocked(excludeFromBackup).mockImplementation(() => {
      throw new Error('setResourceValues failed');
    });

    await expect(expoFileStore.writeBase64('a.txt', 'aGk=')).rejects.toThrow('setResourceValues failed');
    expect(disk.files.size).toBe(0);
  });

  it('decodes base64 into a new subdirectory', async () => {
    await expoFileStore.writeBase64('photos/2027/a.txt', 'aGk=');

    expect(readText(`${FILES_URI}/photos/2027/a.txt`)).toBe('hi');
  });

  it('appends decoded base64 to the existing content', async () => {
    writeText(`${FILES_URI}/a.txt`, 'oh ');

    await expoFileStore.appendBase64('a.txt', 'aGk=');

    expect(readText(`${FILES_URI}/a.txt`)).toBe('oh hi');
  });

  it('refuses to append on a full disk', async () => {
    writeText(`${FILES_URI}/a.txt`, 'oh ');
    Paths.availableDiskSpace = 0;

    await expect(expoFileStore.appendBase64('a.txt', 'aGk=')).rejects.toThrow(StorageFullError);
  });

  it('replaces an existing file on copy', async () => {
    writeText('file:///cache/source', 'new');
    writeText(`${FILES_URI}/a.txt`, 'old');

    await expoFileStore.copyFile('file:///cache/source', 'a.txt');

    expect(await expoFileStore.readBase64('a.txt')).toBe(btoa('new'));
  });

  it('streams chunks in place of the earlier content', async () => {
    writeText(`${FILES_URI}/a.txt`, 'earlier content');

    const writer = await expoFileStore.openWriter('a.txt');
    await writer.writeChunk(Buffer.from('one'));
    await writer.writeChunk(Buffer.from('two'));
    await writer.close();

    expect(readText(`${FILES_URI}/a.txt`)).toBe('onetwo');
  });

  it('reads at most maxByteCount bytes', async () => {
    writeText(`${FILES_URI}/a.txt`, 'abc');

    const reader = await expoFileStore.openReader('a.txt');

    expect(await reader.readChunk(2)).toHaveLength(2);
  });

  it('reports a null size for a missing file', async () => {
    expect(await expoFileStore.getSize('missing')).toBeNull();
  });

  it.each(['deleteFile', 'deleteDirectory'] as const)('%s succeeds for a missing path', async (method) => {
    await expect(expoFileStore[method]('missing')).resolves.toBeUndefined();
  });

  it('maps ENOSPC to StorageFullError', async () => {
    jest.spyOn(FileHandle.prototype, 'writeBytes').mockRejectedValue(new Error('write failed: ENOSPC'));
    const writer = await expoFileStore.openWriter('a.txt');

    await expect(writer.writeChunk(Buffer.from('one'))).rejects.toThrow(StorageFullError);
  });

  it('maps a translated error to StorageFullError when the source exceeds the free space', async () => {
    writeText('file:///cache/source', 'x'.repeat(3e6));
    Paths.availableDiskSpace = 2e6;
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Le volume est saturé.'));

    await expect(expoFileStore.copyFile('file:///cache/source', 'a')).rejects.toThrow(StorageFullError);
  });

  it('passes on a failure that has another cause', async () => {
    await expect(expoFileStore.copyFile('file:///cache/missing', 'a')).rejects.not.toThrow(StorageFullError);
  });
});
