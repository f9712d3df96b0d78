import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildDoseRecord, buildObservation, buildTreatment } from '../../../../test/builders';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

const OBSERVATIONS = [
  buildObservation({ occurredAt: '2026-11-20T09:00:00+01:00', severity: 9, triggers: ['Heat'] }),
  buildObservation({ occurredAt: '2027-01-04T09:00:00+01:00', severity: 0, symptoms: ['Hives'] }),
  buildObservation({ occurredAt: '2027-01-08T09:00:00+01:00', severity: 7, triggers: ['Heat'] }),
];

async function openTrends(records: SeedRecords = {}): Promise<void> {
  await renderApp({ records: { observations: OBSERVATIONS, ...records } });
  await pressControl(/^Last 14 days/);
  await screen.findByRole('heading', { name: 'Doses taken' });
}

describe('Last 14 days card', () => {
  it('is absent from an empty journal', async () => {
    await renderApp();
    await screen.findByText('No observations yet');

    expect(screen.queryByText('Last 14 days')).not.toBeOnTheScreen();
  });

  it('leads to the dose counts of a patient who has no observation', async () => {
    const treatment = buildTreatment();
    const doseRecords = [buildDoseRecord({ treatmentId: treatment.id })];

    await openTrends({ observations: [], treatments: [treatment], doseRecords });

    expect(screen.getByLabelText(/^Cetirizine 10 mg, .*1 taken/)).toBeOnTheScreen();
  });

  it('describes its chart to a screen reader', async () => {
    await renderApp({ records: { observations: OBSERVATIONS } });

    const name = 'Entries on 2 of 14 days, highest severity 7';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('Trends', () => {
  it('opens on the last 30 days', async () => {
    await openTrends();

    expect(screen.getByLabelText('2 of 30, days with an entry')).toBeOnTheScreen();
  });

  it('counts the days of the selected period', async () => {
    await openTrends();

    await openTab('90 days');

    expect(await screen.findByLabelText('2, days at severity 7 or more')).toBeOnTheScreen();
  });

  it('skips the days without a severity, but not a severity of 0, when stepping back', async () => {
    await openTrends();

    await pressControl('Earlier, Severity');

    expect(screen.getByRole('button', { name: 'Severity 0, Monday 4 January' })).toBeOnTheScreen();
  });

  it('shows the value of the bar nearest to a tap', async () => {
    await openTrends();

    await act(async () => fireGestureHandler(getByGestureTestId('severity-chart-tap'), [{ x: 0 }]));

    expect(screen.getByRole('button', { name: 'Severity 0, Monday 4 January' })).toBeOnTheScreen();
  });

  it('lists the values of a chart as text, newest first', async () => {
    await openTrends();

    await pressControl('List, Highest severity per day');

    const rows = within(screen.getByTestId('sheet')).getAllByRole('button', { name: /January/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Friday 8 January, Severity 7',
      'Monday 4 January, Severity 0',
    ]);
  });

  it('draws no mood chart without a mood', async () => {
    await openTrends();

    expect(screen.getByText('No mood entered in this period')).toBeOnTheScreen();
  });

  it.each(['Flushing', 'Heat'])('opens the entries of %s in the period', async (label) => {
    await openTrends();

    await pressControl(`${label}, 1 day`);

    expect(await screen.findAllByRole('button', { name: /Flushing, .*09:00/ })).toHaveLength(1);
  });

  it('shows the symptoms after the fifth on request', async () => {
    await openTrends({ observations: [buildObservation({ symptoms: ['A', 'B', 'C', 'D', 'E', 'F'] })] });

    await pressControl('Show all 6, Symptoms');

    expect(screen.getByRole('button', { name: 'F, 1 day' })).toBeOnTheScreen();
  });

  it('names the medicine change of a marker', async () => {
    await openTrends({ treatments: [buildTreatment({ startDate: '2027-01-01' })] });

    const name = 'Marker 1, Cetirizine 10 mg started, 1 Jan 2027';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts taken and skipped doses separately', async () => {
    const treatment = buildTreatment();
    const doseRecords = [
      buildDoseRecord({ treatmentId: treatment.id }),
      buildDoseRecord({
        treatmentId: treatment.id,
        status: 'skipped',
        takenAt: null,
        scheduledFor: '2027-01-09T08:00',
      }),
    ];

    await openTrends({ treatments: [treatment], doseRecords });

    expect(screen.getByRole('button', { name: 'Cetirizine 10 mg, 1 taken, 1 skipped' })).toBeOnTheScreen();
  });

  it('lists a rescue dose with its recorded amount', async () => {
    const treatment = buildTreatment({ isRescue: true });

    await openTrends({
      treatments: [treatment],
      doseRecords: [buildDoseRecord({ treatmentId: treatment.id, amount: 20 })],
    });

    expect(screen.getByRole('button', { name: 'Cetirizine 20 mg, 10 Jan 2027, 09:00' })).toBeOnTheScreen();
  });

  it('shows no count of severe days for a period without an observation', async () => {
    await openTrends({ observations: [buildObservation({ occurredAt: '2025-01-01T09:00:00+01:00' })] });

    expect(screen.getByText('No observations in this period')).toBeOnTheScreen();
    expect(screen.queryByText('days at severity 7 or more')).not.toBeOnTheScreen();
  });
});
