import { createTestDevice } from '../../../../test/createTestDevice';
import { TaskCancelledError } from '../../cancellation';
import { createPdfFile, PDF_TIMEOUT_MS, PdfTimeoutError } from '../createPdfFile';
import { getPageLayout } from '../pageLayout';

const REQUEST = { document: { html: '', page: getPageLayout(null) }, baseName: 'Report' };
const UNRESPONSIVE_DEVICE = {
  pdfPrinter: { createPdf: () => new Promise<void>(() => undefined), printPdf: jest.fn() },
};

afterEach(() => jest.useRealTimers());

describe('createPdfFile', () => {
  it('writes a temporary file named after baseName', async () => {
    expect(await createPdfFile(createTestDevice(), REQUEST)).toMatch(/^temporary\/.+\/Report\.pdf$/);
  });

  it('rejects when the printer never settles', async () => {
    jest.useFakeTimers();

    const creation = createPdfFile(UNRESPONSIVE_DEVICE, REQUEST);
    jest.advanceTimersByTime(PDF_TIMEOUT_MS);

    await expect(creation).rejects.toThrow(PdfTimeoutError);
  });

  it('rejects as soon as signal aborts', async () => {
    const controller = new AbortController();

    const creation = createPdfFile(UNRESPONSIVE_DEVICE, { ...REQUEST, signal: controller.signal });
    controller.abort();

    await expect(creation).rejects.toThrow(TaskCancelledError);
  });
});
