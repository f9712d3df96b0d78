import type { UseMutationResult } from '@tanstack/react-query';
import { useConfirm } from './useConfirm';
import { useErrorToast } from './useErrorToast';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

type ConfirmDelete = (recordId: string, question: { title: string; message: string }) => Promise<void>;

/** Returns a function that asks `question`, runs `deleteMutation` if the user agrees, and reports the outcome. */
export function useConfirmedDelete(
  deleteMutation: UseMutationResult<void, Error, string>,
  onDeleted: () => void,
): ConfirmDelete {
  const { common } = useLocalization().text;
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const { showError } = useErrorToast();

  return async (recordId, question) => {
    const isConfirmed = await requestConfirmation({
      ...question,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(recordId, {
      onSuccess: () => {
        showToast({ message: common.deleted });
        onDeleted();
      },
      onError: showError,
    });
  };
}
