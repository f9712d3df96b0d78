import { buildAppointment } from '../../../../test/builders';
import { setTimeZone } from '../../../../test/timeZone';
import { getAppointmentPhase, getLocalStart, isReminderTimePast } from '../appointmentTime';

const startsAt = '2027-01-14T10:30:00+01:00';

it("shows the start in the device's current zone", () => {
  setTimeZone('Pacific/Honolulu');

  expect(getLocalStart({ startsAt })).toEqual({ date: '2027-01-13', time: '23:30' });
});

describe('getAppointmentPhase', () => {
  it.each([
    ['upcoming', new Date(2027, 0, 14, 10, 29), 'upcoming'],
    ['upcoming', new Date(2027, 0, 14, 10, 30), 'started'],
    ['done', new Date(2027, 0, 15), 'done'],
    ['cancelled', new Date(2027, 0, 15), 'cancelled'],
  ] as const)('maps status %s at %s to %s', (status, currentTime, expectedPhase) => {
    expect(getAppointmentPhase(buildAppointment({ startsAt, status }), currentTime)).toBe(expectedPhase);
  });
});

describe('isReminderTimePast', () => {
  it.each([
    [1440, true],
    [60, false],
    [0, false],
    [null, false],
  ] as const)(
    'with reminderMinutes %s, two hours before the start, is %s',
    (reminderMinutes, expectedValue) => {
      expect(isReminderTimePast({ startsAt, reminderMinutes }, new Date(2027, 0, 14, 8, 30))).toBe(
        expectedValue,
      );
    },
  );
});
