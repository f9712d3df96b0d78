import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { ObservationDraft } from '../../domain/observations/observationForm';
import { loadDraft, saveDraft } from '../../services/observations/draftService';
import {
  loadEditorState,
  type EditorRequest,
  type EditorState,
} from '../../services/observations/loadEditorState';
import {
  findObservationWithPhotos,
  type ObservationWithPhotos,
} from '../../services/observations/observationService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

/** Resolves to null when the observation does not exist, or `observationId` is null. */
export function useObservation(observationId: string | null): UseQueryResult<ObservationWithPhotos | null> {
  return useServiceQuery(['observation', observationId], async ({ database }) =>
    observationId === null ? null : database.runRead((sql) => findObservationWithPhotos(sql, observationId)),
  );
}

export function useDraft(): UseQueryResult<ObservationDraft | null> {
  return useServiceQuery(['observationDraft'], loadDraft);
}

export function useDiscardDraft(): UseMutationResult<void, Error, void> {
  return useServiceMutation((services) => saveDraft(services, null));
}

/** `routeKey` keeps an editor from starting on the state of one that is still closing. */
export function useEditorState(routeKey: string, request: EditorRequest): UseQueryResult<EditorState> {
  return useServiceQuery(['observationEditor', routeKey, request], (services) =>
    loadEditorState(services, request),
  );
}
