import { useMutation } from '@tanstack/react-query';
import type { EmergencyCard } from '../../domain/emergency/emergencyCard';
import type { Localization } from '../../i18n/createLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createEmergencyCardPdf } from '../../services/emergency/renderEmergencyCard';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

type Destination = 'printer' | 'preview';

interface EmergencyCardPdf {
  /** The destination whose PDF is being made, if any. */
  pendingDestination: Destination | null;
  sendPdf: (card: EmergencyCard, destination: Destination) => void;
}

export function useEmergencyCardPdf(cardLocalization: Localization): EmergencyCardPdf {
  const services = useServices();
  const navigation = useAppNavigation();
  const { emergency } = useLocalization().text;
  const { showError } = useErrorToast(emergency.printFailed);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async ({ card, destination }: { card: EmergencyCard; destination: Destination }) => {
      const path = await createEmergencyCardPdf(services, cardLocalization, card);
      if (!navigation.isFocused()) return;
      if (destination === 'printer') await services.pdfPrinter.printPdf(path);
      else navigation.navigate('PdfPreview', { path, title: emergency.title });
    },
    onError: showError,
  });

  return {
    pendingDestination: isPending ? variables.destination : null,
    sendPdf: (card, destination) => mutate({ card, destination }),
  };
}
