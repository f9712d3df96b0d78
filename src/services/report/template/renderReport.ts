import { groupItems } from '../../../domain/report/groupItems';
import { calculateSummary } from '../../../domain/summary/summary';
import { joinDetails } from '../../../domain/text/joinDetails';
import type { Localization } from '../../../i18n/createLocalization';
import { html } from '../../pdf/html';
import { renderPrintDocument, type PrintDocument } from '../../pdf/renderPrintDocument';
import { renderAppointmentsSection } from './appointmentsSection';
import { formatBirthDate, formatRange } from './formatting';
import { renderMedicinesSection } from './medicinesSection';
import { renderObservationsSection } from './observationsSection';
import { renderPhotosSection } from './photosSection';
import { renderProfileSection } from './profileSection';
import type { ReportContext, ReportInput } from './ReportContext';
import { renderResultsSection } from './resultsSection';
import { REPORT_STYLES } from './styles';
import { renderSummaryPage } from './summaryPage';

/** Returns the one-page summary followed by each included section that has records. */
export function renderReport(localization: Localization, input: ReportInput): PrintDocument {
  const { content } = input;
  const labels = localization.text.report.pdf;
  const takenDoses = content.doseRecords.filter(({ status }) => status === 'taken');
  const context: ReportContext = {
    ...localization,
    ...input,
    labels,
    summary: calculateSummary(content.range, content),
    dosesByObservationId: groupItems(takenDoses, ({ observationId }) => observationId),
  };

  // The short sections come first, so that a reader need not page through the journal to reach them.
  const sections = [
    renderProfileSection(context),
    renderMedicinesSection(context),
    renderResultsSection(context),
    renderAppointmentsSection(context),
    renderObservationsSection(context),
    renderPhotosSection(context),
  ];
  return renderPrintDocument(localization, {
    title: labels.title,
    styles: REPORT_STYLES,
    body: html`${renderSummaryPage(context)}
      <div class="details">${sections}</div>`,
    footerText: joinDetails(
      content.profile?.fullName ?? labels.title,
      formatBirthDate(context),
      formatRange(context),
    ),
  });
}
