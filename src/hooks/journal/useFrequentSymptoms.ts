import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { FrequentSymptom } from '../../domain/observations/frequentSymptom';
import {
  addFrequentSymptom,
  deleteFrequentSymptom,
  loadFrequentSymptoms,
  moveFrequentSymptom,
  recordSymptomPick,
  renameFrequentSymptom,
  resetFrequentSymptomOrder,
} from '../../services/observations/frequentSymptomService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';

export function useFrequentSymptoms(): UseQueryResult<FrequentSymptom[]> {
  return useServiceQuery(['frequentSymptoms'], loadFrequentSymptoms);
}

/** Adds `label`, or renames the symptom with `id`. */
export function useSaveFrequentSymptom(): UseMutationResult<void, Error, { id?: string; label: string }> {
  return useServiceMutation((services, { id, label }) =>
    id ? renameFrequentSymptom(services, { id, label }) : addFrequentSymptom(services, label),
  );
}

export function useMoveFrequentSymptom(): UseMutationResult<void, Error, { id: string; offset: number }> {
  return useServiceMutation(moveFrequentSymptom);
}

export function useResetFrequentSymptomOrder(): UseMutationResult<void, Error, void> {
  return useServiceMutation(resetFrequentSymptomOrder);
}

export function useDeleteFrequentSymptom(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteFrequentSymptom);
}

/** The count only orders the next editor's chips, so it reloads no query and a failure interrupts nobody. */
export function useRecordSymptomPick(): (label: string) => void {
  const services = useServices();
  return (label) => void recordSymptomPick(services, label).catch(() => undefined);
}
