import { screen, userEvent } from '@testing-library/react-native';
import { buildDoseRecord, buildObservation, buildTreatment } from '../../../../test/builders';
import { createDeviceWithPermission, listDoseRecords, openMedicines } from '../../../../test/medicineSteps';
import { pickDate, pickTime } from '../../../../test/pickDate';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';

const treatment = buildTreatment({ reminderTimes: ['08:00', '23:50'] });
const rescueTreatment = buildTreatment({ name: 'Diphenhydramine', dose: 25, schedule: { type: 'asNeeded' } });
const morningRecord = buildDoseRecord({ treatmentId: treatment.id, scheduledFor: '2027-01-10T08:00' });

it('marks a dose as taken in one tap', async () => {
  await openMedicines({ treatments: [treatment] });

  await pressControl('Cetirizine 10 mg, 08:00', 'checkbox');

  expect(await screen.findByText('1 of 2 taken')).toBeOnTheScreen();
});

it('reopens a skipped dose with Undo', async () => {
  await openMedicines({ treatments: [treatment] });
  await pressControl('Skip Cetirizine 10 mg, 08:00');
  await screen.findByText('Skipped');

  await pressControl('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Cetirizine 10 mg, 08:00' })).not.toBeChecked();
});

it('restores the time of a dose that was unticked by mistake', async () => {
  await openMedicines({ treatments: [treatment], doseRecords: [morningRecord] });
  await pressControl(/Taken at 09:00/, 'checkbox');
  await screen.findByText('0 of 2 taken');

  await pressControl('Undo');

  expect(await screen.findByText('Taken at 09:00')).toBeOnTheScreen();
});

it('corrects the amount of a taken dose', async () => {
  await openMedicines({ treatments: [treatment], doseRecords: [morningRecord] });

  await pressControl('Edit Cetirizine 10 mg, 08:00');
  await enterText('Dose', '5');
  await pressControl('Save');

  expect(
    await screen.findByRole('checkbox', { name: 'Cetirizine 5 mg, Taken at 09:00, 08:00' }),
  ).toBeChecked();
});

it('offers the 23:50 dose at 00:10 and counts it for the earlier day', async () => {
  const device = createDeviceWithPermission();
  device.clock.currentTime = new Date(2027, 0, 11, 0, 10);
  await openMedicines({ treatments: [{ ...treatment, reminderTimes: ['23:50'] }] }, device);
  await screen.findByRole('heading', { name: 'Last night' });

  await userEvent.press(screen.getAllByRole('checkbox')[0]);

  await screen.findByText('Taken at 00:10');
  expect(await listDoseRecords(device)).toMatchObject([{ scheduledFor: '2027-01-10T23:50' }]);
});

it('corrects an earlier day', async () => {
  const device = await openMedicines({ treatments: [treatment] });

  await pressControl('Earlier days');
  await pressControl('Previous day');
  await pressControl('Cetirizine 10 mg, 08:00', 'checkbox');

  await screen.findByText('1 of 2 taken');
  expect(await listDoseRecords(device)).toMatchObject([{ scheduledFor: '2027-01-08T08:00', takenAt: null }]);
});

it('shows an as-needed dose logged for yesterday 22:00 on that day', async () => {
  await openMedicines({ treatments: [rescueTreatment] });

  await pressControl('Log an as-needed dose');
  await pickDate('When', '2027-01-09');
  await pickTime('When', '22:00');
  await pressControl('Save');
  await pressControl('Earlier days');

  expect(
    await screen.findByRole('button', { name: 'Diphenhydramine 25 mg, Taken at 22:00' }),
  ).toBeOnTheScreen();
});

it('logs the dose of the medicine chosen among several', async () => {
  await openMedicines({ treatments: [rescueTreatment, buildTreatment({ schedule: { type: 'asNeeded' } })] });

  await pressControl('Log an as-needed dose');
  await pressControl('Diphenhydramine 25 mg', 'radio');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Diphenhydramine 25 mg, Taken at 14:05' }),
  ).toBeOnTheScreen();
});

it('refuses a dose taken in the future', async () => {
  await openMedicines({ treatments: [rescueTreatment] });

  await pressControl('Log an as-needed dose');
  await pickTime('When', '22:00');
  await pressControl('Save');

  expect(await screen.findByRole('alert', { name: 'This time is in the future.' })).toBeOnTheScreen();
});

it('shows the next dose in the Journal', async () => {
  await renderApp({ records: { treatments: [treatment], observations: [buildObservation()] } });

  expect(await screen.findByRole('button', { name: 'Next dose, Cetirizine · 23:50' })).toBeOnTheScreen();
});
