import {
  COLLECTION_NAMES,
  mapCollections,
  type CollectionName,
  type RecordCounts,
  type RecordLists,
  type RecordTypes,
} from '../../domain/backup/backupFormat';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { RecordTable } from '../db/RecordTable';
import { appointmentTable } from './appointmentRepository';
import { attachmentTable } from './attachmentRepository';
import { doctorTable } from './doctorRepository';
import { documentTable } from './documentRepository';
import { doseRecordTable } from './doseRecordRepository';
import { frequentSymptomTable } from './frequentSymptomRepository';
import { observationTable } from './observationRepository';
import { profileTable } from './profileRepository';
import { resultTable } from './resultRepository';
import { treatmentTable } from './treatmentRepository';

const TABLES: { [Name in CollectionName]: RecordTable<RecordTypes[Name]> } = {
  observations: observationTable,
  documents: documentTable,
  attachments: attachmentTable,
  frequentSymptoms: frequentSymptomTable,
  doctors: doctorTable,
  appointments: appointmentTable,
  treatments: treatmentTable,
  doseRecords: doseRecordTable,
  results: resultTable,
};

const ROWS_PER_PAGE = 200;

export async function countAllRecords(sql: SqlExecutor): Promise<RecordCounts> {
  const counts = { profile: (await profileTable.findValue(sql)) ? 1 : 0, ...mapCollections(() => 0) };
  for (const name of COLLECTION_NAMES) counts[name] = await TABLES[name].countRecords(sql);
  return counts;
}

/** Passes a table's records to `handlePage` in the order of their insertion, one bounded page at a time. */
export async function readRecordPages<Name extends CollectionName>(
  sql: SqlExecutor,
  collectionName: Name,
  handlePage: (records: RecordTypes[Name][]) => Promise<void>,
): Promise<void> {
  const table = TABLES[collectionName];
  const [row] = await sql.queryRows<{ lastRowId: number | null }>(
    `SELECT max(rowid) AS lastRowId FROM ${table.name}`,
  );
  for (let rowId = 0; rowId < (row?.lastRowId ?? 0); rowId += ROWS_PER_PAGE) {
    const clause = 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid';
    await handlePage(await table.selectRecords(sql, clause, [rowId, rowId + ROWS_PER_PAGE]));
  }
}

/** Until the transaction ends, records may then be inserted in any order. */
export async function deleteAllRecords(sql: SqlExecutor): Promise<void> {
  await sql.executeScript('PRAGMA defer_foreign_keys = ON');
  await profileTable.deleteValue(sql);
  // Dependent rows go first, so that no foreign key action has work to do.
  for (const name of [...COLLECTION_NAMES].reverse()) await TABLES[name].deleteAllRecords(sql);
}

function saveRecordList<Name extends CollectionName>(
  sql: SqlExecutor,
  name: Name,
  lists: RecordLists,
): Promise<void> {
  return TABLES[name].saveRecords(sql, lists[name]);
}

export async function saveRecordLists(sql: SqlExecutor, lists: RecordLists): Promise<void> {
  for (const name of COLLECTION_NAMES) await saveRecordList(sql, name, lists);
}

/** Returns the time of the oldest observation after `timeMs`, or null. */
export async function findFirstObservationTime(sql: SqlExecutor, timeMs: number): Promise<number | null> {
  const [row] = await sql.queryRows<{ firstTimeMs: number | null }>(
    'SELECT min(occurredAtMs) AS firstTimeMs FROM observations WHERE occurredAtMs > ?',
    [timeMs],
  );
  return row?.firstTimeMs ?? null;
}
