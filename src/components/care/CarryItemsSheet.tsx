import type { ReactElement } from 'react';
import type { Appointment } from '../../domain/appointments/appointment';
import { listCarryTargets } from '../../domain/appointments/preparation';
import { useFutureAppointments } from '../../hooks/care/useAppointments';
import { useCarryOpenItems } from '../../hooks/care/usePreparation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { AddRow } from './AddRow';
import { AppointmentRow } from './AppointmentRow';

interface CarryItemsSheetProps {
  source: Appointment;
  onClose: () => void;
}

/** Opens when mounted, and offers the appointments that can take the unticked items of `source`. */
export function CarryItemsSheet({ source, onClose }: CarryItemsSheetProps): ReactElement {
  const { appointments, preparation } = useLocalization().text.care;
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const carryMutation = useCarryOpenItems();
  const targets = listCarryTargets(source, useFutureAppointments());

  function carryItems(targetAppointmentId: string): void {
    carryMutation.mutateAsync({ sourceAppointmentId: source.id, targetAppointmentId }).then(() => {
      showToast({ message: preparation.carried });
      onClose();
    }, showError);
  }

  return (
    <Sheet isOpen title={preparation.carryTitle} onClose={onClose}>
      <RowGroup>
        {targets.map((target) => (
          <AppointmentRow key={target.id} appointment={target} onPress={() => carryItems(target.id)} />
        ))}
        <AddRow
          label={appointments.newTitle}
          onPress={() => navigation.navigate('AppointmentEditor', { sourceAppointmentId: source.id })}
        />
      </RowGroup>
    </Sheet>
  );
}
