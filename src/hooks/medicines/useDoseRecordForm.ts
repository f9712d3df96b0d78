import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createDoseRecordFormSchema,
  toDoseRecord,
  toDoseRecordValues,
  type DoseRecordValues,
} from '../../domain/doses/doseForm';
import type { DoseRecord } from '../../domain/doses/doseRecord';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';
import { useSaveDoseRecord } from './useDoses';
import { useMedicineFormContext } from './useMedicineFormContext';

interface DoseRecordForm {
  form: UseFormReturn<DoseRecordValues>;
  saveValues: (values: DoseRecordValues) => Promise<void>;
}

/** `record` is a stored record, or the initial state of a new one. */
export function useDoseRecordForm(record: DoseRecord): DoseRecordForm {
  const { clock } = useDevice();
  const { text, formatNumber } = useLocalization();
  const { showToast } = useToast();
  const context = useMedicineFormContext();
  const saveMutation = useSaveDoseRecord();
  const form = useForm<DoseRecordValues>({
    defaultValues: toDoseRecordValues(record, formatNumber),
    resolver: yupResolver(createDoseRecordFormSchema(context, record, () => clock.getCurrentTime())),
  });

  async function saveValues(values: DoseRecordValues): Promise<void> {
    await saveMutation.mutateAsync(toDoseRecord(values, record, context.decimalSeparator));
    showToast({ message: text.common.saved });
  }

  return { form, saveValues };
}
