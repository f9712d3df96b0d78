import type { MedicineFormContext } from '../../domain/doses/doseForm';
import { formatNumberError } from '../../i18n/formatNumberError';
import { useLocalization } from '../useLocalization';

export function useMedicineFormContext(): MedicineFormContext {
  const localization = useLocalization();
  return {
    decimalSeparator: localization.locale.decimalSeparator,
    formatNumberError: (error) => formatNumberError(localization, error),
    messages: localization.text.medicines.errors,
  };
}
