import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** The sheet closes when the promise resolves, and keeps its values when it rejects. */
  onSave: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, open while mounted. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { save } = useLocalization().text.common;
  const confirmDiscard = useConfirmDiscard();
  const { showError } = useErrorToast();
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit((values) => onSave(values).then(onClose, showError));

  async function confirmAndClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={isDirty ? () => void confirmAndClose() : onClose}
      footer={<Button label={saveLabel ?? save} isBusy={isSubmitting} onPress={() => void submitForm()} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
