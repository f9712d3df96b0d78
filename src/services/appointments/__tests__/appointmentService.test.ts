import { buildAppointment } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import type { Appointment } from '../../../domain/appointments/appointment';
import { createNewFormValues, toAppointmentFields } from '../../../domain/appointments/appointmentForm';
import { findAppointment, loadAppointmentLists } from '../appointmentQueries';
import { saveAppointment, setAppointmentStatus } from '../appointmentService';
import { addPreparationItem, carryOpenItems, togglePreparationItem } from '../preparationService';

const doneItem = { id: 'scan', text: 'Bring the scan', done: true };
const openItem = { id: 'sleep', text: 'Ask about sleep', done: false };
const fields = toAppointmentFields(createNewFormValues({ date: '2027-01-08', source: null }), null);

async function openServicesWith(...appointments: Appointment[]) {
  const services = await openTestServices();
  await seedRecords(services, { appointments });
  return services;
}

describe('saving', () => {
  it('keeps the status and visit notes through an edit', async () => {
    const appointment = buildAppointment({ status: 'done', visitNotes: 'Same dose' });
    const services = await openServicesWith(appointment);

    await saveAppointment(services, { appointmentId: appointment.id, fields });

    expect(await findAppointment(services, appointment.id)).toMatchObject({
      ...fields,
      status: 'done',
      visitNotes: 'Same dose',
    });
  });

  it('keeps the visit notes when an appointment is reopened', async () => {
    const appointment = buildAppointment({ status: 'done', visitNotes: 'Same dose' });
    const services = await openServicesWith(appointment);

    await setAppointmentStatus(services, { appointmentId: appointment.id, status: 'upcoming' });

    expect(await findAppointment(services, appointment.id)).toMatchObject({
      status: 'upcoming',
      visitNotes: 'Same dose',
    });
  });
});

describe('preparation', () => {
  it('applies each of several overlapping changes', async () => {
    const appointment = buildAppointment({ prepItems: [doneItem, openItem] });
    const appointmentId = appointment.id;
    const services = await openServicesWith(appointment);

    await Promise.all([
      togglePreparationItem(services, { appointmentId, itemId: doneItem.id }),
      togglePreparationItem(services, { appointmentId, itemId: openItem.id }),
      addPreparationItem(services, { appointmentId, text: 'Renew the pen' }),
    ]);

    expect((await findAppointment(services, appointmentId))?.prepItems).toMatchObject([
      { done: false },
      { done: true },
      { text: 'Renew the pen' },
    ]);
  });

  it('moves only the unticked items to the target', async () => {
    const source = buildAppointment({ prepItems: [doneItem, openItem] });
    const target = buildAppointment();
    const services = await openServicesWith(source, target);

    await carryOpenItems(services, { sourceAppointmentId: source.id, targetAppointmentId: target.id });

    expect((await findAppointment(services, source.id))?.prepItems).toEqual([doneItem]);
    expect((await findAppointment(services, target.id))?.prepItems).toMatchObject([
      { text: openItem.text, done: false },
    ]);
  });

  it('keeps the ids of the target unique when a moved item has one of them', async () => {
    const source = buildAppointment({ prepItems: [openItem] });
    const target = buildAppointment({ prepItems: [{ ...doneItem, id: openItem.id }] });
    const services = await openServicesWith(source, target);

    await carryOpenItems(services, { sourceAppointmentId: source.id, targetAppointmentId: target.id });

    const storedTarget = await findAppointment(services, target.id);
    expect(new Set(storedTarget?.prepItems.map(({ id }) => id)).size).toBe(2);
  });

  it('leaves the items with the source when the target is gone', async () => {
    const source = buildAppointment({ prepItems: [openItem] });
    const services = await openServicesWith(source);

    await expect(
      carryOpenItems(services, { sourceAppointmentId: source.id, targetAppointmentId: 'deleted' }),
    ).rejects.toThrow('received deleted');

    expect((await findAppointment(services, source.id))?.prepItems).toEqual([openItem]);
  });

  it('takes from the source only the items that the new appointment kept', async () => {
    const droppedItem = { id: 'pen', text: 'Renew the pen', done: false };
    const source = buildAppointment({ prepItems: [openItem, droppedItem] });
    const services = await openServicesWith(source);

    await saveAppointment(services, {
      fields: { ...fields, prepItems: [openItem] },
      sourceAppointmentId: source.id,
    });

    expect((await findAppointment(services, source.id))?.prepItems).toEqual([droppedItem]);
  });
});

describe('lists', () => {
  const options = { today: '2027-01-10', doctorId: null, pastLimit: 20 };

  it('keeps an appointment of this morning among the upcoming ones', async () => {
    const appointment = buildAppointment({ startsAt: '2027-01-10T08:00:00+01:00' });

    const lists = await loadAppointmentLists(await openServicesWith(appointment), options);

    expect(lists).toMatchObject({ upcoming: [appointment], past: [] });
  });

  it('lists a cancelled future appointment with the past ones', async () => {
    const appointment = buildAppointment({ status: 'cancelled' });

    const lists = await loadAppointmentLists(await openServicesWith(appointment), options);

    expect(lists).toMatchObject({ upcoming: [], past: [appointment] });
  });

  it('returns the latest pastLimit appointments and reports the rest', async () => {
    const earlierVisit = buildAppointment({ startsAt: '2026-11-02T10:00:00+01:00' });
    const laterVisit = buildAppointment({ startsAt: '2026-12-01T10:00:00+01:00' });

    const lists = await loadAppointmentLists(await openServicesWith(earlierVisit, laterVisit), {
      ...options,
      pastLimit: 1,
    });

    expect(lists).toMatchObject({ past: [laterVisit], hasMorePast: true });
  });

  it('omits the appointments of other doctors', async () => {
    const services = await openServicesWith(
      buildAppointment({ doctorId: 'other' }),
      buildAppointment({ doctorId: 'other', status: 'done' }),
    );

    expect(await loadAppointmentLists(services, { ...options, doctorId: 'allergist' })).toMatchObject({
      upcoming: [],
      past: [],
    });
  });
});
