import { screen, within } from '@testing-library/react-native';
import { buildDoctor } from '../builders';
import { pickDate } from '../pickDate';
import { enterText, openTab, pressControl, renderApp } from '../renderApp';

async function addPreparationItem(itemNumber: number, itemText: string): Promise<void> {
  await pressControl('Add a question or item');
  await enterText(`Question or item ${itemNumber}`, itemText);
}

async function createAppointmentWithTwoItems(): Promise<void> {
  await renderApp({ records: { doctors: [buildDoctor()] } });
  await openTab('Care');
  await pressControl('Add appointment');
  await pickDate('Date', '2027-01-14');
  await pressControl(/^Doctor, /);
  await pressControl('Dr Example', 'radio');
  await addPreparationItem(1, 'Bring the bone scan report');
  await addPreparationItem(2, 'Ask about night-time flushing');
  await pressControl('Save');
  await screen.findByText(/^No earlier visit/);
}

describe('appointment preparation', () => {
  it('shows 1 of 2 done after one item is ticked', async () => {
    await createAppointmentWithTwoItems();

    await pressControl('Bring the bone scan report', 'checkbox');

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('marks the date in the calendar', async () => {
    await createAppointmentWithTwoItems();

    await pressControl('Back');
    await openTab('Calendar');

    const day = await screen.findByRole('button', { name: 'Thursday 14 January, 1 appointment' });
    expect(within(day).getByTestId('appointment-marker')).toBeOnTheScreen();
  });
});
