import { assemblePdf } from './assemblePdf';

const PAGE_LINES = [
  ['Sample University Hospital', 'Patient: Alex Sample', 'Bone density of the lumbar spine: T-score -1.8.'],
  ['Conclusion', 'Osteopenia. Repeat the scan in 2 years.', 'This is a fictional document.'],
];
const FIRST_PAGE_OBJECT_NUMBER = 4;

function createPageObjects([heading, ...lines]: string[], pageIndex: number): string[] {
  const body = lines.map((line) => `(${line}) '`).join(' ');
  const content = `BT /F1 22 Tf 60 760 Td (${heading}) Tj /F1 14 Tf 32 TL ${body} ET`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >>
      /Contents ${FIRST_PAGE_OBJECT_NUMBER + pageIndex * 2 + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** Returns a two-page PDF. It is ASCII, so string offsets are byte offsets. */
export function createSamplePdf(): string {
  const pageReferences = PAGE_LINES.map((_, pageIndex) => `${FIRST_PAGE_OBJECT_NUMBER + pageIndex * 2} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${PAGE_LINES.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...PAGE_LINES.flatMap(createPageObjects),
  ];
  return assemblePdf(objects);
}
