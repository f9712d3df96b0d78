import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReportRecords } from '../../domain/report/reportContent';
import { findRangeError } from '../../domain/report/reportRange';
import { loadReportRecords, type ReportScope } from '../../services/report/loadReportRecords';
import { loadReportVisit, type ReportVisit } from '../../services/report/loadReportVisit';
import { useToday } from '../useCurrentTime';
import { useServiceQuery } from '../useServiceQuery';

/** The data is null without an `appointmentId`. */
export function useReportVisit(appointmentId: string | undefined): UseQueryResult<ReportVisit | null> {
  return useServiceQuery(
    ['reportVisit', appointmentId, useToday()],
    async (services) => (appointmentId === undefined ? null : loadReportVisit(services, appointmentId)),
    { placeholderData: keepPreviousData },
  );
}

/** Reads nothing for an invalid range, and keeps the previous records while another range loads. */
export function useReportRecords(scope: ReportScope): UseQueryResult<ReportRecords> {
  return useServiceQuery(
    ['reportRecords', scope, useToday()],
    (services) => loadReportRecords(services, scope),
    {
      enabled: findRangeError(scope.range) === null,
      placeholderData: keepPreviousData,
    },
  );
}
