import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildFrequentSymptom,
  buildObservation,
  buildProfile,
  buildTreatment,
} from '../../../../test/builders';
import { answerDialog, listStoredObservations, openEditor, saveAndClose } from '../../../../test/journal';
import { pickDate, pickTime } from '../../../../test/pickDate';
import { enterText, pressControl, renderApp, withServices } from '../../../../test/renderApp';
import * as appTextModule from '../../../components/ui/AppText';
import { observationTable } from '../../../data/repositories/observationRepository';
import { StorageFullError } from '../../../platform/errors';
import { loadFrequentSymptoms } from '../../../services/observations/frequentSymptomService';

afterEach(() => jest.restoreAllMocks());

describe('the observation editor', () => {
  it('saves the folded details', async () => {
    const { device } = await renderApp({ records: { profile: buildProfile({ triggers: ['Red wine'] }) } });
    await openEditor();

    await pressControl('Mood: Low', 'radio');
    await pressControl(/^More details/);
    await pressControl('Red wine', 'checkbox');
    await pressControl('30 min', 'radio');
    await pressControl('Fainting', 'checkbox');
    await saveAndClose();

    expect(await listStoredObservations(device)).toMatchObject([
      { mood: 2, triggers: ['Red wine'], durationMinutes: 30, seriousEvents: ['fainting'] },
    ]);
  });

  it('takes symptoms from the suggestions, type-ahead and Browse without creating a frequent one', async () => {
    const { device } = await renderApp();
    await openEditor();

    await pressControl('Flushing', 'checkbox');
    await enterText('Type another symptom', 'whee');
    await pressControl('Wheezing');
    await pressControl('Browse symptoms');
    await pressControl('Nausea', 'checkbox');
    await pressControl('Done');
    await saveAndClose();

    expect(await listStoredObservations(device)).toMatchObject([
      { symptoms: ['Flushing', 'Wheezing', 'Nausea'] },
    ]);
    expect(await withServices(device, loadFrequentSymptoms)).toEqual([]);
  });

  it('saves a typed symptom as frequent and keeps it selected', async () => {
    const { device } = await renderApp();
    await openEditor();

    await enterText('Type another symptom', 'Hot ears');
    await pressControl('Save as frequent: Hot ears');
    await screen.findByText('“Hot ears” is now a frequent symptom');

    expect(screen.getByRole('checkbox', { name: 'Hot ears' })).toBeChecked();
    expect(await withServices(device, loadFrequentSymptoms)).toMatchObject([{ label: 'Hot ears' }]);
  });

  it('keeps the chips in order when a pick changes the counts and the queries reload', async () => {
    const frequentSymptoms = ['Hives', 'Cramps'].map((label) => buildFrequentSymptom({ label }));
    await renderApp({ records: { frequentSymptoms } });
    await openEditor();

    await pressControl('Cramps', 'checkbox');
    await enterText('Type another symptom', 'Hot ears');
    await pressControl('Save as frequent: Hot ears');
    await screen.findByText(/is now a frequent symptom/);

    const [firstChip] = await screen.findAllByRole('checkbox');
    expect(firstChip).toHaveAccessibleName('Hives');
  });

  it('records a medicine taken, and has it selected at the next edit', async () => {
    await renderApp({ records: { treatments: [buildTreatment({ schedule: { type: 'asNeeded' } })] } });
    await openEditor();
    await pressControl('Flushing', 'checkbox');

    await pressControl(/^Cetirizine/, 'checkbox');
    await saveAndClose();
    await pressControl(/^Flushing, /);
    await screen.findByRole('heading', { name: 'Medicines taken' });
    await pressControl('Edit');

    expect(await screen.findByRole('checkbox', { name: /^Cetirizine/ })).toBeChecked();
  });

  it('offers the dose that a medicine had on the day of the observation', async () => {
    const schedule = { type: 'asNeeded' } as const;
    const treatments = [
      buildTreatment({ schedule, dose: 10, endDate: '2027-01-08' }),
      buildTreatment({ schedule, dose: 20, startDate: '2027-01-08' }),
    ];
    await renderApp({ records: { treatments } });
    await openEditor();
    await screen.findByRole('checkbox', { name: 'Cetirizine 20 mg' });

    await pickDate('When', '2027-01-07');

    expect(await screen.findByRole('checkbox', { name: 'Cetirizine 10 mg' })).toBeOnTheScreen();
  });

  it('refuses a time more than 5 minutes ahead', async () => {
    await renderApp();
    await openEditor();
    await pressControl('Severity 0', 'radio');

    await pickTime('When', '14:11');
    await pressControl('Save');

    expect(screen.getByText(/more than 5 minutes in the future/)).toBeOnTheScreen();
  });

  it('refuses notes over 2,000 characters without cutting them', async () => {
    const longNotes = 'a'.repeat(2001);
    await renderApp();
    await openEditor();

    await enterText('Notes', longNotes);
    await pressControl('Save');

    expect(screen.getByText(/Shorten your notes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(longNotes);
  });

  it('re-renders only the notes field while a note is typed', async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    await renderApp();
    await openEditor();
    await enterText('Notes', 'I');
    renderText.mockClear();

    await enterText('Notes', 'It');

    const renderedTexts = new Set(renderText.mock.calls.map(([{ children }]) => children));
    expect([...renderedTexts]).toEqual(['Notes', '2 of 2000']);
  });

  it('writes once on a double tap', async () => {
    const saveRecord = jest.spyOn(observationTable, 'saveRecord');
    await renderApp();
    await openEditor();
    await pressControl('Severity 3', 'radio');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });
    await screen.findByRole('button', { name: 'Add observation' });

    expect(saveRecord).toHaveBeenCalledTimes(1);
  });

  it('explains a full disk, and saves the same entry on the next try', async () => {
    const { device } = await renderApp();
    await openEditor();
    await enterText('Notes', 'Still here');
    jest.spyOn(observationTable, 'saveRecord').mockRejectedValueOnce(new StorageFullError());

    await pressControl('Save');
    await screen.findByText(/out of space/);
    await saveAndClose();

    expect(await listStoredObservations(device)).toMatchObject([{ notes: 'Still here' }]);
  });

  it('keeps the offset of an entry from another zone when its time is untouched', async () => {
    const occurredAt = '2027-01-04T23:30:15+09:00';
    const { device } = await renderApp({ records: { observations: [buildObservation({ occurredAt })] } });
    await pressControl(/^Flushing, /);
    await pressControl('Edit');

    await pressControl('Severity 5', 'radio');
    await saveAndClose();

    expect(await listStoredObservations(device)).toMatchObject([{ occurredAt, severity: 5 }]);
  });

  it('deletes the observation after confirmation and returns to the list', async () => {
    await renderApp({ records: { observations: [buildObservation()] } });
    await pressControl(/^Flushing, /);
    await pressControl('Edit');
    await screen.findByText('Severity');

    await pressControl('Delete observation');
    await answerDialog('Delete');

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });
});
