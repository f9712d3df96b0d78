import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { DoseSources, RecordedDose } from '../../domain/doses/dayDoses';
import type { DoseRecord } from '../../domain/doses/doseRecord';
import type { LocalDate } from '../../domain/time/localDate';
import type { Treatment } from '../../domain/treatments/treatment';
import { getUpcomingDoseRange, loadDoseSources, saveDoseRecord } from '../../services/doses/doseService';
import { loadMedicineChoices, loadObservationDoses } from '../../services/doses/observationDoses';
import { useToday } from '../useCurrentTime';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

/** Loads the treatments and dose records from yesterday on. An open sheet survives the reload at midnight. */
export function useUpcomingDoseSources(): UseQueryResult<DoseSources> {
  const range = getUpcomingDoseRange(useToday());
  return useServiceQuery(['doseSources', range], (services) => loadDoseSources(services, range), {
    placeholderData: keepPreviousData,
  });
}

export function useDayDoseSources(date: LocalDate): UseQueryResult<DoseSources> {
  const range = { startDate: date, endDate: date };
  return useServiceQuery(['doseSources', range], (services) => loadDoseSources(services, range));
}

export function useObservationDoses(observationId: string): UseQueryResult<RecordedDose[]> {
  return useServiceQuery(['observationDoses', observationId], (services) =>
    loadObservationDoses(services, observationId),
  );
}

export function useMedicineChoices(
  date: LocalDate,
  selectedIds: readonly string[],
): UseQueryResult<Treatment[]> {
  const request = { date, today: useToday(), selectedIds };
  return useServiceQuery(['medicineChoices', request], (services) => loadMedicineChoices(services, request), {
    placeholderData: keepPreviousData,
  });
}

export function useSaveDoseRecord(): UseMutationResult<void, Error, DoseRecord> {
  return useServiceMutation(saveDoseRecord);
}
