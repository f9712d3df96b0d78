import { hasReportContent, selectReportContent, type IncludedParts } from '../../domain/report/reportContent';
import { findRangeError } from '../../domain/report/reportRange';
import type { Language } from '../../domain/settings/settings';
import { toLocalDate } from '../../domain/time/localDate';
import { createLocalization } from '../../i18n/createLocalization';
import { createPdfFile } from '../pdf/createPdfFile';
import type { Services } from '../Services';
import { encodeReportPhotos } from './encodeReportPhotos';
import { loadReportRecords, type ReportScope } from './loadReportRecords';
import { renderReport } from './template/renderReport';

export class EmptyReportError extends Error {
  override name = 'EmptyReportError';
}

export interface ReportRequest extends ReportScope {
  parts: IncludedParts;
  language: Language;
}

export type ReportProgress =
  { step: 'reading' | 'printing' } | { step: 'photos'; encodedCount: number; totalCount: number };

interface BuildOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ReportProgress) => void;
}

/** Resolves to the `FileStore` path of a temporary PDF. The file's name does not name the patient. */
export async function buildReport(
  services: Services,
  request: ReportRequest,
  { signal, onProgress }: BuildOptions = {},
): Promise<string> {
  const { range, parts, language } = request;
  const rangeText = `${range.startDate}_${range.endDate}`;
  if (findRangeError(range)) {
    throw new RangeError(`range must span from 1 day to 2 years, received ${rangeText}`);
  }

  onProgress?.({ step: 'reading' });
  const records = await loadReportRecords(services, request);
  if (!hasReportContent(records, parts)) {
    throw new EmptyReportError(`the included sections have no record in range ${rangeText}`);
  }
  const content = selectReportContent(records, parts);
  const photos = await encodeReportPhotos(services, content.photos, {
    signal,
    onProgress: (encodedCount, totalCount) => onProgress?.({ step: 'photos', encodedCount, totalCount }),
  });

  onProgress?.({ step: 'printing' });
  const localization = createLocalization(language, services.localeSource.getLocale());
  const today = toLocalDate(services.clock.getCurrentTime());
  const document = renderReport(localization, { content, photos, today });
  const baseName = `${localization.text.report.pdf.fileName}_${rangeText}`;
  return createPdfFile(services, { document, baseName, signal });
}
