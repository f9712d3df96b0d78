import { useState } from 'react';
import { useIsTablet } from '../useIsTablet';

export interface PaneSelection {
  /** Undefined on a phone, and while the list is empty. */
  selectedId: string | undefined;
  selectRecord: (recordId: string) => void;
  /** Moves on to the first record, after the selected one was deleted. */
  clearSelection: () => void;
}

/**
 * Tracks the record in a tablet's detail pane. It starts at `firstId` and stays with that record when the
 * list is reordered, as it is by "Mark done".
 */
export function usePaneSelection(firstId: string | undefined): PaneSelection {
  const isTablet = useIsTablet();
  const [{ selectedId, deletedId }, setState] = useState<{ selectedId?: string; deletedId?: string }>({});
  // Until the list has reloaded, `firstId` can still be the deleted record.
  if (isTablet && selectedId === undefined && firstId !== undefined && firstId !== deletedId) {
    setState({ selectedId: firstId });
  }
  return {
    selectedId: isTablet ? selectedId : undefined,
    selectRecord: (recordId) => setState({ selectedId: recordId }),
    clearSelection: () => setState({ deletedId: selectedId }),
  };
}
