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
  /** Null on the first page. */
  newerCursor: ObservationCursor | null;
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

function selectMatches(
  sql: SqlExecutor,
  conditions: Condition[],
  orderClause: string,
): Promise<Observation[]> {
  return observationTable.selectRecords(
    sql,
    `WHERE ${conditions.map(([condition]) => condition).join(' AND ')} ${orderClause}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
}

function toCursor({ occurredAt, id }: Observation): ObservationCursor {
  return { occurredAtMs: toEpochMs(occurredAt), id };
}

async function findNewerCursor(
  sql: SqlExecutor,
  conditions: Condition[],
  { occurredAtMs, id }: ObservationCursor,
): Promise<ObservationCursor | null> {
  if (occurredAtMs === FIRST_PAGE_CURSOR.occurredAtMs) return null;
  const [boundary] = await selectMatches(
    sql,
    [['(occurredAtMs, id) >= (?, ?)', occurredAtMs, id], ...conditions],
    `ORDER BY occurredAtMs, id LIMIT 1 OFFSET ${OBSERVATION_PAGE_SIZE}`,
  );
  return boundary ? toCursor(boundary) : FIRST_PAGE_CURSOR;
}

/** After a write, the first page can overlap a page that was read before it. */
export async function readObservationPage(
  sql: SqlExecutor,
  filter: ObservationFilter,
  cursor: ObservationCursor,
): Promise<ObservationPage> {
  const conditions = listFilterConditions(filter);
  const matches = await selectMatches(
    sql,
    [['(occurredAtMs, id) < (?, ?)', cursor.occurredAtMs, cursor.id], ...conditions],
    `ORDER BY occurredAtMs DESC, id DESC LIMIT ${OBSERVATION_PAGE_SIZE + 1}`,
  );
  const observations = matches.slice(0, OBSERVATION_PAGE_SIZE);
  const oldestObservation = observations.at(-1);
  return {
    observations,
    newerCursor: await findNewerCursor(sql, conditions, cursor),
    olderCursor:
      oldestObservation && matches.length > observations.length ? toCursor(oldestObservation) : null,
  };
}
