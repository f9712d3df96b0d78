import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildAppointment } from '../../../../test/builders';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';

const appointments = [
  buildAppointment({ startsAt: '2027-01-14T10:30:00+01:00', place: 'Room 1' }),
  buildAppointment({ startsAt: '2027-01-21T10:30:00+01:00', place: 'Room 2' }),
];

beforeEach(async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  await renderApp({ records: { appointments } });
  await openTab('Care');
});

it('shows the next appointment beside the list', async () => {
  expect(await screen.findByText('Room 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^14 Jan/ })).toBeSelected();
});

it('keeps an appointment in the pane after it is cancelled', async () => {
  await pressControl('Cancel appointment');

  await screen.findByRole('heading', { name: 'Past and cancelled' });
  expect(screen.getByText('Room 1')).toBeOnTheScreen();
});

it('moves the pane to the next appointment after a delete', async () => {
  await pressControl('Delete appointment');
  await pressControl('Delete');

  expect(await screen.findByText('Room 2')).toBeOnTheScreen();
});
