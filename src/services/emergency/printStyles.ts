import type { PageLayout } from '../../platform/PdfPrinter';
import { PRINT_COLORS } from '../pdf/renderPrintDocument';
import { LINE_HEIGHT, SHEET_COLUMN_GAP, WALLET_PANEL, type PrintLayout } from './printLayout';

const { error, onError, onSurface, onSurfaceVariant, outline } = PRINT_COLORS;

/** The cut-out is sized as a share of the page, because WebKit and Chromium print `pt` at different scales. */
export function createPrintStyles({ sheet, wallet }: PrintLayout, page: PageLayout): string {
  const walletWidth = 2 * WALLET_PANEL.width;
  const walletWidthPercent = (100 * walletWidth) / (page.width - 2 * page.margin);
  return `
body { line-height: ${LINE_HEIGHT}; }
.muted { color: ${onSurfaceVariant}; }
.expired { color: ${error}; font-weight: 700; }
.phone { white-space: nowrap; }
.unbroken { break-inside: avoid; }
.banner {
  display: flex; justify-content: space-between; align-items: baseline; gap: 1em;
  background: ${error}; color: ${onError};
}

.sheet { font-size: ${sheet.fontSize}pt; }
.sheet header { border: 1.5pt solid ${error}; border-radius: 8pt; overflow: hidden; margin: 0 1pt 1.2em; }
.sheet .banner { padding: 0.4em 1em; }
.sheet .banner b { font-size: 1.2em; }
.sheet .identity { padding: 0.7em 1em 0.8em; }
.sheet h1 { font-size: 1.8em; line-height: 1.2; }
.sheet .name { font-size: 1.3em; font-weight: 700; margin-top: 0.3em; }
.sheet main { columns: ${sheet.columnCount}; column-gap: ${SHEET_COLUMN_GAP}pt; }
.sheet section { padding-bottom: 1em; }
.sheet h2 { font-size: 0.9em; color: ${error}; border-bottom: 0.5pt solid ${outline}; margin-bottom: 0.3em; break-after: avoid; }
.sheet .entry { break-inside: avoid; padding-bottom: 0.1em; }

.cutout { break-inside: avoid; padding-top: 12pt; }
.instruction { font-size: 8pt; margin-bottom: 5pt; text-align: center; }
.wallet {
  position: relative; margin: 0 auto; font-size: ${wallet.fontSize}pt;
  width: ${walletWidthPercent}%; aspect-ratio: ${walletWidth} / ${wallet.rowCount * WALLET_PANEL.height};
  border: 0.75pt dashed ${onSurface}; border-radius: 8pt; padding: ${WALLET_PANEL.padding}pt;
}
.panels { columns: 2; column-gap: ${2 * WALLET_PANEL.padding}pt; orphans: 1; widows: 1; }
.wallet .banner { padding: 0.25em 0.6em; margin-bottom: 0.4em; border-radius: 3pt; }
.wallet .headline { font-size: 1.3em; font-weight: 700; }
.wallet .section { padding-top: 0.5em; }
.wallet .label { color: ${error}; }
.fold { position: absolute; top: 0; bottom: 0; left: 50%; border-left: 0.5pt dotted ${outline}; }
/* Only the ends of a fold across the text are marked: a whole line would seem to cross a medicine out. */
.fold-marks { position: absolute; left: 0; right: 0; display: flex; justify-content: space-between; }
.fold-marks::before, .fold-marks::after { content: ''; width: 6pt; border-top: 1pt dotted ${onSurface}; }`;
}
