import type { ReactElement } from 'react';
import { AppointmentDetail } from '../../components/care/AppointmentDetail';
import type { StackRouteProps } from '../../navigation/routes';

export function AppointmentDetailScreen({
  route,
  navigation,
}: StackRouteProps<'AppointmentDetail'>): ReactElement {
  const { appointmentId } = route.params;
  return (
    <AppointmentDetail
      key={appointmentId}
      appointmentId={appointmentId}
      onDeleted={() => navigation.goBack()}
    />
  );
}
