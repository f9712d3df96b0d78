import { useOverlayController, type OverlayController } from '../components/ui/overlay/OverlayContext';

export function useToast(): Pick<OverlayController, 'showToast'> {
  return useOverlayController();
}
