import type { ReactElement } from 'react';
import { ObservationDetail } from '../../components/journal/ObservationDetail';
import type { StackRouteProps } from '../../navigation/routes';

export function ObservationDetailScreen({
  route,
  navigation,
}: StackRouteProps<'ObservationDetail'>): ReactElement {
  return (
    <ObservationDetail observationId={route.params.observationId} onDeleted={() => navigation.goBack()} />
  );
}
