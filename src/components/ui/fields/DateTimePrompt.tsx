import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toInstant, type LocalDate } from '../../../domain/time/localDate';
import { useDevice } from '../../../hooks/useDevice';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

export interface DateLimits {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

interface DateTimePromptProps extends DateLimits {
  mode: 'date' | 'time';
  title: string;
  /** Defaults to the current time. */
  initialValue?: Date;
  onConfirm: (value: Date) => void;
  /** Called after `onConfirm`, and on cancel. */
  onClose: () => void;
}

/** Opens the device's picker when mounted: as its own dialog, or inside a sheet with a Done button. */
export function DateTimePrompt({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactElement {
  const { dateTimePicker, clock } = useDevice();
  const { text, localeTag, locale } = useLocalization();
  const { isDark } = useTheme();
  const minimumInstant = minimumDate ? toInstant(minimumDate, '00:00') : undefined;
  const maximumInstant = maximumDate ? toInstant(maximumDate, '23:59') : undefined;
  const [draftValue, setDraftValue] = useState(() => {
    const value = initialValue ?? clock.getCurrentTime();
    if (minimumInstant && value < minimumInstant) return minimumInstant;
    return maximumInstant && value > maximumInstant ? maximumInstant : value;
  });
  const isDialog = dateTimePicker.presentation === 'dialog';

  function confirmValue(value: Date): void {
    onConfirm(value);
    onClose();
  }

  const picker = (
    <dateTimePicker.Component
      mode={mode}
      value={draftValue}
      minimumDate={minimumInstant}
      maximumDate={maximumInstant}
      accessibilityLabel={mode === 'date' ? text.common.chooseDate : text.common.chooseTime}
      localeTag={localeTag}
      uses24HourClock={locale.uses24HourClock}
      colorScheme={isDark ? 'dark' : 'light'}
      onChange={isDialog ? confirmValue : setDraftValue}
      onCancel={onClose}
    />
  );

  if (isDialog) return picker;
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={text.common.done} onPress={() => confirmValue(draftValue)} />}
    >
      <View style={styles.picker}>{picker}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
