import { appointmentTable, listAppointmentsInRange } from '../../data/repositories/appointmentRepository';
import { doctorTable } from '../../data/repositories/doctorRepository';
import { profileTable } from '../../data/repositories/profileRepository';
import { findComparableResultBefore, listResultsInRange } from '../../data/repositories/resultRepository';
import { listTreatmentsInRange } from '../../data/repositories/treatmentRepository';
import { listLatestResults } from '../../domain/report/latestResults';
import type { ReportRecords } from '../../domain/report/reportContent';
import type { Result } from '../../domain/results/result';
import { toLocalDate, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { isTreatmentCurrent } from '../../domain/treatments/treatment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { Services } from '../Services';
import { readSummaryRecords } from '../summary/loadSummary';

export interface ReportScope {
  range: DateRange;
  /** The appointment whose preparation list the report adds. */
  appointmentId?: string;
}

async function readEarlierResults(sql: SqlExecutor, results: Result[], date: LocalDate): Promise<Result[]> {
  const earlierResults: Result[] = [];
  for (const { result } of listLatestResults(results)) {
    const earlierResult = await findComparableResultBefore(sql, result, date);
    if (earlierResult) earlierResults.push(earlierResult);
  }
  return earlierResults;
}

export function loadReportRecords(
  { database, clock }: Services,
  { range, appointmentId }: ReportScope,
): Promise<ReportRecords> {
  const today = toLocalDate(clock.getCurrentTime());
  return database.runRead(async (sql) => {
    const results = await listResultsInRange(sql, range);
    const treatmentsOfToday = await listTreatmentsInRange(sql, { startDate: today, endDate: today });
    return {
      ...(await readSummaryRecords(sql, range)),
      range,
      profile: await profileTable.findValue(sql),
      currentTreatments: treatmentsOfToday.filter((treatment) => isTreatmentCurrent(treatment, today)),
      results,
      earlierResults: await readEarlierResults(sql, results, range.startDate),
      appointments: await listAppointmentsInRange(sql, range),
      visit: appointmentId === undefined ? null : await appointmentTable.findRecord(sql, appointmentId),
      doctors: await doctorTable.selectRecords(sql),
    };
  });
}
