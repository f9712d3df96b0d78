import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildAppointment, buildObservation } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

async function openCalendar(records?: SeedRecords): Promise<void> {
  await renderApp({ records });
  await openTab('Calendar');
}

/** Returns the position of a day in its week's row, from 0. */
function getColumnIndex(dayName: RegExp): number {
  let cell = screen.getByRole('button', { name: dayName });
  while (cell.parent && cell.parent.children.length !== 7) cell = cell.parent;
  return cell.parent?.children.indexOf(cell) ?? -1;
}

it.each([
  ['fr-FR', 'Calendrier', 'LMMJVSD', /^lundi 1 février/, 0],
  ['en-US', 'Calendar', 'SMTWTFS', /^Monday, February 1(,|$)/, 1],
] as const)(
  "starts February 2027's weeks on the first weekday of %s",
  async (localeTag, tabName, expectedHeader, mondayName, expectedColumnIndex) => {
    const device = createTestDevice();
    device.localeSource.locale = LOCALES[localeTag];
    device.clock.currentTime = new Date(2027, 1, 10);
    await renderApp({ device });

    await openTab(tabName);

    expect(await screen.findByTestId('weekday-header', { includeHiddenElements: true })).toHaveTextContent(
      expectedHeader,
    );
    expect(getColumnIndex(mondayName)).toBe(expectedColumnIndex);
  },
);

it('starts a new observation on the selected day', async () => {
  await openCalendar();

  await pressControl('Monday 4 January');
  await pressControl('Add to this day');
  await pressControl('Add observation');

  expect(await screen.findByRole('button', { name: /4 Jan 2027/ })).toBeOnTheScreen();
});

it('offers only an appointment on a future day', async () => {
  await openCalendar();

  await pressControl('Thursday 14 January');
  await pressControl('Add to this day');

  expect(await screen.findByRole('heading', { name: 'New appointment' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, 14 Jan 2027' })).toBeOnTheScreen();
});

it("opens an observation from its day's list", async () => {
  await openCalendar({
    observations: [
      buildObservation({ occurredAt: '2027-01-04T09:00:00+01:00', notes: 'After a hot shower' }),
    ],
  });

  await pressControl(/^Monday 4 January/);
  await pressControl(/Flushing/);

  expect(await screen.findByRole('heading', { name: 'Observation' })).toBeOnTheScreen();
});

it("opens an appointment from its day's list", async () => {
  await openCalendar({ appointments: [buildAppointment({ title: 'Check-up' })] });

  await pressControl(/^Thursday 14 January/);
  await pressControl(/Check-up/);

  expect(await screen.findByText(/^No earlier visit/)).toBeOnTheScreen();
});

it('shows the next month after a swipe to the left', async () => {
  await openCalendar();

  await act(async () => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]));

  expect(await screen.findByRole('button', { name: 'Monday 1 February' })).toBeSelected();
});

it('jumps to a month of another year', async () => {
  await openCalendar({ observations: [buildObservation({ occurredAt: '2026-03-05T09:00:00+01:00' })] });

  await pressControl(/Choose a month/);
  await pressControl('Previous year');
  await pressControl('Mar 2026', 'radio');

  expect(await screen.findByRole('button', { name: 'Thursday 5 March, 1 observation' })).toBeOnTheScreen();
});

it('returns to today from another month', async () => {
  await openCalendar();
  await pressControl('Previous month');

  await pressControl('Today');

  expect(await screen.findByRole('button', { name: 'Sunday 10 January, Today' })).toBeSelected();
});

it('shows the severity number beside the dot in high contrast', async () => {
  await openCalendar({
    settings: { theme: 'highContrast' },
    observations: [buildObservation({ severity: 6 })],
  });

  const day = await screen.findByRole('button', { name: /highest severity 6/ });

  expect(within(day).getByText('6')).toBeOnTheScreen();
});
