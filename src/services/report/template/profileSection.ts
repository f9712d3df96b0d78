import { formatPhoneNumber } from '../../../domain/phone/phoneNumber';
import type { Profile } from '../../../domain/profile/profile';
import { joinDetails } from '../../../domain/text/joinDetails';
import { html, renderLiteralText, type HtmlValue } from '../../pdf/html';
import { renderRow, renderSectionHeading } from './layout';
import type { ReportContext } from './ReportContext';

type ProfileField = Exclude<keyof Profile, 'updatedAt'>;

function formatProfileFields(context: ReportContext, profile: Profile): Record<ProfileField, string | null> {
  const { text, formatDate, formatNumber, locale } = context;
  const { birthDate, sex, weightKg, diagnosis, diagnosisDate } = profile;
  return {
    fullName: profile.fullName,
    birthDate: birthDate && formatDate(birthDate),
    sex: sex && text.profile.sexes[sex],
    bloodGroup: profile.bloodGroup,
    weightKg: weightKg === null ? null : `${formatNumber(weightKg)} kg`,
    diagnosis: diagnosis && text.profile.diagnoses[diagnosis],
    diagnosisDate: diagnosisDate && formatDate(diagnosisDate),
    diagnosisDetails: profile.diagnosisDetails,
    history: profile.history,
    allergies: joinDetails(...profile.allergies) || text.profile.noneRecorded,
    triggers: joinDetails(...profile.triggers),
    medicinesToAvoid: joinDetails(...profile.medicinesToAvoid),
    medicinesTolerated: joinDetails(...profile.medicinesTolerated),
    emergencyNotes: profile.emergencyNotes,
    emergencyContacts: profile.emergencyContacts
      .map(({ name, phone }) => joinDetails(name, formatPhoneNumber(phone, locale.regionCode)))
      .join('\n'),
  };
}

export function renderProfileSection(context: ReportContext): HtmlValue {
  const { text, content } = context;
  if (!content.profile) return null;
  const entries = Object.entries(formatProfileFields(context, content.profile));
  const rows = entries.map(([field, value]) => {
    const label = html`<span class="muted">${text.profile.fields[field as ProfileField]}</span>`;
    return value?.trim() && renderRow([27, 73], [label, renderLiteralText(value)]);
  });
  return [renderSectionHeading(text.report.sections.profile), rows];
}
