import { differenceInYears } from 'date-fns/differenceInYears';
import { MIN_SEVERE_SEVERITY } from '../../../domain/observations/severity';
import type { Profile } from '../../../domain/profile/profile';
import { joinDetails } from '../../../domain/text/joinDetails';
import { toInstant } from '../../../domain/time/localDate';
import { html, renderLiteralText, type HtmlValue, type Markup } from '../../pdf/html';
import { renderDailyChart } from './dailyChartSvg';
import { formatBirthDate, formatRange } from './formatting';
import type { ReportContext } from './ReportContext';
import {
  renderCurrentMedicines,
  renderLabelCounts,
  renderLatestResults,
  renderQuestions,
  renderSeriousEvents,
} from './summaryLists';

function renderIdentity(context: ReportContext, profile: Profile): Markup {
  const { text, labels, today } = context;
  const { fullName, birthDate, sex, diagnosis } = profile;
  const age = birthDate && labels.age(differenceInYears(toInstant(today), toInstant(birthDate)));
  return html`<div class="identity">
    <div class="name">
      <b><bdi>${fullName}</bdi></b>
    </div>
    <div class="muted">${joinDetails(formatBirthDate(context), age, sex && text.profile.sexes[sex])}</div>
    <div><b>${diagnosis && text.profile.diagnoses[diagnosis]}</b></div>
  </div>`;
}

function renderHeader(context: ReportContext): Markup {
  const { labels, content, formatDate, today } = context;
  return html`<header>
    <div>
      <h1>${labels.title}</h1>
      <div><b>${formatRange(context)}</b></div>
      <div class="muted">${labels.origin(formatDate(today))}</div>
    </div>
    ${content.profile && renderIdentity(context, content.profile)}
  </header>`;
}

/** These lists are never shortened. */
function renderAlerts({ text, content: { profile } }: ReportContext): Markup {
  const { fields, noneRecorded } = text.profile;
  const renderList = (label: string, items: readonly string[]): Markup =>
    html`<div>
      <span class="alert">${label}</span>&ensp;${renderLiteralText(joinDetails(...items) || noneRecorded)}
    </div>`;
  const medicinesToAvoid = profile?.medicinesToAvoid ?? [];
  return html`<div class="alerts">
    ${renderList(fields.allergies, profile?.allergies ?? [])}
    ${medicinesToAvoid.length > 0 && renderList(fields.medicinesToAvoid, medicinesToAvoid)}
  </div>`;
}

function renderFigure(count: number | null, label: string, suffix?: string): Markup {
  return html`<div>
    <strong>${count ?? '–'}</strong> <b class="muted">${suffix}</b>
    <div class="muted">${label}</div>
  </div>`;
}

function renderFigures({ labels: { figures }, summary, content: { parts } }: ReportContext): HtmlValue {
  const { entryDayCount, severeDayCount, days } = summary;
  const rescueCount = summary.rescueDoses.length;
  const seriousCount = summary.seriousObservations.length;
  if (!parts.observations && !parts.medicines) return null;
  return html`<div class="figures">
    ${
      parts.observations && [
        renderFigure(entryDayCount, figures.entryDays, figures.ofTotal(days.length)),
        renderFigure(
          summary.highestSeverity === null ? null : severeDayCount,
          figures.severeDays(severeDayCount, MIN_SEVERE_SEVERITY),
        ),
        renderFigure(seriousCount, figures.seriousEvents(seriousCount)),
      ]
    }
    ${parts.medicines && renderFigure(rescueCount, figures.rescueDoses(rescueCount))}
  </div>`;
}

function renderColumns(...columns: HtmlValue[]): HtmlValue {
  const renderedColumns = columns.filter(Boolean).map((column) => html`<div>${column}</div>`);
  return renderedColumns.length > 0 && html`<div class="columns unbroken">${renderedColumns}</div>`;
}

/** Fits one page. Only allergies and medicines, which are never shortened, can make it flow on. */
export function renderSummaryPage(context: ReportContext): Markup {
  return html`<div class="summary">
    ${[
      renderHeader(context),
      context.content.parts.profile && renderAlerts(context),
      renderFigures(context),
      renderDailyChart(context, 'severity'),
      context.summary.entryCount > 0 &&
        renderColumns(renderLabelCounts(context, 'symptoms'), renderLabelCounts(context, 'triggers')),
      renderSeriousEvents(context),
      renderCurrentMedicines(context),
      renderColumns(renderLatestResults(context), renderQuestions(context)),
    ]}
  </div>`;
}
