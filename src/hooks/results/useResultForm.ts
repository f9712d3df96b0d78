import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createResultFormSchema,
  createResultFormValues,
  toResult,
  toResultFormValues,
  type ResultFormContext,
  type ResultFormValues,
} from '../../domain/results/resultForm';
import { formatNumberError } from '../../i18n/formatNumberError';
import { createId } from '../../services/createId';
import { saveResult, type ResultEditorData } from '../../services/results/resultService';
import { useToday } from '../useCurrentTime';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServiceMutation } from '../useServiceMutation';
import { useToast } from '../useToast';

interface ResultFormController {
  form: UseFormReturn<ResultFormValues>;
  context: ResultFormContext;
  isSaving: boolean;
  saveAndLeave: () => void;
  /** Clears the form for the next value of the same sample. */
  saveAndAddAnother: () => void;
  leaveScreen: () => void;
}

/** A new result is linked to the document `documentId`, and starts on that document's date. */
export function useResultForm(
  { storedResult, documents }: ResultEditorData,
  documentId: string | undefined,
): ResultFormController {
  const localization = useLocalization();
  const { text, locale, formatNumber } = localization;
  const today = useToday();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const saveMutation = useServiceMutation(saveResult);
  const context = { storedResult, formatNumber, decimalSeparator: locale.decimalSeparator };

  const [newResultValues] = useState(() => {
    const document = documents.find(({ id }) => id === documentId);
    const takenOn = document && document.docDate < today ? document.docDate : today;
    return createResultFormValues(createId(), { takenOn, documentId: document?.id });
  });
  const schema = createResultFormSchema(context, today, {
    ...text.results.errors,
    futureDate: text.profile.errors.futureDate,
    formatNumberError: (error) => formatNumberError(localization, error),
  });
  const form = useForm<ResultFormValues>({
    // The document viewer, opened from this form, can change the stored result.
    values: storedResult ? toResultFormValues(storedResult, context) : undefined,
    resetOptions: { keepDirtyValues: true },
    defaultValues: storedResult ? undefined : newResultValues,
    resolver: yupResolver(schema),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);

  async function saveValues(values: ResultFormValues): Promise<ResultFormValues> {
    await saveMutation.mutateAsync(toResult(values, context));
    showToast({ message: text.results.savedResult(values.testName) });
    return values;
  }

  /** `onSaved` runs after `handleSubmit` has settled, which would otherwise mark a reset form as submitted. */
  async function submitForm(onSaved: (values: ResultFormValues) => void): Promise<void> {
    let savedValues: ResultFormValues | undefined;
    await form.handleSubmit(async (values) => {
      savedValues = await saveValues(values);
    })();
    if (savedValues) onSaved(savedValues);
  }

  function startNextResult(savedValues: ResultFormValues): void {
    saveMutation.reset();
    form.setFocus('testName');
    form.reset(createResultFormValues(createId(), savedValues), { keepDirtyValues: false });
  }

  return {
    form,
    context,
    isSaving: isSubmitting || saveMutation.isSuccess,
    saveAndLeave: () => void submitForm(() => leaveScreen()).catch(showError),
    saveAndAddAnother: () => void submitForm(startNextResult).catch(showError),
    leaveScreen: () => leaveScreen(),
  };
}
