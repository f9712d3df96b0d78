import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { isEmergencyCardEmpty } from '../../domain/emergency/emergencyCard';
import { useCardLanguage, useEmergencyCard } from '../../hooks/emergency/useEmergencyCard';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { StackScreen } from '../ui/StackScreen';
import { EmergencyCardContent } from './EmergencyCardContent';

/** The card over the app lock: it can be read and can dial, but cannot be edited, printed or shared. */
export function LockedEmergencyCard({ onClose }: { onClose: () => void }): ReactElement {
  const cardQuery = useEmergencyCard();
  const cardLanguage = useCardLanguage();
  const labels = cardLanguage.localization.text.emergency;
  return (
    <StackScreen title={labels.title} leading="close" onBack={onClose}>
      <QueryBoundary query={cardQuery}>
        {(card) =>
          isEmergencyCardEmpty(card) ? (
            <EmptyState icon={ShieldPlus} iconColor="error" title={labels.lockedEmptyTitle} />
          ) : (
            <EmergencyCardContent card={card} {...cardLanguage} />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
