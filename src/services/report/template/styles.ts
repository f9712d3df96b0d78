import { PRINT_COLORS } from '../../pdf/renderPrintDocument';

const { onSurface, onSurfaceVariant, outline, surfaceVariant, primary, error, appointment } = PRINT_COLORS;
const RULE = '0.5pt solid #C9CAD8';

// WebKit ignores `break-after: avoid`. There, `.heading::after` reserves the room of the first rows
// inside the unsplittable heading, and its negative margin gives that room back. Only WebKit supports
// `-webkit-hyphens`, which selects its table layout.
export const REPORT_STYLES = `
body { padding: 0 1pt; }
h1 { margin-bottom: 3pt; font-size: 20pt; line-height: 1.1; font-weight: 800; letter-spacing: -0.3pt; }
h2 { font-size: 13pt; font-weight: 800; }
h3 { font-size: 9.5pt; font-weight: 700; }
b { font-weight: 700; }
svg { display: block; }
.muted { color: ${onSurfaceVariant}; font-weight: 400; }
.alert { color: ${error}; font-weight: 700; }
.clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.unbroken, .heading, .row, thead { break-inside: avoid; }

.heading { margin-top: 11pt; break-after: avoid; }
.heading > div { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 2pt; }
.heading span { padding-left: 10pt; font-size: 7.5pt; text-align: right; }
.heading.major { margin-top: 20pt; }
.heading.major > div { margin-bottom: 4pt; border-bottom: 1.5pt solid ${onSurface}; }
.details { break-before: page; }
.details > :first-child { margin-top: 0; }
.details .heading::after { content: ''; display: block; height: 50pt; margin-bottom: -50pt; }
.details .heading.major::after { height: 80pt; margin-bottom: -80pt; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th { text-align: left; }
.table-header .row { background: ${surfaceVariant}; color: ${onSurfaceVariant}; font-size: 7.5pt; font-weight: 700; }
.row { display: flex; padding: 3pt 0; border-bottom: ${RULE}; }
.row > div { flex: none; padding: 0 4pt; }
.row-group .table-header { display: none; }
@supports (-webkit-hyphens: none) {
  thead { display: none; }
  .row-group { break-inside: avoid; }
  .row-group .table-header { display: block; }
  .details .heading::after { height: 250pt; margin-bottom: -250pt; }
  .details .heading.major::after { height: 280pt; margin-bottom: -280pt; }
}

.summary { font-size: 8.5pt; line-height: 1.3; }
.summary .heading { margin-top: 9pt; }
.summary .row { padding: 1.75pt 0; border-top: ${RULE}; border-bottom: 0; }
.summary .row > div { padding: 0 8pt 0 0; }
.summary .row > div:last-child { padding: 0; }
header { display: flex; justify-content: space-between; padding-bottom: 6pt; border-bottom: 2pt solid ${primary}; }
header > div { max-width: 58%; }
.identity { padding-left: 12pt; text-align: right; }
.identity .name { font-size: 12.5pt; }
.alerts { margin-top: 7pt; padding: 4pt 8pt; border: 1pt solid ${error}; border-radius: 5pt; font-size: 9pt; }
.figures { display: flex; margin-top: 7pt; border-radius: 5pt; background: #F3F3F8; }
.figures > div { flex: 1; margin: 6pt 0; padding: 0 9pt; border-left: ${RULE}; }
.figures > div:first-child { border: 0; }
.figures strong { font-size: 16pt; line-height: 1.15; font-weight: 800; }
.columns { display: flex; }
.columns > div { flex: 1; min-width: 0; }
.columns > div + div { margin-left: 22pt; }
.count { display: flex; align-items: center; }
.count > :first-child { width: 40%; padding-right: 6pt; }
.count > svg { flex: 1; min-width: 0; height: 5pt; fill: ${appointment}; }
.count > :last-child { width: 46pt; text-align: right; }

.chart { width: 100%; height: auto; }
.swatch { display: inline-block; width: 6pt; height: 6pt; margin: 0 2.5pt 0 6pt; }
.legend { display: flex; flex-wrap: wrap; font-size: 8pt; }
.legend > div { max-width: 100%; margin: 1pt 12pt 0 0; }
.marker {
  display: inline-block; min-width: 10.5pt; border: 0.75pt solid ${appointment}; border-radius: 6pt;
  color: ${appointment}; font-size: 6.5pt; line-height: 9pt; font-weight: 700; text-align: center;
}
.inline-list span { display: inline-block; width: 25%; font-size: 8pt; }
.row .inline-list span { width: 33%; }
.row .swatch { margin: 0 3pt 0 0; }
.checklist { display: flex; }
.question .literal { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.checkbox {
  flex: none; width: 8pt; height: 8pt; margin: 1.75pt 4pt 0 0; border: 0.75pt solid ${outline};
  border-radius: 1.5pt; font-size: 7pt; line-height: 6.5pt; text-align: center;
}

.photos { display: flex; padding-top: 8pt; }
.photos figure { width: 32%; margin-right: 2%; }
.photos figure:nth-child(3) { margin-right: 0; }
.photos img { display: block; max-width: 100%; max-height: 155pt; border-radius: 3pt; }
.photos figcaption { padding-bottom: 2pt; font-size: 8pt; }
`;
