import type { Appointment } from '../../src/domain/appointments/appointment';
import type { Doctor } from '../../src/domain/doctors/doctor';
import type { SampleContext } from './SampleContext';
import type { SampleRecords } from './SampleRecords';

// Ofcom reserves these numbers for fiction.
const HAEMATOLOGIST = {
  name: 'Dr Maya Example',
  specialty: 'Haematology',
  phone: '+442079460001',
  email: 'haematology@example.org',
  address: 'University hospital, 1 Sample Street, London',
  notes: 'The secretary answers on weekday mornings.',
};
const ALLERGIST = {
  name: 'Dr Jonas Specimen',
  specialty: 'Allergology',
  phone: '+442079460002',
  email: 'allergy@example.org',
  address: '24 Example Road, London',
  notes: '',
};
const GENERAL_PRACTITIONER = {
  ...ALLERGIST,
  name: 'Dr Priya Demo',
  specialty: 'General practice',
  email: null,
};

export function generateCareRecords(context: SampleContext): Pick<SampleRecords, 'doctors' | 'appointments'> {
  const { random } = context;
  const haematologist: Doctor = { ...HAEMATOLOGIST, id: random.drawId() };
  const allergist: Doctor = { ...ALLERGIST, id: random.drawId() };
  const generalPractitioner: Doctor = {
    ...GENERAL_PRACTITIONER,
    id: random.drawId(),
    phone: '+442079460003',
  };

  const createAppointment = (
    doctor: Doctor,
    dayOffset: number,
    fields: Partial<Appointment>,
  ): Appointment => ({
    id: random.drawId(),
    doctorId: doctor.id,
    title: '',
    startsAt: context.getTimestamp(dayOffset, doctor === haematologist ? '10:30' : '15:45'),
    place: doctor === haematologist ? 'University hospital, floor 3' : doctor.address,
    reminderMinutes: 1440,
    prepItems: [],
    status: dayOffset < 0 ? 'done' : 'upcoming',
    visitNotes: '',
    ...fields,
  });

  return {
    doctors: [haematologist, allergist, generalPractitioner],
    appointments: [
      createAppointment(haematologist, 4, {
        title: 'Haematology follow-up',
        prepItems: [
          { id: random.drawId(), text: 'Bring the bone scan report', done: true },
          { id: random.drawId(), text: 'Ask about night-time flushing', done: false },
          { id: random.drawId(), text: 'Renew the adrenaline pen prescription', done: false },
        ],
      }),
      createAppointment(allergist, 16, { title: 'Venom immunotherapy', reminderMinutes: 60 }),
      createAppointment(generalPractitioner, -6, { title: 'Blood test', status: 'upcoming' }),
      createAppointment(allergist, -33, { title: 'Skin tests', status: 'cancelled' }),
      createAppointment(haematologist, -75, {
        title: 'Treatment review',
        visitNotes: 'Cromolyn raised to 200 mg. Tryptase again before the next visit.',
      }),
      createAppointment(haematologist, -265, { title: 'Yearly check-up' }),
    ],
  };
}
