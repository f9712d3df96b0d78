import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** `success`, the default, also plays the success haptic. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayController {
  /** Adds a layer above the others, or updates the one with this `id` in place. */
  setLayer: (id: string, content: ReactNode) => void;
  /** Sets a layer whose content is a confirmation dialog. */
  setDialogLayer: (id: string, options: ConfirmOptions, onAnswer: (isConfirmed: boolean) => void) => void;
  removeLayer: (id: string) => void;
  showToast: (options: ToastOptions) => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

/** True while a sheet or dialog is open. */
export const HasOpenLayerContext = createContext(false);

export function useOverlayController(): OverlayController {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
