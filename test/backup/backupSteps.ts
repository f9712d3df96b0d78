import { screen, userEvent, within } from '@testing-library/react-native';
import type { PickedFile } from '../../src/platform/FilePicker';
import type { TestDevice } from '../createTestDevice';
import { openTab, pressControl } from '../renderApp';

export async function createBackup(): Promise<void> {
  await openTab('More');
  await pressControl('Export');
  await pressControl('Create backup');
}

export async function chooseBackup(device: TestDevice, files: PickedFile[]): Promise<void> {
  device.filePicker.nextFiles = files;
  await openTab('More');
  await pressControl('Import');
  await pressControl('Choose backup file');
}

export async function confirmReplacement(typedWord = 'REPLACE'): Promise<void> {
  await pressControl('Replace all');
  const sheet = within(await screen.findByTestId('sheet'));
  await userEvent.paste(sheet.getByLabelText('Type REPLACE to confirm'), typedWord);
  await userEvent.press(sheet.getByRole('button', { name: 'Replace all' }));
}
