import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Treatment } from '../../domain/treatments/treatment';
import {
  changeDose,
  deleteTreatment,
  loadAllTreatments,
  loadTreatment,
  loadTreatmentDetail,
  saveTreatment,
  stopTreatment,
  type DoseChange,
  type TreatmentDetail,
} from '../../services/treatments/treatmentService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useAllTreatments(): UseQueryResult<Treatment[]> {
  return useServiceQuery(['treatments'], loadAllTreatments);
}

/** The data is null without an `id`, and for a deleted treatment. */
export function useTreatment(id: string | undefined): UseQueryResult<Treatment | null> {
  return useServiceQuery(['treatment', id], (services) =>
    id === undefined ? Promise.resolve(null) : loadTreatment(services, id),
  );
}

export function useTreatmentDetail(id: string, maxDoseCount: number): UseQueryResult<TreatmentDetail | null> {
  return useServiceQuery(
    ['treatmentDetail', id, maxDoseCount],
    (services) => loadTreatmentDetail(services, id, maxDoseCount),
    { placeholderData: keepPreviousData },
  );
}

export function useSaveTreatment(): UseMutationResult<void, Error, Treatment> {
  return useServiceMutation(saveTreatment);
}

export function useStopTreatment(): UseMutationResult<void, Error, { id: string; reason: string }> {
  return useServiceMutation(stopTreatment);
}

export function useChangeDose(): UseMutationResult<Treatment, Error, DoseChange> {
  return useServiceMutation(changeDose);
}

export function useDeleteTreatment(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteTreatment);
}
