import { listDoseRecordsInRange } from '../../data/repositories/doseRecordRepository';
import { listObservationsInRange } from '../../data/repositories/observationRepository';
import { listTreatmentsInRange, treatmentTable } from '../../data/repositories/treatmentRepository';
import { calculateSummary, type Summary, type SummaryRecords } from '../../domain/summary/summary';
import type { DateRange } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { Services } from '../Services';

export async function readSummaryRecords(sql: SqlExecutor, range: DateRange): Promise<SummaryRecords> {
  const observations = await listObservationsInRange(sql, range);
  const doseRecords = await listDoseRecordsInRange(sql, range);
  const treatments = await listTreatmentsInRange(sql, range);

  // A dose can be recorded for a day outside its treatment's dates.
  const missingIds = new Set(doseRecords.map(({ treatmentId }) => treatmentId));
  for (const { id } of treatments) missingIds.delete(id);
  for (const id of missingIds) {
    const treatment = await treatmentTable.findRecord(sql, id);
    if (treatment) treatments.push(treatment);
  }
  return { observations, doseRecords, treatments };
}

export async function loadSummary({ database }: Services, range: DateRange): Promise<Summary> {
  return calculateSummary(range, await database.runRead((sql) => readSummaryRecords(sql, range)));
}
