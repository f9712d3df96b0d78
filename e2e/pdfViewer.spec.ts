import { createSamplePdf } from '../dev/sample/createSamplePdf';
import { MAX_PDF_ZOOM } from '../src/platform/pdfViewerProtocol';
import { createJpeg2000Pdf, createNoisePdf, readFixture } from './support/pdfFiles';
import { PdfViewerHost } from './support/PdfViewerHost';
import { expect, test as baseTest } from './support/test';

const TEXT_PDF = Buffer.from(createSamplePdf());
const FITTED_PAGE_WIDTH = 358;

const test = baseTest.extend<{ host: PdfViewerHost }>({
  host: ({ page }, runTest) => runTest(new PdfViewerHost(page)),
});

test.use({ offline: true, isMobile: true, hasTouch: true, deviceScaleFactor: 2 });

async function getPageWidth(host: PdfViewerHost): Promise<number> {
  return (await host.findPage(1).boundingBox())?.width ?? 0;
}

for (const messageTarget of ['document', 'window'] as const) {
  test(`draws a text PDF that arrives through messages on ${messageTarget}`, async ({ page }) => {
    const host = new PdfViewerHost(page, messageTarget);

    await host.openFile(TEXT_PDF);

    expect(await host.countDarkPixels(1)).toBeGreaterThan(500);
    expect(host.getPosition()).toEqual({ pageNumber: 1, pageCount: 2, zoom: 1 });
  });
}

test('gives screen readers the text of each page, in a region with a translated name', async ({
  host,
  page,
}) => {
  await host.openFile(TEXT_PDF);

  await expect(page.getByRole('region', { name: 'Seite 1' })).toContainText('Sample University Hospital');
});

test('draws both pages of a black-and-white scan', async ({ host }) => {
  await host.openFile(readFixture('ccitt-scan.pdf'));

  for (const pageNumber of [1, 2]) {
    const darkPixelCount = await host.countDarkPixels(pageNumber);
    expect(darkPixelCount).toBeGreaterThan(500);
    expect(darkPixelCount).toBeLessThan(10_000);
  }
});

test('draws a JPEG 2000 scan', async ({ host }) => {
  await host.openFile(createJpeg2000Pdf());

  expect(await host.countDarkPixels(1)).toBeGreaterThan(100_000);
});

test('draws a 20 MB file', async ({ host }) => {
  const file = createNoisePdf(2643, 1);
  expect(file.length / 2 ** 20).toBeCloseTo(20, 1);

  await host.openFile(file);

  expect(await host.countDarkPixels(1)).toBeGreaterThan(100_000);
});

test('opens a PDF that has only an owner password', async ({ host }) => {
  await host.openFile(readFixture('owner-password.pdf'));

  expect(await host.countDarkPixels(1)).toBeGreaterThan(500);
});

for (const [description, file, failure] of [
  ['a PDF that needs a password', readFixture('user-password.pdf'), 'passwordProtected'],
  ['a truncated PDF', TEXT_PDF.subarray(0, 150), 'damaged'],
  ['a PDF header followed by other bytes', Buffer.from(`%PDF-1.7\n${'x'.repeat(5000)}`), 'damaged'],
] as const) {
  test(`reports ${description} as ${failure}`, async ({ host }) => {
    await host.openFile(file);

    await expect.poll(() => host.events.at(-1)).toEqual({ type: 'failed', failure });
  });
}

test('reports a web view that is too old for pdf.js', async ({ host, page }) => {
  await page.addInitScript('CSS.supports = () => false');

  await host.loadPage();

  await expect.poll(() => host.events).toEqual([{ type: 'failed', failure: 'unsupported' }]);
});

test('keeps at most ten pages of a long document drawn', async ({ host, page }) => {
  await host.openFile(createNoisePdf(8, 200));
  await host.countDarkPixels(1);

  for (let pageNumber = 10; pageNumber <= 100; pageNumber += 10) {
    await host.sendCommand({ type: 'showPage', pageNumber });
    await host.countDarkPixels(pageNumber);
  }

  expect(host.getPosition()).toMatchObject({ pageNumber: 100, pageCount: 200 });
  expect(await page.locator('canvas').count()).toBeLessThanOrEqual(10);
});

test('zooms on command, up to the maximum', async ({ host }) => {
  await host.openFile(TEXT_PDF);
  await host.countDarkPixels(1);

  await host.sendCommand({ type: 'multiplyZoom', factor: 100 });

  await expect.poll(() => host.getPosition()?.zoom).toBe(MAX_PDF_ZOOM);
  expect((await getPageWidth(host)) / FITTED_PAGE_WIDTH).toBeCloseTo(MAX_PDF_ZOOM, 1);
});

test('zooms the document, and not the web view, on a pinch', async ({ host, page }) => {
  await host.openFile(TEXT_PDF);
  await host.countDarkPixels(1);
  const session = await page.context().newCDPSession(page);

  for (let offset = 30; offset <= 150; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x) => ({ x: 195 + x, y: 300 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getPageWidth(host)).toBeGreaterThan(2 * FITTED_PAGE_WIDTH);
  expect(await page.evaluate(() => visualViewport?.scale)).toBe(1);
});

test('fits the page to the width again after a rotation', async ({ host, page }) => {
  await host.openFile(TEXT_PDF);
  await host.countDarkPixels(1);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getPageWidth(host)).toBeGreaterThan(800);
});

test('stays on the page when a link in the PDF is tapped', async ({ host, page, baseURL }) => {
  const link = `/Annots [<< /Subtype /Link /Rect [0 0 595 842] /A << /S /URI /URI (${baseURL}/) >> >>]`;
  await host.openFile(createNoisePdf(8, 1, link));
  const pageUrl = page.url();

  await page.locator('.linkAnnotation').tap();

  expect(page.url()).toBe(pageUrl);
  await expect(page.locator('a[href^="http"]')).toHaveCount(0);
});

test('blocks requests by its content security policy', async ({ host, page, baseURL }) => {
  await host.loadPage();

  const violatedDirective = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url).catch(() => undefined);
      }),
    `${baseURL}/`,
  );

  expect(violatedDirective).toBe('connect-src');
});
