import CalendarX from 'lucide-react-native/icons/calendar-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Appointment, AppointmentStatus } from '../../domain/appointments/appointment';
import { useDeleteAppointment, useSetAppointmentStatus } from '../../hooks/care/useAppointments';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface AppointmentActionsProps {
  appointment: Appointment;
  onDeleted: () => void;
}

/** Cancel or reopen, and delete. Cancelling needs no confirmation, because reopening undoes it. */
export function AppointmentActions({ appointment, onDeleted }: AppointmentActionsProps): ReactElement {
  const { appointments } = useLocalization().text.care;
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const statusMutation = useSetAppointmentStatus();
  const confirmDelete = useConfirmedDelete(useDeleteAppointment(), onDeleted);
  const isOpen = appointment.status === 'upcoming';

  function changeStatus(status: AppointmentStatus, message: string): void {
    statusMutation.mutate(
      { appointmentId: appointment.id, status },
      { onSuccess: () => showToast({ message }), onError: showError },
    );
  }

  return (
    <RowGroup style={styles.group}>
      <ListRow
        leading={<Icon icon={isOpen ? CalendarX : RotateCcw} color="onSurfaceVariant" />}
        title={isOpen ? appointments.cancel : appointments.reopen}
        hasChevron={false}
        onPress={() =>
          isOpen
            ? changeStatus('cancelled', appointments.cancelled)
            : changeStatus('upcoming', appointments.reopened)
        }
      />
      <ListRow
        leading={<Icon icon={Trash} color="error" />}
        title={appointments.delete}
        titleColor="error"
        hasChevron={false}
        onPress={() =>
          void confirmDelete(appointment.id, {
            title: appointments.deleteTitle,
            message: appointments.deleteMessage,
          })
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.md },
});
