import { hasDoseRecords } from '../../data/repositories/doseRecordRepository';
import { listLatestObservations } from '../../data/repositories/observationRepository';
import { useServiceQuery } from '../useServiceQuery';

/** Returns whether any observation or dose record exists, and undefined until they have been read. */
export function useHasTrendRecords(): boolean | undefined {
  return useServiceQuery(['hasTrendRecords'], ({ database }) =>
    database.runRead(async (sql) => (await listLatestObservations(sql, 1)).length > 0 || hasDoseRecords(sql)),
  ).data;
}
