import type { Observation } from '../../domain/observations/observation';
import type { ObservationFilter } from '../../domain/observations/observationFilter';
import { getSeverityBand, SEVERITIES } from '../../domain/observations/severity';
import { getLabelKey } from '../../domain/text/labels';
import { toSearchText } from '../../domain/text/searchText';
import { toEpochMs } from '../../domain/time/timestamp';
import type { SqlExecutor, SqlValue } from '../../platform/DatabaseDriver';
import { observationTable } from './observationRepository';

export const OBSERVATION_PAGE_SIZE = 50;

/** A position in the index `observationsByInstant`. A page starts with the first observation older than it. */
export interface ObservationCursor {
  occurredAtMs: number;
  id: string;
}

export const FIRST_PAGE_CURSOR: ObservationCursor = { occurredAtMs: Number.MAX_SAFE_INTEGER, id: '' };

export interface ObservationPage {
  /** Newest first. */
  observations: Observation[];
  /** Null on the last page. */
  olderCursor: ObservationCursor | null;
}

/** Constant SQL, followed by its parameters. */
type Condition = [string, ...SqlValue[]];

function listFilterConditions(filter: ObservationFilter): Condition[] {
  const { query = '', severityBands = [], isPhotoRequired, symptom, trigger, range } = filter;
  const words = toSearchText(query).match(/\S+/g) ?? [];
  const conditions = words.map((word): Condition => ['instr(searchText, ?) > 0', word]);
  if (severityBands.length > 0) {
    const severities = SEVERITIES.filter((severity) => severityBands.includes(getSeverityBand(severity)));
    conditions.push(['severity IN (SELECT value FROM json_each(?))', JSON.stringify(severities)]);
  }
  if (isPhotoRequired) conditions.push(["attachmentIds <> '[]'"]);
  if (symptom) conditions.push(['? IN (SELECT value FROM json_each(symptomKeys))', getLabelKey(symptom)]);
  if (trigger) conditions.push(['? IN (SELECT value FROM json_each(triggerKeys))', getLabelKey(trigger)]);
  if (range) conditions.push(['recordedDate BETWEEN ? AND ?', range.startDate, range.endDate]);
  return conditions;
}

function toCursor({ occurredAt, id }: Observation): ObservationCursor {
  return { occurredAtMs: toEpochMs(occurredAt), id };
}

/**
 * Reads the page after `cursor`. Given `endCursor`, the page's earlier `olderCursor`, it ends there again
 * whatever was added or deleted, unless that would more than double its size.
 */
export async function readObservationPage(
  sql: SqlExecutor,
  filter: ObservationFilter,
  cursor: ObservationCursor,
  endCursor?: ObservationCursor,
): Promise<ObservationPage> {
  const maxCount = endCursor ? 2 * OBSERVATION_PAGE_SIZE : OBSERVATION_PAGE_SIZE;
  const conditions = listFilterConditions(filter);
  conditions.push(['(occurredAtMs, id) < (?, ?)', cursor.occurredAtMs, cursor.id]);
  if (endCursor) conditions.push(['(occurredAtMs, id) >= (?, ?)', endCursor.occurredAtMs, endCursor.id]);

  const matches = await observationTable.selectRecords(
    sql,
    `WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
     ORDER BY occurredAtMs DESC, id DESC LIMIT ${maxCount + 1}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
  const observations = matches.slice(0, maxCount);
  const oldestObservation = observations.at(-1);
  const hasMore = oldestObservation !== undefined && matches.length > maxCount;
  return { observations, olderCursor: hasMore ? toCursor(oldestObservation) : (endCursor ?? null) };
}
