import { setTimeZone } from '../../../../test/timeZone';
import { getRecordedDate, getRecordedTime, isTimestamp, toTimestamp } from '../timestamp';

it.each([
  ['Europe/London', '2027-01-10T13:05:00+00:00'],
  ['Europe/Paris', '2027-01-10T14:05:00+01:00'],
  ['America/St_Johns', '2027-01-10T09:35:00-03:30'],
])('writes the offset of %s', (timeZone, expectedTimestamp) => {
  setTimeZone(timeZone);

  expect(toTimestamp(new Date('2027-01-10T13:05:00Z'))).toBe(expectedTimestamp);
});

it('keeps the recorded day and time in another zone', () => {
  setTimeZone('Asia/Tokyo');
  const timestamp = '2027-01-10T23:30:00+00:00';

  expect([getRecordedDate(timestamp), getRecordedTime(timestamp)]).toEqual(['2027-01-10', '23:30']);
});

it.each(['2027-01-10T14:05:00Z', '2027-01-10T14:05:00', '2027-02-30T14:05:00+01:00'])(
  'rejects %s',
  (text) => {
    expect(isTimestamp(text)).toBe(false);
  },
);
