import { useState, type ReactElement } from 'react';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './fields/TextField';
import { Sheet } from './Sheet';

interface TextEntrySheetProps {
  title: string;
  submitLabel: string;
  initialText?: string;
  fieldProps: Omit<TextFieldProps, 'value' | 'onChangeText'>;
  /** The sheet closes when this resolves, and keeps its text when this rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with one text field. It opens when mounted, and asks before it discards an edit. */
export function TextEntrySheet({
  title,
  submitLabel,
  initialText = '',
  fieldProps,
  onSubmit,
  onClose,
}: TextEntrySheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const { showError } = useErrorToast();
  const [enteredText, setEnteredText] = useState(initialText);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(enteredText);
      onClose();
    } catch (error) {
      showError(error);
      setIsSubmitting(false);
    }
  }

  async function requestClose(): Promise<void> {
    const canClose = enteredText.trim() === initialText.trim() || (await confirmDiscard());
    if (canClose) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={() => void requestClose()}
      footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={() => void submitText()} />}
    >
      <TextField
        {...fieldProps}
        value={enteredText}
        onChangeText={setEnteredText}
        onSubmitEditing={fieldProps.multiline ? undefined : () => void submitText()}
      />
    </Sheet>
  );
}
