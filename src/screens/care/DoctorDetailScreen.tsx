import type { ReactElement } from 'react';
import { DoctorDetail } from '../../components/care/DoctorDetail';
import type { StackRouteProps } from '../../navigation/routes';

export function DoctorDetailScreen({ route, navigation }: StackRouteProps<'DoctorDetail'>): ReactElement {
  return <DoctorDetail doctorId={route.params.doctorId} onDeleted={() => navigation.goBack()} />;
}
