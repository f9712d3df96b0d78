import { createCodedError } from './nativeTestSetup';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { StorageFullError } from '../../errors';
import { expoFilePicker } from '../expoFilePicker';
import { Directory, disk, FileHandle, FILES_URI, readText, writeText } from './fileSystemMock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PICKED_URI = 'file:///inbox/scan.pdf';

function mockPickedFile(size: number | undefined): void {
  const asset = { uri: PICKED_URI, name: 'scan.pdf', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

describe('picking', () => {
  it('offers every type for a backup and makes no cache copy', async () => {
    mockPickedFile(1);

    await expoFilePicker.pickBackupFiles();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['*/*'],
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFilePicker.pickDocument()).toBeNull();
  });

  it('prefers the measured size to the reported one', async () => {
    writeText(PICKED_URI, '12345');
    mockPickedFile(1);

    expect(await expoFilePicker.pickDocument()).toEqual({ uri: PICKED_URI, name: 'scan.pdf', sizeBytes: 5 });
  });

  it('reports a null size when the provider gives none', async () => {
    mockPickedFile(undefined);

    expect(await expoFilePicker.pickDocument()).toMatchObject({ sizeBytes: null });
  });

  it('deletes the iOS copy and keeps the Android original on release', async () => {
    writeText(PICKED_URI, '12345');

    await expoFilePicker.releaseFile({ uri: PICKED_URI, name: 'scan.pdf', sizeBytes: 5 });

    expect(disk.files.has(PICKED_URI)).toBe(Platform.OS === 'android');
  });
});

describe('saveToDirectory', () => {
  const content = 'x'.repeat(2.5e6);

  beforeEach(() => {
    writeText(`${FILES_URI}/exports/backup.json`, content);
    disk.directories.add('file:///picked');
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///picked'));
  });

  it('copies a file of several chunks', async () => {
    await expoFilePicker.saveToDirectory(['exports/backup.json']);

    expect(readText('file:///picked/backup.json')).toHaveLength(content.length);
  });

  it('saves beside an existing file of the same name', async () => {
    writeText('file:///picked/backup.json', 'earlier');

    await expoFilePicker.saveToDirectory(['exports/backup.json']);

    expect(readText('file:///picked/backup.json')).toBe('earlier');
    expect(readText('file:///picked/backup (1).json')).toHaveLength(content.length);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('treats %s as a cancel', async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

    expect(await expoFilePicker.saveToDirectory(['exports/backup.json'])).toBe('cancelled');
  });

  it('leaves no truncated file on a full disk', async () => {
    jest.spyOn(FileHandle.prototype, 'writeBytes').mockRejectedValue(new Error('No space left on device'));

    await expect(expoFilePicker.saveToDirectory(['exports/backup.json'])).rejects.toThrow(StorageFullError);
    expect(disk.files.has('file:///picked/backup.json')).toBe(false);
  });
});
