import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Sheet } from '../Sheet';

function RenameSheetExample(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Rename" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Rename symptom">
        <TextField label="Name" value={name} onChangeText={setName} />
      </Sheet>
    </>
  );
}

async function openSheet(): Promise<void> {
  await renderComponent(<RenameSheetExample />);
  await fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.getByRole('heading', { name: 'Rename symptom' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

it('returns to the screen when Close is pressed', async () => {
  await openSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByTestId('sheet')).toBeNull();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it('shows the text typed into a field whose state is outside the sheet', async () => {
  await openSheet();

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Hives');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hives');
});

it('closes on Android Back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(() => handleBackPress());

  expect(screen.queryByTestId('sheet')).toBeNull();
});
