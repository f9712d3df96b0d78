import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Doctor } from '../../domain/doctors/doctor';
import {
  deleteDoctor,
  findDoctor,
  listDoctors,
  saveDoctor,
  type SaveDoctorInput,
} from '../../services/doctors/doctorService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useDoctors(): UseQueryResult<Doctor[]> {
  return useServiceQuery(['doctors'], listDoctors);
}

/** The data is null when `doctorId` is absent or names no doctor. */
export function useDoctor(doctorId: string | undefined): UseQueryResult<Doctor | null> {
  return useServiceQuery(['doctor', doctorId], async (services) =>
    doctorId === undefined ? null : findDoctor(services, doctorId),
  );
}

export function useSaveDoctor(): UseMutationResult<Doctor, Error, SaveDoctorInput> {
  return useServiceMutation(saveDoctor);
}

export function useDeleteDoctor(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteDoctor);
}
