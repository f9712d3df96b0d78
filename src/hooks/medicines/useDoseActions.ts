import type { RecordedDose } from '../../domain/doses/dayDoses';
import type { DoseRecord } from '../../domain/doses/doseRecord';
import { formatRecordedDose } from '../../i18n/formatDoseRecord';
import {
  deleteDoseRecord,
  recordScheduledDose,
  saveDoseRecord,
  type DoseOutcome,
} from '../../services/doses/doseService';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServiceMutation } from '../useServiceMutation';
import { useToast } from '../useToast';

export interface DoseActions {
  recordDose: (outcome: DoseOutcome) => void;
  removeDose: (record: DoseRecord) => void;
}

/** Each action reports its outcome in a toast that offers Undo. */
export function useDoseActions(): DoseActions {
  const localization = useLocalization();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const recordMutation = useServiceMutation(recordScheduledDose);
  const saveMutation = useServiceMutation(saveDoseRecord);
  const deleteMutation = useServiceMutation(deleteDoseRecord);
  const { common, medicines, reminders } = localization.text;

  function showUndoToast(message: string, undoChange: () => Promise<void>): void {
    showToast({ message, action: { label: common.undo, onPress: () => void undoChange().catch(showError) } });
  }

  function reportRecordedDose(dose: RecordedDose | null): void {
    if (dose === null) return showToast({ tone: 'error', message: reminders.treatmentMissing });
    const title = formatRecordedDose(localization, dose);
    const { takenToast, skippedToast } = medicines.doses;
    const message = dose.record.status === 'taken' ? takenToast(title) : skippedToast(title);
    showUndoToast(message, () => deleteMutation.mutateAsync(dose.record.id));
  }

  function reportRemovedDose(record: DoseRecord): void {
    showUndoToast(medicines.doses.removedToast, () => saveMutation.mutateAsync(record));
  }

  // Unlike the callbacks of `mutate`, these promises settle for each of several quick taps.
  return {
    recordDose: (outcome) => void recordMutation.mutateAsync(outcome).then(reportRecordedDose, showError),
    removeDose: (record) =>
      void deleteMutation.mutateAsync(record.id).then(() => reportRemovedDose(record), showError),
  };
}
