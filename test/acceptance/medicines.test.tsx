import { screen, waitFor } from '@testing-library/react-native';
import { buildTreatment } from '../builders';
import { addMedicineWithReminder, openMedicines } from '../medicineSteps';
import { enterText, openTab, pressControl } from '../renderApp';

it('check 5: a reminder set 2 minutes ahead is scheduled with the name and dose', async () => {
  const { scheduler } = await openMedicines();

  await addMedicineWithReminder('14:07');

  await waitFor(() =>
    expect(scheduler.requests).toMatchObject([
      { title: 'Time for Cetirizine 10mg', trigger: { type: 'daily', hour: 14, minute: 7 } },
    ]),
  );
});

it('check 6: a stopped treatment shows under History with today’s end date, and has no reminder', async () => {
  const { scheduler } = await openMedicines({ treatments: [buildTreatment({ reminderTimes: ['20:00'] })] });
  await waitFor(() => expect(scheduler.requests).toHaveLength(1));

  await pressControl('Cetirizine 10 mg, Daily · 20:00');
  await pressControl('Stop');
  await enterText('Reason', 'side effects');
  await pressControl('Stop treatment');
  await pressControl('Back');
  await openTab('History');

  const rowName = 'Cetirizine 10 mg, 1 Jan 2027 – 10 Jan 2027, side effects, Stopped';
  expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
  expect(scheduler.requests).toEqual([]);
});
