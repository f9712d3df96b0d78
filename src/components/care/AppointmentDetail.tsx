import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { getAppointmentPhase, hasPendingReminder } from '../../domain/appointments/appointmentTime';
import { useAppointment } from '../../hooks/care/useAppointments';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReminderStatusNotice } from '../reminders/ReminderStatusNotice';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { StackScreen } from '../ui/StackScreen';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentCard } from './AppointmentCard';
import { PreparationChecklist } from './PreparationChecklist';
import { SymptomsSinceLastVisit } from './SymptomsSinceLastVisit';
import { VisitNotes } from './VisitNotes';
import { VisitNotesSheet } from './VisitNotesSheet';

interface AppointmentDetailProps {
  appointmentId: string;
  onDeleted: () => void;
}

/** A whole screen on a phone, and the detail pane on a tablet. */
export function AppointmentDetail({ appointmentId, onDeleted }: AppointmentDetailProps): ReactElement {
  const { appointments } = useLocalization().text.care;
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const appointmentQuery = useAppointment(appointmentId);
  const [openSheet, setOpenSheet] = useState<'markDone' | 'editNotes' | null>(null);
  const appointment = appointmentQuery.data;
  if (!appointment) {
    return (
      <RecordFallbackScreen
        title={appointments.title}
        missingTitle={appointments.missing}
        query={appointmentQuery}
      />
    );
  }

  const phase = getAppointmentPhase(appointment, currentTime);
  const reportAction = {
    icon: FileText,
    label: appointments.makeReport,
    onPress: () => navigation.navigate('Report', { appointmentId }),
  };
  const markDoneAction = {
    icon: Check,
    label: appointments.markDone,
    onPress: () => setOpenSheet('markDone'),
  };

  return (
    <StackScreen
      title={appointments.title}
      actions={
        <IconButton
          icon={Pencil}
          label={appointments.edit}
          onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
        />
      }
      footer={phase !== 'cancelled' && <Button {...(phase === 'started' ? markDoneAction : reportAction)} />}
    >
      {phase === 'cancelled' && <Notice icon={CalendarX} message={appointments.cancelledMessage} />}
      <AppointmentCard appointment={appointment} />
      {hasPendingReminder(appointment, currentTime) && <ReminderStatusNotice />}
      {(phase === 'done' || appointment.visitNotes !== '') && (
        <VisitNotes notes={appointment.visitNotes} onEdit={() => setOpenSheet('editNotes')} />
      )}
      {(appointment.status === 'upcoming' || appointment.prepItems.length > 0) && (
        <PreparationChecklist appointment={appointment} canCarry={phase !== 'upcoming'} />
      )}
      <SymptomsSinceLastVisit appointment={appointment} />
      {phase === 'started' && <Button variant="secondary" isCompact {...reportAction} />}
      <AppointmentActions appointment={appointment} onDeleted={onDeleted} />
      {openSheet !== null && (
        <VisitNotesSheet
          appointment={appointment}
          isMarkingDone={openSheet === 'markDone'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </StackScreen>
  );
}
