import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { renderComponent } from '../../../test/renderComponent';
import { TextField } from '../../components/ui/fields/TextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { useDiscardGuard } from '../useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen(): null {
  return null;
}

function EditorScreen(): ReactElement {
  const [notes, setNotes] = useState('');
  const { leaveScreen } = useDiscardGuard(notes !== '');
  return (
    <FormScreen title="Editor" onSave={() => leaveScreen()}>
      <TextField label="Notes" value={notes} onChangeText={setNotes} />
    </FormScreen>
  );
}

async function pressButton(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
}

async function typeNotes(): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'After lunch');
}

function expectEditorToBeClosed(): void {
  expect(screen.queryByText('Editor', { includeHiddenElements: true })).toBeNull();
}

beforeEach(async () => {
  await renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

it('leaves an unchanged form without asking', async () => {
  await pressButton('Close');

  expectEditorToBeClosed();
});

it('keeps the typed text when the user keeps editing', async () => {
  await typeNotes();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('After lunch');
});

it('leaves when the user discards the changes', async () => {
  await typeNotes();
  await pressButton('Close');

  await pressButton('Discard');

  expectEditorToBeClosed();
});

it('leaves without asking through leaveScreen', async () => {
  await typeNotes();

  await pressButton('Save');

  expectEditorToBeClosed();
});
