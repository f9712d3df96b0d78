import type { ProfileFields } from '../../../domain/profile/profile';
import { joinDetails } from '../../../domain/text/joinDetails';
import { formatProfileValues } from '../../../i18n/formatProfile';
import { html, renderLiteralText, type HtmlValue } from '../../pdf/html';
import { renderRow, renderSectionHeading } from './layout';
import type { ReportContext } from './ReportContext';

const FIELD_ORDER: (keyof ProfileFields)[] = [
  'fullName',
  'birthDate',
  'sex',
  'bloodGroup',
  'weightKg',
  'diagnosis',
  'diagnosisDate',
  'diagnosisDetails',
  'history',
  'allergies',
  'triggers',
  'medicinesToAvoid',
  'medicinesTolerated',
  'emergencyNotes',
  'emergencyContacts',
];

/** A field that is not set has no row, except the allergies. */
export function renderProfileSection(context: ReportContext): HtmlValue {
  const { text, content } = context;
  if (!content.profile) return null;
  const values = formatProfileValues(context, content.profile);
  const rows = FIELD_ORDER.map((field) => {
    const fallbackText = field === 'allergies' ? text.profile.noneRecorded : '';
    const valueText = joinDetails(...[values[field]].flat()).trim() || fallbackText;
    const label = html`<span class="muted">${text.profile.fields[field]}</span>`;
    return valueText && renderRow([27, 73], [label, renderLiteralText(valueText)]);
  });
  return [renderSectionHeading(text.report.sections.profile), rows];
}
