import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  findObservationProblem,
  type ObservationDraft,
  type ObservationFormValues,
} from '../../domain/observations/observationForm';
import { formatWriteError } from '../../i18n/formatWriteError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { saveObservation } from '../../services/observations/observationService';
import { useDevice } from '../useDevice';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServiceMutation } from '../useServiceMutation';
import { useToast } from '../useToast';
import { useDeleteObservation } from './useDeleteObservation';
import { useDraftAutosave, type DraftAutosave } from './useDraftAutosave';
import { useDiscardDraft } from './useObservations';

interface ObservationEditorControls {
  form: UseFormReturn<ObservationFormValues>;
  flushDraft: DraftAutosave['flushDraft'];
  isSaving: boolean;
  /** Why the last save failed, until the form changes. */
  saveError: string | undefined;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
}

export function useObservationEditor(
  initialDraft: ObservationDraft,
  isResumed: boolean,
): ObservationEditorControls {
  const { observationId } = initialDraft;
  const { clock } = useDevice();
  const { text } = useLocalization();
  const { journal } = text;
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const form = useForm<ObservationFormValues>({ defaultValues: initialDraft.values });
  const { hasChanges, flushDraft, endDraft } = useDraftAutosave(form, initialDraft, isResumed);
  const save = useServiceMutation(saveObservation);
  const discard = useDiscardDraft();
  const { confirmDeletion, runDeletion } = useDeleteObservation();
  const { leaveScreen } = useDiscardGuard(
    hasChanges,
    () => void endDraft(discard.mutateAsync).catch(showError),
  );
  const [saveError, setSaveError] = useState<string>();
  // A second tap can arrive before the button renders as busy.
  const hasSaveStartedRef = useRef(false);

  useEffect(() => {
    if (saveError === undefined) return undefined;
    return form.subscribe({ formState: { values: true }, callback: () => setSaveError(undefined) });
  }, [form, saveError]);

  function returnToList(): void {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'ObservationDetail';
    leaveScreen(() => navigation.pop(isAboveDetail ? 2 : 1));
  }

  async function saveEntry(): Promise<void> {
    if (hasSaveStartedRef.current) return;
    const values = form.getValues();
    const problem = findObservationProblem(values, clock.getCurrentTime());
    if (problem) return setSaveError(journal.editor.problems[problem]);

    hasSaveStartedRef.current = true;
    setSaveError(undefined);
    try {
      await endDraft(() => save.mutateAsync({ observationId, values }));
    } catch (error) {
      hasSaveStartedRef.current = false;
      return setSaveError(formatWriteError(text, error));
    }
    showToast({ message: journal.editor.saved });
    returnToList();
  }

  async function deleteEntry(): Promise<void> {
    if (!(await confirmDeletion())) return;
    await endDraft(() => runDeletion({ observationId, shouldDiscardDraft: true })).then(
      returnToList,
      showError,
    );
  }

  return { form, flushDraft, isSaving: save.isPending, saveError, saveEntry, deleteEntry };
}
