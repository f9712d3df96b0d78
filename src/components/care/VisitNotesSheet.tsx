import type { ReactElement } from 'react';
import type { Appointment } from '../../domain/appointments/appointment';
import { useSetAppointmentStatus } from '../../hooks/care/useAppointments';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { TextEntrySheet } from '../ui/TextEntrySheet';

interface VisitNotesSheetProps {
  appointment: Appointment;
  /** True to mark the appointment done with the notes, false to keep its status. */
  isMarkingDone: boolean;
  onClose: () => void;
}

export function VisitNotesSheet({ appointment, isMarkingDone, onClose }: VisitNotesSheetProps): ReactElement {
  const { common, care } = useLocalization().text;
  const { showToast } = useToast();
  const statusMutation = useSetAppointmentStatus();
  const { appointments } = care;

  async function saveNotes(visitNotes: string): Promise<void> {
    const status = isMarkingDone ? 'done' : appointment.status;
    await statusMutation.mutateAsync({ appointmentId: appointment.id, status, visitNotes });
    showToast({ message: isMarkingDone ? appointments.markedDone : common.saved });
  }

  return (
    <TextEntrySheet
      title={isMarkingDone ? appointments.markDoneTitle : appointments.visitNotes}
      submitLabel={isMarkingDone ? appointments.markDone : common.save}
      initialText={appointment.visitNotes}
      fieldProps={{
        label: appointments.visitNotes,
        isLabelHidden: !isMarkingDone,
        caption: common.optional,
        placeholder: appointments.visitNotesPlaceholder,
        multiline: true,
        autoFocus: !isMarkingDone,
      }}
      onSubmit={saveNotes}
      onClose={onClose}
    />
  );
}
