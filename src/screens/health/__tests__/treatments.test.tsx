import { screen } from '@testing-library/react-native';
import { buildDoseRecord, buildTreatment } from '../../../../test/builders';
import { openMedicines } from '../../../../test/medicineSteps';
import { pickDate } from '../../../../test/pickDate';
import { enterText, openTab, pressControl } from '../../../../test/renderApp';

const treatment = buildTreatment({ reminderTimes: ['08:00'] });
const morningRecord = buildDoseRecord({ treatmentId: treatment.id, scheduledFor: '2027-01-10T08:00' });
const stoppedTreatment = buildTreatment({ name: 'Montelukast', endDate: '2027-01-05' });

async function startNewMedicine(name: string): Promise<void> {
  await openMedicines();
  await pressControl('Add medicine');
  await enterText('Name', name);
}

describe('editor', () => {
  it('names the last reminder of a 5-day course that starts next week', async () => {
    await startNewMedicine('Prednisolone');

    await pressControl('1× a day');
    await pickDate('Start date', '2027-01-18');
    await pressControl('For … days', 'radio');
    await enterText('Number of days', '5');

    expect(screen.getByText(/^Last reminder: Friday,? 22 January 2027$/)).toBeOnTheScreen();
  });

  it('shows an injection every 4 weeks on its due day, without a reminder time', async () => {
    await startNewMedicine('Omalizumab');

    await pressControl('Interval', 'radio');
    await enterText('Every', '28');
    await pressControl('Save');
    await pressControl('Omalizumab, Any time', 'checkbox');

    expect(
      await screen.findByRole('button', { name: 'Omalizumab, Every 4 weeks · next 7 Feb' }),
    ).toBeOnTheScreen();
  });

  it('saves a weekly schedule', async () => {
    await startNewMedicine('Vitamin D');

    await pressControl('Weekly', 'radio');
    await pressControl('Sat', 'checkbox');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Vitamin D, Every Saturday' })).toBeOnTheScreen();
  });

  it('explains a negative dose and keeps what was typed', async () => {
    await startNewMedicine('Cetirizine');

    await enterText('Dose', '-1');
    await pressControl('Save');

    expect(await screen.findByRole('alert', { name: 'Enter a number above zero.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('-1');
  });

  it('asks before discarding changes', async () => {
    await startNewMedicine('Cetirizine');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('does not ask again for the 08:00 dose after Change dose', async () => {
    await openMedicines({ treatments: [treatment], doseRecords: [morningRecord] });

    await pressControl('Cetirizine 10 mg, Daily · 08:00');
    await pressControl('Change dose');
    await enterText('Dose', '20');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Cetirizine 20 mg' });
    await pressControl('Back');

    expect(await screen.findByRole('checkbox')).toBeChecked();
  });

  it('offers Delete instead of Stop before the start', async () => {
    await openMedicines({ treatments: [buildTreatment({ startDate: '2027-01-18' })] });

    await pressControl(/Starts 18 Jan 2027/);

    expect(await screen.findByRole('button', { name: 'Delete medicine' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  it('names the dose count and suggests Stop before deleting', async () => {
    await openMedicines({ treatments: [treatment], doseRecords: [morningRecord] });

    await pressControl('Cetirizine 10 mg, Daily · 08:00');
    await pressControl('Delete medicine');

    expect(await screen.findByText(/with 1 recorded dose\..*choose Stop instead/)).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    await openMedicines({ treatments: [treatment] });

    await pressControl('Cetirizine 10 mg, Daily · 08:00');
    await pressControl('Delete medicine');
    await pressControl('Delete');

    expect(await screen.findByRole('heading', { name: 'No medicines yet' })).toBeOnTheScreen();
  });

  it('restarts a stopped treatment as a new one', async () => {
    await openMedicines({ treatments: [stoppedTreatment] });

    await openTab('History');
    await pressControl(/^Montelukast/);
    await pressControl('Restart');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Stop' });
    await pressControl('Back');

    expect(await screen.findAllByRole('button', { name: /^Montelukast/ })).toHaveLength(2);
  });
});

describe('lists', () => {
  it('keeps an expired medicine listed', async () => {
    await openMedicines({ treatments: [buildTreatment({ expiresOn: '2027-01-09' })] });

    expect(await screen.findByRole('button', { name: /Expired: replace it/ })).toBeOnTheScreen();
  });

  it('filters the history', async () => {
    await openMedicines({ treatments: [treatment, stoppedTreatment] });

    await openTab('History');
    await pressControl('Stopped', 'radio');

    expect(await screen.findByText('Montelukast 10 mg')).toBeOnTheScreen();
    expect(screen.queryByText('Cetirizine 10 mg')).toBeNull();
  });
});
