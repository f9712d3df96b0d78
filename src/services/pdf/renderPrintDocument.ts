import type { Localization } from '../../i18n/createLocalization';
import type { PageLayout } from '../../platform/PdfPrinter';
import { PALETTES } from '../../theme/palettes';
import { html, Markup } from './html';
import { getPageLayout } from './pageLayout';

/** Paper is white in every theme. */
export const PRINT_COLORS = PALETTES.light;

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

// A ligature is one character in the PDF's text, so a search for "flushing" would miss it.
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none;
}
body {
  color: ${PRINT_COLORS.onSurface};
  font: 9pt/1.35 -apple-system, Roboto, 'Noto Sans', sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: anywhere;
}
.literal { white-space: pre-wrap; }`;

export interface PrintContent {
  title: string;
  /** Constant CSS: it is not escaped. */
  styles: string;
  body: Markup;
  /** Printed on each page with the page number, where the engine supports margin boxes. WebKit does not. */
  footerText?: string;
}

export interface PrintDocument {
  html: string;
  page: PageLayout;
}

/** Escapes each ASCII character that could end the CSS string or the `style` element. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /[^\w\u0080-\uffff]/g,
    (match) => `\\${match.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

function createPageRule({ width, height, margin }: PageLayout, footerText?: string): string {
  const boxStyle = `font: 7.5pt Roboto, 'Noto Sans', sans-serif; color: ${PRINT_COLORS.onSurfaceVariant};`;
  const marginBoxes = footerText
    ? `@bottom-left { content: ${toCssString(footerText)}; ${boxStyle} }
       @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${boxStyle} }`
    : '';
  return `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; ${marginBoxes} }`;
}

/** Returns a self-contained document on the paper size of the device's region. It can load nothing. */
export function renderPrintDocument(
  { language, locale }: Localization,
  { title, styles, body, footerText }: PrintContent,
): PrintDocument {
  const page = getPageLayout(locale.regionCode);
  const styleElement = new Markup(
    `<style>${createPageRule(page, footerText)}${BASE_STYLES}${styles}</style>`,
  );
  const { source } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: source, page };
}
