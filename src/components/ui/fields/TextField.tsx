import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { INPUT_PADDING } from './InputFrame';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'hasError' | 'children'> {
  /** Shows "12 of 2000" opposite the label. Unlike `maxLength`, it never cuts pasted text. */
  counterLimit?: number;
  /** A unit at the end of the input. */
  suffix?: string;
  /** Drawn under the input. */
  children?: ReactNode;
}

export function TextField({
  isLabelHidden,
  caption,
  hint,
  error,
  counterLimit,
  suffix,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { text } = useLocalization();
  const { label, value } = inputProps;
  const hasCounter = counterLimit !== undefined && value !== '';
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      caption={hasCounter ? text.common.countOfTotal(value.length, counterLimit) : caption}
      hint={hint}
      error={error}
      footer={children}
    >
      <InputBox
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        trailing={
          suffix ? (
            <AppText color="onSurfaceVariant" style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null
        }
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  suffix: { maxWidth: '50%', paddingRight: INPUT_PADDING },
});
