import type { TestDevice } from '../createTestDevice';

/** Returns the text of the last document sent to the printer, with entities left as they are. */
export function readReportText({ pdfPrinter }: TestDevice): string {
  const html = pdfPrinter.requests.at(-1)?.html ?? '';
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
