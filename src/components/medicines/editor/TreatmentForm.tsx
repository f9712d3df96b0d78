import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { hasReminders, type Treatment } from '../../../domain/treatments/treatment';
import {
  createTreatmentFormSchema,
  toTreatment,
  toTreatmentFormValues,
  type TreatmentFormValues,
} from '../../../domain/treatments/treatmentForm';
import { useMedicineFormContext } from '../../../hooks/medicines/useMedicineFormContext';
import { useSaveTreatment } from '../../../hooks/medicines/useTreatments';
import { useRequestReminderPermission } from '../../../hooks/reminders/useReminders';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { FormTextField } from '../../ui/fields/formFields';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { DoseFields } from '../DoseFields';
import { OptionalFields } from './OptionalFields';
import { PeriodFields } from './PeriodFields';
import { ScheduleFields } from './ScheduleFields';

interface TreatmentFormProps {
  title: string;
  initialTreatment: Treatment;
  /** Points to Change dose once the dose is edited. */
  canChangeDose: boolean;
  /** Leaves the screen after a save. */
  onSaved: () => void;
}

export function TreatmentForm({
  title,
  initialTreatment,
  canChangeDose,
  onSaved,
}: TreatmentFormProps): ReactElement {
  const { text, formatNumber } = useLocalization();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const context = useMedicineFormContext();
  const saveMutation = useSaveTreatment();
  const requestReminderPermission = useRequestReminderPermission();
  const form = useForm<TreatmentFormValues>({
    defaultValues: toTreatmentFormValues(initialTreatment, formatNumber),
    resolver: yupResolver(createTreatmentFormSchema(context)),
  });
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  const labels = text.medicines.editor;
  const isBlank = initialTreatment.name === '';

  async function saveValues(values: TreatmentFormValues): Promise<void> {
    const treatment = toTreatment(initialTreatment.id, values, context.decimalSeparator);
    await saveMutation.mutateAsync(treatment);
    showToast({ message: text.common.saved });
    leaveScreen(onSaved);
    if (hasReminders(treatment)) requestReminderPermission();
  }

  return (
    <FormScreen
      title={title}
      isSaving={isSubmitting}
      onSave={() => void form.handleSubmit(saveValues)().catch(showError)}
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={labels.name}
          autoFocus={isBlank}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('doseText')}
        />
        <DoseFields />
        {canChangeDose && dirtyFields.doseText && <Notice message={labels.editHint} />}
        <ScheduleFields />
        <FormTextField
          control={form.control}
          name="frequency"
          label={labels.frequency}
          caption={text.common.optional}
          placeholder={labels.frequencyPlaceholder}
          shouldWrap
          autoCapitalize="none"
          returnKeyType="done"
        />
        <PeriodFields startDateHint={isBlank ? labels.startDateHint : undefined} />
        <OptionalFields />
      </FormProvider>
    </FormScreen>
  );
}
