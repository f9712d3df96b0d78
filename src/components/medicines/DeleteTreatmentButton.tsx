import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Treatment } from '../../domain/treatments/treatment';
import { useDeleteTreatment } from '../../hooks/medicines/useTreatments';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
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
  const { common, medicines } = useLocalization().text;
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const deleteMutation = useDeleteTreatment();
  const labels = medicines.detail;

  async function confirmAndDelete(): Promise<void> {
    const consequence = labels.deleteMessage(doseRecordCount);
    const isConfirmed = await requestConfirmation({
      title: labels.deleteTitle(treatment.name),
      message: canStop ? `${consequence} ${labels.stopInstead}` : consequence,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(treatment.id);
    showToast({ message: common.deleted });
    onDeleted();
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={labels.delete}
      isBusy={deleteMutation.isPending}
      onPress={() => void confirmAndDelete().catch(showError)}
    />
  );
}
