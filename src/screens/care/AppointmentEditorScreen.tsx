import type { ReactElement } from 'react';
import { AppointmentForm } from '../../components/care/AppointmentForm';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { createNewFormValues, toAppointmentFormValues } from '../../domain/appointments/appointmentForm';
import { useAppointment } from '../../hooks/care/useAppointments';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function AppointmentEditorScreen({
  route,
  navigation,
}: StackRouteProps<'AppointmentEditor'>): ReactElement {
  const { appointments } = useLocalization().text.care;
  const { appointmentId, sourceAppointmentId, addedDoctorId, date, doctorId } = route.params ?? {};
  const storedId = appointmentId ?? sourceAppointmentId;
  const storedQuery = useAppointment(storedId);
  if (storedId !== undefined && !storedQuery.data) {
    return (
      <RecordFallbackScreen
        title={appointments.title}
        missingTitle={appointments.missing}
        query={storedQuery}
      />
    );
  }

  const storedAppointment = storedQuery.data ?? null;
  const editedAppointment = appointmentId === undefined ? null : storedAppointment;
  return (
    <AppointmentForm
      appointment={editedAppointment}
      initialValues={
        editedAppointment
          ? toAppointmentFormValues(editedAppointment)
          : createNewFormValues({ date, doctorId, source: storedAppointment })
      }
      sourceAppointmentId={sourceAppointmentId}
      addedDoctorId={addedDoctorId}
      onSaved={(savedId) =>
        editedAppointment
          ? navigation.goBack()
          : navigation.replace('AppointmentDetail', { appointmentId: savedId })
      }
    />
  );
}
