import type { ObservationMarks } from '../../domain/calendar/dayMarks';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';

/** Returns one entry for each day of the range that has observations. */
export async function listObservationMarks(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<(ObservationMarks & { date: LocalDate })[]> {
  const rows = await sql.queryRows<{
    date: LocalDate;
    observationCount: number;
    highestSeverity: number | null;
    hasAttachments: number;
  }>(
    `SELECT recordedDate AS date, count(*) AS observationCount, max(severity) AS highestSeverity,
       max(attachmentIds <> '[]') AS hasAttachments
     FROM observations INDEXED BY observationsByDate
     WHERE recordedDate BETWEEN ? AND ? GROUP BY recordedDate`,
    [startDate, endDate],
  );
  return rows.map((row) => ({ ...row, hasAttachments: row.hasAttachments === 1 }));
}
