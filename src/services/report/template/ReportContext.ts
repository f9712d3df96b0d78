import type { DoseRecord } from '../../../domain/doses/doseRecord';
import type { ReportContent } from '../../../domain/report/reportContent';
import type { ReportPhoto } from '../../../domain/report/reportPhotos';
import type { Summary } from '../../../domain/summary/summary';
import type { LocalDate } from '../../../domain/time/localDate';
import type { Dictionary } from '../../../i18n/locales/en';
import type { Localization } from '../../../i18n/createLocalization';

export interface ReportInput {
  content: ReportContent;
  photos: readonly ReportPhoto[];
  today: LocalDate;
}

/** The first parameter of each function that renders a part of the report. */
export interface ReportContext extends Localization, ReportInput {
  labels: Dictionary['report']['pdf'];
  summary: Summary;
  /** The taken doses. */
  dosesByObservationId: Map<string | null, DoseRecord[]>;
}
