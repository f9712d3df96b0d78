import type { MedicineChange } from '../domain/summary/medicineChanges';
import type { Localization } from './createLocalization';
import { formatDose, formatSchedule, formatTreatmentTitle } from './formatTreatment';

/** Returns "Cromolyn 200 mg started" or "Cetirizine changed from 10 mg to 20 mg". */
export function formatMedicineChange(localization: Localization, change: MedicineChange): string {
  const labels = localization.text.report.medicineChanges;
  const { treatment } = change;
  const title = formatTreatmentTitle(localization, treatment);
  switch (change.type) {
    case 'started':
    case 'stopped':
      return labels[change.type](title);
    case 'scheduleChanged':
      return labels.changedTo(title, formatSchedule(localization, treatment));
    case 'doseChanged': {
      const { dose, doseUnit } = change.previousTreatment;
      const previousDose = formatDose(localization, dose, doseUnit);
      const newDose = formatDose(localization, treatment.dose, treatment.doseUnit);
      return previousDose && newDose
        ? labels.doseChanged(treatment.name, previousDose, newDose)
        : labels.changed(title);
    }
  }
}
