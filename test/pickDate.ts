import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { LocalDate, LocalTime } from '../src/domain/time/localDate';

/** Sets the picker that is already open. The iOS one sits in a sheet and needs Done; Android's is a dialog. */
export async function setOpenPickerValue(value: LocalDate | LocalTime): Promise<void> {
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

/** A `DateTimeField` has one button for each `part`; the other fields have a single button. */
async function openPicker(fieldName: string, part: 'Date' | 'Time'): Promise<void> {
  const escapedName = fieldName.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const partButton = screen.queryByRole('button', { name: new RegExp(`^${escapedName}, ${part}, `) });
  await fireEvent.press(partButton ?? screen.getByRole('button', { name: new RegExp(`^${escapedName}, `) }));
}

export async function pickDate(fieldName: string, date: LocalDate): Promise<void> {
  await openPicker(fieldName, 'Date');
  await setOpenPickerValue(date);
}

export async function pickTime(fieldName: string, time: LocalTime): Promise<void> {
  await openPicker(fieldName, 'Time');
  await setOpenPickerValue(time);
}
