import type { ChangeEvent, CSSProperties, ReactElement } from 'react';
import {
  isLocalDate,
  isLocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../src/domain/time/localDate';
import type { DateTimePickerProps } from '../../src/platform/DeviceComponents';

/** The browser's own date or time input, in place of the phone's picker. */
export function DateTimeInput(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, colorScheme, onChange } = props;
  const dateLimits = {
    min: minimumDate && toLocalDate(minimumDate),
    max: maximumDate && toLocalDate(maximumDate),
  };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    if (isLocalDate(target.value)) onChange(toInstant(target.value, toLocalTime(value)));
    if (isLocalTime(target.value)) onChange(toInstant(toLocalDate(value), target.value));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      // Uncontrolled, because a partly typed value is not reported and must not be reset.
      defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value)}
      {...(mode === 'date' && dateLimits)}
      onChange={handleChange}
      style={{ ...inputStyle, colorScheme }}
    />
  );
}

const inputStyle: CSSProperties = {
  alignSelf: 'center',
  margin: '12px 0',
  padding: '12px 16px',
  border: '1px solid GrayText',
  borderRadius: 14,
  background: 'transparent',
  font: '600 20px system-ui, sans-serif',
};
