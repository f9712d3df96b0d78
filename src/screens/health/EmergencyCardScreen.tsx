import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmergencyCardContent } from '../../components/emergency/EmergencyCardContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { isEmergencyCardEmpty } from '../../domain/emergency/emergencyCard';
import { isProfileEmpty } from '../../domain/profile/profile';
import { useCardLanguage, useEmergencyCard } from '../../hooks/emergency/useEmergencyCard';
import { useEmergencyCardPdf } from '../../hooks/emergency/useEmergencyCardPdf';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

export function EmergencyCardScreen({ navigation }: StackRouteProps<'EmergencyCard'>): ReactElement {
  const { emergency: labels, profile: profileLabels } = useLocalization().text;
  const cardQuery = useEmergencyCard();
  const cardLanguage = useCardLanguage();
  const { pendingDestination, sendPdf } = useEmergencyCardPdf(cardLanguage.localization);
  const card = cardQuery.data;
  const addProfileAction = { label: profileLabels.add, onPress: () => navigation.navigate('ProfileEditor') };

  if (card === undefined || isEmergencyCardEmpty(card)) {
    return (
      <StackScreen title={labels.title} leading="close">
        <QueryBoundary query={cardQuery}>
          {() => (
            <EmptyState
              icon={ShieldPlus}
              iconColor="error"
              title={labels.emptyTitle}
              message={labels.emptyMessage}
              action={addProfileAction}
            />
          )}
        </QueryBoundary>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={cardLanguage.localization.text.emergency.title}
      leading="close"
      actions={
        <IconButton
          icon={Printer}
          label={labels.print}
          isDisabled={pendingDestination !== null}
          onPress={() => sendPdf(card, 'printer')}
        />
      }
    >
      {isProfileEmpty(card.profile) && (
        <Notice tone="warning" message={labels.profileMissing} action={addProfileAction} />
      )}
      <EmergencyCardContent card={card} {...cardLanguage} />
      <Button
        variant="secondary"
        icon={Share}
        label={labels.sharePdf}
        isBusy={pendingDestination === 'preview'}
        isDisabled={pendingDestination !== null}
        onPress={() => sendPdf(card, 'preview')}
        style={styles.shareButton}
      />
      <Button variant="text" icon={Pencil} label={profileLabels.edit} onPress={addProfileAction.onPress} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  shareButton: { marginTop: SPACING.md },
});
