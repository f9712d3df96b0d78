import type { PageLayout } from '../../platform/PdfPrinter';

const MARGIN_POINTS = 38;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN_POINTS };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN_POINTS };

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? LETTER : A4;
}
