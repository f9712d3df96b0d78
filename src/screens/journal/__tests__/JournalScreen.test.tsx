import { screen } from '@testing-library/react-native';
import { buildObservation } from '../../../../test/builders';
import { answerDialog, listStoredObservations, saveAndClose } from '../../../../test/journal';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';

const records = {
  observations: [
    buildObservation({ symptoms: ['Nausées'], severity: 2, occurredAt: '2027-01-09T23:30:00+00:00' }),
    buildObservation({
      symptoms: ['Flushing', 'Hives'],
      severity: 8,
      mood: 1,
      triggers: ['Heat'],
      durationMinutes: 90,
      seriousEvents: ['fainting'],
      notes: 'On the train',
    }),
  ],
};

describe('the journal', () => {
  it('lists observations newest first, on the day and at the time they were recorded', async () => {
    await renderApp({ records });

    const [newerRow, olderRow] = await screen.findAllByRole('button', { name: /^Severity / });

    expect(newerRow).toHaveAccessibleName(
      /Flushing, Hives, 09:00, Fainting, Heat, 10 Jan 2027, Mood: Very low$/,
    );
    expect(olderRow).toHaveAccessibleName('Severity 2, Nausées, 23:30, 9 Jan 2027');
  });
});

describe('the detail', () => {
  it('shows every field', async () => {
    await renderApp({ records });

    await pressControl(/^Severity 8/);

    for (const text of ['On the train', 'Hives', 'Heat', 'Severe', 'Very low', '1 h 30 min', 'Fainting']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('starts a new entry with only the symptoms on "Log again"', async () => {
    const { device } = await renderApp({ records });
    await pressControl(/^Severity 8/);

    await pressControl('Log again');
    await saveAndClose();

    expect(await listStoredObservations(device)).toContainEqual(
      expect.objectContaining({
        symptoms: ['Flushing', 'Hives'],
        severity: null,
        occurredAt: '2027-01-10T14:05:00+01:00',
      }),
    );
  });

  it('keeps the observation when the deletion is cancelled', async () => {
    const { device } = await renderApp({ records });
    await pressControl(/^Severity 8/);

    await pressControl('Delete observation');
    await answerDialog('Cancel');

    expect(await listStoredObservations(device)).toHaveLength(2);
  });

  it('returns to a list without the deleted observation', async () => {
    await renderApp({ records: { observations: [buildObservation()] } });
    await pressControl(/^Flushing, /);

    await pressControl('Delete observation');
    await answerDialog('Delete');

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  it.each([
    ['a word without its accent', () => enterText('Search the journal', 'nausee')],
    ['a severity filter', () => pressControl('Mild', 'checkbox')],
  ])('narrows the list by %s', async (_description, applyFilter) => {
    await renderApp({ records });
    await pressControl('Search the journal');

    await applyFilter();

    expect(await screen.findByRole('button', { name: /^Severity / })).toHaveAccessibleName(/Nausées/);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderApp({ records });
    await pressControl('Search the journal');

    await pressControl('With photos', 'checkbox');
    await pressControl('Clear search and filters');

    expect(screen.getByText('Find an observation')).toBeOnTheScreen();
  });
});
