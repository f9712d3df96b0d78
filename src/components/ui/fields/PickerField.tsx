import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useLocalization } from '../../../hooks/useLocalization';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

export interface PickerFieldProps<Value> extends FieldProps {
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, the user can clear the value. */
  onClear?: () => void;
}

/** The label, frame and clear button around one or more `PickerButton` children. */
export function PickerField<Value>({
  value,
  onClear,
  children,
  ...fieldProps
}: Omit<PickerFieldProps<Value>, 'onChange'> & { children: ReactNode }): ReactElement {
  const { text } = useLocalization();
  return (
    <Field {...fieldProps}>
      <InputFrame hasError={Boolean(fieldProps.error)}>
        {children}
        {onClear && value !== null && (
          <IconButton
            icon={X}
            variant="plain"
            label={text.common.clearField(fieldProps.label)}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}
