import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { ProfileFields } from '../../domain/profile/profile';
import { loadProfileFields, saveProfile } from '../../services/profile/profileService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useProfileFields(): UseQueryResult<ProfileFields> {
  return useServiceQuery(['profileFields'], loadProfileFields);
}

export function useSaveProfile(): UseMutationResult<void, Error, ProfileFields> {
  return useServiceMutation(saveProfile);
}
