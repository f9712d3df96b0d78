import { useCallback, useEffect, useId, useRef } from 'react';
import { ConfirmDialog } from '../components/ui/overlay/ConfirmDialog';
import { useOverlayController, type ConfirmOptions } from '../components/ui/overlay/OverlayContext';

/**
 * Returns a function that opens a dialog and resolves with true if the user confirms.
 * It resolves with false if the caller unmounts or opens another dialog first.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const layerId = useId();
  const { setLayer, removeLayer } = useOverlayController();
  const answerOpenDialogRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  useEffect(() => () => answerOpenDialogRef.current?.(false), []);

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean): void {
          answerOpenDialogRef.current = null;
          removeLayer(layerId);
          resolve(isConfirmed);
        }
        answerOpenDialogRef.current?.(false);
        answerOpenDialogRef.current = handleAnswer;
        setLayer(layerId, <ConfirmDialog {...options} onAnswer={handleAnswer} />);
      }),
    [layerId, removeLayer, setLayer],
  );
}
