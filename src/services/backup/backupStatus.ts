import { countAllRecords, findFirstObservationTime } from '../../data/repositories/backupRepository';
import { readSettings } from '../../data/repositories/settingsRepository';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { toLocalDate, type LocalDate } from '../../domain/time/localDate';
import { toEpochMs } from '../../domain/time/timestamp';
import type { Services } from '../Services';

export function loadRecordCounts({ database }: Services): Promise<RecordCounts> {
  return database.runRead(countAllRecords);
}

/** Resolves to the day of the oldest observation since the last confirmed export, or to null. */
export function findFirstUnexportedDate({ database }: Services): Promise<LocalDate | null> {
  return database.runRead(async (sql) => {
    const { lastExportedAt } = await readSettings(sql);
    const exportTimeMs = lastExportedAt === null ? Number.MIN_SAFE_INTEGER : toEpochMs(lastExportedAt);
    const firstTimeMs = await findFirstObservationTime(sql, exportTimeMs);
    return firstTimeMs === null ? null : toLocalDate(new Date(firstTimeMs));
  });
}
