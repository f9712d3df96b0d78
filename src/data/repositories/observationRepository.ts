import type { Observation } from '../../domain/observations/observation';
import { toSearchText } from '../../domain/text/searchText';
import type { DateRange } from '../../domain/time/localDate';
import { getRecordedDate, toEpochMs } from '../../domain/time/timestamp';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const observationTable = new RecordTable<Observation>({
  name: 'observations',
  columns: {
    id: 'plain',
    occurredAt: 'plain',
    symptoms: 'json',
    severity: 'plain',
    mood: 'plain',
    notes: 'plain',
    triggers: 'json',
    durationMinutes: 'plain',
    seriousEvents: 'json',
    attachmentIds: 'json',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  derivedColumns: {
    occurredAtMs: ({ occurredAt }) => toEpochMs(occurredAt),
    recordedDate: ({ occurredAt }) => getRecordedDate(occurredAt),
    searchText: ({ symptoms, triggers, notes }) => toSearchText([...symptoms, ...triggers, notes].join('\n')),
  },
});

/** Returns the observations whose recorded day is in the range, oldest first. */
export function listObservationsInRange(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Observation[]> {
  return observationTable.selectRecords(
    sql,
    'INDEXED BY observationsByDate WHERE recordedDate BETWEEN ? AND ? ORDER BY occurredAtMs, id',
    [startDate, endDate],
  );
}
