import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Treatment } from '../../domain/treatments/treatment';
import { useDeleteTreatment } from '../../hooks/medicines/useTreatments';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui/Button';

interface DeleteTreatmentButtonProps {
  treatment: Treatment;
  doseRecordCount: number;
  canStop: boolean;
  onDeleted: () => void;
}

export function DeleteTreatmentButton({
  treatment,
  doseRecordCount,
  canStop,
  onDeleted,
}: DeleteTreatmentButtonProps): ReactElement {
  const labels = useLocalization().text.medicines.detail;
  const deleteMutation = useDeleteTreatment();
  const confirmDelete = useConfirmedDelete(deleteMutation, onDeleted);
  const consequence = labels.deleteMessage(doseRecordCount);
  const question = {
    title: labels.deleteTitle(treatment.name),
    message: canStop ? `${consequence} ${labels.stopInstead}` : consequence,
  };

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={labels.delete}
      isBusy={deleteMutation.isPending}
      onPress={() => void confirmDelete(treatment.id, question)}
    />
  );
}
