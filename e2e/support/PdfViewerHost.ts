import type { Locator, Page } from '@playwright/test';
import { pathToFileURL } from 'node:url';
import { PAGE_PATH } from '../../pdf-viewer/buildPage';
import type { PdfPosition, PdfViewerCommand, PdfViewerEvent } from '../../src/platform/pdfViewerProtocol';

const CHUNK_BYTE_COUNT = 384 * 1024;

/** Drives the generated page as react-native-webview does: from a `file:` URL, through `message` events. */
export class PdfViewerHost {
  readonly events: PdfViewerEvent[] = [];

  /** Android dispatches messages on `document`, and iOS on `window`. */
  constructor(
    private readonly page: Page,
    private readonly messageTarget: 'document' | 'window' = 'document',
  ) {}

  getPosition(): PdfPosition | undefined {
    return this.events.findLast((event) => event.type === 'positionChanged')?.position;
  }

  async loadPage(): Promise<void> {
    await this.page.exposeFunction('postToHost', (message: string) =>
      this.events.push(JSON.parse(message) as PdfViewerEvent),
    );
    await this.page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postToHost(data) }');
    await this.page.goto(pathToFileURL(PAGE_PATH).href);
  }

  async sendCommand(command: PdfViewerCommand): Promise<void> {
    await this.page.evaluate(
      ([target, data]) => globalThis[target].dispatchEvent(new MessageEvent('message', { data })),
      [this.messageTarget, JSON.stringify(command)] as const,
    );
  }

  async openFile(file: Buffer): Promise<void> {
    await this.loadPage();
    for (let offset = 0; offset < file.length; offset += CHUNK_BYTE_COUNT) {
      const base64 = file.toString('base64', offset, offset + CHUNK_BYTE_COUNT);
      await this.sendCommand({ type: 'appendChunk', base64 });
    }
    await this.sendCommand({ type: 'openDocument', pageLabel: 'Seite' });
  }

  findPage(pageNumber: number): Locator {
    return this.page.locator(`.page[data-page-number="${pageNumber}"]`);
  }

  /** Waits until the page is drawn. */
  async countDarkPixels(pageNumber: number): Promise<number> {
    const canvas = this.findPage(pageNumber).and(this.page.locator(':not(.loadingIcon)')).locator('canvas');
    return canvas.first().evaluate((element: HTMLCanvasElement) => {
      const pixels = element.getContext('2d')?.getImageData(0, 0, element.width, element.height).data ?? [];
      return pixels.filter((value, index) => index % 4 === 0 && value < 128).length;
    });
  }
}
