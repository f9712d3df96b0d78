// pdf_viewer.mjs reads a global that pdf.mjs defines, so the order of these two imports matters.
import { AnnotationMode, TouchManager, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer, type PDFPageView } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clampValue } from '../src/domain/attachments/geometry';
import { MAX_PDF_ZOOM, MIN_PDF_ZOOM, type PdfPosition } from '../src/platform/pdfViewerProtocol';

/** 16 MB a canvas. pdf.js keeps ten pages, and draws the visible part of a zoomed page on a second canvas. */
const MAX_CANVAS_PIXELS = 2 ** 22;
const PAGE_MARGIN = 16;
/** During a pinch the existing canvases are stretched, and drawn again once it pauses. */
const PINCH_DRAWING_DELAY_MS = 300;

interface DocumentViewOptions {
  container: HTMLDivElement;
  pageLabel: string;
  onPositionChange: (position: PdfPosition) => void;
}

/** A column of pages, each drawn when it comes near the viewport. */
export class DocumentView {
  private readonly viewer: PDFViewer;
  private zoom = 1;

  constructor(
    pdf: PDFDocumentProxy,
    private readonly options: DocumentViewOptions,
  ) {
    const eventBus = new EventBus();
    const linkService = new PDFLinkService({ eventBus });
    linkService.externalLinkEnabled = false;
    this.viewer = new PDFViewer({
      container: options.container,
      eventBus,
      linkService,
      // Form fields are drawn as they were filled in, and cannot be edited.
      annotationMode: AnnotationMode.ENABLE,
      enableAutoLinking: false,
      maxCanvasPixels: MAX_CANVAS_PIXELS,
      removePageBorders: true,
    });

    eventBus.on('pagesinit', () => this.startLayout());
    eventBus.on('pagechanging', () => this.reportPosition());
    eventBus.on('pagerendered', ({ pageNumber }: { pageNumber: number }) => this.labelPage(pageNumber));
    linkService.setViewer(this.viewer);
    linkService.setDocument(pdf);
    this.viewer.setDocument(pdf);
  }

  multiplyZoom(factor: number): void {
    const { clientWidth, clientHeight } = this.options.container;
    this.setZoom(this.zoom * factor, { origin: [clientWidth / 2, clientHeight / 2] });
  }

  showPage(pageNumber: number): void {
    this.viewer.currentPageNumber = pageNumber;
  }

  private startLayout(): void {
    const { container } = this.options;
    this.viewer.currentScale = this.getFittedScale();
    container.scrollTo(0, 0);
    this.reportPosition();

    new ResizeObserver(() => {
      // A screen that is covered by another has no size.
      if (container.clientWidth === 0) return;
      this.setZoom(this.zoom);
      this.viewer.update();
    }).observe(container);
    new TouchManager({
      container,
      onPinching: (origin: number[], previousDistance: number, distance: number) =>
        this.setZoom((this.zoom * distance) / previousDistance, {
          origin,
          drawingDelay: PINCH_DRAWING_DELAY_MS,
        }),
      signal: new AbortController().signal,
    });
  }

  private getPageView(pageNumber: number): PDFPageView {
    return this.viewer.getPageView(pageNumber - 1) as PDFPageView;
  }

  private getFittedScale(): number {
    const { width, scale } = this.getPageView(1);
    const availableWidth = Math.max(PAGE_MARGIN, this.options.container.clientWidth - 2 * PAGE_MARGIN);
    // Rounded down, because pdf.js rounds a scale to hundredths and the page must not overflow.
    return Math.floor((100 * availableWidth * scale) / width) / 100;
  }

  private setZoom(zoom: number, scaleOptions: { origin?: number[]; drawingDelay?: number } = {}): void {
    this.zoom = clampValue(zoom, MIN_PDF_ZOOM, MAX_PDF_ZOOM);
    const scaleFactor = (this.zoom * this.getFittedScale()) / this.viewer.currentScale;
    this.viewer.updateScale({ ...scaleOptions, scaleFactor });
    this.reportPosition();
  }

  /** Replaces the English label of pdf.js. */
  private labelPage(pageNumber: number): void {
    this.getPageView(pageNumber).div.setAttribute('aria-label', `${this.options.pageLabel} ${pageNumber}`);
  }

  private reportPosition(): void {
    const { currentPageNumber, pagesCount } = this.viewer;
    this.options.onPositionChange({ pageNumber: currentPageNumber, pageCount: pagesCount, zoom: this.zoom });
  }
}
