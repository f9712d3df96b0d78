import { listLatestObservations } from '../../data/repositories/observationRepository';
import { useServiceQuery } from '../useServiceQuery';

/** Returns undefined until the journal has been read. */
export function useHasObservations(): boolean | undefined {
  return useServiceQuery(['hasObservations'], async ({ database }) => {
    const observations = await database.runRead((sql) => listLatestObservations(sql, 1));
    return observations.length > 0;
  }).data;
}
