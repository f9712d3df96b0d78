import { buildAppointment } from '../../../../test/builders';
import { care } from '../../../i18n/locales/en/care';
import {
  createAppointmentFormSchema,
  createNewFormValues,
  toAppointmentFields,
  toAppointmentFormValues,
} from '../appointmentForm';

const messages = care.appointments;
const values = createNewFormValues({ date: '2027-07-14', source: null });

it('requires a date', () => {
  const schema = createAppointmentFormSchema({ maximumDate: undefined, messages });

  expect(() => schema.validateSync(createNewFormValues({ source: null }))).toThrow(messages.dateRequired);
});

it('refuses a date after maximumDate', () => {
  const schema = createAppointmentFormSchema({ maximumDate: '2027-01-10', messages });

  expect(() => schema.validateSync(values)).toThrow(messages.doneInFuture);
});

it("stores the start with the offset of the appointment's day", () => {
  expect(toAppointmentFields(values, null).startsAt).toBe('2027-07-14T09:00:00+02:00');
});

it('keeps an unchanged start in the hour that a clock change repeats', () => {
  const appointment = buildAppointment({ startsAt: '2027-10-31T02:30:00+01:00' });

  expect(toAppointmentFields(toAppointmentFormValues(appointment), appointment).startsAt).toBe(
    appointment.startsAt,
  );
});

it('drops a preparation item that was left blank', () => {
  const prepItems = [{ id: 'blank', text: '  ', done: false }];

  expect(toAppointmentFields({ ...values, prepItems }, null).prepItems).toEqual([]);
});

it('does not take over the deleted doctor of a source appointment', () => {
  const source = { ...buildAppointment({ doctorId: 'deleted' }), doctor: null };

  expect(createNewFormValues({ source }).doctorId).toBeNull();
});
