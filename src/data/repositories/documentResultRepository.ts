import type { Result } from '../../domain/results/result';
import { getLabelKey } from '../../domain/text/labels';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { resultTable } from './resultRepository';

const MAX_CANDIDATE_COUNT = 30;

export function listLinkedResults(sql: SqlExecutor, documentId: string): Promise<Result[]> {
  return resultTable.selectRecords(sql, 'WHERE documentId = ? ORDER BY takenOn DESC, testKey', [documentId]);
}

/** Returns the latest results that have no document and whose test name contains `query`. */
export function listUnlinkedResults(sql: SqlExecutor, query: string): Promise<Result[]> {
  return resultTable.selectRecords(
    sql,
    'WHERE documentId IS NULL AND instr(testKey, ?) > 0 ORDER BY takenOn DESC LIMIT ?',
    [getLabelKey(query), MAX_CANDIDATE_COUNT],
  );
}

export function updateResultDocument(
  sql: SqlExecutor,
  resultId: string,
  documentId: string | null,
): Promise<void> {
  return sql.runStatement('UPDATE results SET documentId = ? WHERE id = ?', [documentId, resultId]);
}
