import type { FrequentSymptom } from '../../domain/observations/frequentSymptom';
import { getLabelKey } from '../../domain/text/labels';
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
