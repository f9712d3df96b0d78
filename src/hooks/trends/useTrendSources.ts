import { hasDoseRecords } from '../../data/repositories/doseRecordRepository';
import { listLatestObservations } from '../../data/repositories/observationRepository';
import { useServiceQuery } from '../useServiceQuery';

interface TrendSources {
  hasObservations: boolean;
  hasDoses: boolean;
}

/** Returns undefined until the records have been read. */
export function useTrendSources(): TrendSources | undefined {
  return useServiceQuery(['trendSources'], ({ database }) =>
    database.runRead(async (sql) => ({
      hasObservations: (await listLatestObservations(sql, 1)).length > 0,
      hasDoses: await hasDoseRecords(sql),
    })),
  ).data;
}
