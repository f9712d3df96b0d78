import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { LabeledAction } from '../LabeledAction';

export interface ToastOptions {
  message: string;
  /** `success`, the default, also plays the success haptic. */
  tone?: 'success' | 'info' | 'error';
  action?: LabeledAction;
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
  removeLayer: (id: string) => void;
  showToast: (options: ToastOptions) => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlayController(): OverlayController {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
