import { createCodedError } from './nativeTestSetup';

import { printAsync, printToFileAsync } from 'expo-print';

import { expoPdfPrinter } from '../expoPdfPrinter';
import { disk, FILES_URI, writeText } from './fileSystemMock';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const REQUEST = { html: '<p>a</p>', page: { width: 595, height: 842, margin: 36 }, outputPath: 'report.pdf' };

beforeEach(() => {
  writeText('file:///cache/print.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/print.pdf', numberOfPages: 1 });
});

describe('expoPdfPrinter', () => {
  it('passes the page size, the margins and a fixed text zoom, and no format', async () => {
    await expoPdfPrinter.createPdf(REQUEST);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>a</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('moves the PDF out of the cache', async () => {
    await expoPdfPrinter.createPdf(REQUEST);

    expect([...disk.files.keys()]).toEqual([`${FILES_URI}/report.pdf`]);
  });

  it('resolves when the iOS print dialog is cancelled', async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(expoPdfPrinter.printPdf('report.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(expoPdfPrinter.printPdf('report.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});
