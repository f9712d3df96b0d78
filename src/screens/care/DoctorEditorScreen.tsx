import type { ReactElement } from 'react';
import { DoctorForm } from '../../components/care/DoctorForm';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { useDoctor } from '../../hooks/care/useDoctors';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function DoctorEditorScreen({ route, navigation }: StackRouteProps<'DoctorEditor'>): ReactElement {
  const { doctors } = useLocalization().text.care;
  const { doctorId, isForAppointment } = route.params ?? {};
  const doctorQuery = useDoctor(doctorId);
  if (doctorId !== undefined && !doctorQuery.data) {
    return <RecordFallbackScreen title={doctors.edit} missingTitle={doctors.missing} query={doctorQuery} />;
  }

  function handleSaved(addedDoctorId: string): void {
    if (isForAppointment) navigation.popTo('AppointmentEditor', { addedDoctorId }, { merge: true });
    else navigation.goBack();
  }

  return <DoctorForm doctor={doctorQuery.data ?? null} onSaved={handleSaved} />;
}
