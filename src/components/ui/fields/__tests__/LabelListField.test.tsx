import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { renderComponent } from '../../../../../test/renderComponent';
import { LabelListField } from '../LabelListField';

const onChange = jest.fn();

function AllergyField(): ReactElement {
  const [labels, setLabels] = useState(['Codeine']);

  function handleChange(nextLabels: string[]): void {
    setLabels(nextLabels);
    onChange(nextLabels);
  }

  return (
    <LabelListField
      label="Allergies"
      value={labels}
      onChange={handleChange}
      suggestions={['Pénicilline', 'Latex', 'Codeine']}
    />
  );
}

async function typeText(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Allergies'), text);
}

beforeEach(async () => {
  await renderComponent(<AllergyField />);
});

it('includes the text left in the input in its value', async () => {
  await typeText('Wa');
  await typeText('Wasp venom ');

  expect(onChange).toHaveBeenLastCalledWith(['Codeine', 'Wasp venom']);
});

it('drops the text from its value when the input is emptied', async () => {
  await typeText('Wa');
  await typeText('');

  expect(onChange).toHaveBeenLastCalledWith(['Codeine']);
});

it('turns the text into a chip on the return key', async () => {
  await typeText('Wasp venom');

  await fireEvent(screen.getByLabelText('Allergies'), 'submitEditing');

  expect(screen.getByRole('button', { name: 'Remove Wasp venom' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('');
});

it('adds no duplicate in another case', async () => {
  await typeText('codeine');

  expect(onChange).toHaveBeenLastCalledWith(['Codeine']);
});

it('keeps a chip when the text passes through its label', async () => {
  await typeText('Codeine');
  await typeText('Codeine syrup');

  expect(onChange).toHaveBeenLastCalledWith(['Codeine', 'Codeine syrup']);
});

it('keeps the text when a chip is removed', async () => {
  await typeText('Wasp');

  await fireEvent.press(screen.getByRole('button', { name: 'Remove Codeine' }));

  expect(onChange).toHaveBeenLastCalledWith(['Wasp']);
});

it('replaces the text with the pressed suggestion', async () => {
  await typeText('peni');

  await fireEvent.press(screen.getByRole('button', { name: 'Pénicilline' }));

  expect(onChange).toHaveBeenLastCalledWith(['Codeine', 'Pénicilline']);
});

it('does not suggest a label that is already a chip', () => {
  expect(screen.queryByLabelText('Codeine')).toBeNull();
});
