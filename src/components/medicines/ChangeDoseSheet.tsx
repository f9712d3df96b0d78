import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  createDoseChangeSchema,
  toDoseAmount,
  toDoseValues,
  type DoseValues,
} from '../../domain/doses/doseForm';
import type { Treatment } from '../../domain/treatments/treatment';
import { useMedicineFormContext } from '../../hooks/medicines/useMedicineFormContext';
import { useChangeDose } from '../../hooks/medicines/useTreatments';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/FormSheet';
import { DoseFields } from './DoseFields';

interface ChangeDoseSheetProps {
  treatment: Treatment;
  onChanged: (successor: Treatment) => void;
  onClose: () => void;
}

export function ChangeDoseSheet({ treatment, onChanged, onClose }: ChangeDoseSheetProps): ReactElement {
  const { text, formatNumber } = useLocalization();
  const { showToast } = useToast();
  const context = useMedicineFormContext();
  const changeMutation = useChangeDose();
  const form = useForm<DoseValues>({
    defaultValues: toDoseValues(treatment.dose, treatment.doseUnit, formatNumber),
    resolver: yupResolver(createDoseChangeSchema(context, treatment)),
  });
  const labels = text.medicines.changeDose;

  async function saveDose({ doseText, doseUnit }: DoseValues): Promise<void> {
    const dose = toDoseAmount(doseText, context.decimalSeparator);
    onChanged(await changeMutation.mutateAsync({ id: treatment.id, dose, doseUnit }));
    showToast({ message: labels.done });
  }

  return (
    <FormSheet title={labels.action} form={form} onSave={saveDose} onClose={onClose}>
      <AppText color="onSurfaceVariant">{labels.message}</AppText>
      <DoseFields />
    </FormSheet>
  );
}
