import './nativeTestSetup';

import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoShareSheet } from '../expoShareSheet';
import { File, FILES_URI, writeText } from './fileSystemMock';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const REQUEST = { path: 'report.pdf', mimeType: 'application/pdf', title: 'Report' };

describe('expoShareSheet', () => {
  it('shares the private file with its title, and with its type only on Android', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await expoShareSheet.shareFile(REQUEST);

    expect(shareAsync).toHaveBeenCalledWith(`${FILES_URI}/report.pdf`, {
      mimeType: Platform.OS === 'android' ? 'application/pdf' : undefined,
      dialogTitle: 'Report',
    });
  });

  it('reports a device that cannot share', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await expoShareSheet.shareFile(REQUEST)).toBe('unavailable');
  });

  it('previews the private file with its type and title', async () => {
    writeText(`${FILES_URI}/report.pdf`, '%PDF-');
    const preview = jest.spyOn(File.prototype, 'preview');

    await expoShareSheet.previewFile(REQUEST);

    expect(preview).toHaveBeenCalledWith({ mimeType: 'application/pdf', title: 'Report' });
  });

  it('reports a device that has no viewer for the file', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(false);

    expect(await expoShareSheet.previewFile(REQUEST)).toBe('unavailable');
  });
});
