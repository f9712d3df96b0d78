import { deleteObservation, type ObservationDeletion } from '../../services/observations/observationService';
import { useConfirm } from '../useConfirm';
import { useLocalization } from '../useLocalization';
import { useServiceMutation } from '../useServiceMutation';
import { useToast } from '../useToast';

interface DeleteControls {
  confirmDeletion: () => Promise<boolean>;
  /** Deletes and says so. Rejects when the write fails. */
  runDeletion: (deletion: ObservationDeletion) => Promise<void>;
}

export function useDeleteObservation(): DeleteControls {
  const { common, journal } = useLocalization().text;
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const { mutateAsync } = useServiceMutation(deleteObservation);
  const { title, message, done } = journal.deletion;
  return {
    confirmDeletion: () =>
      requestConfirmation({ title, message, confirmLabel: common.delete, isDestructive: true }),
    runDeletion: async (deletion) => {
      await mutateAsync(deletion);
      showToast({ message: done });
    },
  };
}
