import type { Observation } from '../../domain/observations/observation';
import { getLabelKey } from '../../domain/text/labels';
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
    symptomKeys: ({ symptoms }) => JSON.stringify(symptoms.map(getLabelKey)),
    triggerKeys: ({ triggers }) => JSON.stringify(triggers.map(getLabelKey)),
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

/** Returns the `maxCount` latest observations, newest first. */
export function listLatestObservations(sql: SqlExecutor, maxCount: number): Promise<Observation[]> {
  return observationTable.selectRecords(sql, 'ORDER BY occurredAtMs DESC, id DESC LIMIT ?', [maxCount]);
}
