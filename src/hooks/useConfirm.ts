import { useCallback, useEffect, useId, useRef } from 'react';
import { useOverlayController, type ConfirmOptions } from './useOverlayController';

/**
 * Returns a function that opens a dialog and resolves with true if the user confirms.
 * It resolves with false if the caller unmounts or opens another dialog first.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const layerId = useId();
  const { setDialogLayer, removeLayer } = useOverlayController();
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
        setDialogLayer(layerId, options, handleAnswer);
      }),
    [layerId, removeLayer, setDialogLayer],
  );
}
