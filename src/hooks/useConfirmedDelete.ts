import type { UseMutationResult } from '@tanstack/react-query';
import { useConfirm } from './useConfirm';
import { useErrorToast } from './useErrorToast';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

interface DeletionText {
  title: string;
  message: string;
  /** The toast after the deletion. Defaults to "Deleted". */
  doneMessage?: string;
}

type ConfirmDelete = (recordId: string, text: DeletionText) => Promise<void>;

/** Returns a function that asks for confirmation, runs `deleteMutation` if the user agrees, and reports the outcome. */
export function useConfirmedDelete(
  deleteMutation: UseMutationResult<void, Error, string>,
  onDeleted: () => void,
): ConfirmDelete {
  const { common } = useLocalization().text;
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const { showError } = useErrorToast();

  return async (recordId, { title, message, doneMessage = common.deleted }) => {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(recordId, {
      onSuccess: () => {
        showToast({ message: doneMessage });
        onDeleted();
      },
      onError: showError,
    });
  };
}
