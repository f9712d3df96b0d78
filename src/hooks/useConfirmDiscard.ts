import { useConfirm } from './useConfirm';
import { useLocalization } from './useLocalization';

/** Returns a function that resolves with true if the user agrees to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  const { discard } = useLocalization().text.common;
  return () =>
    requestConfirmation({
      title: discard.title,
      message: discard.message,
      confirmLabel: discard.confirm,
      cancelLabel: discard.cancel,
      isDestructive: true,
    });
}
