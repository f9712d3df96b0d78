import type { RecordedDose } from '../domain/doses/dayDoses';
import type { DoseRecord } from '../domain/doses/doseRecord';
import { getRecordedTime } from '../domain/time/timestamp';
import type { Localization } from './createLocalization';
import { formatTreatmentTitle } from './formatTreatment';

/** Returns the name with the recorded amount, which can differ from the treatment's dose. */
export function formatRecordedDose(localization: Localization, { treatment, record }: RecordedDose): string {
  return formatTreatmentTitle(localization, {
    name: treatment.name,
    dose: record.amount,
    doseUnit: record.doseUnit,
  });
}

/** Returns "Taken at 08:04", "Taken" or "Skipped". */
export function formatDoseStatus(
  { text, formatTime }: Localization,
  { status, takenAt }: DoseRecord,
): string {
  const labels = text.medicines.doses;
  if (status === 'skipped' || takenAt === null) return labels[status];
  return labels.takenAt(formatTime(getRecordedTime(takenAt)));
}
