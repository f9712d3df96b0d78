import { screen } from '@testing-library/react-native';
import { buildFrequentSymptom, buildObservation } from '../../../../test/builders';
import { answerDialog, openEditor } from '../../../../test/journal';
import { enterText, openTab, pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

const frequentSymptoms = ['Hives', 'Cramps'].map((label) => buildFrequentSymptom({ label }));

async function openManager(records: SeedRecords = {}): Promise<void> {
  await renderApp({ records });
  await openTab('More');
  await pressControl(/^Frequent symptoms/);
}

describe('the frequent symptoms manager', () => {
  it('adds a symptom', async () => {
    await openManager();

    await pressControl('Add frequent symptom');
    await enterText('Symptom', 'Hot ears');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Hot ears, Not picked yet' })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Enter a symptom.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    [' HIVES', 'This symptom is already in your list.'],
  ])('refuses the label %j', async (label, expectedMessage) => {
    await openManager({ frequentSymptoms });

    await pressControl('Add frequent symptom');
    await enterText('Symptom', label);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('renames a symptom to another case', async () => {
    await openManager({ frequentSymptoms });

    await pressControl(/^Hives, /);
    await enterText('Symptom', 'hives');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /^hives, / })).toBeOnTheScreen();
  });

  it('reorders with buttons', async () => {
    await openManager({ frequentSymptoms });

    await pressControl('Move Cramps up');
    await screen.findByText('In your order');

    expect(screen.getAllByRole('button', { name: /Not picked yet/ })[0]).toHaveAccessibleName(/^Cramps/);
  });

  it('removes the chip of a deleted symptom, while the entries keep its text', async () => {
    const observations = [1, 2].map(() => buildObservation({ symptoms: ['hives'] }));
    await openManager({ frequentSymptoms: [buildFrequentSymptom({ label: 'hives' })], observations });

    await pressControl(/^hives, /);
    await pressControl('Delete');
    await answerDialog('Delete');
    await screen.findByText('No frequent symptoms yet');
    await pressControl('Back');
    await openTab('Journal');

    expect(await screen.findAllByRole('button', { name: /^hives, / })).toHaveLength(2);
    await openEditor();
    await screen.findByLabelText('Notes');
    expect(screen.queryByRole('checkbox', { name: /hives/i })).toBeNull();
  });
});
