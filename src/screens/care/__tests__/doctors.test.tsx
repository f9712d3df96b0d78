import { screen } from '@testing-library/react-native';
import { buildAppointment, buildDoctor } from '../../../../test/builders';
import { enterText, openTab, pressControl, renderApp, withServices } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';
import { listDoctors } from '../../../services/doctors/doctorService';

const doctor = buildDoctor({ phone: '+442079460958', email: 'clinic@example.org' });

async function openDoctors(records?: SeedRecords) {
  const { device } = await renderApp({ records });
  await openTab('Care');
  await openTab('Doctors');
  return device;
}

async function enterNewDoctor(phoneText: string): Promise<void> {
  await pressControl('Add doctor');
  await enterText('Name', 'Dr Martin');
  await enterText('Phone', phoneText);
}

it('stores a phone number as E.164', async () => {
  const device = await openDoctors();
  await enterNewDoctor('020 7946 0958');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Call Dr Martin' })).toBeOnTheScreen();
  expect(await withServices(device, listDoctors)).toMatchObject([{ phone: '+442079460958' }]);
});

it('names what is wrong with a phone number', async () => {
  await openDoctors();
  await enterNewDoctor('020');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too short/);
});

it('asks before discarding an edited doctor', async () => {
  await openDoctors();
  await enterNewDoctor('');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('opens the dialer', async () => {
  const device = await openDoctors({ doctors: [doctor] });
  await pressControl('Dr Example');

  await pressControl('Call Dr Example, 020 7946 0958, Phone');

  expect(device.linkOpener.openedUrls).toEqual(['tel:+442079460958']);
});

it('opens the mail app', async () => {
  const device = await openDoctors({ doctors: [doctor] });
  await pressControl('Dr Example');

  await pressControl(/^Write to Dr Example/);

  expect(device.linkOpener.openedUrls).toEqual(['mailto:clinic@example.org']);
});

it('shows the number on a device that cannot call', async () => {
  const device = await openDoctors({ doctors: [doctor] });
  device.linkOpener.hasHandler = false;

  await pressControl('Call Dr Example');

  expect(
    await screen.findByText('This device can’t make calls. The number is 020 7946 0958.'),
  ).toBeOnTheScreen();
});

it('shows the appointment of a deleted doctor as "Unknown doctor"', async () => {
  await openDoctors({ doctors: [doctor], appointments: [buildAppointment({ doctorId: doctor.id })] });
  await pressControl('Dr Example');

  await pressControl('Delete doctor');
  await pressControl('Delete');
  await openTab('Appointments');

  expect(await screen.findByRole('button', { name: /Unknown doctor/ })).toBeOnTheScreen();
});
