import type { FrequentSymptom } from '../../domain/observations/frequentSymptom';
import { getLabelKey } from '../../domain/text/labels';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const frequentSymptomTable = new RecordTable<FrequentSymptom>({
  name: 'frequentSymptoms',
  columns: {
    id: 'plain',
    label: 'plain',
    useCount: 'plain',
    sortOrder: 'plain',
  },
  derivedColumns: {
    labelKey: ({ label }) => getLabelKey(label),
  },
});

/** Returns the symptoms in chip order. */
export function listFrequentSymptoms(sql: SqlExecutor): Promise<FrequentSymptom[]> {
  return frequentSymptomTable.selectRecords(sql, 'ORDER BY sortOrder, useCount DESC, rowid');
}

/** Changes nothing when no frequent symptom has `label`. */
export function incrementUseCount(sql: SqlExecutor, label: string): Promise<void> {
  return sql.runStatement('UPDATE frequentSymptoms SET useCount = useCount + 1 WHERE labelKey = ?', [
    getLabelKey(label),
  ]);
}
