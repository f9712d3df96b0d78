import type { FileStore } from '../../src/platform/FileStore';
import type { PdfPrinter, PdfRequest } from '../../src/platform/PdfPrinter';

export class FakePdfPrinter implements PdfPrinter {
  readonly requests: PdfRequest[] = [];
  readonly printedPaths: string[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async createPdf(request: PdfRequest): Promise<void> {
    this.requests.push(request);
    await this.fileStore.writeBase64(request.outputPath, Buffer.from('%PDF-1.4\n%%EOF').toString('base64'));
  }

  async printPdf(path: string): Promise<void> {
    this.printedPaths.push(path);
  }
}
