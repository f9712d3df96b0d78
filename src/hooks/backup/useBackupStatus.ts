import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../domain/time/localDate';
import { findFirstUnexportedDate, loadRecordCounts } from '../../services/backup/backupStatus';
import { useToday } from '../useCurrentTime';
import { useServiceQuery } from '../useServiceQuery';
import { useSetting } from '../useSettings';

const UNEXPORTED_DAYS_BEFORE_HINT = 30;

interface LastExport {
  /** Null before the first confirmed export. */
  elapsedDayCount: number | null;
  /** The day of the oldest entry that no export holds, once it is old enough to mention. */
  hintDate: LocalDate | null;
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useServiceQuery(['recordCounts'], loadRecordCounts);
}

export function useLastExport(): LastExport {
  const today = useToday();
  const lastExportedAt = useSetting('lastExportedAt');
  const { data: firstDate } = useServiceQuery(['firstUnexportedDate'], findFirstUnexportedDate);
  const exportDate = lastExportedAt === null ? null : toLocalDate(new Date(lastExportedAt));
  return {
    elapsedDayCount: exportDate === null ? null : Math.max(0, countDaysBetween(exportDate, today)),
    hintDate:
      firstDate && countDaysBetween(firstDate, today) >= UNEXPORTED_DAYS_BEFORE_HINT ? firstDate : null,
  };
}
