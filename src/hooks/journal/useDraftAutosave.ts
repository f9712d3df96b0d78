import { useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ObservationDraft, ObservationFormValues } from '../../domain/observations/observationForm';
import { DraftAutosaver } from '../../services/observations/DraftAutosaver';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export interface DraftAutosave {
  hasChanges: boolean;
  /** Stores the draft now. With `isRequired`, also when nothing has changed. */
  flushDraft: (options?: { isRequired: boolean }) => Promise<void>;
  endDraft: DraftAutosaver['endDraft'];
}

/** Keeps `form` as the draft while it differs from `initialDraft`. The writes reload no query. */
export function useDraftAutosave(
  { getValues, subscribe }: UseFormReturn<ObservationFormValues>,
  initialDraft: ObservationDraft,
  isResumed: boolean,
): DraftAutosave {
  const services = useServices();
  const { showToast } = useToast();
  const { notKept } = useLocalization().text.journal.draft;
  const [hasChanges, setHasChanges] = useState(isResumed);
  const [autosaver] = useState(
    () => new DraftAutosaver(services, () => showToast({ tone: 'error', message: notKept })),
  );

  const scheduleSave = useCallback(
    (isRequired: boolean) => {
      const values = { ...getValues() };
      const isChanged = isResumed || JSON.stringify(values) !== JSON.stringify(initialDraft.values);
      setHasChanges(isChanged);
      autosaver.scheduleSave(
        isChanged || isRequired ? { observationId: initialDraft.observationId, values } : null,
      );
    },
    [autosaver, getValues, initialDraft, isResumed],
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => scheduleSave(false) }),
    [scheduleSave, subscribe],
  );

  useEffect(() => {
    const unsubscribeFromStatus = services.appLifecycle.subscribeToStatus(() => void autosaver.flushChange());
    return () => {
      unsubscribeFromStatus();
      void autosaver.flushChange();
    };
  }, [autosaver, services]);

  const flushDraft = useCallback<DraftAutosave['flushDraft']>(
    (options) => {
      scheduleSave(options?.isRequired ?? false);
      return autosaver.flushChange();
    },
    [autosaver, scheduleSave],
  );

  return { hasChanges, flushDraft, endDraft: (runWorkflow) => autosaver.endDraft(runWorkflow) };
}
