import { useOverlayController, type OverlayController } from './useOverlayController';

export function useToast(): Pick<OverlayController, 'showToast'> {
  return useOverlayController();
}
