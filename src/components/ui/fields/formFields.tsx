import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { DateField, type DateFieldProps } from './DateField';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { LabelListField, type LabelListFieldProps } from './LabelListField';
import { SuggestionField, type SuggestionFieldProps } from './SuggestionField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the resolver's message into the user's words. By default the message is shown as it is. */
  formatError?: (message: string) => string;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'isOn' | 'onChange' | 'onChangeText' | 'onClear' | 'ref'>;

interface Clearable {
  /** Lets the user set the value to null. */
  isClearable?: boolean;
}

/** Subscribes to one field, so that typing re-renders only that field. */
function useBoundField<Values extends FieldValues, Output>({
  control,
  name,
  formatError = (message) => message,
}: Binding<Values, Output>): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return { ...field, error: message && formatError(message) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField({ control, name, formatError });
  return (
    <TextField
      {...props}
      error={props.error ?? error}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormSuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  ...props
}: BoundProps<SuggestionFieldProps, Values, Output>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField({ control, name, formatError });
  return (
    <SuggestionField
      {...props}
      error={props.error ?? error}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormLabelListField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  ...props
}: BoundProps<LabelListFieldProps, Values, Output>): ReactElement {
  const { value, onChange, ref, error } = useBoundField({ control, name, formatError });
  return (
    <LabelListField {...props} error={props.error ?? error} ref={ref} value={value} onChange={onChange} />
  );
}

interface PickerBinding<Values extends FieldValues> {
  onChange: (value: unknown) => void;
  value: ControllerRenderProps<Values>['value'] | null;
  error: string | undefined;
  onClear: (() => void) | undefined;
}

function usePickerBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output> & Clearable & { error?: string },
): PickerBinding<Values> {
  const { value, onChange, error } = useBoundField(binding);
  return {
    value: value ?? null,
    error: binding.error ?? error,
    onChange,
    onClear: binding.isClearable ? () => onChange(null) : undefined,
  };
}

export function FormChoiceField<Values extends FieldValues, Output>(
  props: BoundProps<ChoiceFieldProps<string | number> & Clearable, Values, Output>,
): ReactElement {
  return <ChoiceField<string | number> {...props} {...usePickerBinding(props)} />;
}

export function FormDateField<Values extends FieldValues, Output>(
  props: BoundProps<DateFieldProps & Clearable, Values, Output>,
): ReactElement {
  return <DateField {...props} {...usePickerBinding(props)} />;
}

export function FormTimeField<Values extends FieldValues, Output>(
  props: BoundProps<TimeFieldProps & Clearable, Values, Output>,
): ReactElement {
  return <TimeField {...props} {...usePickerBinding(props)} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>(
  props: BoundProps<DateTimeFieldProps & Clearable, Values, Output>,
): ReactElement {
  return <DateTimeField {...props} {...usePickerBinding(props)} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>): ReactElement {
  const { value, onChange } = useBoundField({ control, name });
  return <SwitchRow {...props} isOn={value} onChange={onChange} />;
}
