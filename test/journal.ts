import { observationTable } from '../src/data/repositories/observationRepository';
import type { Observation } from '../src/domain/observations/observation';
import type { TestDevice } from './createTestDevice';
import { withServices } from './renderApp';

export function listStoredObservations(device: TestDevice): Promise<Observation[]> {
  return withServices(device, ({ database }) =>
    database.runRead((sql) => observationTable.selectRecords(sql)),
  );
}
