import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

interface DiscardGuard {
  /** Leaves without asking, after a save or a delete. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before a screen with unsaved changes is left, and calls `onDiscard` if the user agrees. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  async function confirmAndDispatch(action: NavigationAction): Promise<void> {
    const isConfirmed = await confirmDiscard();
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else void confirmAndDispatch(data.action);
  });

  return {
    leaveScreen: (navigate = () => navigation.goBack()) => {
      isLeaveAllowedRef.current = true;
      navigate();
    },
  };
}
