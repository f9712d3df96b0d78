import { useState, type ReactElement, type ReactNode } from 'react';
import { isSameLabel } from '../../domain/text/labels';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from './Button';
import { TextField } from './fields/TextField';
import { Sheet } from './Sheet';

interface TypedConfirmationSheetProps {
  title: string;
  /** The word to type. Case and surrounding spaces do not matter. */
  expectedWord: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Guards an action that cannot be undone. It is open while mounted. */
export function TypedConfirmationSheet({
  title,
  expectedWord,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: TypedConfirmationSheetProps): ReactElement {
  const { privacy } = useLocalization().text;
  const [typedWord, setTypedWord] = useState('');
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={
        <Button
          variant="dangerFilled"
          label={confirmLabel}
          isDisabled={!isSameLabel(typedWord, expectedWord)}
          onPress={onConfirm}
        />
      }
    >
      {children}
      <TextField
        label={privacy.typeToConfirm(expectedWord)}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
