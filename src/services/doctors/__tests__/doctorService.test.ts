import { buildAppointment, buildDoctor } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { findAppointment } from '../../appointments/appointmentQueries';
import { deleteDoctor, listDoctors, saveDoctor } from '../doctorService';

it('sorts doctors by name whatever the case and accents', async () => {
  const services = await openTestServices();
  await seedRecords(services, { doctors: ['Zoé', 'Émile', 'anna'].map((name) => buildDoctor({ name })) });

  expect((await listDoctors(services)).map(({ name }) => name)).toEqual(['anna', 'Émile', 'Zoé']);
});

it('updates the doctor that doctorId names', async () => {
  const services = await openTestServices();
  const { id, ...fields } = buildDoctor();
  await seedRecords(services, { doctors: [{ id, ...fields }] });

  await saveDoctor(services, { doctorId: id, fields: { ...fields, name: "Dr O'Neill" } });

  expect(await listDoctors(services)).toEqual([{ ...fields, id, name: "Dr O'Neill" }]);
});

it('keeps the appointments of a deleted doctor', async () => {
  const services = await openTestServices();
  const doctor = buildDoctor();
  const appointment = buildAppointment({ doctorId: doctor.id });
  await seedRecords(services, { doctors: [doctor], appointments: [appointment] });

  await deleteDoctor(services, doctor.id);

  expect(await findAppointment(services, appointment.id)).toEqual({ ...appointment, doctor: null });
});
