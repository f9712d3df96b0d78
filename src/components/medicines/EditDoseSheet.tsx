import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { RecordedDose } from '../../domain/doses/dayDoses';
import type { DoseRecord } from '../../domain/doses/doseRecord';
import { useDoseRecordForm } from '../../hooks/medicines/useDoseRecordForm';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui/Button';
import { FormDateTimeField } from '../ui/fields/formFields';
import { FormSheet } from '../ui/FormSheet';
import { DoseFields } from './DoseFields';

interface EditDoseSheetProps {
  dose: RecordedDose;
  onRemove: (record: DoseRecord) => void;
  onClose: () => void;
}

export function EditDoseSheet({ dose, onRemove, onClose }: EditDoseSheetProps): ReactElement {
  const { doses } = useLocalization().text.medicines;
  const today = useToday();
  const { form, saveValues } = useDoseRecordForm(dose.record);

  function handleRemove(): void {
    onClose();
    onRemove(dose.record);
  }

  return (
    <FormSheet title={dose.treatment.name} form={form} onSave={saveValues} onClose={onClose}>
      <DoseFields />
      <FormDateTimeField control={form.control} name="takenAt" label={doses.when} maximumDate={today} />
      <Button variant="danger" icon={Trash} label={doses.remove} onPress={handleRemove} isCompact />
    </FormSheet>
  );
}
