import { screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildObservation } from '../../../../test/builders';
import { pickDate } from '../../../../test/pickDate';
import { enterText, openTab, pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

const title = 'Check-up';
const futureVisit = buildAppointment({ title });
const startedVisit = buildAppointment({
  title,
  startsAt: '2027-01-08T10:00:00+01:00',
  prepItems: [{ id: 'sleep', text: 'Ask about sleep', done: false }],
});

async function openEditor() {
  const { device } = await renderApp();
  await openTab('Care');
  await pressControl('Add appointment');
  return device;
}

async function openCheckUp(records: SeedRecords): Promise<void> {
  await renderApp({ records });
  await openTab('Care');
  await pressControl(/Check-up/);
  await screen.findByText(/^(Since your last visit|No earlier visit)/);
}

describe('editor', () => {
  it('keeps the form and selects a doctor who is added on the way', async () => {
    await openEditor();
    await enterText('Place', 'Room 12');

    await pressControl('Add doctor');
    await enterText('Name', 'Dr Martin');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Doctor, Dr Martin' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Room 12');
  });

  it('keeps the tick of an item when another is removed', async () => {
    const prepItems = [...startedVisit.prepItems, { id: 'scan', text: 'Bring the scan', done: true }];
    await openCheckUp({ appointments: [{ ...futureVisit, prepItems }] });
    await pressControl('Edit appointment');

    await pressControl('Remove Question or item 1');
    await pressControl('Save');

    expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('warns when the reminder time has passed', async () => {
    await openEditor();

    await pickDate('Date', '2027-01-11');

    expect(screen.getByText(/reminder time has already passed/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it('asks for permission and schedules the reminder one day before', async () => {
    const { scheduler } = await openEditor();
    await pickDate('Date', '2027-01-14');

    await pressControl('Save');

    await screen.findByText(/^No earlier visit/);
    await waitFor(() =>
      expect(scheduler.requests.map(({ trigger }) => trigger)).toEqual([
        { type: 'date', date: new Date(2027, 0, 13, 9, 0) },
      ]),
    );
  });

  it('shows "Notifications off" without permission', async () => {
    await openCheckUp({ appointments: [{ ...futureVisit, reminderMinutes: 60 }] });

    expect(await screen.findByText('Notifications off')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('does not offer "Mark done" before the start', async () => {
    await openCheckUp({ appointments: [futureVisit] });

    expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
  });

  it('marks a started appointment done with its visit notes', async () => {
    await openCheckUp({ appointments: [startedVisit] });

    await pressControl('Mark done');
    await enterText('Visit notes', 'Same dose');
    await pressControl('Mark done');

    expect(await screen.findByText('Same dose')).toBeOnTheScreen();
    expect(screen.getByText(/· Done$/)).toBeOnTheScreen();
  });

  it('asks before discarding typed visit notes', async () => {
    await openCheckUp({ appointments: [startedVisit] });
    await pressControl('Mark done');
    await enterText('Visit notes', 'Same dose');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reopens a cancelled appointment', async () => {
    await openCheckUp({ appointments: [{ ...futureVisit, status: 'cancelled' }] });

    await pressControl('Reopen appointment');

    expect(await screen.findByText('Thursday, 10:30 · in 4 days')).toBeOnTheScreen();
  });

  it('deletes an appointment after confirmation', async () => {
    await openCheckUp({ appointments: [futureVisit] });

    await pressControl('Delete appointment');
    await pressControl('Delete');

    expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
  });

  it('adds a question to the checklist', async () => {
    await openCheckUp({ appointments: [futureVisit] });

    await pressControl('Add a question or item');
    await enterText('To ask or to bring', 'Renew the pen');
    await pressControl('Add');

    expect(await screen.findByRole('checkbox', { name: 'Renew the pen' })).not.toBeChecked();
  });

  it('carries open items to a later appointment', async () => {
    await openCheckUp({ appointments: [startedVisit, buildAppointment({ title: 'Review' })] });

    await pressControl(/^Carry 1 open item/);
    await pressControl(/Review/);
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Review.*0 of 1 done/ })).toBeOnTheScreen();
  });

  it('starts a new appointment with the open items', async () => {
    await openCheckUp({ appointments: [startedVisit] });

    await pressControl(/^Carry 1 open item/);
    await pressControl('New appointment');

    expect(await screen.findByLabelText('Question or item 1')).toHaveDisplayValue('Ask about sleep');
  });

  it('summarises the symptoms since the last visit and names that visit', async () => {
    await openCheckUp({
      appointments: [
        futureVisit,
        buildAppointment({ startsAt: '2027-01-04T10:00:00+01:00', status: 'done' }),
      ],
      observations: [buildObservation(), buildObservation({ occurredAt: '2027-01-02T09:00:00+01:00' })],
    });

    expect(await screen.findByLabelText('Flushing, 1 day')).toBeOnTheScreen();
    expect(screen.getByText('Since your last visit with any doctor, on 4 Jan 2027')).toBeOnTheScreen();
  });
});

describe('Next visit tile', () => {
  it('opens an appointment that started earlier today', async () => {
    await renderApp({
      records: {
        observations: [buildObservation()],
        appointments: [{ ...startedVisit, startsAt: '2027-01-10T08:00:00+01:00' }, futureVisit],
      },
    });

    await pressControl(/^Next visit/);

    expect(await screen.findByRole('checkbox', { name: 'Ask about sleep' })).toBeOnTheScreen();
  });
});
