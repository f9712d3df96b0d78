import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Treatment } from '../../domain/treatments/treatment';
import { useStopTreatment } from '../../hooks/medicines/useTreatments';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../ui/AppText';
import { FormSuggestionField } from '../ui/fields/formFields';
import { FormSheet } from '../ui/FormSheet';

interface StopTreatmentSheetProps {
  treatment: Treatment;
  onClose: () => void;
}

export function StopTreatmentSheet({ treatment, onClose }: StopTreatmentSheetProps): ReactElement {
  const { common, medicines } = useLocalization().text;
  const { showToast } = useToast();
  const stopMutation = useStopTreatment();
  const form = useForm({ defaultValues: { reason: '' } });
  const labels = medicines.stop;

  async function saveReason({ reason }: { reason: string }): Promise<void> {
    await stopMutation.mutateAsync({ id: treatment.id, reason });
    showToast({ message: labels.done(treatment.name) });
  }

  return (
    <FormSheet
      title={labels.title(treatment.name)}
      form={form}
      saveLabel={labels.confirm}
      onSave={saveReason}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{labels.message}</AppText>
      <FormSuggestionField
        control={form.control}
        name="reason"
        label={labels.reason}
        caption={common.optional}
        suggestions={labels.reasons}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
